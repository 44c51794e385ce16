import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createCollection, updateAdventure } from '../../src/api/generated';
import { expect, offsetPosition, test } from '../support';
import { openSettings } from '../support/settings';

const SEARCH_SEGMENTS = ['Users', 'Adventures', 'Collections'];

async function searchFor(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill(text);
}

function selectSegment(page: Page, name: string) {
  return page.getByRole('tablist', { name: 'What to search' }).getByRole('tab', { name }).click();
}

test('a deleted account cannot sign in, and its public items leave Search', async ({
  device,
  origin,
  otherDevice,
  otherUser: _viewer,
  page,
  user,
}) => {
  const { client, credentials, handle } = user;
  const framie = await user.createFramie(origin);
  const secondFramie = await user.createFramie(offsetPosition(origin, { northM: 200 }));
  const match = await user.createMatch(framie);
  const adventure = await user.createAdventure([framie, secondFramie], { title: handle });
  const visibility = 'public';
  await updateAdventure({ client, path: { adventure_id: adventure.id }, body: { visibility } });
  await createCollection({
    client,
    body: { id: randomUUID(), title: handle, matchIds: [match.id], visibility },
  });
  const viewerPage = otherDevice.page;
  await otherDevice.launchApp();
  await searchFor(viewerPage, handle);
  for (const segment of SEARCH_SEGMENTS) {
    await selectSegment(viewerPage, segment);
    await expect(viewerPage.getByRole('button', { name: handle }).first()).toBeVisible();
  }

  await device.launchApp();
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await page.getByLabel('Email', { exact: true }).fill(credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();

  await otherDevice.launchApp();
  await expect(viewerPage.getByRole('heading', { name: 'No framies here yet' })).toBeVisible();
  await searchFor(viewerPage, handle);
  for (const segment of SEARCH_SEGMENTS) {
    await selectSegment(viewerPage, segment);
    await expect(viewerPage.getByRole('heading', { name: /No results for/ })).toBeVisible();
  }
});
