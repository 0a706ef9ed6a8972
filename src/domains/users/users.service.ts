import { api } from '@/infrastructure/api/api';
import type { CurrentUser, PatchedUpdateProfileRequest } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

export const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentUser: build.query<CurrentUser, void>({
      query: () => '/me',
      providesTags: ['CurrentUser'],
    }),
    updateProfile: build.mutation<CurrentUser, PatchedUpdateProfileRequest>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: (user) => (user ? ['CurrentUser'] : []),
    }),
  }),
});

persistEndpoint(usersApi.endpoints.getCurrentUser, { maxEntryCount: 1 });

export const { useGetCurrentUserQuery, useUpdateProfileMutation } = usersApi;
