import { api } from '@/infrastructure/api/api';
import type {
  Client,
  ClientAccount,
  ClientDeletionCounts,
  ClientSummary,
  CreateClientRequest,
  CrmOverview,
  DuplicateClientQueryRequest,
  PaginatedClientSummaryList,
  PatchedClientFieldsRequest,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

import { CLIENT_LIST_TAG, DEAL_LIST_TAG, invalidateOnSuccess, TASK_LIST_TAG } from './cache-tags';

const clientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCrmOverview: build.query<CrmOverview, { dueBefore: string }>({
      query: (params) => ({ url: '/crm/overview', params }),
      providesTags: [CLIENT_LIST_TAG, DEAL_LIST_TAG, TASK_LIST_TAG],
    }),
    listClients: build.infiniteQuery<PaginatedClientSummaryList, { query: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/clients', pageParam, queryArg),
      providesTags: [CLIENT_LIST_TAG],
    }),
    getClient: build.query<Client, string>({
      query: (clientId) => `/clients/${clientId}`,
      providesTags: (_client, _error, clientId) => [{ type: 'Client', id: clientId }],
    }),
    // It has no tag and is not kept, because fetching it again would recreate a deleted client.
    ensureClientForParticipant: build.query<Client, string>({
      query: (userId) => ({ url: '/clients/participant', method: 'POST', body: { userId } }),
      keepUnusedDataFor: 0,
    }),
    findDuplicateClients: build.query<ClientSummary[], DuplicateClientQueryRequest>({
      query: (body) => ({ url: '/clients/duplicates', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
    getClientDeletionCounts: build.query<ClientDeletionCounts, string>({
      query: (clientId) => `/clients/${clientId}/deletion-counts`,
    }),
    createClient: build.mutation<Client, CreateClientRequest>({
      query: (body) => ({ url: '/clients', method: 'POST', body }),
      invalidatesTags: invalidateOnSuccess(CLIENT_LIST_TAG),
    }),
    updateClient: build.mutation<Client, PatchedClientFieldsRequest & { clientId: string }>({
      query: ({ clientId, ...body }) => ({ url: `/clients/${clientId}`, method: 'PATCH', body }),
      invalidatesTags: invalidateOnSuccess('Client', 'Deal', 'Task'),
    }),
    linkClientByEmail: build.mutation<ClientAccount, string>({
      query: (clientId) => ({ url: `/clients/${clientId}/link`, method: 'POST' }),
      invalidatesTags: (account) => (account?.user ? ['Client', 'Deal'] : []),
    }),
    deleteClient: build.mutation<void, string>({
      query: (clientId) => ({ url: `/clients/${clientId}`, method: 'DELETE' }),
      invalidatesTags: invalidateOnSuccess(CLIENT_LIST_TAG, 'Deal', 'Task'),
    }),
  }),
});

persistEndpoint(clientsApi.endpoints.getCrmOverview, { maxEntryCount: 1 });
persistEndpoint(clientsApi.endpoints.listClients, { maxEntryCount: 10, trimData: trimToFirstPage });
persistEndpoint(clientsApi.endpoints.getClient, { maxEntryCount: 30 });

export const matchParticipantClient = clientsApi.endpoints.ensureClientForParticipant.matchFulfilled;

export const {
  useGetCrmOverviewQuery,
  useListClientsInfiniteQuery,
  useGetClientQuery,
  useEnsureClientForParticipantQuery,
  useFindDuplicateClientsQuery,
  useLazyGetClientDeletionCountsQuery,
  useCreateClientMutation,
  useUpdateClientMutation,
  useLinkClientByEmailMutation,
  useDeleteClientMutation,
} = clientsApi;
