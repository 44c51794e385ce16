import type { Page } from '@playwright/test';

import {
  DEFAULT_SETTINGS,
  type DeviceActivity,
  type DeviceSettingsUpdate,
  mergeSettings,
} from '../../dev/fakes/deviceState';
import { DEVICE_SETTINGS_KEY, SESSION_KEY } from '../../dev/preview/storageKeys';
import type { MapCamera } from '../../src/services/map';

const BLANK_PATH = '/blank';

/** One phone: a page, and the controls of its fake device. */
export class Device {
  private isLaunched = false;
  private initialSettings = DEFAULT_SETTINGS;
  private initialSession: object | null = null;

  constructor(readonly page: Page) {}

  /** Makes the first launch start signed in. `session` is a login response. */
  storeSession(session: object): void {
    this.initialSession = session;
  }

  /** Cold-starts the app, optionally through a deep link. Storage survives a second launch. */
  async launchApp(link?: string): Promise<void> {
    if (!this.isLaunched) {
      await this.writeInitialStorage();
      this.isLaunched = true;
    }
    await this.page.goto(link ? `/?link=${encodeURIComponent(link)}` : '/');
    await this.waitForPreview();
  }

  /** Works before and after the first launch. */
  async configure(update: DeviceSettingsUpdate): Promise<void> {
    if (!this.isLaunched) {
      this.initialSettings = mergeSettings(this.initialSettings, update);
      return;
    }
    await this.waitForPreview();
    await this.page.evaluate((value) => window.fakeServices!.device.configure(value), update);
  }

  /** Delivers a deep link to the running app. */
  async openLink(link: string): Promise<void> {
    await this.page.evaluate((value) => window.fakeServices!.device.openLink(value), link);
  }

  async moveMap(camera: MapCamera): Promise<void> {
    await this.page.waitForFunction(() => window.fakeServices!.device.interactiveMaps.size > 0);
    await this.page.evaluate((value) => window.fakeServices!.device.moveMap(value), camera);
  }

  async pressNotification(notificationId: string): Promise<void> {
    await this.page.evaluate(
      (id) => window.fakeServices!.device.pressNotification(id),
      notificationId,
    );
  }

  async runBackgroundTask(): Promise<void> {
    await this.page.evaluate(() => window.fakeServices!.device.runBackgroundTask());
  }

  /** What the app has shared, copied, opened and notified since its last launch. */
  getActivity(): Promise<DeviceActivity> {
    return this.page.evaluate(() => window.fakeServices!.device.getActivity());
  }

  /** The bytes of a file that the app stored, such as the `url` of a shared file. */
  async readFile(uri: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(async (value) => {
      const blob = await window.fakeServices!.files.readUri(value);
      return new Uint8Array(await blob.arrayBuffer());
    }, uri);
    return Buffer.from(bytes);
  }

  private async waitForPreview(): Promise<void> {
    await this.page.waitForFunction(() => window.fakeServices !== undefined);
  }

  private async writeInitialStorage(): Promise<void> {
    // localStorage is reachable only from a page of the preview's origin.
    await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto(BLANK_PATH);
    await this.writeStorageItem(DEVICE_SETTINGS_KEY, this.initialSettings);
    if (this.initialSession) {
      await this.writeStorageItem(SESSION_KEY, this.initialSession);
    }
  }

  private async writeStorageItem(key: string, value: object): Promise<void> {
    await this.page.evaluate((item) => localStorage.setItem(item.key, JSON.stringify(item.value)), {
      key,
      value,
    });
  }
}
