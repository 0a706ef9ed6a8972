import { api } from '@/infrastructure/api/api';
import type { ContactMatchList, EmailLookupResult, MatchContactsRequest } from '@/infrastructure/api/generated/schema';

export const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    findUserByEmail: build.query<EmailLookupResult, string>({
      query: (email) => ({ url: '/contacts/lookup', method: 'POST', body: { email } }),
      providesTags: ['Contact'],
      keepUnusedDataFor: 0,
    }),
    matchContacts: build.mutation<ContactMatchList, MatchContactsRequest>({
      query: (body) => ({ url: '/contacts/match', method: 'POST', body }),
    }),
  }),
});

export const { useFindUserByEmailQuery } = contactsApi;
