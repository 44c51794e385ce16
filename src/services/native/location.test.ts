import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { PermissionService, PermissionStatus } from '../permissions';
import { createLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));

const library = jest.mocked(Geolocation);

function createService(status: PermissionStatus = 'granted') {
  const permissions: PermissionService = {
    checkPermission: async () => status,
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
  };
  return createLocation(permissions);
}

async function watchPosition(service = createService()) {
  const listener = { onFix: jest.fn(), onError: jest.fn() };
  const unsubscribe = service.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, unsubscribe };
}

function emitPosition({ accuracy = 12, timestamp = 5_000 } = {}) {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  const position: GeolocationResponse = {
    coords: { latitude: 43.7, longitude: 7.4, accuracy, ...unknownValues },
    timestamp,
  };
  library.watchPosition.mock.lastCall![0](position);
}

function emitError(code: number, message: string) {
  const errorCodes = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
  library.watchPosition.mock.lastCall![1]?.({ code, message, ...errorCodes });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
  Platform.OS = 'ios';
});

test('maps a position to a fix with its measurement time', async () => {
  const { onFix } = await watchPosition();

  emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    lat: 43.7,
    lng: 7.4,
    accuracyM: 12,
    timestampMs: 5_000,
    monotonicTimeMs: performance.now(),
  });
});

test.each([-3_600_000, 3_600_000])(
  'dates a fix by the device clock when satellite time differs by %i ms on Android',
  async (offsetMs) => {
    Platform.OS = 'android';
    const { onFix } = await watchPosition();

    emitPosition({ timestamp: Date.now() + offsetMs });

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ timestampMs: Date.now() }));
  },
);

test('requests no cached position', async () => {
  await watchPosition();

  expect(library.watchPosition.mock.lastCall![2]).toMatchObject({ maximumAge: 0 });
});

test('drops a position that iOS cached before the clock was set back', async () => {
  const { onFix } = await watchPosition();

  emitPosition({ timestamp: Date.now() + 3_600_000 });

  expect(onFix).not.toHaveBeenCalled();
});

test('drops a position with a negative accuracy', async () => {
  const { onFix } = await watchPosition();

  emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

test('disables the distance filter', async () => {
  await watchPosition();

  expect(library.watchPosition.mock.lastCall![2]).toMatchObject({ distanceFilter: 0 });
});

test('reports a missing permission without starting a watch', async () => {
  const { onError } = await watchPosition(createService('requestable'));

  expect(onError).toHaveBeenCalledWith('permission_denied');
  expect(library.watchPosition).not.toHaveBeenCalled();
});

test('starts a watch with an approximate permission', async () => {
  await watchPosition(createService('approximate'));

  expect(library.watchPosition).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 'User denied access to location services.', 'permission_denied'],
  [2, 'Location not available (FusedLocationProvider/settings).', 'services_disabled'],
  [2, 'No location provider available.', 'services_disabled'],
  [2, 'Unable to retrieve location.', 'unavailable'],
])('maps error %i "%s" to %s', async (code, message, expected) => {
  const { onError } = await watchPosition();

  emitError(code, message);

  expect(onError).toHaveBeenCalledWith(expected);
});

test('shares one native watch between listeners', async () => {
  const service = createService();

  await Promise.all([watchPosition(service), watchPosition(service)]);

  expect(library.watchPosition).toHaveBeenCalledTimes(1);
});

test('gives a later listener the latest fix', async () => {
  const service = createService();
  await watchPosition(service);
  emitPosition();

  const { onFix } = await watchPosition(service);

  expect(onFix).toHaveBeenCalledTimes(1);
});

test('restarts the watch 10 s after the last fix', async () => {
  await watchPosition();
  emitPosition();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(library.watchPosition).toHaveBeenCalledTimes(2);
});

test('restarts the watch while location services are off', async () => {
  await watchPosition();
  emitError(2, 'No location provider available.');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(library.watchPosition).toHaveBeenCalledTimes(2);
});

test('does not restart the watch before the first fix', async () => {
  await watchPosition();
  emitError(2, 'Unable to retrieve location.');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(library.watchPosition).toHaveBeenCalledTimes(1);
});

test('stops the watch after the last listener unsubscribes', async () => {
  const { unsubscribe } = await watchPosition();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(library.clearWatch).toHaveBeenCalledWith(1000);
  expect(library.watchPosition).toHaveBeenCalledTimes(1);
});

test('stops the watch at the next position when timers are paused', async () => {
  const { unsubscribe } = await watchPosition();

  unsubscribe();
  emitPosition();

  expect(library.clearWatch).toHaveBeenCalledWith(1000);
});
