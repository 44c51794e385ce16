import { z } from 'zod';

import { readStoredJson } from '../lib/storedJson';
import type { Services } from '../services';
import type { KeyValueStorage } from '../services/storage';

const STORAGE_KEY = 'notifications';

const stateSchema = z.object({
  isTokenRegistered: z.boolean().catch(false),
  /** The last page that was displayed. Its acknowledgement may not have reached the server. */
  displayedIds: z.array(z.string()).catch([]),
});

type NotificationState = z.infer<typeof stateSchema>;

export async function readNotificationState(storage: KeyValueStorage): Promise<NotificationState> {
  return (await readStoredJson(storage, STORAGE_KEY, stateSchema)) ?? stateSchema.parse({});
}

export async function updateNotificationState(
  storage: KeyValueStorage,
  changes: Partial<NotificationState>,
): Promise<void> {
  const state = await readNotificationState(storage);
  await storage.setItem(STORAGE_KEY, JSON.stringify({ ...state, ...changes }));
}

/** The next account on this device must see none of this one's notifications. */
export async function clearNotifications({ keyValueStorage, notifications }: Services) {
  await Promise.all([keyValueStorage.removeItem(STORAGE_KEY), notifications.cancelNotifications()]);
}
