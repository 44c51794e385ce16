import { ignorePermanentError } from '../../api/ApiError';
import {
  getAdventureOptions,
  getFramieOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import type { Services } from '../../services';
import { getSession } from '../../session/sessionStore';
import { storeFramies } from '../framieCache';
import { FAIL_FAST, listCachedIdsContaining } from '../queryCache';
import { pruneStoredMedia, registerStoredMedia } from '../storedMedia';
import type { PendingUpload } from './types';
import { deleteUpload, selectUploads } from './uploadTable';

/** Refreshes the stored queries that would otherwise show an empty slot on an offline launch. */
async function refreshStoredQueries({ database }: Services, framieId: string) {
  for (const adventureId of listCachedIdsContaining(database, 'getAdventure', framieId)) {
    const options = getAdventureOptions({ path: { adventure_id: adventureId } });
    await queryClient.fetchQuery({ ...options, ...FAIL_FAST }).catch(ignorePermanentError);
  }
  const options = getFramieOptions({ path: { framie_id: framieId } });
  return queryClient.fetchQuery({ ...options, ...FAIL_FAST }).catch(ignorePermanentError);
}

async function settleUpload(services: Services, upload: PendingUpload): Promise<void> {
  const { database } = services;
  const framie = await refreshStoredQueries(services, upload.framieId);
  if (getSession()?.user.id !== upload.userId) {
    throw new Error(`The owner of the upload id=${upload.id} has signed out`);
  }
  database.runTransaction(() => {
    if (framie?.status === 'visible') {
      storeFramies(database, [framie]);
    }
    // The file becomes the local copy of its media path, so the photo needs no download.
    if (upload.mediaPath !== null) {
      registerStoredMedia(database, upload.mediaPath, upload.fileName, 'upload');
    }
    deleteUpload(database, upload.id);
  });
}

/**
 * Removes each accepted upload once the cached queries show it. Until then screens draw the upload,
 * so a slot never turns empty. Rejects at the first one whose queries cannot be refreshed.
 */
export async function settleAcceptedUploads(services: Services): Promise<void> {
  const session = getSession();
  const uploads = session ? selectUploads(services.database, session.user.id) : [];
  const acceptedUploads = uploads.filter(({ status }) => status === 'accepted');
  if (acceptedUploads.length === 0) {
    return;
  }
  // Points, medals and counts appear in most resources.
  await queryClient.invalidateQueries();
  for (const upload of acceptedUploads) {
    await settleUpload(services, upload);
  }
  await pruneStoredMedia(services);
}
