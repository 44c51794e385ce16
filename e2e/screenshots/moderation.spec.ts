import type { Route } from '@playwright/test';

import { createReport, hideTarget, searchFramies } from '../../src/api/generated';
import { API_URL, type Device, offsetPosition, TestUser } from '../support';
import { test } from '../support/screenshots';
import { openSettings } from '../support/steps';

const QUEUE_URL = `${API_URL}/moderation/queue*`;
const LONG_TITLE = 'The very long staircase behind the old customs house by day';

async function launchModeration(device: Device) {
  await device.launchApp();
  await openSettings(device.page);
  await device.page.getByRole('button', { name: 'Moderation' }).click();
}

// No capture shows the map, and an empty area renders faster than Monaco.
test.use({ origin: { lat: 33, lng: -104 } });

test('report', async ({ captureScreen, device, page, signInAs }) => {
  const { client } = await signInAs('moderator');
  const { data } = await searchFramies({ client, query: { q: 'Dune mural' } });
  await device.launchApp(`framewalk://f/${data.items[0].id}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Wrong place or duplicate' }).click();
  await captureScreen('report');

  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('report-text-error');
});

test('queue', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs('moderator');
  await launchModeration(device);
  await page.getByRole('button', { name: 'Hide Dune mural' }).waitFor();
  await captureScreen('moderation-queue');

  await page.getByRole('button', { name: 'Hide Dune mural' }).click();
  await captureScreen('moderation-hide');
});

test('hidden', async ({ captureScreen, device, origin, page, signInAs }) => {
  const { client } = await signInAs('moderator');
  const creator = await TestUser.create();
  const position = offsetPosition(origin, { northM: 30_000 });
  const framie = await creator.createFramie({ ...position, title: LONG_TITLE });
  const body = { targetType: 'framie', targetId: framie.id, reason: 'copyright' } as const;
  await createReport({ client, body });
  await hideTarget({ client, path: { target_type: 'framie', target_id: framie.id } });
  await launchModeration(device);
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await page.getByRole('button', { name: 'Restore' }).first().waitFor();

  await captureScreen('moderation-hidden');
});

const QUEUE_STATES = [
  { name: 'loading', role: 'progressbar', label: 'Loading', handleRoute: () => {} },
  {
    name: 'empty',
    role: 'heading',
    label: 'All clear',
    handleRoute: (route: Route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  },
  { name: 'error', role: 'button', label: 'Retry', handleRoute: (route: Route) => route.abort() },
] as const;

for (const { name, role, label, handleRoute } of QUEUE_STATES) {
  test(`${name} queue`, async ({ captureScreen, device, page, signInAs }) => {
    await signInAs('moderator');
    await page.route(QUEUE_URL, handleRoute);
    await launchModeration(device);
    await page.getByRole(role, { name: label }).last().waitFor();

    await captureScreen(`moderation-${name}`);
  });
}
