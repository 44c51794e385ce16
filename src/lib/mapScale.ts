import type { Preferences } from '../preferences/preferencesStore';
import type { MapRegion } from '../services/map';
import { MAX_FEET, METRES_PER_FOOT, METRES_PER_MILE } from './format';

const EQUATOR_LENGTH_M = 40_075_016.686;
export const TILE_SIZE = 512;
const MAX_BAR_WIDTH = 88;

/** The largest 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

function getUnitLengthM(maxDistanceM: number, units: Preferences['distanceUnits']): number {
  if (units === 'metric') {
    return 1;
  }
  return maxDistanceM < MAX_FEET * METRES_PER_FOOT ? METRES_PER_FOOT : METRES_PER_MILE;
}

export function computeMetresPerPoint({
  center,
  zoom,
}: Pick<MapRegion, 'center' | 'zoom'>): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180);
  return parallelLengthM / (TILE_SIZE * 2 ** zoom);
}

/** A round distance and its width on screen, in points, at the centre of the map. */
export function computeScaleBar(
  region: Pick<MapRegion, 'center' | 'zoom'>,
  units: Preferences['distanceUnits'],
): { distanceM: number; width: number } {
  const metresPerPoint = computeMetresPerPoint(region);
  const maxDistanceM = metresPerPoint * MAX_BAR_WIDTH;
  const unitLengthM = getUnitLengthM(maxDistanceM, units);
  const distanceM = roundDownToScaleStep(maxDistanceM / unitLengthM) * unitLengthM;
  return { distanceM, width: distanceM / metresPerPoint };
}
