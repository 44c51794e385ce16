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

/** Finishes a `createUpload` that an earlier process started. */
export async function recoverUpload(services: Services, upload: PendingUpload): Promise<void> {
  try {
    await storePhoto(services, upload);
    resetUpload(services.database, upload.id);
  } catch {
    updateUploadStatus(services.database, upload.id, {
      status: 'failed',
      attempts: 0,
      errorCode: 'photo_missing',
    });
  }
}

/** Deletes the file first: a row without a file is visible, a file without a row is a leak. */
export async function destroyUpload(services: Services, upload: PendingUpload): Promise<void> {
  await services.files.deleteFile(upload.fileName);
  deleteUpload(services.database, upload.id);
}
