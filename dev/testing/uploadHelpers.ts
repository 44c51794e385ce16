import { queryClient } from '../../src/api/queryClient';
import { initializeApp } from '../../src/initializeApp';
import { getOfflineRuntime, stopOfflineRuntime } from '../../src/offline/runtime';
import {
  type EnqueuedUpload,
  enqueueFramie,
  enqueueMatch,
} from '../../src/offline/uploads/enqueue';
import type { MatchPayload } from '../../src/offline/uploads/types';
import { useUploadStore } from '../../src/offline/uploads/uploadStore';
import type { Services } from '../../src/services';
import type { DeviceSettings } from '../fakes/deviceState';
import type { RecordedRequest } from './FakeApi';
import { FakeUploadServer } from './FakeUploadServer';
import { createTestContext } from './render';

export const HOUR_MS = 3_600_000;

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
    id: getOfflineRuntime().services.createUuid(),
    photoUri: getTestPhotoUri(title),
    fields: { title, description: '', category: 'landmark', lat, lng },
  });
}

export function synchronizeUploads(): Promise<void> {
  return getOfflineRuntime().synchronize();
}

/** Resolves when the queue has nothing more to send. */
export async function sendTestMatch(): Promise<void> {
  await enqueueTestMatch();
  await synchronizeUploads();
}

/** Discards what a process holds in memory, then launches on the same storage. */
export async function restartApp(services: Services): Promise<void> {
  stopOfflineRuntime();
  queryClient.clear();
  await initializeApp(services);
}

export async function createQueueContext(connectivity: DeviceSettings['connectivity'] = 'wifi') {
  const server = new FakeUploadServer();
  const context = await createTestContext({ api: server.stubs, device: { connectivity } });
  return { ...context, server };
}

/** Needs Jest's fake timers. Also runs the promises that are ready. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function listUploads() {
  return useUploadStore.getState().uploads;
}

/** A stub that answers the first request with `failure`. */
export function failOnce(failure: unknown, handleRequest: (request: RecordedRequest) => unknown) {
  return jest.fn(handleRequest).mockReturnValueOnce(failure);
}
