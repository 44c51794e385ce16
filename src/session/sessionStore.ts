import { z } from 'zod';
import { create } from 'zustand';

import { readStoredJson } from '../lib/storedJson';
import type { KeyValueStorage } from '../services/storage';
import { SESSION_STORAGE_KEY } from './storageKey';

export interface SessionUser {
  id: string;
  handle: string | null;
}

export interface Session {
  token: string;
  user: SessionUser;
}

/** Lenient about `user`, so that a release that adds a field does not sign anyone out. */
const storedSessionSchema = z.object({
  token: z.string(),
  user: z.custom<SessionUser>((user) => z.object({ id: z.string() }).safeParse(user).success),
});

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export async function loadSession(storage: KeyValueStorage): Promise<void> {
  const session = await readStoredJson(storage, SESSION_STORAGE_KEY, storedSessionSchema);
  useSessionStore.setState({ session });
}

export async function saveSession(storage: KeyValueStorage, session: Session | null) {
  useSessionStore.setState({ session });
  if (session) {
    await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  } else {
    await storage.removeItem(SESSION_STORAGE_KEY);
  }
}
