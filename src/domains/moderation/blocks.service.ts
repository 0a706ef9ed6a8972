import { api } from '@/infrastructure/api/api';
import type { BlockStatus, PaginatedBlockList } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

/** The tags of every response that a block can change. */
export const BLOCK_DEPENDENT_TAGS = ['Block', 'Chat', 'ChatList', 'Client', 'Contact', 'Listing'] as const;

const blocksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlocks: build.infiniteQuery<PaginatedBlockList, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => createPageRequest('/blocks', pageParam),
      providesTags: ['Block'],
    }),
    getBlockStatus: build.query<BlockStatus, string>({
      query: (userId) => `/blocks/${userId}`,
      providesTags: ['Block'],
    }),
    blockUser: build.mutation<BlockStatus, string>({
      query: (userId) => ({ url: `/blocks/${userId}`, method: 'PUT' }),
      invalidatesTags: (status) => (status ? BLOCK_DEPENDENT_TAGS : []),
    }),
    unblockUser: build.mutation<BlockStatus, string>({
      query: (userId) => ({ url: `/blocks/${userId}`, method: 'DELETE' }),
      invalidatesTags: (status) => (status ? BLOCK_DEPENDENT_TAGS : []),
    }),
  }),
});

persistEndpoint(blocksApi.endpoints.listBlocks, { maxEntryCount: 1, trimData: trimToFirstPage });
persistEndpoint(blocksApi.endpoints.getBlockStatus, { maxEntryCount: 20 });

export const { useListBlocksInfiniteQuery, useGetBlockStatusQuery, useBlockUserMutation, useUnblockUserMutation } =
  blocksApi;
