import { expect, test } from '../support';

test('a new account in an empty area is invited to create a framie', async ({
  device,
  page,
  user,
}) => {
  await device.launchApp();

  await expect(page.getByRole('heading', { name: 'No framies here yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a framie' })).toBeVisible();
  expect(await user.getPointsTotal()).toBe(0);
});
