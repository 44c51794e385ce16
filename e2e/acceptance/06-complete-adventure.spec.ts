import { expect, offsetPosition, test } from '../support';

test('matching the last stop completes the adventure, pays 60 and awards the medal', async ({
  device,
  origin,
  page,
  user,
}) => {
  const mill = await user.createFramie({ ...offsetPosition(origin, { northM: 400 }) });
  const tower = await user.createFramie({ ...origin, title: 'Water tower' });
  const adventure = await user.createAdventure([mill, tower], { isStarted: true });
  await user.createMatch(mill);
  const pointsBefore = await user.getPointsTotal();
  await device.launchApp(`framewalk://a/${adventure.id}`);
  await expect(page.getByText('1/2')).toBeVisible();

  await page.getByRole('button', { name: 'Match Water tower' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();

  await expect(page.getByRole('heading', { name: 'Album complete' })).toBeVisible();
  await expect(page.getByText('Water tower matched+20')).toBeVisible();
  await expect(page.getByText('Adventure completed+60')).toBeVisible();
  await expect(page.getByText('new medalAlbum complete')).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore + 20 + 60);

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Completed today')).toBeVisible();
  await expect(page.getByText('2/2', { exact: true })).toBeVisible();
});
