import { expect, test } from '../support';
import { createCompletedAdventure, searchCollections } from '../support/collections';

test('a second user finds nothing under the exact title of a private collection', async ({
  device,
  origin,
  otherDevice,
  otherUser: _otherUser,
  page,
  user,
}) => {
  const { adventure } = await createCompletedAdventure(user, origin);
  const title = `Diary of ${user.handle}`;
  await device.launchApp(`framewalk://a/${adventure.id}`);
  await page.getByRole('button', { name: 'Make a collection' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('button', { name: 'Save collection' }).click();
  await expect(page.getByText('private collection · 3 photos')).toBeVisible();

  await otherDevice.launchApp();
  await searchCollections(otherDevice.page, title);

  await expect(otherDevice.page.getByRole('heading', { name: /No results for/ })).toBeVisible();
});
