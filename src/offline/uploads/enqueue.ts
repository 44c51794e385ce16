import { getOfflineRuntime } from '../runtime';
import { deleteUserCompletions } from './completionTable';
import type { FramiePayload, MatchPayload, NewUpload } from './types';
import { useUploadStore } from './uploadStore';
import { selectUploads } from './uploadTable';

export interface EnqueuedUpload {
  id: string;
  framieId: string;
}

interface PhotoOptions {
  framieId: string;
  /** The framie's title, which names the photo in Uploads. */
  title: string;
  /** A full-size photo in temporary storage. */
  photoUri: string;
}

function createUploadId(): string {
  return getOfflineRuntime().services.createUuid();
}

/** Resolves when the photo is in durable storage, and rejects only when it cannot be stored. */
async function enqueueUpload(upload: NewUpload): Promise<EnqueuedUpload> {
  const { feedback, queue } = getOfflineRuntime();
  feedback.trackNewUpload(upload.id);
  await queue.enqueue(upload);
  return { id: upload.id, framieId: upload.framieId };
}

export function enqueueMatch({
  photoUri,
  capture,
  ...framie
}: PhotoOptions & { capture: MatchPayload }): Promise<EnqueuedUpload> {
  const id = createUploadId();
  return enqueueUpload({ ...framie, id, sourceUri: photoUri, kind: 'match', payload: capture });
}

export function enqueueFramie({
  id,
  photoUri,
  fields,
}: {
  id: string;
  photoUri: string;
  fields: FramiePayload;
}): Promise<EnqueuedUpload> {
  // The API rejects unknown fields, and `fields` can be a wider object.
  const { title, description, category, lat, lng } = fields;
  const payload = { title, description, category, lat, lng };
  return enqueueUpload({ id, framieId: id, title, sourceUri: photoUri, kind: 'framie', payload });
}

export function enqueueFramieCover({ photoUri, ...framie }: PhotoOptions): Promise<EnqueuedUpload> {
  const id = createUploadId();
  return enqueueUpload({ ...framie, id, sourceUri: photoUri, kind: 'framieCover', payload: null });
}

export function retryUploads(uploadIds: string[]): Promise<void> {
  return getOfflineRuntime().queue.retry(uploadIds);
}

/** Deletes the only copy of the photo, so call it only when the user asks. */
export async function discardUpload(uploadId: string): Promise<void> {
  const upload = useUploadStore.getState().uploads.find(({ id }) => id === uploadId);
  if (upload) {
    await getOfflineRuntime().queue.discard(upload);
  }
}

/** Deletes what the queue holds for an account that no longer exists. */
export async function discardAccountUploads(userId: string): Promise<void> {
  const { queue, services } = getOfflineRuntime();
  for (const upload of selectUploads(services.database, userId)) {
    await queue.discard(upload);
  }
  deleteUserCompletions(services.database, userId);
}
