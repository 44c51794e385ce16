import { z } from 'zod';

import type { Place } from '../../api/generated';
import { zPlace } from '../../api/generated/zod.gen';
import { readStoredJson } from '../../lib/storedJson';
import type { MapRegion } from '../../services/map';
import type { KeyValueStorage } from '../../services/storage';

const LAST_CAMERA_KEY = 'lastViewedCamera';
const LAST_PLACE_KEY = 'lastSearchedPlace';

const cameraSchema = z.object({
  center: z.object({ lat: z.number(), lng: z.number() }),
  zoom: z.number(),
});

export interface ExploreHistory {
  lastCamera: z.infer<typeof cameraSchema> | null;
  lastPlace: Place | null;
}

export async function readExploreHistory(storage: KeyValueStorage): Promise<ExploreHistory> {
  const [lastCamera, lastPlace] = await Promise.all([
    readStoredJson(storage, LAST_CAMERA_KEY, cameraSchema),
    readStoredJson(storage, LAST_PLACE_KEY, zPlace),
  ]);
  return { lastCamera, lastPlace };
}

export function saveLastCamera(storage: KeyValueStorage, { center, zoom }: MapRegion) {
  return storage.setItem(LAST_CAMERA_KEY, JSON.stringify({ center, zoom }));
}

export function saveLastPlace(storage: KeyValueStorage, place: Place) {
  return storage.setItem(LAST_PLACE_KEY, JSON.stringify(place));
}

export async function clearExploreHistory(storage: KeyValueStorage): Promise<void> {
  await Promise.all([storage.removeItem(LAST_CAMERA_KEY), storage.removeItem(LAST_PLACE_KEY)]);
}
