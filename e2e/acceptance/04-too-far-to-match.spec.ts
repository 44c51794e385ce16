import { expect, offsetPosition, test } from '../support';

test('500 m from a stop, capture is disabled and the distance is shown', async ({
  device,
  origin,
  page,
  user,
}) => {
  const mill = await user.createFramie({
    ...offsetPosition(origin, { northM: 500 }),
    title: 'Old mill',
  });
  const tower = await user.createFramie(offsetPosition(origin, { eastM: 900 }));
  const adventure = await user.createAdventure([mill, tower], { isStarted: true });
  await device.launchApp(`framewalk://a/${adventure.id}`);

  await page.getByRole('button', { name: 'Match Old mill' }).click();

  await expect(page.getByRole('heading', { name: '500 m' })).toBeVisible();
  await expect(page.getByText('Head north. Get within 150 m to match.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});
