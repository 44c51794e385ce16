import { create } from 'zustand';

export const DOUBLE_TAP_INTERVAL_MS = 350;

export const useDoubleTapStore = create(() => ({ isBlockingTouches: false }));

let lastPressTimeMs = 0;
let unblockTimeout: ReturnType<typeof setTimeout> | undefined;

export function recordPress(): void {
  lastPressTimeMs = Date.now();
}

/**
 * Call when a press may have put another control under the finger, such as Delete in a sheet.
 * Blocks touches until `DOUBLE_TAP_INTERVAL_MS` after that press.
 */
export function blockSecondTap(): void {
  const elapsedMs = Date.now() - lastPressTimeMs;
  // `elapsedMs` is negative after the device's clock is set back.
  if (elapsedMs < 0 || elapsedMs >= DOUBLE_TAP_INTERVAL_MS) {
    return;
  }
  useDoubleTapStore.setState({ isBlockingTouches: true });
  clearTimeout(unblockTimeout);
  unblockTimeout = setTimeout(
    () => useDoubleTapStore.setState({ isBlockingTouches: false }),
    DOUBLE_TAP_INTERVAL_MS - elapsedMs,
  );
}
