import { z } from 'zod';

import { readStoredJson } from '../../lib/storedJson';
import type { Services } from '../../services';
import {
  type FramieDraft,
  framieDraftSchema,
  getCoverFileName,
  getDraftPhotoFileName,
} from './framieDraft';

/** A user has at most one draft of a new framie, and one for each framie that they edit. */
export interface DraftKey {
  userId: string;
  /** Undefined for a new framie. */
  framieId?: string;
}

const NEW_FRAMIE_KEY = 'new';

const draftsSchema = z.record(z.string(), framieDraftSchema);

function getStorageKey(userId: string): string {
  return `framieDrafts:${userId}`;
}

async function readDrafts({ keyValueStorage }: Services, userId: string) {
  return (await readStoredJson(keyValueStorage, getStorageKey(userId), draftsSchema)) ?? {};
}

export async function readDraft(
  services: Services,
  { userId, framieId = NEW_FRAMIE_KEY }: DraftKey,
): Promise<FramieDraft | null> {
  return (await readDrafts(services, userId))[framieId] ?? null;
}

/** Null deletes the draft. A photo that the stored draft no longer uses is deleted too. */
export async function writeDraft(
  services: Services,
  { userId, framieId = NEW_FRAMIE_KEY }: DraftKey,
  draft: FramieDraft | null,
): Promise<void> {
  const { [framieId]: previousDraft, ...otherDrafts } = await readDrafts(services, userId);
  const drafts = draft ? { ...otherDrafts, [framieId]: draft } : otherDrafts;
  await services.keyValueStorage.setItem(getStorageKey(userId), JSON.stringify(drafts));

  const previousFileName = previousDraft && getCoverFileName(previousDraft);
  if (previousFileName && previousFileName !== (draft && getCoverFileName(draft))) {
    await services.files.deleteFile(previousFileName);
  }
}

/** Copies a photo out of temporary storage, which the system may clear. Returns its id. */
export async function storeDraftPhoto({ createUuid, files }: Services, uri: string) {
  const photoId = createUuid();
  await files.copyFile(uri, getDraftPhotoFileName(photoId));
  return photoId;
}

/** For an account that no longer exists. Signing out keeps drafts, like queued photos. */
export async function deleteAccountDrafts(services: Services, userId: string): Promise<void> {
  for (const framieId of Object.keys(await readDrafts(services, userId))) {
    await writeDraft(services, { userId, framieId }, null);
  }
  await services.keyValueStorage.removeItem(getStorageKey(userId));
}
