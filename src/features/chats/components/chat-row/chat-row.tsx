import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { CountBadge } from '@/components/count-badge/count-badge';
import { Icon } from '@/components/icon/icon';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { Touchable } from '@/components/touchable/touchable';
import { getChatTitle } from '@/domains/chats/chat-title';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import { type OutboxMessage, selectOutbox } from '@/domains/chats/outbox.slice';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { formatListTime } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { ChatPreview } from './chat-preview';
import { createChatRowStyles } from './chat-row.styles';
import { DeliveryIcon, type DeliveryStatus } from '../message-bubble/delivery-icon';

const STATUS_COLORS = { queued: 'mutedText', failed: 'danger', sent: 'mutedText', read: 'primary' } as const;

function getDeliveryStatus(
  { lastMessage, peerReadSequence }: Chat,
  userId: string,
  queuedMessage?: OutboxMessage,
): DeliveryStatus | undefined {
  if (queuedMessage) return queuedMessage.error ? 'failed' : 'queued';
  if (lastMessage?.sender.id !== userId || lastMessage.deleted || lastMessage.eventType !== '') return undefined;
  return lastMessage.sequence <= (peerReadSequence ?? 0) ? 'read' : 'sent';
}

export const ChatRow = memoizeRow(function ChatRow({ chat }: { chat: Chat }) {
  const styles = useThemedStyles(createChatRowStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const queuedMessage = useAppSelector((state) =>
    selectOutbox(state).findLast((message) => message.chatId === chat.id),
  );
  const deliveryStatus = getDeliveryStatus(chat, userId, queuedMessage);

  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { chatId: chat.id })} style={styles.row}>
      <ChatAvatar chat={chat} size={52} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="title" numberOfLines={1} style={styles.title}>
            {getChatTitle(chat)}
          </AppText>
          <AppText variant="caption" color={chat.unreadCount > 0 && !chat.isMuted ? 'primary' : 'mutedText'}>
            {formatListTime(chat.lastMessageAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          <ChatPreview chat={chat} userId={userId} queuedMessage={queuedMessage} />
          {chat.isMuted && (
            <View role="img" aria-label={t('chats.list.muted')}>
              <Icon name="notifications-off" size={15} color="mutedText" />
            </View>
          )}
          {deliveryStatus && <DeliveryIcon status={deliveryStatus} color={STATUS_COLORS[deliveryStatus]} size={17} />}
          <CountBadge count={chat.unreadCount} color={chat.isMuted ? 'mutedFill' : 'primaryFill'} />
        </View>
      </View>
    </Touchable>
  );
});
