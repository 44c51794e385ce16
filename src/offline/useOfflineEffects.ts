import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { runBackgroundSync } from './backgroundSync';
import { AdventureDownloader } from './downloads/AdventureDownloader';
import { useOpenPendingCompletion } from './uploads/useOpenPendingCompletion';
import { usePrefetchOwnQueries } from './usePrefetchOwnQueries';

/** The parts of offline support that need a signed-in UI. */
export function useOfflineEffects(): void {
  const services = useServices();
  useOpenPendingCompletion();
  usePrefetchOwnQueries();

  useEffect(() => new AdventureDownloader(services).start(), [services]);

  useEffect(() => {
    services.backgroundTask
      .registerTask(() => runBackgroundSync(services))
      .catch((error: unknown) => console.warn('Cannot register the background task', error));
  }, [services]);
}
