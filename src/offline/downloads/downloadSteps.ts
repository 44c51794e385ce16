import { hashKey } from '@tanstack/react-query';

import { ignorePermanentError } from '../../api/ApiError';
import type { OwnAdventure, OwnStop, StreetTiles } from '../../api/generated';
import { getFramieOptions } from '../../api/generated/@tanstack/react-query.gen';
import { getAuthorizationHeaders, getMediaUrl } from '../../api/mediaUrl';
import { queryClient } from '../../api/queryClient';
import { computeBounds, containsPosition } from '../../lib/mapBounds';
import { WORLD_DETAIL_MAX_ZOOM } from '../../lib/mapCoverage';
import { listCircleExtremes } from '../../lib/mapGeometry';
import type { Services } from '../../services';
import { FAIL_FAST } from '../queryCache';
import { hasStoredMedia, registerStoredMedia } from '../storedMedia';
import { useUploadStore } from '../uploads/uploadStore';
import { addResource, hasResource } from './downloadTable';

export const MAP_PACK_PREFIX = 'adventure/';

/** A pack for each stop keeps the size proportional to the stop count, however far apart they are. */
const MAP_PACK_RADIUS_M = 1000;

/** Each step skips what the device already has, so an interrupted download resumes. */
export type DownloadStep = (onProgress: (fraction: number) => void) => Promise<void>;

interface DownloadContext {
  services: Services;
  token: string;
  adventureId: string;
}

export function getMapPackPrefix(adventureId: string): string {
  return `${MAP_PACK_PREFIX}${adventureId}/`;
}

/** Changes when a stop or its cover does. A new match leaves it alone: its photo is on the device. */
export function computeSignature({ stops }: OwnAdventure): string {
  return stops.map(({ framieId, coverPath }) => `${framieId}:${coverPath}`).join();
}

async function downloadFramie({ services, adventureId }: DownloadContext, { framieId }: OwnStop) {
  const options = getFramieOptions({ path: { framie_id: framieId } });
  addResource(services.database, adventureId, hashKey(options.queryKey));
  await queryClient.ensureQueryData({ ...options, ...FAIL_FAST }).catch(ignorePermanentError);
}

async function downloadImage({ services, token, adventureId }: DownloadContext, path: string) {
  const { apiUrl, database, files } = services;
  addResource(database, adventureId, path);
  // An upload's file becomes the stored copy of its path, and would orphan a downloaded one.
  const isQueued = useUploadStore.getState().uploads.some(({ mediaPath }) => mediaPath === path);
  if (isQueued || hasStoredMedia(path)) {
    return;
  }
  const fileName = `media/${services.createUuid()}.jpg`;
  const url = getMediaUrl(apiUrl, path, 'full');
  await files.downloadFile(url, fileName, getAuthorizationHeaders(token));
  registerStoredMedia(database, path, fileName, 'download');
}

async function downloadMapPack(
  { services: { database, map }, adventureId }: DownloadContext,
  stop: OwnStop,
  { styleUrl, minZoom, maxZoom }: StreetTiles,
  onProgress: (fraction: number) => void,
) {
  const name = getMapPackPrefix(adventureId) + stop.framieId;
  if (hasResource(database, name)) {
    return;
  }
  // A failed download leaves a paused pack.
  await map.deletePacks(name);
  const bounds = computeBounds(listCircleExtremes(stop, MAP_PACK_RADIUS_M))!;
  const packMinZoom = Math.min(Math.max(minZoom, WORLD_DETAIL_MAX_ZOOM), maxZoom);
  await map.downloadPack({ name, styleUrl, bounds, minZoom: packMinZoom, maxZoom }, onProgress);
  addResource(database, adventureId, name);
}

/** What matching needs comes first, and the maps last. */
export function listDownloadSteps(
  context: DownloadContext,
  adventure: OwnAdventure,
  streetTiles: StreetTiles | null,
): DownloadStep[] {
  const stops = adventure.stops.filter(({ isFramieVisible }) => isFramieVisible);
  const imagePaths = stops
    .flatMap(({ coverPath, match }) => [coverPath, match?.photoPath])
    .filter((path) => typeof path === 'string');
  const steps: DownloadStep[] = [
    ...stops.map((stop) => () => downloadFramie(context, stop)),
    ...imagePaths.map((path) => () => downloadImage(context, path)),
  ];
  for (const stop of stops) {
    if (streetTiles && containsPosition(streetTiles.bounds, stop)) {
      steps.push((onProgress) => downloadMapPack(context, stop, streetTiles, onProgress));
    }
  }
  return steps;
}
