import { create } from 'zustand';

import type { LocationErrorCode, LocationFix, LocationService } from '../services/location';
import type { Unsubscribe } from '../services/subscription';

interface LocationState {
  /** The latest fix, which stays after tracking stops. Call `computeFixAgeMs` when its age matters. */
  fix: LocationFix | null;
  /** The latest error since that fix. */
  errorCode: LocationErrorCode | null;
}

export const useLocationStore = create<LocationState>(() => ({ fix: null, errorCode: null }));

let subscriberCount = 0;
let stopWatching: Unsubscribe | undefined;

/** Keeps one GPS watch running until every caller has unsubscribed. */
export function startLocationTracking(location: LocationService): Unsubscribe {
  subscriberCount += 1;
  if (subscriberCount === 1) {
    useLocationStore.setState({ errorCode: null });
    stopWatching = location.watchPosition({
      onFix: (fix) => useLocationStore.setState({ fix, errorCode: null }),
      onError: (errorCode) => useLocationStore.setState({ errorCode }),
    });
  }
  return () => {
    subscriberCount -= 1;
    if (subscriberCount === 0) {
      stopWatching?.();
    }
  };
}
