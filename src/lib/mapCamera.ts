import type { MapCamera, MapPadding } from '../services/map';
import type { Position } from './geo';
import { computeBounds, normalizeBounds, unwrapBounds } from './mapBounds';

export const STREET_ZOOM = 15;
export const MAX_ZOOM = 19;

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: 10 }, zoom: 0 };

/** About 300 m of latitude: one position, or a few close ones, still shows its surroundings. */
const MIN_SPAN_DEGREES = 0.003;

const DEFAULT_PADDING = 32;

/** A camera that shows every position, or the world when `positions` is empty. */
export function createFittedCamera(
  positions: readonly Position[],
  padding: Partial<MapPadding> = {},
): MapCamera {
  const bounds = computeBounds(positions);
  if (!bounds) {
    return WORLD_CAMERA;
  }
  const [west, south, east, north] = unwrapBounds(bounds);
  const lngMargin = Math.max(0, MIN_SPAN_DEGREES - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEGREES - (north - south)) / 2;
  return {
    bounds: normalizeBounds([
      west - lngMargin,
      south - latMargin,
      east + lngMargin,
      north + latMargin,
    ]),
    padding: {
      top: DEFAULT_PADDING,
      right: DEFAULT_PADDING,
      bottom: DEFAULT_PADDING,
      left: DEFAULT_PADDING,
      ...padding,
    },
  };
}
