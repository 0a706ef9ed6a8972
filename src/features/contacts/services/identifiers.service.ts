import { api } from '@/infrastructure/api/api';
import type {
  AddEmailRequest,
  AddPhoneNumberRequest,
  AuthorizationCodeRequest,
  Identifier,
  IdentifierList,
  MakePrimaryRequest,
  RemoveIdentifierRequest,
  UpdateIdentifierRequest,
  VerifyIdentifierRequest,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

type IdentifierRequest<Body> = Body & { identifierId: string };

const identifierListApi = api.injectEndpoints({
  endpoints: (build) => ({
    listIdentifiers: build.query<IdentifierList, void>({
      query: () => '/identifiers',
      providesTags: ['Identifier'],
    }),
  }),
});

const identifierChangesApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestAuthorizationCode: build.mutation<void, AuthorizationCodeRequest>({
      query: (body) => ({ url: '/identifiers/authorization-code', method: 'POST', body }),
    }),
    addEmail: build.mutation<Identifier, AddEmailRequest>({
      query: (body) => ({ url: '/identifiers/emails', method: 'POST', body }),
      invalidatesTags: ['Identifier'],
    }),
    addPhoneNumber: build.mutation<Identifier, AddPhoneNumberRequest>({
      query: (body) => ({ url: '/identifiers/phone-numbers', method: 'POST', body }),
      invalidatesTags: ['Identifier'],
    }),
    requestIdentifierCode: build.mutation<void, string>({
      query: (identifierId) => ({ url: `/identifiers/${identifierId}/code`, method: 'POST' }),
    }),
    // Verifying an address brings in its signature invitations, and removing one cancels them.
    verifyIdentifier: build.mutation<Identifier, IdentifierRequest<VerifyIdentifierRequest>>({
      query: ({ identifierId, ...body }) => ({ url: `/identifiers/${identifierId}/verify`, method: 'POST', body }),
      invalidatesTags: (_identifier, error) => (error ? [] : ['Identifier', 'Document']),
    }),
    removeIdentifier: build.mutation<void, IdentifierRequest<RemoveIdentifierRequest>>({
      query: ({ identifierId, ...body }) => ({ url: `/identifiers/${identifierId}/remove`, method: 'POST', body }),
      invalidatesTags: (_result, error) => (error ? ['Identifier'] : ['Identifier', 'Document']),
    }),
    makeEmailPrimary: build.mutation<Identifier, IdentifierRequest<MakePrimaryRequest>>({
      query: ({ identifierId, ...body }) => ({
        url: `/identifiers/${identifierId}/make-primary`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_identifier, error) => (error ? [] : ['Identifier', 'CurrentUser']),
    }),
    updateIdentifier: build.mutation<Identifier, IdentifierRequest<UpdateIdentifierRequest>>({
      query: ({ identifierId, ...body }) => ({ url: `/identifiers/${identifierId}`, method: 'PUT', body }),
      async onQueryStarted({ identifierId, isDiscoverable }, { dispatch, queryFulfilled }) {
        const update = dispatch(
          identifierListApi.util.updateQueryData('listIdentifiers', undefined, ({ identifiers }) => {
            const identifier = identifiers.find(({ id }) => id === identifierId);
            if (identifier) identifier.isDiscoverable = isDiscoverable;
          }),
        );
        await queryFulfilled.catch(update.undo);
      },
      invalidatesTags: ['Identifier'],
    }),
  }),
});

persistEndpoint(identifierListApi.endpoints.listIdentifiers, { maxEntryCount: 1 });

export const { useListIdentifiersQuery } = identifierListApi;
export const {
  useRequestAuthorizationCodeMutation,
  useAddEmailMutation,
  useAddPhoneNumberMutation,
  useRequestIdentifierCodeMutation,
  useVerifyIdentifierMutation,
  useRemoveIdentifierMutation,
  useMakeEmailPrimaryMutation,
  useUpdateIdentifierMutation,
} = identifierChangesApi;
