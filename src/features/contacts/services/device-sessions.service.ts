import { api } from '@/infrastructure/api/api';
import type { PaginatedDeviceSessionList } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

const deviceSessionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDeviceSessions: build.infiniteQuery<PaginatedDeviceSessionList, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => createPageRequest('/device-sessions', pageParam),
      providesTags: ['Device'],
    }),
    revokeDeviceSession: build.mutation<void, string>({
      query: (sessionId) => ({ url: `/device-sessions/${sessionId}`, method: 'DELETE' }),
      invalidatesTags: ['Device'],
    }),
    revokeOtherDeviceSessions: build.mutation<void, void>({
      query: () => ({ url: '/device-sessions/others', method: 'DELETE' }),
      invalidatesTags: ['Device'],
    }),
  }),
});

persistEndpoint(deviceSessionsApi.endpoints.listDeviceSessions, { maxEntryCount: 1, trimData: trimToFirstPage });

export const {
  useListDeviceSessionsInfiniteQuery,
  useRevokeDeviceSessionMutation,
  useRevokeOtherDeviceSessionsMutation,
} = deviceSessionsApi;
