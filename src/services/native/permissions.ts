import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, PermissionService, PermissionStatus } from '../permissions';

const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

interface StatusQueries {
  queryOne: typeof check;
  queryMultiple: typeof checkMultiple;
  queryNotifications: typeof checkNotifications;
}

const CHECK_QUERIES: StatusQueries = {
  queryOne: check,
  queryMultiple: checkMultiple,
  queryNotifications: checkNotifications,
};

const REQUEST_QUERIES: StatusQueries = {
  queryOne: request,
  queryMultiple: requestMultiple,
  queryNotifications: () => requestNotifications(['alert', 'sound']),
};

/** Android 12 and later ignore a request for fine location that omits coarse location. */
async function getAndroidLocationStatus(queries: StatusQueries): Promise<PermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await queries.queryMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = statuses[ACCESS_FINE_LOCATION];
  if (fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted') {
    return 'approximate';
  }
  return STATUS_BY_LIBRARY_STATUS[fineStatus];
}

async function getIosLocationStatus(queries: StatusQueries): Promise<PermissionStatus> {
  const status = await queries.queryOne(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status === 'granted' && (await checkLocationAccuracy()) === 'reduced') {
    return 'approximate';
  }
  return STATUS_BY_LIBRARY_STATUS[status];
}

async function getStatus(name: PermissionName, queries: StatusQueries): Promise<PermissionStatus> {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'camera': {
      const permission = isIos ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
      return STATUS_BY_LIBRARY_STATUS[await queries.queryOne(permission)];
    }
    case 'location':
      return isIos ? getIosLocationStatus(queries) : getAndroidLocationStatus(queries);
    case 'notifications':
      return STATUS_BY_LIBRARY_STATUS[(await queries.queryNotifications()).status];
  }
}

export function createPermissions(): PermissionService {
  // Android reports `blocked` only from a request; a later check reports `denied` again.
  const blockedNames = new Set<PermissionName>();

  return {
    async checkPermission(name) {
      const status = await getStatus(name, CHECK_QUERIES);
      return status === 'requestable' && blockedNames.has(name) ? 'blocked' : status;
    },

    async requestPermission(name) {
      const status = await getStatus(name, REQUEST_QUERIES);
      if (status === 'blocked') {
        blockedNames.add(name);
      }
      return status;
    },

    async openSettings() {
      // Choosing "Ask every time" there makes a permission requestable again.
      blockedNames.clear();
      await openSettings();
    },
  };
}
