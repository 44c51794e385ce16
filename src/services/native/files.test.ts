import { File, Paths } from 'expo-file-system';

import { files } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-file' }));

function readDocument(fileName: string) {
  return new File(Paths.document, fileName).text();
}

afterEach(() => jest.restoreAllMocks());

test('copies a file into a new subdirectory of the documents directory', async () => {
  const source = new File(Paths.cache, 'capture.jpg');
  source.write('pixels');

  await files.copyFile(source.uri, 'uploads/copy.jpg');

  expect(await readDocument('uploads/copy.jpg')).toBe('pixels');
});

test('replaces an existing file', async () => {
  await files.writeTextFile('replaced.json', 'old');

  await files.writeTextFile('replaced.json', 'new');

  expect(await readDocument('replaced.json')).toBe('new');
});

test('downloads with the given headers', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, options) => {
    (file as File).write(`cover for ${options?.headers?.Authorization}`);
    return file as File;
  });

  await files.downloadFile('https://example.com/a.jpg', 'cover.jpg', { Authorization: 'token' });

  expect(await readDocument('cover.jpg')).toBe('cover for token');
});

test('keeps the existing file when a download is interrupted', async () => {
  await files.writeTextFile('kept.jpg', 'complete');
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    (file as File).write('partial');
    throw new Error('connection reset');
  });

  const download = files.downloadFile('https://example.com/a.jpg', 'kept.jpg', {});

  await expect(download).rejects.toThrow('connection reset');
  expect(await readDocument('kept.jpg')).toBe('complete');
});

test.each([
  ['Android', 'Unable to download a file: response has status: 429'],
  ['iOS', 'Unable to download a file: response has status 429'],
])('reports the status of a refused download on %s', async (_platform, message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  const download = files.downloadFile('https://example.com/a.zip', 'refused.zip', {});

  await expect(download).rejects.toMatchObject({ name: 'DownloadStatusError', status: 429 });
});

test('deletes a file', async () => {
  await files.writeTextFile('deleted.json', '{}');

  await files.deleteFile('deleted.json');

  expect(files.hasFile('deleted.json')).toBe(false);
});

test('finds a file outside the documents directory by its URI', () => {
  const original = new File(Paths.cache, 'original.jpg');
  original.write('pixels');

  expect(files.hasFileAtUri(original.uri)).toBe(true);
  expect(files.hasFileAtUri(`${original.uri}.missing`)).toBe(false);
});

test('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('describes an upload part by its URI', () => {
  expect(files.createJpegUploadPart('uploads/a.jpg')).toEqual({
    uri: files.getFileUri('uploads/a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
