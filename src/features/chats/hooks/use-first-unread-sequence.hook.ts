import { useEffect, useState } from 'react';

import { chatsApi } from '@/domains/chats/chats.service';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

/** Returns the chat's `firstUnreadSequence` as of its opening, which stays while the messages are marked read. */
export function useFirstUnreadSequence(chat: Chat): number | null {
  const dispatch = useAppDispatch();
  const [sequence, setSequence] = useState(chat.firstUnreadSequence);

  // When a notification opens the chat, the cached copy predates the unread messages.
  useEffect(() => {
    void dispatch(chatsApi.endpoints.getChat.initiate(chat.id, { subscribe: false, forceRefetch: true })).then(
      ({ data }) => setSequence((cachedSequence) => cachedSequence ?? data?.firstUnreadSequence ?? null),
    );
  }, [dispatch, chat.id]);

  return sequence;
}
