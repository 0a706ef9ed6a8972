import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/notice/notice';
import { QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import type { OutboxMessage } from '@/domains/chats/outbox.slice';
import { useBlock } from '@/domains/moderation/use-block.hook';
import type { Chat, Message } from '@/infrastructure/api/generated/schema';
import { useAppServices } from '@/infrastructure/app-services';
import { selectIsForeground } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createConversationStyles } from './conversation.styles';
import type { ComposerSubject } from '../../hooks/use-composer.hook';
import { useConversation } from '../../hooks/use-conversation.hook';
import { Composer } from '../composer/composer';
import { ConversationHeader } from '../conversation-header/conversation-header';
import { MessageList } from '../message-list/message-list';
import { MessageMenu } from '../message-menu/message-menu';

interface ConversationProps {
  chat: Chat;
  markedSequence?: number;
}

export function Conversation({ chat, markedSequence }: ConversationProps) {
  const styles = useThemedStyles(createConversationStyles);
  const { t } = useTranslation();
  const { notifications } = useAppServices().device;
  const { query, target, jumpToMessage, ...conversation } = useConversation(chat, markedSequence);
  const isForeground = useAppSelector(selectIsForeground);
  const [subject, setSubject] = useState<ComposerSubject>();
  const isSubjectDeleted = query.currentData?.results.some(({ id, deleted }) => deleted && id === subject?.message.id);
  const [menu, setMenu] = useState<{ message: Message | OutboxMessage; isOpen: boolean }>();
  const openMenu = useCallback((message: Message | OutboxMessage) => setMenu({ message, isOpen: true }), []);
  const { isBlocked, unblock } = useBlock(chat.peer);
  const canWrite = !chat.peer?.isDeleted && !isBlocked;

  useFocusEffect(
    useCallback(() => {
      if (isForeground) void notifications.dismissNotifications(`chats/${chat.id}`);
    }, [notifications, chat.id, isForeground]),
  );

  function handleMessageQueued() {
    conversation.hideUnreadDivider();
    if (query.currentData?.hasNewer) conversation.jumpToLatest();
  }

  function renderFooter() {
    if (chat.peer?.isDeleted) return <Notice isBanner tone="neutral" message={t('chats.conversation.peerDeleted')} />;
    if (isBlocked)
      return (
        <Notice
          isBanner
          icon="ban-outline"
          message={t('chats.conversation.peerBlocked')}
          action={{ label: t('moderation.unblock'), onPress: unblock }}
        />
      );
    return (
      <Composer
        chatId={chat.id}
        subject={isSubjectDeleted ? undefined : subject}
        onClearSubject={() => setSubject(undefined)}
        onQueued={handleMessageQueued}
      />
    );
  }

  return (
    <Screen
      header={<ConversationHeader chat={chat} onJumpToMessage={jumpToMessage} onClearMark={conversation.clearMark} />}
      offlineMessage={t(
        conversation.isHistoryMissing ? 'chats.conversation.offlineWithoutHistory' : 'chats.conversation.offline',
      )}
      footer={renderFooter()}
    >
      <View style={styles.messages}>
        <QueryState query={query} skeleton="bubbles">
          {(window) => (
            // A new list opens exactly at its initial index, whereas scrolling to a distant row misses it.
            <MessageList
              key={target.id}
              chat={chat}
              canWrite={canWrite}
              window={window}
              target={target}
              firstUnreadSequence={conversation.firstUnreadSequence}
              onLoadPage={conversation.loadPage}
              onJumpToMessage={jumpToMessage}
              onJumpToLatest={conversation.jumpToLatest}
              onFarFromEndChange={conversation.setIsReadingHistory}
              onOpenMenu={openMenu}
            />
          )}
        </QueryState>
      </View>
      {menu && (
        <MessageMenu
          {...menu}
          canWrite={canWrite}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onCompose={setSubject}
        />
      )}
    </Screen>
  );
}
