import { getChatTags, type InChat } from '@/domains/chats/chats.service';
import { api } from '@/infrastructure/api/api';
import type {
  AddGroupMembersRequest,
  Chat,
  CreateGroupRequest,
  PaginatedChatMemberList,
  RenameGroupRequest,
} from '@/infrastructure/api/generated/schema';
import { createPageRequest, type Cursor, CURSOR_PAGINATION } from '@/infrastructure/api/pagination';

const groupsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChatMembers: build.infiniteQuery<PaginatedChatMemberList, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: chatId, pageParam }) => createPageRequest(`/chats/${chatId}/members`, pageParam),
      providesTags: (_members, _error, chatId) => [{ type: 'Chat', id: chatId }],
    }),
    createGroup: build.mutation<Chat, CreateGroupRequest>({
      query: (body) => ({ url: '/chats/groups', method: 'POST', body }),
      invalidatesTags: ['ChatList'],
    }),
    renameGroup: build.mutation<void, InChat<RenameGroupRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/title`, method: 'PUT', body }),
      invalidatesTags: (_result, _error, { chatId }) => getChatTags(chatId),
    }),
    addGroupMembers: build.mutation<void, InChat<AddGroupMembersRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/members`, method: 'POST', body }),
      invalidatesTags: (_result, _error, { chatId }) => getChatTags(chatId),
    }),
    removeGroupMember: build.mutation<void, InChat<{ userId: string }>>({
      query: ({ chatId, userId }) => ({ url: `/chats/${chatId}/members/${userId}`, method: 'DELETE' }),
      invalidatesTags: (_result, _error, { chatId }) => getChatTags(chatId),
    }),
  }),
});

export const {
  useListChatMembersInfiniteQuery,
  useCreateGroupMutation,
  useRenameGroupMutation,
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation,
} = groupsApi;
