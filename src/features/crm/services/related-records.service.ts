import { api } from '@/infrastructure/api/api';
import type { RelatedRecords } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

import { invalidateOnSuccess, RELATED_RECORDS_TAG } from './cache-tags';

export type AttachmentTarget = { chatId: string } | { documentId: string };

function getAttachmentUrl(dealId: string, target: AttachmentTarget): string {
  return `/deals/${dealId}/${'chatId' in target ? `chats/${target.chatId}` : `documents/${target.documentId}`}`;
}

const relatedRecordsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClientRelatedRecords: build.query<RelatedRecords, string>({
      query: (clientId) => `/clients/${clientId}/related`,
      providesTags: [RELATED_RECORDS_TAG, 'ChatList'],
    }),
    getDealAttachments: build.query<RelatedRecords, string>({
      query: (dealId) => `/deals/${dealId}/attachments`,
      providesTags: [RELATED_RECORDS_TAG, 'ChatList'],
    }),
    attachToDeal: build.mutation<void, { dealId: string; target: AttachmentTarget }>({
      query: ({ dealId, target }) => ({ url: getAttachmentUrl(dealId, target), method: 'PUT' }),
      invalidatesTags: invalidateOnSuccess(RELATED_RECORDS_TAG),
    }),
    detachFromDeal: build.mutation<void, { dealId: string; target: AttachmentTarget }>({
      query: ({ dealId, target }) => ({ url: getAttachmentUrl(dealId, target), method: 'DELETE' }),
      invalidatesTags: invalidateOnSuccess(RELATED_RECORDS_TAG),
    }),
  }),
});

persistEndpoint(relatedRecordsApi.endpoints.getClientRelatedRecords, { maxEntryCount: 10 });
persistEndpoint(relatedRecordsApi.endpoints.getDealAttachments, { maxEntryCount: 10 });

export const {
  useGetClientRelatedRecordsQuery,
  useGetDealAttachmentsQuery,
  useAttachToDealMutation,
  useDetachFromDealMutation,
} = relatedRecordsApi;
