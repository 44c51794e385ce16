import { expect, test } from '../support';
import { createActiveAdventure } from '../support/adventures';
import { submitMatchPhoto } from '../support/steps';

test('matching the last stop completes the adventure, pays 60 and awards the medal', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { link, tower } = await createActiveAdventure(user, origin);
  await user.createMatch(tower);
  const pointsBefore = await user.getPointsTotal();
  await device.launchApp(link);
  await expect(page.getByText('1/2')).toBeVisible();

  await page.getByRole('button', { name: 'Match Old mill' }).click();
  await submitMatchPhoto(page);

  await expect(page.getByRole('heading', { name: 'Album complete' })).toBeVisible();
  await expect(page.getByText('Old mill matched+20')).toBeVisible();
  await expect(page.getByText('Adventure completed+60')).toBeVisible();
  await expect(page.getByText('new medalAlbum complete')).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore + 20 + 60);

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Completed today')).toBeVisible();
  await expect(page.getByText('2/2', { exact: true })).toBeVisible();
});
