import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import type { OutboxMessage } from '@/domains/chats/outbox.slice';
import { isViewersTurn } from '@/domains/documents/document-status';
import { useGetDocumentCardQuery } from '@/domains/documents/documents.service';
import { useOrderPreviewText } from '@/domains/orders/use-order-preview-text.hook';
import { getShortUserName } from '@/domains/users/user-names';
import type { Chat, MessageReference } from '@/infrastructure/api/generated/schema';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createChatPreviewStyles } from './chat-preview.styles';
import { selectDraft } from '../../services/drafts.slice';
import {
  describeGroupEvent,
  type MessageSummary,
  summarizeMessage,
  summarizeQueuedMessage,
} from '../../services/message-descriptions';

interface ChatPreviewProps {
  chat: Chat;
  userId: string;
  queuedMessage?: OutboxMessage;
}

function OrderText({ reference }: { reference: MessageReference }) {
  return useOrderPreviewText(reference);
}

function DocumentText({ reference }: { reference: MessageReference }) {
  const { t } = useTranslation();
  const document = useGetDocumentCardQuery(reference.id).currentData?.document;
  return document && isViewersTurn(document)
    ? t('chats.list.signatureRequest', { title: reference.title })
    : reference.title;
}

function ReferenceText({ reference }: { reference: MessageReference }) {
  if (reference.type === 'order') return <OrderText reference={reference} />;
  return reference.type === 'document' ? <DocumentText reference={reference} /> : reference.title;
}

/** One line: the draft, or else the latest message. */
export function ChatPreview({ chat, userId, queuedMessage }: ChatPreviewProps) {
  const styles = useThemedStyles(createChatPreviewStyles);
  const { t } = useTranslation();
  const draft = useAppSelector((state) => selectDraft(state, chat.id)).trim();
  const { lastMessage } = chat;

  function getSummary(): MessageSummary & { senderName?: string } {
    if (draft) return { text: draft.replace(/\s+/g, ' ') };
    if (queuedMessage) return { ...summarizeQueuedMessage(queuedMessage), senderName: t('common.you') };
    if (!lastMessage) return { text: t('chats.conversation.emptyTitle') };
    if (lastMessage.eventType !== '') return { text: describeGroupEvent(lastMessage, userId) };

    const summary = summarizeMessage(lastMessage);
    if (lastMessage.deleted || lastMessage.reference) return summary;
    if (lastMessage.sender.id === userId) return { ...summary, senderName: t('common.you') };
    return chat.type === 'group' ? { ...summary, senderName: getShortUserName(lastMessage.sender) } : summary;
  }

  const { icon, iconColor = 'mutedText', senderName, text, reference } = getSummary();

  return (
    <View style={styles.preview}>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <AppText color="mutedText" numberOfLines={1} style={styles.text}>
        {draft !== '' && <AppText color="danger">{t('chats.list.draft')} </AppText>}
        {senderName ? `${senderName}: ` : ''}
        {reference ? <ReferenceText reference={reference} /> : text}
      </AppText>
    </View>
  );
}
