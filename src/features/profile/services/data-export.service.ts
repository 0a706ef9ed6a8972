import dayjs from 'dayjs';

import { api } from '@/infrastructure/api/api';
import { shareRemoteFile } from '@/infrastructure/api/file-transfers';
import type { CurrentDataExport, DataExport } from '@/infrastructure/api/generated/schema';

const dataExportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDataExport: build.query<DataExport | null, void>({
      query: () => '/me/export',
      transformResponse: (response: CurrentDataExport) => response.dataExport,
      providesTags: ['DataExport'],
    }),
    requestDataExport: build.mutation<DataExport, void>({
      query: () => ({ url: '/me/export', method: 'POST' }),
      invalidatesTags: (dataExport) => (dataExport ? ['DataExport'] : []),
    }),
  }),
});

export const { useGetDataExportQuery, useRequestDataExportMutation } = dataExportApi;

export function shareDataExport({ id, createdAt }: DataExport) {
  const fileName = `handsel-${dayjs(createdAt).format('YYYY-MM-DD')}.zip`;
  return shareRemoteFile({ path: `/exports/${id}/content`, fileName, mimeType: 'application/zip' });
}
