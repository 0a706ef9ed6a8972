import type { ErrorCode, ErrorResponse } from './generated/schema';

export type ApiErrorCode = ErrorCode | 'network_error';

export interface ApiError extends Omit<ErrorResponse, 'code'> {
  code: ApiErrorCode;
}

export function createApiError(code: ApiErrorCode, detail: string): ApiError {
  return { code, detail, params: {}, fieldErrors: {} };
}

export function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'fieldErrors' in value;
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return isApiError(error) && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'server_error', 'storage_unavailable');
}
