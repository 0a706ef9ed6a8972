import type { FileAdapter, LocalFile } from '@/infrastructure/device/files/files.types';

const RETAINED_FILE_CACHE = 'retained-files';

function getCacheKey(file: LocalFile): string {
  return `/retained/${encodeURIComponent(file.uri)}`;
}

async function readBlob(file: LocalFile): Promise<Blob> {
  const response = (await caches.match(getCacheKey(file))) ?? (await fetch(file.uri));
  return response.blob();
}

export const browserFiles: FileAdapter = {
  async retain(file) {
    const cache = await caches.open(RETAINED_FILE_CACHE);
    await cache.put(getCacheKey(file), await fetch(file.uri));
    return file;
  },

  async release(file) {
    const cache = await caches.open(RETAINED_FILE_CACHE);
    await cache.delete(getCacheKey(file));
  },

  async readBytes(file) {
    return new Uint8Array(await (await readBlob(file)).arrayBuffer());
  },

  async upload({ file, url, headers, signal, onProgress }) {
    const blob = await readBlob(file);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = (event) => onProgress?.(event.loaded / event.total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`The upload to ${url} did not finish.`));
      signal?.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
  },

  async downloadAndShare({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download of ${url} failed with status ${response.status}.`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
  },

  // The tabs of one browser share the cache, and the browser keeps downloads outside the app.
  clear: async () => undefined,
};
