import type { Page } from '@playwright/test';

import { followUser } from '../../src/api/generated';
import { expect, offsetPosition, test } from '../support';

/** `primarySoft` of the light theme. */
const HIGHLIGHT_COLOR = 'rgb(227, 243, 234)';

function getPinnedRow(page: Page) {
  return page.getByRole('button', { name: /^Your position/ });
}

test('80 weekly points rank above 30, and the own rank is highlighted', async ({
  device,
  origin,
  otherDevice,
  otherUser,
  page,
  user,
}) => {
  // Three framies earn 30 points. Two framies and three matches earn 80.
  for (const northM of [0, 100, 200]) {
    await otherUser.createMatch(await user.createFramie(offsetPosition(origin, { northM })));
  }
  for (const eastM of [100, 200]) {
    await otherUser.createFramie(offsetPosition(origin, { eastM }));
  }
  await followUser({ client: user.client, path: { user_id: otherUser.id } });

  await otherDevice.launchApp();
  await otherDevice.page.getByRole('tab', { name: 'Search' }).click();
  await expect(getPinnedRow(otherDevice.page)).toHaveAccessibleName(/Rank \d+, You, 80 points$/);

  await device.launchApp();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('tab', { name: 'This week', selected: true })).toBeVisible();
  await expect(getPinnedRow(page)).toHaveAccessibleName(/Rank \d+, You, 30 points$/);

  // The accounts of other tests share the global board. The Following board has only these two.
  await page.getByRole('checkbox', { name: 'Following' }).click();
  const leaderName = `Rank 1, @${otherUser.handle}, 80 points`;
  await expect(page.getByRole('button', { name: leaderName })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Rank 2, You, 30 points/ })).toBeVisible();
  await expect(getPinnedRow(page)).toHaveAccessibleName(/Rank 2, You, 30 points$/);
  await expect(getPinnedRow(page)).toHaveCSS('background-color', HIGHLIGHT_COLOR);
});
