import type { Position } from '../lib/geo';
import type { Unsubscribe } from './subscription';

export interface LocationFix extends Position {
  accuracyM: number;
  /** When the fix was measured, on the clock of `Date.now()`. */
  timestampMs: number;
  /** When the fix was received, on the clock of `performance.now()`. */
  monotonicTimeMs: number;
}

export type LocationErrorCode = 'permission_denied' | 'services_disabled' | 'unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

export interface LocationService {
  /** Reports fixes repeatedly, also while the device is stationary. Never prompts for permission. */
  watchPosition(listener: LocationListener): Unsubscribe;
}
