import type { Services } from '../services';
import { MAP_PACK_PREFIX } from './downloads/downloadSteps';
import { clearStoredMedia } from './storedMedia';

/** Deletes every cache. Pending uploads and completions belong to their account and stay. */
export async function clearOfflineData(services: Services): Promise<void> {
  services.database.executeScript(`
    DELETE FROM cached_query;
    DELETE FROM cached_framie;
    DELETE FROM viewed_area;
    DELETE FROM adventure_download;
    DELETE FROM download_resource;
  `);
  await Promise.all([clearStoredMedia(services), services.map.deletePacks(MAP_PACK_PREFIX)]);
}
