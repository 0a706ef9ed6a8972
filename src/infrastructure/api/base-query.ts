import { type BaseQueryFn, type FetchArgs, fetchBaseQuery, type FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { type ApiError, createApiError, isApiError } from './api-error';
import type { AppServices } from '../app-services';

const REQUEST_TIMEOUT_MS = 30_000;

function convertFetchError(error: FetchBaseQueryError): ApiError {
  if (isApiError(error.data)) return error.data;
  const isNetworkError = error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR';
  return createApiError(isNetworkError ? 'network_error' : 'server_error', `The request ended with ${error.status}.`);
}

export const baseQuery: BaseQueryFn<string | FetchArgs, unknown, ApiError> = async (request, queryApi) => {
  const { apiUrl, tokens } = queryApi.extra as AppServices;
  const { data, error } = await tokens.sendAuthorized(
    (headers) => fetchBaseQuery({ baseUrl: apiUrl, headers, timeout: REQUEST_TIMEOUT_MS })(request, queryApi, {}),
    (result) => result.meta?.response?.status,
  );
  return error ? { error: convertFetchError(error) } : { data };
};
