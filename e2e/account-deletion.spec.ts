import { expect, test } from './support';
import { openSettings } from './support/steps';

function countStoredFiles(page) {
  return page.evaluate(() => window.fakeServices!.files.blobsByFileName.size);
}

test('a deletion whose response is lost removes the queued photo from the device', async ({
  device,
  origin,
  page,
  user,
}) => {
  const framie = await user.createFramie(origin);
  await page.route('**/media', (route) => route.abort());
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  });
  await device.launchApp(`framewalk://f/${framie.id}`);
  await page.getByRole('button', { name: 'Match', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await expect.poll(() => countStoredFiles(page)).toBe(1);
  await device.launchApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);
});
