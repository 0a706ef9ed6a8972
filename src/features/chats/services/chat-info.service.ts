import { chatsApi, getChatTags, type InChat } from '@/domains/chats/chats.service';
import { api } from '@/infrastructure/api/api';
import type { MuteChatRequest, PaginatedMessageList } from '@/infrastructure/api/generated/schema';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, flattenPages } from '@/infrastructure/api/pagination';

export const chatInfoApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChatFiles: build.infiniteQuery<PaginatedMessageList, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: chatId, pageParam }) => createPageRequest(`/chats/${chatId}/files`, pageParam),
      providesTags: (_files, _error, chatId) => [{ type: 'Chat', id: chatId }],
    }),
    setChatMuted: build.mutation<void, InChat<MuteChatRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/mute`, method: 'PUT', body }),
      async onQueryStarted({ chatId, isMuted }, { dispatch, queryFulfilled }) {
        // `useChat` shows the newer of these two copies.
        const updates = [
          dispatch(chatsApi.util.updateQueryData('getChat', chatId, (chat) => ({ ...chat, isMuted }))),
          dispatch(
            chatsApi.util.updateQueryData('listChats', {}, (data) => {
              const listedChat = flattenPages(data).find((chat) => chat.id === chatId);
              if (listedChat) listedChat.isMuted = isMuted;
            }),
          ),
        ];
        await queryFulfilled.catch(() => updates.forEach((update) => update.undo()));
      },
      invalidatesTags: (_result, _error, { chatId }) => getChatTags(chatId),
    }),
  }),
});

export const { useListChatFilesInfiniteQuery, useSetChatMutedMutation } = chatInfoApi;
