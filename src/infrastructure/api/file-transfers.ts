import { createApiError, isApiError } from './api-error';
import type { DownloadRequest, UploadRequest } from '../device/files/files.types';
import { selectHasNetwork } from '../realtime/connection.slice';
import type { AppThunk } from '../store/store.types';

export const MAX_FILE_SIZE_BYTES = 26_214_400;

export type PutFileOptions = Omit<UploadRequest, 'url' | 'headers'> & { path: string };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Uploads a file and resolves to the JSON response, or rejects with an `ApiError`.
 * It is not an RTK Query mutation, because a pending mutation delays every tag invalidation.
 */
export function putFile<Result>({ path, ...request }: PutFileOptions): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { apiUrl, device, tokens }) => {
    if (request.file.sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw createApiError('file_too_large', `sizeBytes=${request.file.sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}.`);
    }
    // iOS uploads in a background session, which waits for a connection instead of failing.
    if (!selectHasNetwork(getState())) throw createApiError('network_error', `The upload to ${path} started offline.`);

    const url = `${apiUrl}${path}`;
    const response = await tokens
      .sendAuthorized(
        (headers) =>
          device.files.upload({ ...request, url, headers: { ...headers, 'Content-Type': 'application/octet-stream' } }),
        (result) => result.status,
      )
      .catch((error: unknown) => Promise.reject(createApiError('network_error', String(error))));

    const body = parseJson(response.body);
    if (response.status < 300) return body as Result;
    throw isApiError(body) ? body : createApiError('server_error', `The upload ended with ${response.status}.`);
  };
}

type ShareFileOptions = Pick<DownloadRequest, 'fileName' | 'mimeType'> & { path: string };

/** Downloads a file and opens the system's share sheet, or rejects with an `ApiError`. */
export function shareRemoteFile({ path, ...request }: ShareFileOptions): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiUrl, device, tokens }) => {
    const url = `${apiUrl}${path}`;
    const headers = await tokens.getFreshHeaders();
    try {
      await device.files.downloadAndShare({ ...request, url, headers });
    } catch (error) {
      // The file system module exposes no response body, so a second request reads the refusal's code.
      const refusal: unknown = await fetch(url, { headers })
        .then((response) => (response.ok ? null : response.json()))
        .catch(() => null);
      throw isApiError(refusal) ? refusal : createApiError('network_error', String(error));
    }
  };
}
