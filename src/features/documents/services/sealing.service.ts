import { getDocumentTags } from '@/domains/documents/documents.service';
import { api } from '@/infrastructure/api/api';
import type {
  DocumentDetail,
  FileVerification,
  FileVerificationRequest,
  NameCheck,
  NameCheckRequest,
  ReplaceFieldsRequest,
} from '@/infrastructure/api/generated/schema';

const sealingApi = api.injectEndpoints({
  endpoints: (build) => ({
    replaceFields: build.mutation<DocumentDetail, ReplaceFieldsRequest & { documentId: string }>({
      query: ({ documentId, ...body }) => ({ url: `/documents/${documentId}/fields`, method: 'PUT', body }),
      invalidatesTags: (_document, _error, { documentId }) => getDocumentTags(documentId),
    }),
    checkName: build.mutation<NameCheck, NameCheckRequest>({
      query: (body) => ({ url: '/signatures/name-check', method: 'POST', body }),
    }),
    verifyFile: build.mutation<FileVerification, FileVerificationRequest>({
      query: (body) => ({ url: '/verify/lookup', method: 'POST', body }),
    }),
  }),
});

export const { useReplaceFieldsMutation, useCheckNameMutation, useVerifyFileMutation } = sealingApi;
