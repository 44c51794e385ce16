import { expect, offsetPosition, test } from '../support';
import { createActiveAdventure } from '../support/adventures';

test('500 m from a stop, capture is disabled and the distance is shown', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { link } = await createActiveAdventure(user, offsetPosition(origin, { northM: 500 }));
  await device.launchApp(link);

  await page.getByRole('button', { name: 'Match Old mill' }).click();

  await expect(page.getByRole('heading', { name: '500 m' })).toBeVisible();
  await expect(page.getByText('Head north. Get within 150 m to match.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});
