import type { Services } from '../../services';
import type { NewUpload, PendingUpload } from './types';
import { deleteUpload, insertUpload, resetUpload, updateUploadStatus } from './uploadTable';

const RESIZE_OPTIONS = { maxEdgePx: 1600, quality: 0.8 };

async function storePhoto({ files, photos }: Services, upload: PendingUpload): Promise<void> {
  if (!files.hasFile(upload.fileName)) {
    const resizedUri = await photos.resizePhoto(upload.sourceUri, RESIZE_OPTIONS);
    await files.copyFile(resizedUri, upload.fileName);
  }
}

/** Commits the row before the slow resize, so that a launch after a kill can finish the copy. */
export async function createUpload(
  services: Services,
  userId: string,
  newUpload: NewUpload,
): Promise<void> {
  const { database } = services;
  const upload: PendingUpload = {
    ...newUpload,
    userId,
    fileName: `photos/${newUpload.id}.jpg`,
    mediaPath: null,
    status: 'storing',
    attempts: 0,
    errorCode: null,
    createdAtMs: Date.now(),
  };
  insertUpload(database, upload);
  try {
    await storePhoto(services, upload);
  } catch (error) {
    // The caller still holds the photo and reports the failure.
    deleteUpload(database, upload.id);
    throw error;
  }
  resetUpload(database, upload.id);
}

/** Stores the photo of an existing row, and makes that row pending. */
export async function restoreUpload(services: Services, upload: PendingUpload): Promise<void> {
  await storePhoto(services, upload);
  resetUpload(services.database, upload.id);
}

/** Finishes a `createUpload` that an earlier process started, or records why it cannot. */
export async function recoverUpload(services: Services, upload: PendingUpload): Promise<void> {
  const { database, files } = services;
  try {
    await restoreUpload(services, upload);
  } catch {
    const errorCode = files.hasFileAtUri(upload.sourceUri) ? 'photo_not_stored' : 'photo_missing';
    updateUploadStatus(database, upload.id, { status: 'failed', attempts: 0, errorCode });
  }
}

export function getLocalUri({ files }: Services, upload: PendingUpload): string {
  const isStored = upload.errorCode !== 'photo_not_stored';
  return isStored ? files.getFileUri(upload.fileName) : upload.sourceUri;
}

/** Deletes the file first: a row without a file is visible, a file without a row is a leak. */
export async function destroyUpload(services: Services, upload: PendingUpload): Promise<void> {
  await services.files.deleteFile(upload.fileName);
  deleteUpload(services.database, upload.id);
}
