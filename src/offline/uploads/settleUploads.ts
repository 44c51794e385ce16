import { ignoreRefusal } from '../../api/ApiError';
import {
  getAdventureOptions,
  getFramieOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import type { Services } from '../../services';
import { getSession } from '../../session/sessionStore';
import { markCachedFramieMatched } from '../framieCache';
import { listCachedIdsMentioning } from '../queryCache';
import { pruneStoredMedia, registerStoredMedia } from '../storedMedia';
import type { PendingUpload } from './types';
import { deleteUpload, selectUploads } from './uploadTable';

/** Refetches what is on screen, and the stored queries that would show an empty slot offline. */
async function refreshQueries({ database }: Services, framieIds: string[]): Promise<void> {
  const adventureIds = listCachedIdsMentioning(database, 'getAdventure', framieIds);
  const activeRefetches = queryClient.invalidateQueries();
  await Promise.all([
    activeRefetches,
    ...adventureIds.map((id) =>
      queryClient
        .fetchQuery(getAdventureOptions({ path: { adventure_id: id } }))
        .catch(ignoreRefusal),
    ),
    ...[...new Set(framieIds)].map((id) =>
      queryClient.fetchQuery(getFramieOptions({ path: { framie_id: id } })).catch(ignoreRefusal),
    ),
  ]);
}

/** The file becomes the local copy of its media path, so the photo needs no download. */
function retireUpload({ database }: Services, upload: PendingUpload): void {
  database.runTransaction(() => {
    if (upload.mediaPath !== null) {
      registerStoredMedia(database, upload.mediaPath, upload.fileName, 'upload');
    }
    if (upload.kind === 'match') {
      markCachedFramieMatched(database, upload.framieId);
    }
    deleteUpload(database, upload.id);
  });
}

/**
 * Removes accepted uploads once the cached queries show them. Until then screens draw the upload,
 * so a slot never turns empty. Rejects when the queries cannot be refreshed.
 */
export async function settleAcceptedUploads(services: Services): Promise<void> {
  const userId = getSession()?.user.id;
  const listAcceptedUploads = () =>
    userId && userId === getSession()?.user.id
      ? selectUploads(services.database, userId).filter(({ status }) => status === 'accepted')
      : [];

  const uploads = listAcceptedUploads();
  if (uploads.length === 0) {
    return;
  }
  await refreshQueries(
    services,
    uploads.map(({ framieId }) => framieId),
  );
  // The account can change, and further uploads can be accepted, during the refresh.
  const refreshedIds = new Set(uploads.map(({ id }) => id));
  listAcceptedUploads()
    .filter(({ id }) => refreshedIds.has(id))
    .forEach((upload) => retireUpload(services, upload));
  await pruneStoredMedia(services);
}
