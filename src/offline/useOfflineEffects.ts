import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { navigationRef } from '../navigation/navigationRef';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../session/sessionStore';
import { runBackgroundSync } from './backgroundSync';
import { AdventureDownloader } from './downloads/AdventureDownloader';
import { deleteCompletion, findNextCompletion } from './uploads/completionTable';
import { useUploadStore } from './uploads/uploadStore';
import { usePrefetchOwnQueries } from './usePrefetchOwnQueries';

/** Screens with no capture and no typing to interrupt. */
const INTERRUPTIBLE_ROUTES = [
  'AdventureDetail',
  'Adventures',
  'Explore',
  'FramieDetail',
  'Logbook',
  'MatchDetail',
  'Profile',
  'Uploads',
];

/** Opens Completion for each adventure that a queued match completed, also in an earlier launch. */
function useOpenPendingCompletion(): void {
  const { database } = useServices();
  const userId = useSessionStore((state) => state.session?.user.id);
  const uploads = useUploadStore((state) => state.uploads);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!userId || !isForeground) {
      return undefined;
    }
    const openNextCompletion = () => {
      const routeName = navigationRef.getCurrentRoute()?.name ?? '';
      const completion =
        INTERRUPTIBLE_ROUTES.includes(routeName) && findNextCompletion(database, userId);
      if (completion) {
        const { sequence, ...params } = completion;
        deleteCompletion(database, sequence);
        navigationRef.dispatch(StackActions.push('Completion', params));
      }
    };
    openNextCompletion();
    return navigationRef.addListener('state', openNextCompletion);
    // A change of `uploads` signals that the queue may have stored a completion.
  }, [database, isForeground, uploads, userId]);
}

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
