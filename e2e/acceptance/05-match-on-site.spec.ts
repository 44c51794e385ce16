import { expect, offsetPosition, test } from '../support';
import { createActiveAdventure } from '../support/adventures';
import { submitMatchPhoto } from '../support/steps';

test('a match within 100 m fills the slot, shows +20 and makes progress 1/2', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { link } = await createActiveAdventure(user, offsetPosition(origin, { northM: 90 }));
  const pointsBefore = await user.getPointsTotal();
  await device.launchApp(link);

  await page.getByRole('button', { name: 'Match Old mill' }).click();
  await expect(page.getByText('You’re here · 90 m')).toBeVisible();
  await submitMatchPhoto(page);

  await expect(page.getByRole('status')).toContainText('+20');
  await expect(page.getByRole('button', { name: 'Old mill, matched' })).toBeVisible();
  await expect(page.getByText('1/2', { exact: true })).toBeVisible();
  expect(await user.getPointsTotal()).toBe(pointsBefore + 20);
});
