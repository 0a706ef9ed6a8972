import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileAdapter, LocalFile } from './files.types';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers copy each picked file into these cache directories, and never delete it.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];
// expo-file-system leaves these characters unescaped in a file URI, which Android then refuses to parse.
const UNESCAPED_URI_CHARACTER_PATTERN = /[[\]|^]/g;

function openFile({ uri, retainedName }: LocalFile): File {
  return retainedName ? new File(Paths.document, retainedName) : new File(uri);
}

export const nativeFiles: FileAdapter = {
  async retain(file) {
    const retainedName = randomUUID();
    const copy = new File(Paths.document, retainedName);
    await openFile(file).copy(copy);
    return { ...file, uri: copy.uri, retainedName };
  },

  async release(file) {
    const copy = openFile(file);
    if (copy.exists) copy.delete();
  },

  readBytes: (file) => openFile(file).bytes(),

  upload: ({ file, url, headers, signal, onProgress }) =>
    openFile(file).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async downloadAndShare({ url, headers, fileName, mimeType }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    const destination = new File(directory, fileName.replace(UNESCAPED_URI_CHARACTER_PATTERN, '_'));
    const file = await File.downloadFileAsync(url, destination, { headers });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async clear() {
    for (const name of [DOWNLOAD_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
