import { expect, test, TestUser } from '../support';
import { launchWithLiveUpdates } from '../support/liveUpdates';
import { grantModeratorRole } from '../support/moderators';
import { openSettings } from '../support/steps';

test('a reported framie that a moderator hides leaves another user’s Explore and search', async ({
  device,
  origin,
  otherDevice,
  otherUser: moderator,
  page,
  user: _viewer,
}) => {
  const { title } = await (await TestUser.create()).createFramie(origin);
  await grantModeratorRole(moderator);
  await launchWithLiveUpdates(device);
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('A moderator will take a look').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: '1 framie here' }).waitFor();

  const moderatorPage = otherDevice.page;
  await otherDevice.launchApp();
  await openSettings(moderatorPage);
  await moderatorPage.getByRole('button', { name: 'Moderation' }).click();
  await moderatorPage.getByRole('button', { name: `Hide ${title}` }).click();
  await moderatorPage.getByRole('button', { name: 'Hide', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No framies here yet' })).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search places and framies' }).fill(title);
  await expect(page.getByRole('heading', { name: /Nothing for/ })).toBeVisible();

  await device.configure({ connectivity: 'offline' });
  await device.launchApp();
  await page.getByText('You’re offline').first().waitFor();
  await expect(page.getByRole('button', { name: title })).toBeHidden();
});
