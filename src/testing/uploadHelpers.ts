import { queryClient } from '../api/queryClient';
import { initializeApp } from '../initializeApp';
import { stopOfflineRuntime } from '../offline/runtime';
import { type EnqueuedUpload, enqueueFramie, enqueueMatch } from '../offline/uploads/enqueue';
import type { MatchPayload } from '../offline/uploads/types';
import type { Services } from '../services';

export const TEST_CAPTURE: MatchPayload = {
  takenLat: 43.7362,
  takenLng: 7.4222,
  accuracyM: 10,
  takenAt: '2026-03-02T08:00:00.000+09:00',
};

export function getTestPhotoUri(title: string): string {
  return `file:///cache/${title}.jpg`;
}

export function enqueueTestMatch(title = 'Old mill', framieId = title): Promise<EnqueuedUpload> {
  return enqueueMatch({ framieId, title, photoUri: getTestPhotoUri(title), capture: TEST_CAPTURE });
}

export function enqueueTestFramie(title = 'New bridge'): Promise<EnqueuedUpload> {
  const { takenLat: lat, takenLng: lng } = TEST_CAPTURE;
  return enqueueFramie({
    photoUri: getTestPhotoUri(title),
    fields: { title, description: '', category: 'landmark', lat, lng },
  });
}

/** Discards what a process holds in memory, then launches on the same storage. */
export async function restartApp(services: Services): Promise<void> {
  stopOfflineRuntime();
  queryClient.clear();
  await initializeApp(services);
}
