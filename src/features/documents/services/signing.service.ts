import type { Dispatch } from '@reduxjs/toolkit';

import { DOCUMENT_LIST_TAG, documentsApi, getDocumentTags } from '@/domains/documents/documents.service';
import type {
  CopyDocumentRequest,
  CreateDraftRequest,
  DeclineDocumentRequest,
  DocumentDetail,
  PatchedUpdateDraftRequest,
  SignDocumentRequest,
} from '@/infrastructure/api/generated/schema';

interface DocumentArgument {
  documentId: string;
}

interface RequestArgument extends DocumentArgument {
  requestId: string;
}

async function storeResult(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: DocumentDetail }> },
) {
  // The caller of the mutation shows a rejection.
  const document = (await queryFulfilled.catch(() => undefined))?.data;
  if (!document) return;
  dispatch(documentsApi.util.upsertQueryEntries([{ endpointName: 'getDocument', arg: document.id, value: document }]));
}

// A refusal invalidates too: it often means that the document has changed, or it starts a lockout.
const DOCUMENT_MUTATION = {
  onQueryStarted: storeResult,
  invalidatesTags: (_result: unknown, _error: unknown, { documentId }: DocumentArgument) => getDocumentTags(documentId),
};

function createDocumentAction(action: string) {
  return ({ documentId, ...body }: DocumentArgument) => ({
    url: `/documents/${documentId}/${action}`,
    method: 'POST',
    body,
  });
}

function createRequestAction(action: string) {
  return ({ documentId: _documentId, requestId, ...body }: RequestArgument) => ({
    url: `/signature-requests/${requestId}/${action}`,
    method: 'POST',
    body,
  });
}

const signingApi = documentsApi.injectEndpoints({
  endpoints: (build) => ({
    createDraft: build.mutation<DocumentDetail, CreateDraftRequest>({
      query: (body) => ({ url: '/documents', method: 'POST', body }),
      onQueryStarted: storeResult,
      invalidatesTags: [DOCUMENT_LIST_TAG],
    }),
    updateDraft: build.mutation<DocumentDetail, DocumentArgument & PatchedUpdateDraftRequest>({
      query: ({ documentId, ...body }) => ({ url: `/documents/${documentId}`, method: 'PATCH', body }),
      ...DOCUMENT_MUTATION,
    }),
    deleteDraft: build.mutation<void, DocumentArgument>({
      query: ({ documentId }) => ({ url: `/documents/${documentId}`, method: 'DELETE' }),
      invalidatesTags: [DOCUMENT_LIST_TAG],
    }),
    copyDocument: build.mutation<DocumentDetail, DocumentArgument & CopyDocumentRequest>({
      query: createDocumentAction('copy'),
      ...DOCUMENT_MUTATION,
    }),
    sendDocument: build.mutation<DocumentDetail, DocumentArgument>({
      query: createDocumentAction('send'),
      ...DOCUMENT_MUTATION,
    }),
    remindSigners: build.mutation<DocumentDetail, DocumentArgument>({
      query: createDocumentAction('remind'),
      ...DOCUMENT_MUTATION,
    }),
    cancelDocument: build.mutation<DocumentDetail, DocumentArgument>({
      query: createDocumentAction('cancel'),
      ...DOCUMENT_MUTATION,
    }),
    recordDocumentView: build.mutation<DocumentDetail, RequestArgument>({
      query: createRequestAction('view'),
      ...DOCUMENT_MUTATION,
    }),
    sendSigningCode: build.mutation<DocumentDetail, RequestArgument>({
      query: createRequestAction('code'),
      ...DOCUMENT_MUTATION,
    }),
    signDocument: build.mutation<DocumentDetail, RequestArgument & SignDocumentRequest>({
      query: createRequestAction('sign'),
      ...DOCUMENT_MUTATION,
    }),
    declineDocument: build.mutation<DocumentDetail, RequestArgument & DeclineDocumentRequest>({
      query: createRequestAction('decline'),
      ...DOCUMENT_MUTATION,
    }),
  }),
});

export const {
  useCreateDraftMutation,
  useUpdateDraftMutation,
  useDeleteDraftMutation,
  useCopyDocumentMutation,
  useSendDocumentMutation,
  useRemindSignersMutation,
  useCancelDocumentMutation,
  useRecordDocumentViewMutation,
  useSendSigningCodeMutation,
  useSignDocumentMutation,
  useDeclineDocumentMutation,
} = signingApi;
