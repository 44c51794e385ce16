import { listMatches } from '../../src/api/generated';
import { expect, offsetPosition, test } from '../support';

const UPLOAD_DEADLINE_MS = 60_000;

/** An active adventure whose stop "Old mill" is in range. */
async function createAdventure(user, origin) {
  const mill = await user.createFramie({ ...origin, title: 'Old mill' });
  const tower = await user.createFramie(offsetPosition(origin, { eastM: 900 }));
  const { id } = await user.createAdventure([mill, tower], { isStarted: true });
  return { link: `framewalk://a/${id}`, tower };
}

async function matchOffline(device, link) {
  const { page } = device;
  await device.launchApp(link);
  await page.getByText('Available offline').waitFor();
  await device.configure({ connectivity: 'offline' });
  await page.getByRole('button', { name: 'Match Old mill' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByRole('button', { name: 'Old mill, pending' }).waitFor();
}

test('an offline match stays pending through a restart, then uploads once and pays', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { link } = await createAdventure(user, origin);
  const pointsBefore = await user.getPointsTotal();
  await matchOffline(device, link);

  await device.launchApp(link);
  await expect(page.getByRole('button', { name: 'Old mill, pending' })).toBeVisible();
  await expect(page.getByText('Available offline')).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore);

  await device.configure({ connectivity: 'cellular' });
  await expect(page.getByRole('status')).toContainText('+20', { timeout: UPLOAD_DEADLINE_MS });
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
  const { link, tower } = await createAdventure(user, origin);
  await user.createMatch(tower);
  await matchOffline(device, link);

  await device.launchApp();
  await expect(page.getByText('You’re offline. 1 photo is waiting.')).toBeVisible();
  await device.configure({ connectivity: 'wifi' });

  await expect(page.getByRole('heading', { name: 'Album complete' })).toBeVisible({
    timeout: UPLOAD_DEADLINE_MS,
  });
  await expect(page.getByText('Adventure completed+60')).toBeVisible();
});
