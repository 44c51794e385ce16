import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { fetchDevLogins } from '../../dev/devServer';
import { MONACO_POSITION } from '../../dev/fakes/deviceState';
import { LARGE_PHONE, SMALL_PHONE } from './createConfig';
import { API_URL, ROOT_DIRECTORY } from './environment';
import { test as baseTest } from './fixtures';
import { TestUser } from './TestUser';

interface ScreenshotFixtures {
  /**
   * Saves the current screen as screenshots/<name>-<light|dark>-<390|320>.png. `reopenScreen` runs
   * after each resize, for an interactive map, which fits its content only when it opens.
   */
  captureScreen(name: string, reopenScreen?: () => Promise<void>): Promise<void>;
  /** Signs a seeded account in on `device`, before its first launch. Defaults to the first one. */
  signInAs(handle?: string): Promise<TestUser>;
}

const PENDING_CONTENT_SELECTOR =
  '[data-testid="image-loading"]:visible, [data-map-state="rendering"]:visible';

async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function waitForContent(page: Page): Promise<void> {
  // A resize reaches the safe-area insets, then the layout, then the maps and their pins.
  for (let pass = 0; pass < 2; pass++) {
    await waitForFrames(page, 8);
    await expect(page.locator(PENDING_CONTENT_SELECTOR)).toHaveCount(0);
  }
}

export const test = baseTest.extend<ScreenshotFixtures>({
  origin: MONACO_POSITION,

  async captureScreen({ device: { page } }, provide) {
    await provide(async (name, reopenScreen) => {
      for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
        await page.setViewportSize(viewport);
        await reopenScreen?.();
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForContent(page);
          const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
          await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
        }
      }
      await page.setViewportSize(LARGE_PHONE);
      await page.emulateMedia({ colorScheme: 'light' });
      await waitForContent(page);
    });
  },

  async signInAs({ device }, provide) {
    await provide(async (handle) => {
      const logins = await fetchDevLogins(API_URL);
      const login = handle ? logins.find((item) => item.handle === handle) : logins[0];
      if (!login) {
        throw new Error(`The seed has no login with handle=${handle}`);
      }
      const user = await TestUser.signIn(login);
      device.storeSession(user.session);
      return user;
    });
  },
});
