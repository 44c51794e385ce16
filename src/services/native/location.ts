import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type {
  LocationErrorCode,
  LocationFix,
  LocationListener,
  LocationService,
} from '../location';
import type { PermissionService } from '../permissions';

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default of 100 m suppresses every fix while the device is stationary.
  distanceFilter: 0,
  interval: 1_000,
  // Android only: no cached position, which `getMeasurementTimeMs` relies on.
  maximumAge: 0,
};

/**
 * Core Location can stop reporting while the device is stationary, and a watch that started with
 * Android's location services off never recovers. A restart resolves both.
 */
const RESTART_DELAY_MS = 10_000;

/** Play Services registers a watch asynchronously, and a stop before that leaves the GPS on. */
const STOP_DELAY_MS = 1_000;

/** A position further in the future was cached before the device's clock was set back. */
const MAX_CLOCK_SKEW_MS = 5_000;

/** Android reports disabled location services as POSITION_UNAVAILABLE with one of these messages. */
const SERVICES_DISABLED_MESSAGES = [
  'Location not available (FusedLocationProvider/settings).',
  'No location provider available.',
];

function toErrorCode(error: GeolocationError): LocationErrorCode {
  if (error.code === error.PERMISSION_DENIED) {
    return 'permission_denied';
  }
  return SERVICES_DISABLED_MESSAGES.includes(error.message) ? 'services_disabled' : 'unavailable';
}

/**
 * Android's `timestamp` can be satellite time, which differs from a wrongly set device clock.
 * Core Location's follows the device clock, and a watch can begin with an old cached position.
 */
function getMeasurementTimeMs({ timestamp }: GeolocationResponse): number {
  return Platform.OS === 'android' ? Date.now() : timestamp;
}

/**
 * All listeners share one native watch: the library derives a watch id from the number of active
 * watches, so overlapping watches can overwrite each other.
 */
export function createLocation(permissions: PermissionService): LocationService {
  const listeners = new Set<LocationListener>();
  let watchId: number | null = null;
  let latestFix: LocationFix | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  async function startWatch() {
    const status = await permissions.checkPermission('location');
    if (listeners.size === 0 || watchId !== null) {
      return;
    }
    if (status !== 'granted' && status !== 'approximate') {
      reportError('permission_denied');
      return;
    }
    clearTimeout(restartTimer);
    watchId = Geolocation.watchPosition(
      handlePosition,
      (error) => reportError(toErrorCode(error)),
      WATCH_OPTIONS,
    );
  }

  function stopWatch() {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
    }
    watchId = null;
    latestFix = null;
  }

  /** Stops the watch after `delayMs`, and starts it again if it has listeners then. */
  function scheduleRestart(delayMs: number) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      void startWatch();
    }, delayMs);
  }

  function handlePosition(position: GeolocationResponse) {
    // Android pauses timers in the background, so the scheduled stop may not have run.
    if (listeners.size === 0) {
      stopWatch();
      return;
    }
    const { coords } = position;
    const timestampMs = getMeasurementTimeMs(position);
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy < 0 || timestampMs > Date.now() + MAX_CLOCK_SKEW_MS) {
      return;
    }
    const fix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs,
      monotonicTimeMs: performance.now(),
    };
    latestFix = fix;
    scheduleRestart(RESTART_DELAY_MS);
    listeners.forEach((listener) => listener.onFix(fix));
  }

  function reportError(code: LocationErrorCode) {
    // `unavailable` also occurs during satellite acquisition, which a restart would interrupt.
    if (code !== 'unavailable') {
      scheduleRestart(RESTART_DELAY_MS);
    }
    listeners.forEach((listener) => listener.onError(code));
  }

  return {
    watchPosition(listener) {
      listeners.add(listener);
      if (latestFix) {
        listener.onFix(latestFix);
      }
      void startWatch();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          scheduleRestart(STOP_DELAY_MS);
        }
      };
    },
  };
}
