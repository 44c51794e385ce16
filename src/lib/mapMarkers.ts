import type { Position } from './geo';
import { wrapLongitude } from './mapBounds';
import { TILE_SIZE } from './mapScale';

const PASS_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

/** Moves `first` and `second` in opposite directions until they are `minDistance` apart. */
function separatePoints(first: Point, second: Point, minDistance: number): void {
  const overlap = minDistance - Math.hypot(second.x - first.x, second.y - first.y);
  if (overlap > 0) {
    const angle = Math.atan2(second.y - first.y, second.x - first.x);
    const shiftX = (Math.cos(angle) * overlap) / 2;
    const shiftY = (Math.sin(angle) * overlap) / 2;
    first.x -= shiftX;
    first.y -= shiftY;
    second.x += shiftX;
    second.y += shiftY;
  }
}

/**
 * Where to draw round markers of `diameter` points so that they do not overlap at `zoom`.
 * No marker moves further than `diameter`, so a dense group still overlaps.
 */
export function separateMarkers(
  positions: readonly Position[],
  zoom: number,
  diameter: number,
): Position[] {
  const pointsPerDegree = (TILE_SIZE * 2 ** zoom) / 360;
  const referenceLng = positions[0]?.lng ?? 0;
  const markers = positions.map((position) => {
    // Web Mercator, with longitudes that are continuous across the antimeridian.
    const x = wrapLongitude(position.lng - referenceLng) * pointsPerDegree;
    const latRadians = (position.lat * Math.PI) / 180;
    const y = ((Math.asinh(Math.tan(latRadians)) * 180) / Math.PI) * pointsPerDegree;
    return { position, latRadians, origin: { x, y }, point: { x, y } };
  });

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const [index, first] of markers.entries()) {
      for (const second of markers.slice(index + 1)) {
        separatePoints(first.point, second.point, diameter);
      }
    }
  }

  return markers.map(({ position, latRadians, origin, point }) => {
    const offsetX = point.x - origin.x;
    const offsetY = point.y - origin.y;
    const degreesPerPoint = Math.min(1, diameter / Math.hypot(offsetX, offsetY)) / pointsPerDegree;
    return {
      lat: position.lat + offsetY * degreesPerPoint * Math.cos(latRadians),
      lng: position.lng + offsetX * degreesPerPoint,
    };
  });
}
