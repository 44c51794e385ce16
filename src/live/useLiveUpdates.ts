import { useEffect, useEffectEvent } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { invalidateMe } from '../api/me';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { syncNotifications } from '../notifications/syncNotifications';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../session/sessionStore';
import { connectLiveSocket, type LiveEventKind } from './connectLiveSocket';
import { invalidateEventQueries, invalidateQueriesLoadedBefore } from './invalidateLiveQueries';

const MOBILE_DATA_INTERVAL_MS = 30_000;

/** For a kind that every user receives: on mobile data it refetches at most once per interval. */
function useBroadcastHandler(kind: LiveEventKind): () => Promise<void> {
  const { connectivity } = useServices();
  const invalidateThrottled = useThrottledCallback(invalidateEventQueries, MOBILE_DATA_INTERVAL_MS);
  useEffect(() => () => invalidateThrottled.cancel(), [invalidateThrottled]);
  return async () => {
    const { isWifi } = await connectivity.getState();
    if (isWifi) {
      invalidateEventQueries(kind);
    } else {
      invalidateThrottled(kind);
    }
  };
}

/** Refreshes open screens from the server's events, while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const services = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const handleRankingsChange = useBroadcastHandler('rankings_changed');
  const handleModerationChange = useBroadcastHandler('moderation_changed');

  const handleEvent = useEffectEvent((kind: LiveEventKind) => {
    switch (kind) {
      case 'notification_created':
        return syncNotifications(services);
      case 'rankings_changed':
        return handleRankingsChange();
      case 'moderation_changed':
        return handleModerationChange();
      default:
        return invalidateEventQueries(kind);
    }
  });

  useEffect(() => {
    if (!token || !isForeground || !isOnline) {
      return undefined;
    }
    // Does not wait for the socket, which some hotel networks block.
    void syncNotifications(services);
    return connectLiveSocket(services, token, {
      onEvent: (kind) => handleEvent(kind),
      onSubscribed(gapEndMs) {
        invalidateQueriesLoadedBefore(gapEndMs);
        void syncNotifications(services);
      },
      // The request's 401 ends the session, in the one place that does so.
      onSessionEnded: invalidateMe,
    });
  }, [isForeground, isOnline, services, token]);
}
