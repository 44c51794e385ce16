import { followUser, getUserProfile } from '../src/api/generated';
import { expect, test, TestUser } from './support';
import { submitSearch } from './support/steps';

test('lists a user followed from Search on the profile', async ({ device, page, user: _user }) => {
  const followee = await TestUser.create({ displayName: 'Ada Lovelace' });
  await device.launchApp();
  await submitSearch(page, 'Users', `@${followee.handle}`);

  await page.getByRole('button', { name: `Follow @${followee.handle}` }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: '1 following' }).click();
  await page
    .getByRole('button', { name: /^Ada Lovelace/ })
    .last()
    .click();
  await expect(page.getByRole('button', { name: '1 follower', exact: true })).toBeVisible();
});

test('blocks a user, then unblocks them without restoring the follow', async ({
  device,
  page,
  user,
}) => {
  const blockedUser = await TestUser.create();
  const handle = `@${blockedUser.handle}`;
  await followUser({ client: user.client, path: { user_id: blockedUser.id } });
  await device.launchApp(`framewalk://u/${blockedUser.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  const blockSheet = page.getByRole('dialog', { name: `Block ${handle}?` });
  await blockSheet.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByRole('heading', { name: `You blocked ${handle}` })).toBeVisible();

  await page.getByRole('button', { name: 'Unblock' }).click();
  const unblockSheet = page.getByRole('dialog', { name: `Unblock ${handle}?` });
  await unblockSheet.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByRole('button', { name: `Follow ${handle}` })).toBeVisible();
  const { data } = await getUserProfile({ client: user.client, path: { user_id: blockedUser.id } });
  expect(data).toMatchObject({ isBlocked: false, isFollowing: false });
});

test('shows an edited name on the profile', async ({ device, page, user: _user }) => {
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Display name').fill('Grace Hopper');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Grace Hopper' })).toBeVisible();
});
