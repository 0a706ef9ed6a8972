import type { QueryResult } from '@/components/query-state/query-state';
import { chatsApi, useGetChatQuery } from '@/domains/chats/chats.service';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';

/** Fetches a chat. Until it arrives, and offline, it returns the chat list's copy. */
export function useChat(chatId: string): QueryResult<Chat> {
  const query = useGetChatQuery(chatId);
  const list = chatsApi.endpoints.listChats.useInfiniteQueryState({});
  const listedChat = flattenPages(list.data).find((chat) => chat.id === chatId);
  const isListNewer = (list.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0);

  return { ...query, currentData: isListNewer ? (listedChat ?? query.currentData) : query.currentData };
}
