import { initializeApp } from '../initializeApp';
import { syncNotifications } from '../notifications/syncNotifications';
import type { Services } from '../services';
import { getOfflineRuntime } from './runtime';

/** The work of one background fetch. It can run without a UI, or beside the foreground app. */
export async function runBackgroundSync(services: Services): Promise<void> {
  await services.connectivity.refreshState();
  await initializeApp(services);
  await Promise.all([getOfflineRuntime().synchronize(), syncNotifications(services)]);
}
