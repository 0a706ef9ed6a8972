import { api } from '@/infrastructure/api/api';
import type {
  CreateDealRequest,
  Deal,
  operations,
  PaginatedDealList,
  PatchedDealFieldsRequest,
  StageSummary,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

import { DEAL_LIST_TAG, invalidateOnSuccess, RELATED_RECORDS_TAG } from './cache-tags';

type DealListQuery = Omit<NonNullable<operations['listDeals']['parameters']['query']>, 'cursor'>;

export const dealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDeals: build.infiniteQuery<PaginatedDealList, DealListQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/deals', pageParam, queryArg),
      providesTags: [DEAL_LIST_TAG],
    }),
    getStageSummaries: build.query<StageSummary[], void>({
      query: () => '/deals/stages',
      providesTags: [DEAL_LIST_TAG],
    }),
    getDeal: build.query<Deal, string>({
      query: (dealId) => `/deals/${dealId}`,
      providesTags: (_deal, _error, dealId) => [{ type: 'Deal', id: dealId }],
    }),
    createDeal: build.mutation<Deal, CreateDealRequest>({
      query: (body) => ({ url: '/deals', method: 'POST', body }),
      invalidatesTags: invalidateOnSuccess(DEAL_LIST_TAG),
    }),
    updateDeal: build.mutation<Deal, PatchedDealFieldsRequest & { dealId: string }>({
      query: ({ dealId, ...body }) => ({ url: `/deals/${dealId}`, method: 'PATCH', body }),
      invalidatesTags: invalidateOnSuccess('Deal', 'Task'),
    }),
    setDealStage: build.mutation<Deal, { dealId: string; stage: Deal['stage'] }>({
      query: ({ dealId, ...body }) => ({ url: `/deals/${dealId}`, method: 'PATCH', body }),
      invalidatesTags: (deal) => (deal ? [DEAL_LIST_TAG, { type: 'Deal', id: deal.id }] : []),
    }),
    deleteDeal: build.mutation<void, string>({
      query: (dealId) => ({ url: `/deals/${dealId}`, method: 'DELETE' }),
      invalidatesTags: invalidateOnSuccess(DEAL_LIST_TAG, RELATED_RECORDS_TAG, 'Task'),
    }),
  }),
});

persistEndpoint(dealsApi.endpoints.listDeals, { maxEntryCount: 20, trimData: trimToFirstPage });
persistEndpoint(dealsApi.endpoints.getStageSummaries, { maxEntryCount: 1 });
persistEndpoint(dealsApi.endpoints.getDeal, { maxEntryCount: 30 });

export const {
  useListDealsInfiniteQuery,
  useGetStageSummariesQuery,
  useGetDealQuery,
  useCreateDealMutation,
  useUpdateDealMutation,
  useDeleteDealMutation,
} = dealsApi;
