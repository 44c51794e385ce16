import { followUser, listNotifications, signOut } from '../src/api/generated';
import { type Device, expect, test, TestUser } from './support';
import { launchWithLiveUpdates } from './support/liveUpdates';
import { openSettings } from './support/steps';

async function getNotifications(device: Device) {
  return (await device.getActivity()).notifications;
}

async function addFollower(user: TestUser): Promise<TestUser> {
  const follower = await TestUser.create({ displayName: 'New Follower' });
  await followUser({ client: follower.client, path: { user_id: user.id } });
  return follower;
}

test('an open profile counts a follow made on another phone', async ({
  device,
  otherDevice,
  otherUser,
  page,
  user,
}) => {
  await launchWithLiveUpdates(device);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: '0 followers' }).waitFor();

  await otherDevice.launchApp(`framewalk://u/${user.id}`);
  await otherDevice.page.getByRole('button', { name: `Follow @${user.handle}` }).click();

  await page.getByRole('button', { name: '1 follower' }).click();
  await expect(page.getByText(`@${otherUser.handle}`)).toBeVisible();
});

test('an open profile catches up after a reconnect', async ({ device, page, user }) => {
  await launchWithLiveUpdates(device);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: '0 followers' }).waitFor();
  await device.configure({ connectivity: 'offline' });
  await addFollower(user);

  await device.configure({ connectivity: 'cellular' });

  await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();
});

test('a tap on a notification opens the new follower', async ({ device, page, user }) => {
  await launchWithLiveUpdates(device);
  const follower = await addFollower(user);
  await expect
    .poll(() => getNotifications(device))
    .toMatchObject([{ body: `@${follower.handle} started following you.` }]);
  const [notification] = await getNotifications(device);

  await device.pressNotification(notification.id);

  await expect(page.getByRole('heading', { name: 'New Follower' })).toBeVisible();
});

test('a match made while the app was closed is shown at launch and acknowledged', async ({
  device,
  origin,
  user,
}) => {
  const framie = await user.createFramie({ ...origin, title: 'Old mill' });
  await (await TestUser.create()).createMatch(framie);

  await device.launchApp();

  await expect
    .poll(() => getNotifications(device))
    .toMatchObject([{ body: 'A traveller photographed Old mill.' }]);
  await expect
    .poll(async () => (await listNotifications({ client: user.client })).data.items)
    .toEqual([]);
});

test('a switched-off kind sends no notification', async ({ device, origin, page, user }) => {
  const framie = await user.createFramie(origin);
  await launchWithLiveUpdates(device);
  await openSettings(page);
  const update = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'New followers' }).click();
  await update;

  const follower = await addFollower(user);
  await follower.createMatch(framie);

  await expect
    .poll(() => getNotifications(device))
    .toMatchObject([{ title: 'Your framie was matched' }]);
});

test('a revoked session signs the open app out', async ({ device, page, user }) => {
  await launchWithLiveUpdates(device);

  await signOut({ client: user.client });

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
