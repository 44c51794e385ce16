import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { DownloadStatusError } from '../DownloadStatusError';
import type { FileStorage } from '../storage';

/** The library reports a status only in its message. Android adds the colon. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function throwDownloadError(error: Error): never {
  const status = DOWNLOAD_STATUS_PATTERN.exec(error.message)?.[1];
  throw status ? new DownloadStatusError(Number(status)) : error;
}

function getDocumentFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Writes in the cache directory first, so an interrupted write leaves `fileName` unchanged. */
async function replaceFile(fileName: string, writeFile: (file: File) => Promise<unknown>) {
  const destination = getDocumentFile(fileName);
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await writeFile(temporaryFile);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteIfExists(temporaryFile);
    throw error;
  }
}

export const files: FileStorage = {
  copyFile: (sourceUri, fileName) =>
    replaceFile(fileName, (file) => new File(sourceUri).copy(file)),
  downloadFile: (url, fileName, headers) =>
    replaceFile(fileName, (file) => File.downloadFileAsync(url, file, { headers })).catch(
      throwDownloadError,
    ),
  writeTextFile: (fileName, text) => replaceFile(fileName, async (file) => file.write(text)),
  deleteFile: async (fileName) => deleteIfExists(getDocumentFile(fileName)),
  hasFile: (fileName) => getDocumentFile(fileName).exists,
  hasFileAtUri: (uri) => new File(uri).exists,
  getFileUri: (fileName) => getDocumentFile(fileName).uri,
  createJpegUploadPart(fileName) {
    const { uri, name } = getDocumentFile(fileName);
    return { uri, name, type: 'image/jpeg' };
  },
};
