import type { Page } from '@playwright/test';

import { blockUser } from '../../src/api/generated';
import { API_URL, type Device, TestUser } from '../support';
import { test } from '../support/screenshots';
import { openSettings } from '../support/steps';

const PREFERENCES_URL = `${API_URL}/notifications/preferences`;
const LONG_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function launchSettings(device: Device) {
  await device.launchApp();
  await openSettings(device.page);
}

function scrollToNotifications(page: Page) {
  return page
    .getByRole('heading', { name: 'Notifications' })
    .evaluate((heading) => heading.scrollIntoView());
}

// No capture shows the map, and an empty area renders faster than Monaco.
test.use({ origin: { lat: 33, lng: -104 } });

test('settings', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await launchSettings(device);
  await page.getByRole('switch', { name: 'New followers' }).waitFor();
  await captureScreen('settings');

  await page.getByText(/^framewalk 1/).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await page.route(`${API_URL}/me/export`, () => {});
  await pressButton(page, 'Export my data');
  await captureScreen('settings-export');

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByText('Preparing your export').waitFor();
  await captureScreen('settings-exporting');

  await pressButton(page, 'Credits');
  await captureScreen('settings-credits');
});

test('permission blocked, loading', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await page.route(PREFERENCES_URL, () => {});
  await device.configure({ permissions: { notifications: 'blocked' } });
  await launchSettings(device);
  await scrollToNotifications(page);

  await captureScreen('settings-permission-loading');
});

test('error', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await page.route(PREFERENCES_URL, (route) => route.abort());
  await launchSettings(device);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await scrollToNotifications(page);

  await captureScreen('settings-error');
});

test('blocked users', async ({ captureScreen, device, page, user }) => {
  for (const displayName of [LONG_NAME, 'Print Shop']) {
    const { id } = await TestUser.create({ displayName });
    await blockUser({ client: user.client, path: { user_id: id } });
  }
  await launchSettings(device);
  await pressButton(page, 'Blocked travellers');
  await page.getByText('Print Shop').waitFor();

  await captureScreen('settings-blocked');
});

test('no blocked users', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await launchSettings(device);
  await pressButton(page, 'Blocked travellers');
  await page.getByText('You haven’t blocked anyone').waitFor();

  await captureScreen('settings-blocked-empty');
});

test('delete account', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await launchSettings(device);
  await pressButton(page, 'Delete account');
  await captureScreen('settings-delete');

  await pressButton(page, 'Delete my account');
  await captureScreen('settings-delete-confirm');
});

test('pending photo', async ({ captureScreen, device, page, user: _user }) => {
  await device.configure({ permissions: { notifications: 'requestable' } });
  await device.launchApp();
  await page.getByRole('heading', { name: 'No framies here yet' }).waitFor();
  await device.configure({ connectivity: 'offline' });
  await pressButton(page, 'Create a framie');
  await pressButton(page, 'Library');
  await page.getByRole('img', { name: 'Cover photo' }).waitFor();
  await page.getByLabel('Title').fill('Harbour steps');
  await pressButton(page, 'Save framie');
  await page.getByRole('button', { name: 'Turn on notifications' }).waitFor();
  await captureScreen('notifications-prompt');

  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await openSettings(page);
  await scrollToNotifications(page);
  await captureScreen('settings-offline');

  await pressButton(page, 'Sign out');
  await captureScreen('settings-sign-out-pending');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await captureScreen('settings-delete-pending');
});
