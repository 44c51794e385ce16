import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { searchFramies } from '../../src/api/generated';
import { API_URL, offsetPosition, type TestUser } from '../support';
import { test } from '../support/screenshots';

const LONG_TITLE = 'The extraordinarily long staircase behind our old fish shops';
const REMOTE_POSITION = { lat: 46.5, lng: 2.5 };

async function findFramieLink({ client }: TestUser, title: string): Promise<string> {
  const { data } = await searchFramies({ client, query: { q: title } });
  return `framewalk://f/${data.items[0]!.id}`;
}

async function openEditor(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Create a framie' }).click();
  await page.getByLabel('Title').waitFor();
}

async function openMyFramies(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /My framies/ }).click();
}

test('detail', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  await device.launchApp(await findFramieLink(user, 'Pont du Gard'));
  await page.getByRole('button', { name: /Added by/ }).waitFor();
  await captureScreen('framie-detail');

  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen('framie-menu');
});

test('own, matched framie with long text', async ({ captureScreen, device, page, user }) => {
  const framie = await user.createFramie({
    ...REMOTE_POSITION,
    title: LONG_TITLE,
    description: 'Come early, before the stalls open and the light reaches the top step. '.repeat(
      6,
    ),
    cover: 'gallery-staircase.jpg',
  });
  await user.createMatch(framie);
  await device.launchApp(`framewalk://f/${framie.id}`);
  await page.getByText('Your match').waitFor();
  await captureScreen('framie-detail-matched');

  await page.getByRole('button', { name: 'Show on the map' }).scrollIntoViewIfNeeded();
  await captureScreen('framie-detail-scrolled');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete framie' }).click();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('framie-delete');
});

test('hidden framie', async ({ captureScreen, device, page, user }) => {
  const framie = await user.createFramie({ ...REMOTE_POSITION, title: 'Roman bridge' });
  await page.route(`${API_URL}/framies/${framie.id}`, (route) =>
    route.fulfill({ json: { ...framie, status: 'hidden' } }),
  );
  await device.launchApp(`framewalk://f/${framie.id}`);
  await page.getByText('Hidden by moderator').waitFor();

  await captureScreen('framie-detail-hidden');
});

test('loading and not found', async ({ captureScreen, device, page, signInAs }) => {
  const loadingId = randomUUID();
  await signInAs();
  await device.launchApp(`framewalk://f/${randomUUID()}`);
  await page.getByRole('heading', { name: 'This framie is gone' }).waitFor();
  await captureScreen('framie-not-found');

  await page.route(`${API_URL}/framies/${loadingId}`, () => {});
  await device.openLink(`framewalk://f/${loadingId}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen('framie-loading');
});

test('editor', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  const { data } = await searchFramies({ client: user.client, query: { q: 'Gallery staircase' } });
  await device.configure({ position: offsetPosition(data.items[0]!, { northM: 12 }) });
  await device.launchApp();
  await openEditor(page);
  await captureScreen('framie-editor-empty');

  await page.getByRole('button', { name: 'Save framie' }).click();
  await captureScreen('framie-editor-invalid');

  await page.getByRole('button', { name: 'Library' }).click();
  await page.getByLabel('Title').fill('Gallery stairs');
  await page.getByText('You can still save yours').waitFor();
  await captureScreen('framie-editor');

  await page.getByRole('button', { name: 'Move pin' }).click();
  await page.getByRole('button', { name: 'Use this spot' }).waitFor();
  await captureScreen('framie-editor-pin');

  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen('framie-editor-leave');
});

test('queued framie', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp();
  await openEditor(page);
  await device.configure({ connectivity: 'offline' });
  await page.getByRole('button', { name: 'Library' }).click();
  await page.getByLabel('Title').fill('Harbour steps');
  await page.getByRole('img', { name: 'Cover photo' }).waitFor();
  await page.getByRole('button', { name: 'Save framie' }).click();
  await page.getByText('Saved on this phone').waitFor();

  await captureScreen('framie-detail-queued');
});

test('editor without location', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.configure({ permissions: { location: 'blocked' } });
  await device.launchApp();
  await openEditor(page);
  await page.getByRole('button', { name: 'Drop a pin' }).scrollIntoViewIfNeeded();

  await captureScreen('framie-editor-no-location');
});

test('my framies', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs('atlas');
  await device.launchApp();
  await openMyFramies(page);
  await page
    .getByRole('button', { name: /matches/ })
    .first()
    .waitFor();

  await captureScreen('framie-mine');
});

test('my framies, empty', async ({ captureScreen, device, page, user }) => {
  device.storeSession(user.session);
  await device.launchApp();
  await openMyFramies(page);
  await page.getByRole('heading', { name: 'Put a spot on the map' }).waitFor();

  await captureScreen('framie-mine-empty');
});
