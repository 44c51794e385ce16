import { expect, type Locator, type Page } from '@playwright/test';

/** react-native-sortables ignores a press until it has positioned its items absolutely. */
export async function waitUntilDraggable(item: Locator): Promise<void> {
  const getPosition = () =>
    item.evaluate(
      (element) => element.closest<HTMLElement>('[style*="position:"]')?.style.position,
    );
  await expect.poll(getPosition).toBe('absolute');
}

/** A locator's actions wait for this themselves, but `page.mouse` does not. */
export async function waitUntilTouchable(page: Page): Promise<void> {
  await expect(page.getByTestId('double-tap-blocker')).toHaveCount(0);
}
