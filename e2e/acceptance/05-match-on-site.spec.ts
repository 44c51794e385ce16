import { expect, offsetPosition, test } from '../support';

test('a match within 100 m fills the slot, shows +20 and makes progress 1/2', async ({
  device,
  origin,
  page,
  user,
}) => {
  const mill = await user.createFramie({
    ...offsetPosition(origin, { northM: 90 }),
    title: 'Old mill',
  });
  const tower = await user.createFramie(offsetPosition(origin, { eastM: 900 }));
  const adventure = await user.createAdventure([mill, tower], { isStarted: true });
  const pointsBefore = await user.getPointsTotal();
  await device.launchApp(`framewalk://a/${adventure.id}`);

  await page.getByRole('button', { name: 'Match Old mill' }).click();
  await expect(page.getByText('You’re here · 90 m')).toBeVisible();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();

  await expect(page.getByRole('status')).toContainText('+20');
  await expect(page.getByRole('button', { name: 'Old mill, matched' })).toBeVisible();
  await expect(page.getByText('1/2', { exact: true })).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore + 20);
});
