import type { Place } from '../api/generated';
import { zPlace } from '../api/generated/zod.gen';
import { readStoredJson } from '../lib/storedJson';
import type { KeyValueStorage } from '../services/storage';

const STORAGE_KEY = 'lastSearchedPlace';

export function readLastSearchedPlace(storage: KeyValueStorage): Promise<Place | null> {
  return readStoredJson(storage, STORAGE_KEY, zPlace);
}

export function saveLastSearchedPlace(storage: KeyValueStorage, place: Place): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(place));
}

export function clearLastSearchedPlace(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
