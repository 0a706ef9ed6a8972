import { api } from '@/infrastructure/api/api';
import type { PaginatedQuickReplyList, QuickReply } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

const quickRepliesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // An account's quick replies fit in one page.
    listQuickReplies: build.query<PaginatedQuickReplyList, void>({
      query: () => '/quick-replies',
      providesTags: ['QuickReply'],
    }),
    saveQuickReply: build.mutation<QuickReply, Omit<QuickReply, 'id'>>({
      query: ({ clientKey, ...body }) => ({ url: `/quick-replies/${clientKey}`, method: 'PUT', body }),
      invalidatesTags: ['QuickReply'],
    }),
    deleteQuickReply: build.mutation<void, string>({
      query: (clientKey) => ({ url: `/quick-replies/${clientKey}`, method: 'DELETE' }),
      invalidatesTags: ['QuickReply'],
    }),
  }),
});

persistEndpoint(quickRepliesApi.endpoints.listQuickReplies, { maxEntryCount: 1 });

export const { useListQuickRepliesQuery, useSaveQuickReplyMutation, useDeleteQuickReplyMutation } = quickRepliesApi;
