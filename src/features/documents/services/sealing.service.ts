import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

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

export async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
