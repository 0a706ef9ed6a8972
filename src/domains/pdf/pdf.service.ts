import { api } from '@/infrastructure/api/api';
import type { PdfPreview } from '@/infrastructure/api/generated/schema';

/** The server accepts a preview's `pagesPath` for 15 minutes. */
const PREVIEW_RENEWAL_INTERVAL_MS = 10 * 60_000;

const pdfApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPdfPreview: build.query<PdfPreview, string>({
      query: (attachmentId) => `/attachments/${attachmentId}/preview`,
      providesTags: (_preview, _error, attachmentId) => [{ type: 'Document', id: attachmentId }],
      keepUnusedDataFor: 0,
    }),
  }),
});

export function usePdfPreview(attachmentId: string) {
  return pdfApi.useGetPdfPreviewQuery(attachmentId, { pollingInterval: PREVIEW_RENEWAL_INTERVAL_MS });
}
