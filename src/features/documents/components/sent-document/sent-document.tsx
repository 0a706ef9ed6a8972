import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { OwnerFooter } from './owner-footer';
import { SignerFooter } from './signer-footer';
import { useOwnerActions } from '../../hooks/use-owner-actions.hook';
import { useSharePdf } from '../../hooks/use-share-pdf.hook';
import { useCancelDocumentMutation } from '../../services/signing.service';
import { AttachToDealRow } from '../attach-to-deal-row/attach-to-deal-row';
import { AuditTrail } from '../audit-trail/audit-trail';
import { DeclineSheet } from '../decline-sheet/decline-sheet';
import { DocumentFiles } from '../document-files/document-files';
import { DocumentHeading } from '../document-heading/document-heading';
import { DocumentNotices } from '../document-notices/document-notices';
import { HashRow } from '../hash-row/hash-row';
import { SignerList } from '../signer-list/signer-list';

export function SentDocument({ document, retryBanner }: { document: DocumentDetail; retryBanner: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [cancelDocument] = useCancelDocumentMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'decline' | 'cancellation'>();
  const { id: documentId, chatId, isOwner, status } = document;
  const isPending = status === 'pending';
  const ownerActions = useOwnerActions(documentId);
  const sharedFile = document.sealedFile ?? document.attachment;
  const sharing = useSharePdf(sharedFile.id, sharedFile.fileName);
  const closeSheet = () => setOpenSheet(undefined);

  function renderFooter() {
    const hasYetToSign = isPending && document.signers.some((signer) => signer.isViewer && signer.status === 'waiting');
    if (document.turn || (hasYetToSign && !isOwner)) {
      return <SignerFooter document={document} onDecline={() => setOpenSheet('decline')} />;
    }
    return isOwner && status !== 'completed' && <OwnerFooter document={document} actions={ownerActions} />;
  }

  const headerActions = (
    <>
      <IconButton icon="share-outline" label={t('common.share')} isDisabled={sharing.isRunning} onPress={sharing.run} />
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
    </>
  );

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={t('documents.detail.title')} actions={headerActions} />}
      footer={renderFooter()}
    >
      {retryBanner}
      <ScreenScrollView>
        <Card>
          <DocumentHeading document={document} title={document.title} />
          <HashRow sha256={document.sha256} />
        </Card>
        <DocumentNotices document={document} />
        {!isPending && (
          <DocumentFiles document={document}>
            <AttachToDealRow documentId={documentId} />
          </DocumentFiles>
        )}
        {document.note !== '' && (
          <Section
            title={isOwner ? t('documents.detail.ownNote') : t('documents.detail.note', { name: document.senderName })}
          >
            <Card>
              <AppText selectable>{document.note}</AppText>
            </Card>
          </Section>
        )}
        <SignerList document={document} />
        <AuditTrail document={document} />
      </ScreenScrollView>

      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={document.title}
        onClose={closeSheet}
        actions={[
          chatId !== null && {
            label: t('documents.detail.openChat'),
            icon: 'chatbubble-outline',
            onPress: () => navigation.popTo('Conversation', { chatId }),
          },
          {
            label: t('documents.attachToDeal'),
            icon: 'briefcase-outline',
            onPress: () => navigation.navigate('AttachToDeal', { documentId }),
          },
          isOwner && {
            label: t('documents.detail.sendAgain'),
            description: t('documents.detail.sendAgainDescription'),
            icon: 'duplicate-outline',
            onPress: ownerActions.copying.run,
          },
          isOwner &&
            isPending && {
              label: t('documents.cancellation.action'),
              icon: 'ban-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('cancellation'),
            },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'cancellation'}
        title={t('documents.cancellation.title')}
        description={t('documents.cancellation.description')}
        confirmLabel={t('documents.cancellation.action')}
        cancelLabel={t('documents.cancellation.keep')}
        onConfirm={() => cancelDocument({ documentId }).unwrap()}
        onClose={closeSheet}
      />
      <DeclineSheet document={document} isOpen={openSheet === 'decline'} onClose={closeSheet} />
    </Screen>
  );
}
