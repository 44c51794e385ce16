import type { LocationListener, LocationService } from '../../src/services/location';
import type { DeviceSettings } from './deviceState';
import type { FakeDevice } from './FakeDevice';

const FIX_INTERVAL_MS = 2000;
const APPROXIMATE_ACCURACY_M = 2000;

function reportLocation(settings: DeviceSettings, listener: LocationListener): void {
  const permission = settings.permissions.location;
  if (permission !== 'granted' && permission !== 'approximate') {
    listener.onError('permission_denied');
  } else if (settings.gpsStatus === 'disabled') {
    listener.onError('services_disabled');
  } else if (settings.gpsStatus === 'available') {
    listener.onFix({
      lat: settings.position.lat,
      lng: settings.position.lng,
      accuracyM: permission === 'approximate' ? APPROXIMATE_ACCURACY_M : settings.accuracyM,
      timestampMs: Date.now(),
      monotonicTimeMs: performance.now(),
    });
  }
}

export function createFakeLocation({ settings, activity }: FakeDevice): LocationService {
  function addToWatcherCount(change: number): void {
    activity.setState((state) => ({ locationWatcherCount: state.locationWatcherCount + change }));
  }

  return {
    watchPosition(listener) {
      const reportCurrentLocation = () => reportLocation(settings.getState(), listener);
      // A phone never reports a fix before watchPosition returns.
      const timeoutId = setTimeout(reportCurrentLocation, 0);
      const intervalId = setInterval(reportCurrentLocation, FIX_INTERVAL_MS);
      const unsubscribe = settings.subscribe(reportCurrentLocation);
      addToWatcherCount(1);
      return () => {
        clearTimeout(timeoutId);
        clearInterval(intervalId);
        unsubscribe();
        addToWatcherCount(-1);
      };
    },
  };
}
