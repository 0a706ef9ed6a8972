import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';

import { EmptyState } from '@/components/empty-state/empty-state';
import { IconButton } from '@/components/icon-button/icon-button';
import { type OutboxMessage, selectOutbox } from '@/domains/chats/outbox.slice';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Chat, Message, MessagePage } from '@/infrastructure/api/generated/schema';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createMessageListStyles } from './message-list.styles';
import type { ScrollTarget } from '../../hooks/use-conversation.hook';
import { useReadMarker } from '../../hooks/use-read-marker.hook';
import type { PageDirection } from '../../services/conversation-window';
import { buildTimeline, type TimelineRow } from '../../services/timeline';
import { QueuedMessageRow } from '../message-row/queued-message-row';
import { SentMessageRow } from '../message-row/sent-message-row';
import { DayLabel, UnreadDivider } from '../message-row/timeline-label';

const ROWS_ABOVE_TARGET = 2;
/** Within this fraction of the list's height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;
const END_TOLERANCE = 12;

interface MessageListProps {
  chat: Chat;
  canWrite: boolean;
  window: MessagePage;
  target: ScrollTarget;
  firstUnreadSequence: number | null;
  onLoadPage: (direction: PageDirection) => void;
  onJumpToMessage: (sequence: number) => void;
  onJumpToLatest: () => void;
  onFarFromEndChange: (isFarFromEnd: boolean) => void;
  onOpenMenu: (message: Message | OutboxMessage) => void;
}

export function MessageList({
  chat,
  canWrite,
  window,
  target,
  firstUnreadSequence,
  onLoadPage,
  onJumpToMessage,
  onJumpToLatest,
  onFarFromEndChange,
  onOpenMenu,
}: MessageListProps) {
  const styles = useThemedStyles(createMessageListStyles);
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const outbox = useAppSelector(selectOutbox);
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const reportVisibleSequence = useReadMarker(chat);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  useEffect(() => onFarFromEndChange(isFarFromEnd), [isFarFromEnd, onFarFromEndChange]);

  const rows = useMemo(() => {
    const queuedMessages = window.hasNewer ? [] : outbox.filter((message) => message.chatId === chat.id);
    return buildTimeline(window.results, queuedMessages, firstUnreadSequence);
  }, [window, outbox, chat.id, firstUnreadSequence]);

  const [initialIndex] = useState(() => {
    const targetSequence = target.sequence ?? Infinity;
    const targetIndex = rows.findIndex((row) => row.type === 'sent' && row.message.sequence >= targetSequence);
    return targetIndex === -1 ? undefined : Math.max(0, targetIndex - ROWS_ABOVE_TARGET);
  });

  const isAtEndRef = useRef(initialIndex === undefined);

  /** Keeps the last row in view when a card loads and grows, or the keyboard opens. */
  function stayAtEnd() {
    if (isAtEndRef.current && !window.hasNewer) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const lastQueuedKey = rows.findLast((row) => row.type === 'queued')?.key;
  useEffect(() => {
    if (lastQueuedKey) listRef.current?.scrollToEnd();
  }, [lastQueuedKey]);

  // FlashList compares visible indexes only, so it reports nothing when other messages take the same ones.
  const lastSequence = window.results.at(-1)?.sequence;
  useEffect(() => listRef.current?.recomputeViewableItems(), [lastSequence]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEndRef.current = distanceFromEnd <= END_TOLERANCE && !window.hasNewer;
    setIsFarFromEnd(distanceFromEnd > layoutMeasurement.height * FOLLOW_THRESHOLD);
  }

  function handleViewableItems({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) {
    reportVisibleSequence(
      Math.max(0, ...viewableItems.map(({ item }) => (item?.type === 'sent' ? item.message.sequence : 0))),
    );
  }

  function renderRow({ item: row }: { item: TimelineRow }) {
    return (
      <>
        {row.dayStart !== undefined && <DayLabel time={row.dayStart} />}
        {row.type === 'sent' && row.isFirstUnread && <UnreadDivider />}
        {row.type === 'queued' ? (
          <QueuedMessageRow message={row.message} onOpenMenu={onOpenMenu} onPressReply={onJumpToMessage} />
        ) : (
          <SentMessageRow
            message={row.message}
            userId={userId}
            isInGroup={chat.type === 'group'}
            canWrite={canWrite}
            startsRun={row.startsRun}
            isSuperseded={row.isSuperseded}
            isRead={row.message.sender.id === userId && row.message.sequence <= (chat.peerReadSequence ?? 0)}
            isMarked={target.isMarked === true && row.message.sequence === target.sequence}
            onOpenMenu={onOpenMenu}
            onPressReply={onJumpToMessage}
          />
        )}
      </>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses"
        title={t('chats.conversation.emptyTitle')}
        description={t('chats.conversation.emptyDescription')}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: window.hasNewer ? undefined : FOLLOW_THRESHOLD,
        }}
        onStartReached={() => window.hasOlder && onLoadPage('older')}
        onEndReached={() => window.hasNewer && onLoadPage('newer')}
        onStartReachedThreshold={1}
        onEndReachedThreshold={1}
        onContentSizeChange={stayAtEnd}
        onLayout={stayAtEnd}
        onScroll={(event) => handleScroll(event.nativeEvent)}
        onViewableItemsChanged={handleViewableItems}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(isFarFromEnd || window.hasNewer) && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            label={t('chats.conversation.jumpToLatest')}
            badgeCount={chat.unreadCount}
            onPress={onJumpToLatest}
          />
        </View>
      )}
    </>
  );
}
