import { api } from '@/infrastructure/api/api';
import type { CreateReportRequest, Report } from '@/infrastructure/api/generated/schema';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<Report, CreateReportRequest>({
      query: (body) => ({ url: '/reports', method: 'POST', body }),
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
