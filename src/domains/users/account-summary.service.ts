import { api } from '@/infrastructure/api/api';
import type { AccountSummary } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

const accountSummaryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccountSummary: build.query<AccountSummary, void>({
      query: () => '/me/summary',
      providesTags: ['Identifier', 'Device'],
    }),
  }),
});

persistEndpoint(accountSummaryApi.endpoints.getAccountSummary, { maxEntryCount: 1 });

export const { useGetAccountSummaryQuery } = accountSummaryApi;
