import { chatsApi } from '@/domains/chats/chats.service';
import { api } from '@/infrastructure/api/api';
import type {
  AddGroupMembersRequest,
  Chat,
  CreateGroupRequest,
  MuteChatRequest,
  PaginatedChatMemberList,
  PaginatedMessageList,
  RenameGroupRequest,
} from '@/infrastructure/api/generated/schema';
import { createPageRequest, type Cursor, CURSOR_PAGINATION } from '@/infrastructure/api/pagination';

type InChat<Request> = Request & { chatId: string };

function getChatTags(_result: unknown, _error: unknown, { chatId }: { chatId: string }) {
  return [{ type: 'Chat', id: chatId }, 'ChatList'] as const;
}

const chatSettingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChatMembers: build.infiniteQuery<PaginatedChatMemberList, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: chatId, pageParam }) => createPageRequest(`/chats/${chatId}/members`, pageParam),
      providesTags: (_members, _error, chatId) => [{ type: 'Chat', id: chatId }],
    }),
    listChatFiles: build.infiniteQuery<PaginatedMessageList, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: chatId, pageParam }) => createPageRequest(`/chats/${chatId}/files`, pageParam),
      providesTags: (_files, _error, chatId) => [{ type: 'Chat', id: chatId }],
    }),
    setChatMuted: build.mutation<void, InChat<MuteChatRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/mute`, method: 'PUT', body }),
      async onQueryStarted({ chatId, isMuted }, { dispatch, queryFulfilled }) {
        const update = dispatch(chatsApi.util.updateQueryData('getChat', chatId, (chat) => ({ ...chat, isMuted })));
        await queryFulfilled.catch(update.undo);
      },
      invalidatesTags: getChatTags,
    }),
    createGroup: build.mutation<Chat, CreateGroupRequest>({
      query: (body) => ({ url: '/chats/groups', method: 'POST', body }),
      invalidatesTags: ['ChatList'],
    }),
    renameGroup: build.mutation<void, InChat<RenameGroupRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/title`, method: 'PUT', body }),
      invalidatesTags: getChatTags,
    }),
    addGroupMembers: build.mutation<void, InChat<AddGroupMembersRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/members`, method: 'POST', body }),
      invalidatesTags: getChatTags,
    }),
    removeGroupMember: build.mutation<void, InChat<{ userId: string }>>({
      query: ({ chatId, userId }) => ({ url: `/chats/${chatId}/members/${userId}`, method: 'DELETE' }),
      invalidatesTags: getChatTags,
    }),
  }),
});

export const {
  useListChatMembersInfiniteQuery,
  useListChatFilesInfiniteQuery,
  useSetChatMutedMutation,
  useCreateGroupMutation,
  useRenameGroupMutation,
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation,
} = chatSettingsApi;
