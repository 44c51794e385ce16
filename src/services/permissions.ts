export type PermissionName = 'camera' | 'location' | 'notifications';

/**
 * `requestable`: the system can still prompt. `blocked`: only system settings can grant it.
 * `approximate`: location is granted without precise accuracy. `unavailable`: the device lacks it.
 */
export type PermissionStatus =
  'granted' | 'approximate' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
