import distance from '@turf/distance';

export interface Position {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export function toLngLat({ lat, lng }: Position): [lng: number, lat: number] {
  return [lng, lat];
}

/** Unrounded haversine distance on a sphere of radius 6,371,008.8 m, as the server computes it. */
export function computeDistanceM(from: Position, to: Position): number {
  return distance(toLngLat(from), toLngLat(to), { units: 'meters' });
}
