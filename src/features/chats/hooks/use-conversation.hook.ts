import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast/toast-provider';
import type { Chat, MessagePage } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';
import type { AppThunk } from '@/infrastructure/store/store.types';

import { useUnreadDivider } from './use-unread-divider.hook';
import type { PageDirection } from '../services/conversation-window';
import { type ConversationKey, useGetConversationQuery } from '../services/conversation.service';
import {
  catchUpConversation,
  loadMessagePage,
  selectConversationKeys,
  selectWindow,
} from '../services/conversation.thunks';

/** Where the message list opens. Without `sequence`, that is the latest message. */
export interface ScrollTarget {
  /** Differs for each jump. */
  id: number;
  around?: number;
  sequence?: number;
  isMarked?: boolean;
}

// The latest page holds 50 messages.
const MAX_UNREAD_COUNT_IN_LATEST_PAGE = 30;

/** Returns the key of a cached window that holds the message. The latest window comes first. */
function findCachedWindowKey(chatId: string, sequence: number): AppThunk<ConversationKey | undefined> {
  return (_dispatch, getState) =>
    [{ chatId }, ...selectConversationKeys(getState(), chatId)].find((key) =>
      selectWindow(getState(), key)?.results.some((message) => message.sequence === sequence),
    );
}

function getInitialTarget({ firstUnreadSequence, unreadCount }: Chat, markedSequence?: number): ScrollTarget {
  if (markedSequence !== undefined) return { id: 0, around: markedSequence, sequence: markedSequence, isMarked: true };
  if (firstUnreadSequence === null) return { id: 0 };
  const around = unreadCount > MAX_UNREAD_COUNT_IN_LATEST_PAGE ? firstUnreadSequence : undefined;
  return { id: 0, around, sequence: firstUnreadSequence };
}

export function useConversation(chat: Chat, markedSequence?: number) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [target, setTarget] = useState(() => getInitialTarget(chat, markedSequence));
  const key = useMemo(() => ({ chatId: chat.id, around: target.around }), [chat.id, target.around]);
  const query = useGetConversationQuery(key, { refetchOnMountOrArgChange: false });

  // The chat's summary can reveal a message whose event was lost.
  const lastChangeSequence = chat.lastMessage?.changeSequence ?? 0;
  const isBehind = (query.currentData?.changeSequence ?? Infinity) < lastChangeSequence;
  useEffect(() => void dispatch(catchUpConversation(key)), [dispatch, key, isBehind]);

  function showPagingError(error: unknown) {
    if (!isOffline) toast.showError(error);
  }

  // The list reports each end once, so a running request must not block the other direction.
  const paging = {
    older: useAsyncAction(() => dispatch(loadMessagePage(key, 'older')), showPagingError),
    newer: useAsyncAction(() => dispatch(loadMessagePage(key, 'newer')), showPagingError),
  };

  const jumpToMessage = useCallback(
    (sequence: number) => {
      const cachedKey = dispatch(findCachedWindowKey(chat.id, sequence));
      if (!cachedKey && isOffline) return toast.showError(t('chats.conversation.connectToLoad'));
      setTarget(({ id }) => ({
        id: id + 1,
        around: cachedKey ? cachedKey.around : sequence,
        sequence,
        isMarked: true,
      }));
    },
    [dispatch, toast, t, chat.id, isOffline],
  );
  const jumpToLatest = useCallback(() => setTarget(({ id }) => ({ id: id + 1 })), []);

  async function jumpToUnreadDivider(sequence: number) {
    await dispatch(catchUpConversation({ chatId: chat.id }));
    const cachedKey = dispatch(findCachedWindowKey(chat.id, sequence));
    const around = cachedKey ? cachedKey.around : sequence;
    setTarget((current) => (current.isMarked ? current : { id: current.id + 1, around, sequence }));
  }
  const unreadDivider = useUnreadDivider(chat, jumpToUnreadDivider);

  const latestWindow = useAppSelector((state) => selectWindow(state, { chatId: chat.id }));
  // Offline, a chat that was never opened still shows its last message and accepts new ones.
  const offlineWindow: MessagePage = latestWindow ?? {
    results: chat.lastMessage ? [chat.lastMessage] : [],
    hasOlder: false,
    hasNewer: false,
    changeSequence: 0,
  };

  return {
    query: { ...query, currentData: query.currentData ?? (isOffline ? offlineWindow : undefined) },
    isHistoryMissing: !query.currentData && !latestWindow && (chat.lastMessage?.sequence ?? 0) > 1,
    target,
    ...unreadDivider,
    loadPage: (direction: PageDirection) => paging[direction].run(),
    jumpToMessage,
    jumpToLatest,
    clearMark: () => setTarget((current) => ({ ...current, isMarked: false })),
  };
}
