import { createStore } from 'zustand/vanilla';

import type { MapCamera, MapHandle } from '../../src/services/map';
import type { Unsubscribe } from '../../src/services/subscription';
import {
  DEFAULT_SETTINGS,
  type DeviceActivity,
  type DeviceSettings,
  type DeviceSettingsUpdate,
  EMPTY_ACTIVITY,
  mergeSettings,
} from './deviceState';
import type { FakeSocket } from './FakeSocket';

type UrlListener = (url: string) => void;

export function addSetMember<Member>(members: Set<Member>, member: Member): Unsubscribe {
  members.add(member);
  return () => {
    members.delete(member);
  };
}

/** The state behind the fake services, and the controls that tests and the preview's panel use. */
export class FakeDevice {
  readonly settings = createStore<DeviceSettings>(() => DEFAULT_SETTINGS);
  readonly activity = createStore<DeviceActivity>(() => EMPTY_ACTIVITY);
  readonly linkListeners = new Set<UrlListener>();
  readonly notificationPressListeners = new Set<UrlListener>();
  /** Mounted interactive maps, oldest first. */
  readonly interactiveMaps = new Set<MapHandle>();
  /** Every socket that the app has opened in Jest, oldest first. The preview opens real ones. */
  readonly sockets: FakeSocket[] = [];
  backgroundTask: (() => Promise<void>) | null = null;
  /** The link that launched the app. */
  initialUrl: string | null = null;

  configure(update: DeviceSettingsUpdate): void {
    this.settings.setState((settings) => mergeSettings(settings, update));
  }

  getActivity(): DeviceActivity {
    return this.activity.getState();
  }

  openLink(url: string): void {
    this.linkListeners.forEach((listener) => listener(url));
  }

  pressNotification(notificationId: string): void {
    const { notifications } = this.getActivity();
    const notification = notifications.find(({ id }) => id === notificationId);
    if (!notification) {
      throw new Error(`No displayed notification has notificationId=${notificationId}`);
    }
    this.activity.setState({
      notifications: notifications.filter(({ id }) => id !== notificationId),
    });
    this.notificationPressListeners.forEach((listener) => listener(notification.url));
  }

  async runBackgroundTask(): Promise<void> {
    if (!this.backgroundTask) {
      throw new Error('The app has not registered a background task');
    }
    await this.backgroundTask();
  }

  /** Moves the most recently mounted interactive map, as a pan or pinch would. */
  moveMap(camera: MapCamera): void {
    const map = [...this.interactiveMaps].at(-1);
    if (!map) {
      throw new Error('No interactive map is mounted');
    }
    map.moveCamera(camera, { durationMs: 0 });
  }
}
