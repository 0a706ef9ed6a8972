import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/infrastructure/api/api';
import type { DeleteAccountRequest, DeletionSummary } from '@/infrastructure/api/generated/schema';
import { matchServerEvent } from '@/infrastructure/realtime/realtime.actions';

const accountDeletionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeletionSummary: build.query<DeletionSummary, void>({
      query: () => '/me/deletion',
      providesTags: ['CurrentUser', 'Document', 'Order'],
    }),
    requestDeletionCode: build.mutation<void, void>({
      query: () => ({ url: '/me/deletion/code', method: 'POST' }),
    }),
    deleteAccount: build.mutation<void, DeleteAccountRequest>({
      query: (body) => ({ url: '/me/deletion', method: 'POST', body }),
    }),
  }),
});

export const { useGetDeletionSummaryQuery, useRequestDeletionCodeMutation, useDeleteAccountMutation } =
  accountDeletionApi;

/** On the phone that asked for the deletion, the event and the response arrive in either order. */
export const matchAccountDeletion = isAnyOf(
  matchServerEvent('account.deleted'),
  accountDeletionApi.endpoints.deleteAccount.matchFulfilled,
);
