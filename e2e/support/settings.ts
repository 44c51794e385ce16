import type { Page } from '@playwright/test';

import type { Device } from './Device';

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}

/** Resolves once the server delivers live events to the app. */
export async function launchWithLiveUpdates(device: Device): Promise<void> {
  const subscription = new Promise<void>((resolve) =>
    device.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.includes('"subscribed"') && resolve()),
    ),
  );
  await device.launchApp();
  await subscription;
}
