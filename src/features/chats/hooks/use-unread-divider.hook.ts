import { useEffect, useEffectEvent, useState } from 'react';

import { chatsApi } from '@/domains/chats/chats.service';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { selectIsForeground } from '@/infrastructure/realtime/connection.slice';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';
import type { AppThunk } from '@/infrastructure/store/store.types';

/** Resolves to the server's `firstUnreadSequence`, if that message is newer than `cachedChat`. */
function fetchFirstMissedSequence(cachedChat: Chat): AppThunk<Promise<number | null>> {
  return async (dispatch) => {
    const { data } = await dispatch(
      chatsApi.endpoints.getChat.initiate(cachedChat.id, { subscribe: false, forceRefetch: true }),
    );
    const sequence = data?.firstUnreadSequence ?? 0;
    return sequence > (cachedChat.lastMessage?.sequence ?? 0) ? sequence : null;
  };
}

/**
 * Holds the sequence of the message below the unread divider, which stays while the messages are marked read.
 * The divider moves to messages that arrived while the app was closed or in the background.
 * `onJump` then runs, unless the user had scrolled back to read older messages.
 */
export function useUnreadDivider(chat: Chat, onJump: (sequence: number) => void) {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [sequence, setSequence] = useState(chat.firstUnreadSequence);
  const [isReadingHistory, setIsReadingHistory] = useState(false);

  const moveToMissedMessages = useEffectEvent(() => {
    void dispatch(fetchFirstMissedSequence(chat)).then((missedSequence) => {
      if (missedSequence === null) return;
      setSequence(missedSequence);
      if (!isReadingHistory) onJump(missedSequence);
    });
  });

  useEffect(() => {
    if (isForeground) moveToMissedMessages();
  }, [isForeground]);

  return { firstUnreadSequence: sequence, hideUnreadDivider: () => setSequence(null), setIsReadingHistory };
}
