import type { Bounds, Position } from './geo';

/** Returns the equivalent longitude in -180..180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Moves `east` past 180 when the box crosses the antimeridian, so that `west <= east`. */
export function unwrapBounds([west, south, east, north]: Bounds): Bounds {
  return [west, south, east < west ? east + 360 : east, north];
}

/** Converts a map's viewport, which can lie in any copy of the world, to valid coordinates. */
export function normalizeBounds(bounds: Bounds): Bounds {
  const [west, south, east, north] = unwrapBounds(bounds);
  const clampedSouth = Math.max(south, -90);
  const clampedNorth = Math.min(north, 90);
  if (east - west >= 360) {
    return [-180, clampedSouth, 180, clampedNorth];
  }
  return [wrapLongitude(west), clampedSouth, wrapLongitude(east), clampedNorth];
}

/** Returns two boxes for one that crosses the antimeridian, otherwise the box itself. */
export function splitBounds(bounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  if (west <= east) {
    return [bounds];
  }
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function containsPosition(bounds: Bounds, { lat, lng }: Position): boolean {
  return splitBounds(bounds).some(
    ([west, south, east, north]) => west <= lng && lng <= east && south <= lat && lat <= north,
  );
}

/** Grows each side by `fraction` of the box's width or height. */
export function expandBounds(bounds: Bounds, fraction: number): Bounds {
  const [west, south, east, north] = unwrapBounds(bounds);
  const lngMargin = (east - west) * fraction;
  const latMargin = (north - south) * fraction;
  return normalizeBounds([
    west - lngMargin,
    south - latMargin,
    east + lngMargin,
    north + latMargin,
  ]);
}

/** The narrowest box that holds every position, or null when `positions` is empty. */
export function computeBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) {
    return null;
  }
  const lngs = positions.map(({ lng }) => lng).sort((a, b) => a - b);
  const lats = positions.map(({ lat }) => lat).sort((a, b) => a - b);
  // The box is the complement of the widest gap between neighbouring longitudes.
  let west = lngs[0]!;
  let east = lngs.at(-1)!;
  let widestGap = west + 360 - east;
  for (let index = 1; index < lngs.length; index++) {
    const gap = lngs[index]! - lngs[index - 1]!;
    if (gap > widestGap) {
      widestGap = gap;
      west = lngs[index]!;
      east = lngs[index - 1]!;
    }
  }
  return [west, lats[0]!, east, lats.at(-1)!];
}
