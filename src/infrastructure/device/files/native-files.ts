import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileAdapter } from './files.types';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export const nativeFiles: FileAdapter = {
  async retain(file) {
    const copy = new File(Paths.document, randomUUID());
    await new File(file.uri).copy(copy);
    return { ...file, uri: copy.uri };
  },

  async release(file) {
    const copy = new File(file.uri);
    if (copy.exists) copy.delete();
  },

  readBytes: (file) => new File(file.uri).bytes(),

  upload: ({ file, url, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async downloadAndShare({ url, headers, fileName, mimeType }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async clear() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
