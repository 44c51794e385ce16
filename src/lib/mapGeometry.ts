import circle from '@turf/circle';
import type { FeatureCollection, Geometry } from 'geojson';

import type { MapRegion } from '../services/map';
import { type Position, toLngLat } from './geo';
import { expandBounds, unwrapBounds, wrapLongitude } from './mapBounds';

const GRID_CELLS_PER_TILE = 8;

function createFeatureCollection(geometry: Geometry): FeatureCollection {
  return { type: 'FeatureCollection', features: [{ type: 'Feature', properties: {}, geometry }] };
}

/** One line per leg, each going the short way round: its end longitude can pass ±180. */
export function createRouteGeometry(positions: readonly Position[]): FeatureCollection {
  const coordinates = positions.slice(1).map((end, index) => {
    const start = positions[index]!;
    return [toLngLat(start), [start.lng + wrapLongitude(end.lng - start.lng), end.lat]];
  });
  return createFeatureCollection({ type: 'MultiLineString', coordinates });
}

export function createCircleGeometry(center: Position, radiusM: number): FeatureCollection {
  return createFeatureCollection(circle(toLngLat(center), radiusM, { units: 'meters' }).geometry);
}

/** The circle's northern, western, southern and eastern points. */
export function listCircleExtremes(center: Position, radiusM: number): Position[] {
  const { geometry } = circle(toLngLat(center), radiusM, { units: 'meters', steps: 4 });
  return geometry.coordinates.flat().map(([lng, lat]) => ({ lat: lat!, lng: wrapLongitude(lng!) }));
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

/** Square cells fixed to the ground, covering the viewport and one viewport around it. */
export function createGridGeometry({ bounds, center, zoom }: MapRegion): FeatureCollection {
  const [west, south, east, north] = unwrapBounds(expandBounds(bounds, 1));
  const lngStep = 360 / 2 ** Math.floor(zoom) / GRID_CELLS_PER_TILE;
  // Rounding the latitude keeps the parallels still while the map pans.
  const latStep = lngStep * Math.cos((Math.trunc(center.lat) * Math.PI) / 180);
  const meridians = listMultiples(lngStep, west, east).map((lng) => [
    [lng, south],
    [lng, north],
  ]);
  const parallels = listMultiples(latStep, south, north).map((lat) => [
    [west, lat],
    [east, lat],
  ]);
  return createFeatureCollection({
    type: 'MultiLineString',
    coordinates: [...meridians, ...parallels],
  });
}
