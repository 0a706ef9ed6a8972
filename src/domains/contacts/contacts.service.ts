import { api } from '@/infrastructure/api/api';
import type { EmailLookupResult } from '@/infrastructure/api/generated/schema';

export const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    findUserByEmail: build.query<EmailLookupResult, string>({
      query: (email) => ({ url: '/contacts/lookup', method: 'POST', body: { email } }),
      providesTags: ['Contact'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useFindUserByEmailQuery, useLazyFindUserByEmailQuery } = contactsApi;
