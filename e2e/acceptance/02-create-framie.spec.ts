import { getPlaceLabel } from '../../src/api/generated';
import { expect, test } from '../support';

test('a created framie is on the map, has a place label and earns 10 points', async ({
  device,
  origin,
  page,
  user,
}) => {
  const { data: place } = await getPlaceLabel({ client: user.client, query: origin });
  await device.launchApp();
  await page.getByRole('heading', { name: 'No framies here yet' }).waitFor();

  await page.getByRole('button', { name: 'Create a framie' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('img', { name: 'Cover photo' }).waitFor();
  await page.getByLabel('Title').fill('Old stone bridge');
  await page.getByRole('button', { name: 'Save framie' }).click();

  await expect(page.getByRole('status')).toContainText('+10');
  await expect(page.getByRole('heading', { name: 'Old stone bridge' })).toBeVisible();
  await expect(page.getByText(place.placeLabel!)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Old stone bridge' })).toBeVisible();
  await expect(page.getByRole('button', { name: '10 points' })).toBeVisible();
  expect(await user.getPointsTotal()).toBe(10);
});
