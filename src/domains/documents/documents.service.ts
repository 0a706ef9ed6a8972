import { api } from '@/infrastructure/api/api';
import type {
  DocumentCard,
  DocumentCounts,
  DocumentDetail,
  operations,
  PaginatedDocumentSummaryList,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

export type DocumentListQuery = Omit<NonNullable<operations['listDocuments']['parameters']['query']>, 'cursor'>;

export const DOCUMENT_LIST_TAG = { type: 'Document', id: 'LIST' } as const;

/** The tags to invalidate when a document changes. */
export function getDocumentTags(documentId: string) {
  return [{ type: 'Document', id: documentId } as const, DOCUMENT_LIST_TAG];
}

export const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.infiniteQuery<PaginatedDocumentSummaryList, DocumentListQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { ids = [], ...filters }, pageParam }) => {
        // RTK Query would join an array with commas, but the API repeats the parameter.
        const idParameters = ids.map((id) => `ids=${id}`).join('&');
        return createPageRequest(idParameters ? `/documents?${idParameters}` : '/documents', pageParam, filters);
      },
      providesTags: [DOCUMENT_LIST_TAG],
    }),
    getDocumentCounts: build.query<DocumentCounts, void>({
      query: () => '/documents/counts',
      providesTags: [DOCUMENT_LIST_TAG],
    }),
    getDocument: build.query<DocumentDetail, string>({
      query: (documentId) => `/documents/${documentId}`,
      providesTags: (_document, _error, id) => [{ type: 'Document', id }],
    }),
    getDocumentCard: build.query<DocumentCard, string>({
      query: (documentId) => `/documents/${documentId}/card`,
      providesTags: (_card, _error, id) => [{ type: 'Document', id }],
    }),
  }),
});

persistEndpoint(documentsApi.endpoints.listDocuments, { maxEntryCount: 8, trimData: trimToFirstPage });
persistEndpoint(documentsApi.endpoints.getDocumentCounts, { maxEntryCount: 1 });
persistEndpoint(documentsApi.endpoints.getDocument, { maxEntryCount: 20 });
persistEndpoint(documentsApi.endpoints.getDocumentCard, { maxEntryCount: 20 });

export const { useListDocumentsInfiniteQuery, useGetDocumentQuery, useGetDocumentCardQuery } = documentsApi;

/** The number of documents where it is the user's turn to sign. */
export function useDocumentsBadgeCount(): number {
  return documentsApi.useGetDocumentCountsQuery().data?.toSignCount ?? 0;
}
