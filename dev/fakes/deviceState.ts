import type { Position } from '../../src/lib/geo';
import type { MapPackRequest } from '../../src/services/map';
import type { LocalNotification } from '../../src/services/notifications';
import type { PermissionName, PermissionStatus } from '../../src/services/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** The inputs of the fake device: what a test or the preview's panel sets. */
export interface DeviceSettings {
  position: Position;
  accuracyM: number;
  /** `no_signal` reports nothing; `disabled` reports that location services are off. */
  gpsStatus: 'available' | 'no_signal' | 'disabled';
  connectivity: 'wifi' | 'cellular' | 'offline';
  permissions: PermissionStatuses;
  /** The status that a `requestable` permission takes when the app prompts for it. */
  promptResult: PermissionStatus;
  /** File name of the seed photo that the camera shows. */
  cameraScene: string;
  isCameraAvailable: boolean;
  /** File name of the seed photo that the picker returns; null cancels the picker. */
  libraryPhoto: string | null;
  /** The system text size; 2 is 200%. The preview reads it at launch. */
  fontScale: number;
}

export type DeviceSettingsUpdate = Partial<Omit<DeviceSettings, 'permissions'>> & {
  permissions?: Partial<PermissionStatuses>;
};

export interface SharedItem {
  title: string;
  /** The shared link, or the URI of the shared file. */
  url: string;
  mimeType?: string;
}

/** The outputs of the fake device: what the app asked the system to do, oldest first. */
export interface DeviceActivity {
  clipboardText: string | null;
  haptics: ('tap' | 'success')[];
  locationWatcherCount: number;
  mapPacks: MapPackRequest[];
  notifications: LocalNotification[];
  openedUrls: string[];
  sharedItems: SharedItem[];
}

export const MONACO_POSITION: Position = { lat: 43.7362, lng: 7.4222 };

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export const DEFAULT_SETTINGS: DeviceSettings = {
  position: MONACO_POSITION,
  accuracyM: 10,
  gpsStatus: 'available',
  connectivity: 'wifi',
  permissions: { camera: 'granted', location: 'granted', notifications: 'granted' },
  promptResult: 'granted',
  cameraScene: 'pont-du-gard.jpg',
  isCameraAvailable: true,
  libraryPhoto: 'gallery-staircase.jpg',
  fontScale: 1,
};

export const EMPTY_ACTIVITY: DeviceActivity = {
  clipboardText: null,
  haptics: [],
  locationWatcherCount: 0,
  mapPacks: [],
  notifications: [],
  openedUrls: [],
  sharedItems: [],
};

export function mergeSettings(
  settings: DeviceSettings,
  update: DeviceSettingsUpdate,
): DeviceSettings {
  return {
    ...settings,
    ...update,
    permissions: { ...settings.permissions, ...update.permissions },
  };
}
