import { focusManager } from '@tanstack/react-query';

import { usePreferencesStore } from '../../preferences/preferencesStore';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import type { ConnectivityState } from '../../services/system';
import { useSessionStore } from '../../session/sessionStore';
import type { UploadQueue } from './UploadQueue';

/** Processes `queue` on resume, reconnect, sign-in and a change of the Wi-Fi-only preference. */
export function subscribeQueueTriggers(
  { connectivity }: Services,
  queue: UploadQueue,
): Unsubscribe[] {
  let previousState: ConnectivityState | null = null;

  // Going offline aborts nothing: a slow upload can itself make the reachability probe time out.
  function enforceWifiOnly({ isWifi }: ConnectivityState) {
    if (!isWifi && usePreferencesStore.getState().isWifiOnlyUploads) {
      queue.abortRequest();
    }
  }

  function handleConnectivity(state: ConnectivityState) {
    // The system also reports changes of signal strength, which must not cut a backoff short.
    if (state.isOnline !== previousState?.isOnline || state.isWifi !== previousState.isWifi) {
      previousState = state;
      enforceWifiOnly(state);
      void queue.processImmediately();
    }
  }

  return [
    connectivity.subscribe(handleConnectivity),
    focusManager.subscribe((isFocused) => isFocused && queue.process()),
    useSessionStore.subscribe((state, previous) => {
      if (state.session?.token !== previous.session?.token) {
        queue.abortRequest();
        queue.publishUploads();
        void queue.processImmediately();
      }
    }),
    usePreferencesStore.subscribe(async (preferences, previous) => {
      if (preferences.isWifiOnlyUploads !== previous.isWifiOnlyUploads) {
        enforceWifiOnly(await connectivity.getState());
        await queue.process();
      }
    }),
  ];
}
