import { z } from 'zod';
import { create } from 'zustand';

import { readStoredJson } from '../lib/storedJson';
import { useServices } from '../services/ServicesContext';
import type { KeyValueStorage } from '../services/storage';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  distanceUnits: z.enum(['metric', 'imperial']).catch('metric'),
  isWifiOnlyUploads: z.boolean().catch(false),
  isUploadAcceptedNotificationOn: z.boolean().catch(true),
  isUploadFailedNotificationOn: z.boolean().catch(true),
  isNotificationPromptAnswered: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const defaultPreferences = preferencesSchema.parse({});

/** Device-wide settings. Outside React, use `getState()` and `subscribe()`. */
export const usePreferencesStore = create<Preferences>(() => defaultPreferences);

export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  const storedPreferences = await readStoredJson(storage, STORAGE_KEY, preferencesSchema);
  usePreferencesStore.setState(storedPreferences ?? defaultPreferences);
}

export async function updatePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferencesStore.setState(changes);
  await storage.setItem(STORAGE_KEY, JSON.stringify(usePreferencesStore.getState()));
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return usePreferencesStore((preferences) => preferences[name]);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { keyValueStorage } = useServices();
  return (changes) => updatePreferences(keyValueStorage, changes);
}
