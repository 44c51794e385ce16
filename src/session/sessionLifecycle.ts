import { deleteExportFiles } from '../api/exportFile';
import { queryClient } from '../api/queryClient';
import { clearNotifications } from '../notifications/notificationState';
import { clearOfflineData } from '../offline/clearOfflineData';
import { clearLastSearchedPlace } from '../preferences/lastSearchedPlace';
import type { Services } from '../services';
import { saveSession, type Session } from './sessionStore';

/** Deletes everything cached for an account. Pending uploads are not a cache and stay. */
async function clearCachedData(services: Services): Promise<void> {
  queryClient.clear();
  await clearLastSearchedPlace(services.keyValueStorage);
  await Promise.all([
    clearOfflineData(services),
    clearNotifications(services),
    deleteExportFiles(services.files),
    services.images.clearCache(),
  ]);
}

export async function startSession(services: Services, session: Session): Promise<void> {
  // The app can be killed in the middle of `endSession`.
  await clearCachedData(services);
  await saveSession(services.keyValueStorage, session);
}

/** Forgets the session on this device. `useSignOut` also revokes it on the server. */
export async function endSession(services: Services): Promise<void> {
  await saveSession(services.keyValueStorage, null);
  await clearCachedData(services);
}
