import { listMatches } from '../../src/api/generated';
import { type Device, expect, test } from '../support';
import { createActiveAdventure } from '../support/adventures';
import { submitMatchPhoto } from '../support/steps';

const UPLOAD_TIMEOUT_MS = 60_000;

async function matchOffline(device: Device, link: string) {
  const { page } = device;
  await device.launchApp(link);
  await page.getByText('Available offline').waitFor();
  await device.configure({ connectivity: 'offline' });
  await page.getByRole('button', { name: 'Match Old mill' }).click();
  await submitMatchPhoto(page);
  await page.getByRole('button', { name: 'Old mill, pending' }).waitFor();
}

test('an offline match stays pending through a restart, then uploads once and pays', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { link } = await createActiveAdventure(user, origin);
  const pointsBefore = await user.getPointsTotal();
  await matchOffline(device, link);

  await device.launchApp(link);
  await expect(page.getByRole('button', { name: 'Old mill, pending' })).toBeVisible();
  await expect(page.getByText('Available offline')).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore);

  await device.configure({ connectivity: 'cellular' });
  await expect(page.getByRole('status')).toContainText('+20', { timeout: UPLOAD_TIMEOUT_MS });
  await expect(page.getByRole('button', { name: 'Old mill, matched' })).toBeVisible();
  await expect(page.getByText('1/2', { exact: true })).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore + 20);
  expect((await listMatches({ client: user.client })).data.items).toHaveLength(1);
});

test('a last stop that uploads in a later launch still shows Completion', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { link, tower } = await createActiveAdventure(user, origin);
  await user.createMatch(tower);
  await matchOffline(device, link);

  await device.launchApp();
  await expect(page.getByText('You’re offline. 1 photo is waiting.')).toBeVisible();
  await device.configure({ connectivity: 'wifi' });

  await expect(page.getByRole('heading', { name: 'Album complete' })).toBeVisible({
    timeout: UPLOAD_TIMEOUT_MS,
  });
  await expect(page.getByText('Adventure completed+60')).toBeVisible();
});
