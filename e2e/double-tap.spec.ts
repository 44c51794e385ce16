import type { Locator } from '@playwright/test';

import { expect, getButton, test } from './support';
import { waitUntilTouchable } from './support/gestures';

/** The second tap follows the first one's render, and hits whatever is then at that point. */
async function tapTwice(control: Locator): Promise<void> {
  const page = control.page();
  // With the clock stopped, a slow render cannot use up the app's double-tap interval.
  await page.clock.pauseAt(Date.now() + 10_000);
  await control.click();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await waitUntilTouchable(page);
}

test.beforeEach(async ({ device, origin, page, user }) => {
  const framie = await user.createFramie({ ...origin, title: 'Old mill' });
  await page.clock.install();
  await device.launchApp(`framewalk://f/${framie.id}`);
  await page.getByRole('heading', { name: 'Old mill' }).waitFor();
});

test('a double tap on a menu button leaves the menu open', async ({ page }) => {
  await tapTwice(getButton(page, 'More options'));

  await expect(getButton(page, 'Edit framie')).toBeVisible();
});

test('a double tap that confirms a position does not also save the framie', async ({ page }) => {
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit framie').click();
  await getButton(page, 'Move pin').click();
  await expect(getButton(page, 'Use this spot')).toBeEnabled();
  await waitUntilTouchable(page);

  await tapTwice(getButton(page, 'Use this spot'));

  await expect(getButton(page, 'Save changes')).toBeEnabled();
});
