import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';

import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const library = jest.mocked(Permissions);
const { ANDROID, IOS } = Permissions.PERMISSIONS;

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ] as const)('maps camera status %s to %s', async (status, expected) => {
    library.check.mockResolvedValue(status);

    expect(await createPermissions().checkPermission('camera')).toBe(expected);
    expect(library.check).toHaveBeenCalledWith(IOS.CAMERA);
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ] as const)('maps %s location accuracy to %s', async (accuracy, expected) => {
    library.request.mockResolvedValue('granted');
    library.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await createPermissions().requestPermission('location')).toBe(expected);
  });

  test('skips the accuracy check, which rejects without the location permission', async () => {
    library.check.mockResolvedValue('blocked');

    await createPermissions().checkPermission('location');

    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  test('requests notifications', async () => {
    library.requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

    expect(await createPermissions().requestPermission('notifications')).toBe('blocked');
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    ['granted', 'granted', 'granted'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
  ] as const)('maps fine=%s and coarse=%s to %s', async (fine, coarse, expected) => {
    library.requestMultiple.mockResolvedValue({
      [ANDROID.ACCESS_FINE_LOCATION]: fine,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
    } as never);

    expect(await createPermissions().requestPermission('location')).toBe(expected);
  });

  async function createPermissionsWithBlockedCamera() {
    library.request.mockResolvedValue('blocked');
    library.check.mockResolvedValue('denied');
    const permissions = createPermissions();
    await permissions.requestPermission('camera');
    return permissions;
  }

  test('a check keeps the blocked status of an earlier request', async () => {
    const permissions = await createPermissionsWithBlockedCamera();

    expect(await permissions.checkPermission('camera')).toBe('blocked');
  });

  test('a visit to system settings discards the blocked status', async () => {
    const permissions = await createPermissionsWithBlockedCamera();

    await permissions.openSettings();

    expect(await permissions.checkPermission('camera')).toBe('requestable');
  });
});
