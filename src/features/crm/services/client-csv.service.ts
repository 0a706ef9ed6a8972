import { uploadAttachment } from '@/domains/attachments/attachments.service';
import { api } from '@/infrastructure/api/api';
import { createApiError } from '@/infrastructure/api/api-error';
import { type PutFileOptions, shareRemoteFile } from '@/infrastructure/api/file-transfers';
import type { Attachment, ClientImportRequest, ImportPlan } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';
import type { AppThunk } from '@/infrastructure/store/store.types';

import { CLIENT_LIST_TAG, invalidateOnSuccess } from './cache-tags';

const MAX_CSV_SIZE_BYTES = 10 * 1024 * 1024;

const clientCsvApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewClientImport: build.mutation<ImportPlan, ClientImportRequest>({
      query: (body) => ({ url: '/clients/import/preview', method: 'POST', body }),
    }),
    importClients: build.mutation<ImportPlan, ClientImportRequest>({
      query: (body) => ({ url: '/clients/import', method: 'POST', body }),
      invalidatesTags: invalidateOnSuccess(CLIENT_LIST_TAG),
    }),
  }),
});

export const { usePreviewClientImportMutation, useImportClientsMutation } = clientCsvApi;

export function uploadClientCsv(options: Omit<PutFileOptions, 'path'>): AppThunk<Promise<Attachment>> {
  return async (dispatch) => {
    if (options.file.sizeBytes > MAX_CSV_SIZE_BYTES) {
      throw createApiError('csv_too_large', `sizeBytes=${options.file.sizeBytes} exceeds ${MAX_CSV_SIZE_BYTES}.`);
    }
    return dispatch(uploadAttachment({ type: 'file', ...options }));
  };
}

export function shareClientCsv() {
  return shareRemoteFile({ path: '/clients/export', fileName: i18n.t('crm.clients.fileName'), mimeType: 'text/csv' });
}
