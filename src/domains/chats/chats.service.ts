import { api } from '@/infrastructure/api/api';
import type {
  Chat,
  OpenDirectChatRequest,
  operations,
  PaginatedChatList,
  UnreadCount,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

type ChatListQuery = Omit<NonNullable<operations['listChats']['parameters']['query']>, 'cursor'>;

export type InChat<Request> = Request & { chatId: string };

/** The tags to invalidate when the chat changes. */
export function getChatTags(chatId: string) {
  return [{ type: 'Chat', id: chatId }, 'ChatList'] as const;
}

export const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChats: build.infiniteQuery<PaginatedChatList, ChatListQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/chats', pageParam, queryArg),
      providesTags: ['ChatList'],
    }),
    getChat: build.query<Chat, string>({
      query: (chatId) => `/chats/${chatId}`,
      providesTags: (_chat, _error, chatId) => [{ type: 'Chat', id: chatId }],
    }),
    getUnreadCount: build.query<UnreadCount, void>({
      query: () => '/chats/unread-count',
      providesTags: ['ChatList'],
    }),
    openDirectChat: build.mutation<Chat, OpenDirectChatRequest>({
      query: (body) => ({ url: '/chats/direct', method: 'POST', body }),
      invalidatesTags: (chat) => (chat ? ['ChatList'] : []),
    }),
  }),
});

persistEndpoint(chatsApi.endpoints.listChats, { maxEntryCount: 3, trimData: trimToFirstPage });
persistEndpoint(chatsApi.endpoints.getChat, { maxEntryCount: 20 });
persistEndpoint(chatsApi.endpoints.getUnreadCount, { maxEntryCount: 1 });

export const { useListChatsInfiniteQuery, useGetChatQuery, useGetUnreadCountQuery, useOpenDirectChatMutation } =
  chatsApi;
