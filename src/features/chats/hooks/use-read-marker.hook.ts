import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Chat } from '@/infrastructure/api/generated/schema';
import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';
import { selectIsConnected } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

import { useMarkChatReadMutation } from '../services/conversation.service';

/** Returns the function that takes the last visible sequence, and marks the chat read up to it. */
export function useReadMarker({ id: chatId, lastReadSequence }: Chat): (sequence: number) => void {
  const [markChatRead] = useMarkChatReadMutation();
  const [visibleSequence, setVisibleSequence] = useState(0);
  const sequence = useDebouncedValue(visibleSequence);
  // The socket is closed while the app is in the background.
  const isConnected = useAppSelector(selectIsConnected);
  const hasUnmarkedMessages = useIsFocused() && isConnected && sequence > lastReadSequence;

  useEffect(() => {
    if (hasUnmarkedMessages) void markChatRead({ chatId, sequence });
  }, [hasUnmarkedMessages, markChatRead, chatId, sequence]);

  return setVisibleSequence;
}
