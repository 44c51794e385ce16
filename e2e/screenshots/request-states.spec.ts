import { randomUUID } from 'node:crypto';

import { API_URL, type Device, getButton } from '../support';
import { test } from '../support/screenshots';
import { openSettings } from '../support/steps';

// No capture shows the map, and an empty area renders faster than Monaco.
test.use({ origin: { lat: 33, lng: -104 } });

async function openFromProfile({ page }: Device, name: RegExp) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, name).click();
}

const LISTS = [
  {
    name: 'profile-followers',
    path: '/users/*/followers*',
    openScreen: (device: Device) => openFromProfile(device, /\d followers$/),
  },
  {
    name: 'points',
    path: '/me/points*',
    openScreen: (device: Device) => openFromProfile(device, /^Point history/),
  },
  {
    name: 'framie-mine',
    path: '/me/framies*',
    openScreen: (device: Device) => openFromProfile(device, /^My framies/),
  },
  {
    name: 'settings-blocked',
    path: '/me/blocked-users*',
    async openScreen({ page }: Device) {
      await openSettings(page);
      await getButton(page, /^Blocked travellers/).click();
    },
  },
];

for (const { name, path, openScreen } of LISTS) {
  test(`${name} loading and error`, async ({ captureScreen, device, page, signInAs }) => {
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await page.route(API_URL + path, (route) => failure.then(() => route.abort()));
    await signInAs();
    await device.launchApp();
    await openScreen(device);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(`${name}-loading`);

    failRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(`${name}-error`);
  });
}

const LINKED_SCREENS = [
  { name: 'framie', linkPrefix: 'f', path: '/framies/*' },
  { name: 'adventure', linkPrefix: 'a', path: '/adventures/*' },
  { name: 'collection', linkPrefix: 'c', path: '/collections/by-slug/*' },
  { name: 'profile', linkPrefix: 'u', path: '/users/*' },
];

for (const { name, linkPrefix, path } of LINKED_SCREENS) {
  test(`${name} error and offline`, async ({ captureScreen, device, page, signInAs }) => {
    await page.route(API_URL + path, (route) => route.abort());
    await signInAs();
    await device.launchApp(`framewalk://${linkPrefix}/${randomUUID()}`);
    await getButton(page, 'Retry').waitFor();
    await captureScreen(`${name}-error`);

    await device.configure({ connectivity: 'offline' });
    await device.launchApp(`framewalk://${linkPrefix}/${randomUUID()}`);
    await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
    await captureScreen(`${name}-offline`);
  });
}
