import { configureApiClient } from './api/apiClient';
import { connectQueryManagers } from './api/queryClient';
import { isOfflineRuntimeRunning, startOfflineRuntime } from './offline/runtime';
import { loadPreferences } from './preferences/preferencesStore';
import type { Services } from './services';
import { loadSession } from './session/sessionStore';

/** Prepares everything that works outside React. A background task without a UI calls it too. */
export async function initializeApp(services: Services): Promise<void> {
  // Loading the session again could undo a sign-out that is still being written.
  if (isOfflineRuntimeRunning(services)) {
    return;
  }
  configureApiClient(services);
  await Promise.all([
    connectQueryManagers(services.connectivity),
    loadPreferences(services.keyValueStorage),
    loadSession(services.keyValueStorage),
  ]);
  startOfflineRuntime(services);
}
