import type { Page } from '@playwright/test';

import { expect, test } from './support';

async function fillNewFramie(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Create a framie' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('button', { name: 'Library' }).click();
  await page.getByRole('img', { name: 'Cover photo' }).waitFor();
}

test('a draft and its photo survive a restart', async ({ device, page, user }) => {
  await device.launchApp();
  await fillNewFramie(page, 'Harbour steps');

  await device.launchApp();
  await page.getByRole('button', { name: 'Create a framie' }).click();
  await page.getByRole('button', { name: 'Save framie' }).click();

  await expect(page.getByRole('heading', { name: 'Harbour steps' })).toBeVisible();
  await expect.poll(() => user.getPointsTotal()).toBe(10);
});

test('a framie created offline is on the map, and uploads after a reconnect', async ({
  device,
  page,
  user,
}) => {
  await device.launchApp();
  await page.getByRole('heading', { name: 'No framies here yet' }).waitFor();
  await device.configure({ connectivity: 'offline' });
  await fillNewFramie(page, 'Harbour steps');
  await page.getByRole('button', { name: 'Save framie' }).click();
  await page.getByText('Saved on this phone').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Harbour steps' })).toBeVisible();

  await device.configure({ connectivity: 'wifi' });

  await expect.poll(() => user.getPointsTotal()).toBe(10);
  await expect(page.getByRole('button', { name: '1 framie here' })).toBeVisible();
});

test('an edited title shows on the map', async ({ device, origin, page, user }) => {
  await user.createFramie({ ...origin, title: 'Old mill' });
  await device.launchApp();
  await page.getByRole('button', { name: 'Old mill' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit framie' }).click();

  await page.getByLabel('Title').fill('Water mill');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page.getByRole('heading', { name: 'Water mill' }).waitFor();
  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect(page.getByRole('button', { name: 'Water mill' })).toBeVisible();
});

test('a deleted framie leaves the map and takes its points', async ({
  device,
  origin,
  page,
  user,
}) => {
  await user.createFramie({ ...origin, title: 'Old mill' });
  await device.launchApp();
  await page.getByRole('button', { name: 'Old mill' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete framie' }).click();

  await page
    .getByRole('dialog', { name: 'Delete “Old mill”?' })
    .getByRole('button', { name: 'Delete framie' })
    .click();

  await expect(page.getByRole('heading', { name: 'No framies here yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: '0 points', exact: true })).toBeVisible();
});
