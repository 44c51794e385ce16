import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../session/sessionStore';
import { deleteCompletion, findNextCompletion } from './completionTable';
import { useUploadStore } from './uploadStore';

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
export function useOpenPendingCompletion(): void {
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
