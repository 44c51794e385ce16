import { expect, type Locator } from '@playwright/test';

/** react-native-sortables ignores a press until it has positioned its items absolutely. */
export async function waitUntilDraggable(item: Locator): Promise<void> {
  const getPosition = () =>
    item.evaluate(
      (element) => element.closest<HTMLElement>('[style*="position:"]')?.style.position,
    );
  await expect.poll(getPosition).toBe('absolute');
}
