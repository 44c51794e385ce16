import type { Page } from '@playwright/test';

import { createCollection } from '../../src/api/generated';
import { offsetPosition } from '../support';
import type { Device } from '../support/Device';
import { test } from '../support/screenshots';
import type { TestUser } from '../support/TestUser';

const LONG_TITLE = 'The very long aqueduct over the river Gardon near Remoulins';

async function openCamera(device: Device, framie: { id: string }) {
  await device.launchApp(`framewalk://f/${framie.id}`);
  await device.page.getByRole('button', { name: /^(Match|Retake)/ }).click();
  await device.page.getByRole('button', { name: 'Take photo' }).waitFor();
}

async function launchCamera(device: Device, user: TestUser, position, title = 'Pont du Gard') {
  const framie = await user.createFramie({ ...position, title, cover: 'pont-du-gard.jpg' });
  await openCamera(device, framie);
}

async function submitPhoto(page: Page) {
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).waitFor({ state: 'hidden' });
}

test('too far', async ({ captureScreen, device, origin, page, user }) => {
  await device.configure({ cameraScene: 'picos-de-europa-trail.jpg' });
  await launchCamera(device, user, offsetPosition(origin, { northM: 354, eastM: 353 }));
  await page.getByText('Head north-east').waitFor();
  await captureScreen('match-too-far');
});

test('in range', async ({ captureScreen, device, origin, page, user }) => {
  await launchCamera(device, user, offsetPosition(origin, { northM: 42 }));
  await page.getByText('You’re here').waitFor();
  await captureScreen('match-in-range');

  await device.configure({ cameraScene: 'arles-amphitheatre.jpg' });
  await page.getByRole('switch', { name: 'Show the cover as a guide' }).click();
  await page.getByRole('switch', { name: 'Flash' }).click();
  await captureScreen('match-guide');

  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).waitFor();
  await captureScreen('match-confirm');
});

test('replacement', async ({ captureScreen, device, origin, page, user }) => {
  const framie = await user.createFramie({ ...origin, title: LONG_TITLE });
  const match = await user.createMatch(framie);
  await createCollection({
    client: user.client,
    body: {
      id: crypto.randomUUID(),
      title: 'Old stones',
      matchIds: [match.id],
      visibility: 'public',
    },
  });
  await openCamera(device, framie);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByText('“Old stones”').waitFor();
  await captureScreen('match-replacement');
});

const BLOCKED_STATES = [
  ['camera-requestable', { permissions: { camera: 'requestable' } }, 'needs your camera'],
  ['camera-blocked', { permissions: { camera: 'blocked' } }, 'Camera access is off'],
  ['camera-failed', { isCameraAvailable: false }, 'The camera didn’t start'],
  ['location-blocked', { permissions: { location: 'blocked' } }, 'Location access is off'],
  ['approximate', { permissions: { location: 'approximate' } }, 'Turn on precise location'],
  ['location-off', { gpsStatus: 'disabled' }, 'Location is switched off'],
  ['no-fix', { gpsStatus: 'no_signal' }, 'Finding your position'],
  ['weak-signal', { accuracyM: 180 }, 'Weak GPS signal'],
] as const;

for (const [name, settings, text] of BLOCKED_STATES) {
  test(`blocked by ${name}`, async ({ captureScreen, device, origin, page, user }) => {
    await device.configure(settings);
    await launchCamera(device, user, origin);
    await page.getByRole('heading', { name: text }).waitFor();
    await captureScreen(`match-${name}`);
  });
}

test('uploads', async ({ captureScreen, device, origin, page, user }) => {
  // Five launches and four states.
  test.slow();
  const scenes = {
    'Carcassonne ramparts': 'carcassonne-ramparts.jpg',
    [LONG_TITLE]: 'pont-du-gard.jpg',
    Rocamadour: 'rocamadour.jpg',
  };
  await device.launchApp('framewalk://uploads');
  await page.getByText('Everything is uploaded').waitFor();
  await captureScreen('uploads-empty');

  // Uploads never finish, so every photo stays queued.
  await page.route('**/media', () => {});
  for (const [title, cameraScene] of Object.entries(scenes)) {
    await openCamera(device, await user.createFramie({ ...origin, title }));
    await device.configure({ cameraScene });
    await submitPhoto(page);
  }
  await device.configure({ connectivity: 'offline' });
  await device.launchApp('framewalk://uploads');
  await page.getByText('3 photos on this phone').waitFor();
  await captureScreen('uploads-offline');

  const refusal = { status: 404, json: { code: 'framie_not_found', message: 'Removed' } };
  await page.route('**/media', (route) => route.fulfill(refusal), { times: 1 });
  await device.configure({ connectivity: 'wifi' });
  await page.getByRole('progressbar', { name: `Upload of ${LONG_TITLE}` }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('uploads-failed');

  await page.getByRole('button', { name: 'Discard Rocamadour' }).click();
  await page.getByText('Discard this photo?').waitFor();
  await captureScreen('uploads-discard');
});
