import bearing from '@turf/bearing';

import type { LocationErrorCode, LocationFix } from '../services/location';
import type { PermissionStatus } from '../services/permissions';
import { computeFixAgeMs } from './fixAge';
import { computeDistanceM, type Position, toLngLat } from './geo';

export const MATCH_RADIUS_M = 150;
export const MAX_ACCURACY_M = 100;
export const MAX_FIX_AGE_MS = 30_000;

export type LocationProblem =
  | `permission_${Exclude<PermissionStatus, 'granted'>}`
  | 'services_disabled'
  | 'waiting_for_fix'
  | 'stale_fix'
  | 'weak_signal';

/** Only `in_range` enables the shutter. `distanceM` is unrounded. */
export type MatchGate =
  | { state: 'in_range'; fix: LocationFix; distanceM: number }
  | { state: 'too_far'; fix: LocationFix; distanceM: number; bearingDegrees: number }
  | { state: 'weak_signal'; fix: LocationFix }
  | { state: Exclude<LocationProblem, 'weak_signal'>; fix?: undefined };

export interface MatchGateInput {
  target: Position;
  /** Undefined until the permission has been checked. */
  permission: PermissionStatus | undefined;
  fix: LocationFix | null;
  errorCode: LocationErrorCode | null;
  /** When the screen started the GPS. An old fix from before then is not a lost signal. */
  trackingStartMs: number;
}

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/** Clockwise from north, from 0 to 360. */
function computeBearingDegrees(from: Position, to: Position): number {
  return (bearing(toLngLat(from), toLngLat(to)) + 360) % 360;
}

export function getCompassDirection(bearingDegrees: number): (typeof COMPASS_DIRECTIONS)[number] {
  return COMPASS_DIRECTIONS[Math.round(bearingDegrees / 45) % COMPASS_DIRECTIONS.length]!;
}

function evaluateFix(fix: LocationFix, target: Position): MatchGate {
  const distanceM = computeDistanceM(fix, target);
  const isWeak = fix.accuracyM > MAX_ACCURACY_M;
  // A weak fix still gives directions when the framie is out of range at any error.
  if (isWeak && distanceM - fix.accuracyM <= MATCH_RADIUS_M) {
    return { state: 'weak_signal', fix };
  }
  if (distanceM > MATCH_RADIUS_M) {
    return { state: 'too_far', fix, distanceM, bearingDegrees: computeBearingDegrees(fix, target) };
  }
  return { state: 'in_range', fix, distanceM };
}

/** Evaluates the gate at the time of the call. */
export function evaluateMatchGate(input: MatchGateInput): MatchGate {
  const { target, permission, fix, errorCode, trackingStartMs } = input;
  if (permission !== undefined && permission !== 'granted') {
    return { state: `permission_${permission}` };
  }
  if (errorCode === 'permission_denied') {
    return { state: 'permission_blocked' };
  }
  if (errorCode === 'services_disabled') {
    return { state: 'services_disabled' };
  }
  if (permission === undefined || fix === null) {
    return { state: 'waiting_for_fix' };
  }
  if (computeFixAgeMs(fix) > MAX_FIX_AGE_MS) {
    return { state: fix.timestampMs < trackingStartMs ? 'waiting_for_fix' : 'stale_fix' };
  }
  return evaluateFix(fix, target);
}
