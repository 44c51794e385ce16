import { z } from 'zod';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { CurrentUser } from '../api/generated';
import { readStoredJson } from '../lib/storedJson';
import type { KeyValueStorage } from '../services/storage';
import { SESSION_STORAGE_KEY } from './storageKey';

export interface Session {
  token: string;
  user: CurrentUser;
}

/** Lenient about `user`, so that a release that adds a field does not sign anyone out. */
const storedSessionSchema = z.object({
  token: z.string(),
  user: z.custom<CurrentUser>((user) => z.object({ id: z.string() }).safeParse(user).success),
});

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export async function loadSession(storage: KeyValueStorage): Promise<void> {
  const session = await readStoredJson(storage, SESSION_STORAGE_KEY, storedSessionSchema);
  useSessionStore.setState({ session });
}

export async function saveSession(
  storage: KeyValueStorage,
  session: Session | null,
): Promise<void> {
  useSessionStore.setState({ session });
  if (session) {
    await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  } else {
    await storage.removeItem(SESSION_STORAGE_KEY);
  }
}

/** Ignores a late response that belongs to another account. */
export async function saveSessionUser(storage: KeyValueStorage, user: CurrentUser): Promise<void> {
  const session = getSession();
  if (session?.user.id === user.id && !shallow(session.user, user)) {
    await saveSession(storage, { token: session.token, user });
  }
}

export type SessionStatus = 'signedOut' | 'needsProfile' | 'signedIn';

export function useSessionStatus(): SessionStatus {
  return useSessionStore(({ session }) => {
    if (!session) {
      return 'signedOut';
    }
    return session.user.handle && session.user.displayName ? 'signedIn' : 'needsProfile';
  });
}
