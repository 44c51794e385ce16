import type { Page } from '@playwright/test';

import type { Rankings } from '../../src/api/generated';
import { API_URL, expect } from '../support';
import { test } from '../support/screenshots';

const RANKINGS_URL = `${API_URL}/rankings?*`;

async function editRankings(page: Page, edit: (rankings: Rankings) => Partial<Rankings>) {
  await page.route(RANKINGS_URL, async (route) => {
    const response = await route.fetch();
    const rankings = await response.json();
    await route.fulfill({ response, json: { ...rankings, ...edit(rankings) } });
  });
}

test('rankings', async ({ captureScreen, device, page, signInAs }) => {
  const pinnedRow = page.getByRole('button', { name: /^Your position/ });
  await signInAs();
  await device.launchApp();
  await page.getByRole('tab', { name: 'Search' }).click();
  await pinnedRow.waitFor();
  await captureScreen('rankings-week');

  await editRankings(page, ({ items, viewer }) => {
    const others = items.filter(({ user }) => user.id !== viewer.user.id);
    return {
      items: others.map((entry, index) => ({
        ...entry,
        rank: index < 2 ? 1 : index + 1,
        points: 128_400 - Math.max(index, 1) * 900,
        user: { ...entry.user, handle: entry.user.handle!.padEnd(20, '_wanders') },
      })),
      viewer: { ...viewer, rank: 1000 },
    };
  });
  await page.getByRole('tab', { name: 'All time' }).click();
  await expect(pinnedRow).toContainText('1,000');
  await captureScreen('rankings-ties-long-text');

  await editRankings(page, ({ viewer }) => ({
    items: [{ ...viewer, rank: 1 }],
    viewer: { ...viewer, rank: 1 },
  }));
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await page.getByRole('button', { name: 'Find people' }).waitFor();
  await captureScreen('rankings-one-user');

  await editRankings(page, () => ({ items: [] }));
  await page.getByRole('tab', { name: 'This week' }).click();
  await page.getByRole('heading', { name: 'A fresh week' }).waitFor();
  await captureScreen('rankings-empty');
});

test('rankings before they load', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await page.route(RANKINGS_URL, () => {});
  await device.launchApp();
  await page.getByRole('tab', { name: 'Search' }).click();
  await captureScreen('rankings-loading');

  await device.configure({ connectivity: 'offline' });
  await page.getByRole('tab', { name: 'All time' }).click();
  await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
  await captureScreen('rankings-offline');
});

test('search', async ({ captureScreen, device, page, signInAs }) => {
  const field = page.getByRole('searchbox', { name: 'Search', exact: true });
  const segments = page.getByRole('tablist', { name: 'What to search' });
  await signInAs();
  await device.launchApp();
  await page.getByRole('tab', { name: 'Search' }).click();
  await field.click();
  await captureScreen('search-prompt');

  await field.fill('l');
  await page.getByRole('button', { name: 'Follow @lantern' }).waitFor();
  await captureScreen('search-users');

  await field.fill('monaco');
  await segments.getByRole('tab', { name: 'Adventures' }).click();
  await page.getByRole('button', { name: /stops/ }).first().waitFor();
  await captureScreen('search-adventures');

  await segments.getByRole('tab', { name: 'Collections' }).click();
  await page
    .getByRole('button', { name: /photos/ })
    .first()
    .waitFor();
  await captureScreen('search-collections');

  await field.fill('the northern lights');
  await page.getByRole('heading', { name: /^No results/ }).waitFor();
  await captureScreen('search-no-results');

  await page.route(`${API_URL}/search/**`, (route) => route.abort());
  await field.fill('harbour');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('search-error');
});
