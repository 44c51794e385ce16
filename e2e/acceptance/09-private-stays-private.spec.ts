import { expect, test } from '../support';
import { openCollectionEditor } from '../support/collections';
import { submitSearch } from '../support/steps';

test('a second user finds nothing under the exact title of a private collection', async ({
  device,
  origin,
  otherDevice,
  otherUser: _otherUser,
  page,
  user,
}) => {
  const title = `Diary of ${user.handle}`;
  await openCollectionEditor(device, user, origin);
  await page.getByLabel('Title').fill(title);
  await page.getByRole('button', { name: 'Save collection' }).click();
  await expect(page.getByText('private collection · 3 photos')).toBeVisible();

  await otherDevice.launchApp();
  await submitSearch(otherDevice.page, 'Collections', title);

  await expect(otherDevice.page.getByRole('heading', { name: /No results for/ })).toBeVisible();
});
