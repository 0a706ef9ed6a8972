import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { useToast } from '@/components/toast/toast-provider';
import { DocumentPickerSheet } from '@/domains/documents/components/document-picker-sheet/document-picker-sheet';
import { DocumentRow } from '@/domains/documents/components/document-row/document-row';

import { ChatPickerSheet } from './chat-picker-sheet';
import {
  type AttachmentTarget,
  useAttachToDealMutation,
  useDetachFromDealMutation,
  useGetDealAttachmentsQuery,
} from '../../services/related-records.service';
import { ChatRow } from '../chat-row/chat-row';
import { DetailSection } from '../detail-section/detail-section';

const PICKER_ICONS = { document: 'document-attach-outline', chat: 'chatbubble-outline' } as const;

type PickerName = keyof typeof PICKER_ICONS;

export function DealAttachmentSection({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useGetDealAttachmentsQuery(dealId);
  const [attachToDeal] = useAttachToDealMutation();
  const [detachFromDeal] = useDetachFromDealMutation();
  const [openPicker, setOpenPicker] = useState<PickerName>();
  const [isRemoving, setIsRemoving] = useState(false);
  const { chats = [], documents = [] } = query.currentData ?? {};
  const removalAction = {
    label: t(isRemoving ? 'common.done' : 'crm.attachments.manage'),
    onPress: () => setIsRemoving(!isRemoving),
  };

  function attachTarget(target: AttachmentTarget) {
    setIsRemoving(false);
    attachToDeal({ dealId, target }).unwrap().catch(toast.showError);
  }

  /** While removing, pressing a row detaches it in place of opening it. */
  function getRowProps(target: AttachmentTarget) {
    if (!isRemoving) return {};
    return {
      onPress: () => void detachFromDeal({ dealId, target }).unwrap().catch(toast.showError),
      trailing: (
        <AppText variant="label" weight="semibold" color="danger">
          {t('common.remove')}
        </AppText>
      ),
    };
  }

  return (
    <>
      <DetailSection
        title={t('crm.attachments.title')}
        action={chats.length + documents.length > 0 ? removalAction : undefined}
        query={query}
      >
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} {...getRowProps({ documentId: document.id })} />
        ))}
        {chats.map((chat) => (
          <ChatRow key={chat.id} chat={chat} {...getRowProps({ chatId: chat.id })} />
        ))}
        {(Object.keys(PICKER_ICONS) as PickerName[]).map((name) => (
          <ListRow
            key={name}
            title={t(`crm.attachments.attach.${name}`)}
            titleColor="primary"
            leading={<IconTile icon={PICKER_ICONS[name]} size={32} />}
            trailing={null}
            onPress={() => setOpenPicker(name)}
          />
        ))}
      </DetailSection>
      <DocumentPickerSheet
        isOpen={openPicker === 'document'}
        selectedIds={documents.map(({ id }) => id)}
        onPick={({ id }) => attachTarget({ documentId: id })}
        onClose={() => setOpenPicker(undefined)}
      />
      <ChatPickerSheet
        isOpen={openPicker === 'chat'}
        selectedIds={chats.map(({ id }) => id)}
        onPick={({ id }) => attachTarget({ chatId: id })}
        onClose={() => setOpenPicker(undefined)}
      />
    </>
  );
}
