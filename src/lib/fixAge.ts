import type { LocationFix } from '../services/location';

/** The device's clock can be set back, and the monotonic clock stops while the device sleeps. */
export function computeFixAgeMs({ timestampMs, monotonicTimeMs }: LocationFix): number {
  return Math.max(Date.now() - timestampMs, performance.now() - monotonicTimeMs);
}
