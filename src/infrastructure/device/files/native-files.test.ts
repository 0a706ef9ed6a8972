import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './native-files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
    delete() {}
    async copy() {}
    async upload() {}
    static downloadFileAsync = async (_url, destination) => destination;
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

const FILE = { uri: 'file:///cache/picked.pdf', name: 'picked.pdf', sizeBytes: 200 };

afterEach(() => jest.restoreAllMocks());

test('retains a file in the document directory, which the system never purges', async () => {
  expect((await nativeFiles.retain(FILE)).uri).toMatch(/^file:\/\/\/documents\//);
});

test('uploads a retained file after an update has moved the document directory', async () => {
  const file = await nativeFiles.retain(FILE);
  jest.replaceProperty(Paths, 'document', 'file:///moved');
  const upload = jest.spyOn(File.prototype, 'upload');

  await nativeFiles.upload({ file, url: 'https://api.test/upload', headers: {} });

  expect(upload.mock.contexts[0].uri).toBe(file.uri.replace('documents', 'moved'));
});

test('uploads by PUT with the given headers', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  await nativeFiles.upload({ file: FILE, url: 'https://api.test/upload', headers: { Authorization: 'Bearer access' } });

  expect(upload).toHaveBeenCalledWith(
    'https://api.test/upload',
    expect.objectContaining({ httpMethod: 'PUT', headers: { Authorization: 'Bearer access' } }),
  );
});

test('reports upload progress as a fraction', async () => {
  jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation((_url, options) => options.onProgress({ bytesSent: 50, totalBytes: 200 }));
  const onProgress = jest.fn();

  await nativeFiles.upload({ file: FILE, url: 'https://api.test/upload', headers: {}, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('shares a download under its own file name', async () => {
  await nativeFiles.downloadAndShare({
    url: 'https://api.test/file',
    headers: {},
    fileName: 'Lease.pdf',
    mimeType: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Lease\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('replaces the characters of a file name that Android refuses in a URI', async () => {
  await nativeFiles.downloadAndShare({ url: 'https://api.test/file', headers: {}, fileName: 'Lease [v2|^].pdf' });

  expect(shareAsync.mock.lastCall[0]).toMatch(/\/Lease _v2___\.pdf$/);
});

test.each(['downloads', 'DocumentPicker', 'ImagePicker'])('clearing deletes the cache directory %s', async (name) => {
  const deleteDirectory = jest.spyOn(Directory.prototype, 'delete');

  await nativeFiles.clear();

  expect(deleteDirectory.mock.contexts.map(({ uri }) => uri)).toContain(`file:///cache/${name}`);
});
