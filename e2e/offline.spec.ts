import type { Page } from '@playwright/test';

import { listMatches } from '../src/api/generated';
import { expect, offsetPosition, test } from './support';
import { openLogbook, submitMatchPhoto } from './support/steps';

async function matchOpenFramie(page: Page) {
  await page.getByRole('button', { name: 'Match', exact: true }).click();
  await submitMatchPhoto(page);
}

/** Waits for the three adventure lists, the profile, both match lists and the logbook summary. */
async function waitForPrefetch(page: Page) {
  await page.getByRole('tab', { name: 'Explore' }).waitFor();
  const sql = `SELECT 1 FROM cached_query WHERE operation IN
    ('listAdventures', 'getUserProfile', 'listMatches', 'getLogbookSummary')`;
  await page.waitForFunction(
    (value) => window.fakeServices!.database.selectRows(value).length === 7,
    sql,
    { polling: 500, timeout: 60_000 },
  );
}

test('starts in flight mode with adventures and a logbook that were never opened', async ({
  device,
  origin,
  page,
  user,
}) => {
  const mill = await user.createFramie({ ...origin, title: 'Old mill' });
  const tower = await user.createFramie(offsetPosition(origin, { eastM: 900 }));
  await user.createAdventure([mill, tower], { title: 'River walk' });
  await user.createMatch(mill);
  await device.launchApp();
  await waitForPrefetch(page);

  await device.configure({ connectivity: 'offline' });
  await device.launchApp();

  await page.getByRole('tab', { name: 'Adventures' }).click();
  await expect(page.getByText('River walk')).toBeVisible();
  await openLogbook(page);
  await expect(page.getByRole('button', { name: /Old mill/ })).toBeVisible();
});

test('a match whose response is lost is stored once and shows its original reward', async ({
  device,
  origin,
  page,
  user,
}) => {
  const mill = await user.createFramie(origin);
  const pointsBefore = await user.getPointsTotal();
  await page.route(
    '**/matches',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await device.launchApp(`framewalk://f/${mill.id}`);

  await matchOpenFramie(page);

  await expect(page.getByRole('status')).toContainText('+20');
  expect(await user.getPointsTotal()).toBe(pointsBefore + 20);
  expect((await listMatches({ client: user.client })).data.items).toHaveLength(1);
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a match keeps the UTC offset of the capture site', async ({
    device,
    origin,
    page,
    user,
  }) => {
    const mill = await user.createFramie(origin);
    await device.launchApp(`framewalk://f/${mill.id}`);

    await matchOpenFramie(page);

    await expect(page.getByRole('status')).toContainText('+20');
    const { data } = await listMatches({ client: user.client });
    expect(data.items[0].takenAt).toMatch(/\+09:00$/);
  });
});
