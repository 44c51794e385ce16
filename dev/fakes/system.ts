import type { NotificationService } from '../../src/services/notifications';
import type { PermissionService } from '../../src/services/permissions';
import type {
  ConnectivityService,
  ConnectivityState,
  LinkingService,
  ShareService,
} from '../../src/services/system';
import { type DeviceSettings, type SharedItem, SYSTEM_SETTINGS_URL } from './deviceState';
import { addSetMember, type FakeDevice } from './FakeDevice';

function recordOpenedUrl(device: FakeDevice, url: string): void {
  device.activity.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
}

function getConnectivityState({ connectivity }: DeviceSettings): ConnectivityState {
  return { isOnline: connectivity !== 'offline', isWifi: connectivity === 'wifi' };
}

export function createFakeConnectivity(device: FakeDevice): ConnectivityService {
  return {
    getState: async () => getConnectivityState(device.settings.getState()),
    refreshState: async () => {},
    subscribe: (listener) =>
      device.settings.subscribe((settings, previousSettings) => {
        if (settings.connectivity !== previousSettings.connectivity) {
          listener(getConnectivityState(settings));
        }
      }),
  };
}

export function createFakePermissions(device: FakeDevice): PermissionService {
  return {
    checkPermission: async (name) => device.settings.getState().permissions[name],
    async requestPermission(name) {
      const { permissions, promptResult } = device.settings.getState();
      if (permissions[name] !== 'requestable') {
        return permissions[name];
      }
      device.configure({ permissions: { [name]: promptResult } });
      return promptResult;
    },
    openSettings: async () => recordOpenedUrl(device, SYSTEM_SETTINGS_URL),
  };
}

export function createFakeLinking(device: FakeDevice): LinkingService {
  return {
    getInitialUrl: async () => device.initialUrl,
    subscribe: (listener) => addSetMember(device.linkListeners, listener),
    openUrl: async (url) => recordOpenedUrl(device, url),
    openMaps: async ({ lat, lng }, label) =>
      recordOpenedUrl(device, `geo:${lat},${lng}?q=${encodeURIComponent(label)}`),
  };
}

export function createFakeNotifications(device: FakeDevice): NotificationService {
  return {
    async displayNotification(notification) {
      device.activity.setState(({ notifications }) => ({
        notifications: [...notifications.filter(({ id }) => id !== notification.id), notification],
      }));
    },
    cancelNotifications: async () => device.activity.setState({ notifications: [] }),
    getInitialUrl: async () => null,
    subscribeToPresses: (listener) => addSetMember(device.notificationPressListeners, listener),
  };
}

export function createFakeShare(device: FakeDevice): ShareService {
  async function recordSharedItem(item: SharedItem): Promise<void> {
    device.activity.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
  }

  return {
    shareLink: recordSharedItem,
    shareFile: ({ uri, mimeType, title }) => recordSharedItem({ title, url: uri, mimeType }),
  };
}
