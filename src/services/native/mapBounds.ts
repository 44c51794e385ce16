import type { LngLatBounds } from '@maplibre/maplibre-react-native';

import type { Bounds } from '../../lib/geo';

/** MapLibre requires `east >= west`, so a box across the antimeridian extends past 180. */
export function toLngLatBounds([west, south, east, north]: Bounds): LngLatBounds {
  return [west, south, east < west ? east + 360 : east, north];
}
