import { expect, test } from '../support';
import { openCollectionEditor } from '../support/collections';
import { submitSearch } from '../support/steps';

test('a second user finds a public collection made from a completed adventure', async ({
  device,
  origin,
  otherDevice,
  otherUser: _otherUser,
  page,
  user,
}) => {
  const title = `Stones of ${user.handle}`;
  await openCollectionEditor(device, user, origin);

  await expect(page.getByRole('button', { name: 'Roman arena, photo 3 of 3' })).toBeVisible();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('switch', { name: 'Public' }).click();
  await page.getByRole('button', { name: 'Save collection' }).click();
  await expect(page.getByRole('status')).toContainText('+15');
  await expect(page.getByText('public collection · 3 photos')).toBeVisible();

  const otherPage = otherDevice.page;
  await otherDevice.launchApp();
  await submitSearch(otherPage, 'Collections', title);
  await otherPage.getByRole('button', { name: title }).click();

  await expect(otherPage.getByRole('heading', { name: title })).toBeVisible();
  await expect(
    otherPage.getByRole('button', { name: 'Stone bridge' }).locator('img'),
  ).toBeVisible();
});
