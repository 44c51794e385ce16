import type { Polygon } from 'geojson';

import { computeDistanceM } from './geo';
import { createCircleGeometry, createRouteGeometry } from './mapGeometry';

test('a route leg crosses the antimeridian the short way', () => {
  const route = createRouteGeometry([
    { lat: -18, lng: 178 },
    { lat: -14, lng: -172 },
  ]);

  expect(route.features[0]?.geometry).toMatchObject({
    coordinates: [
      [
        [178, -18],
        [188, -14],
      ],
    ],
  });
});

test('a circle has the requested radius', () => {
  const center = { lat: 60, lng: 10 };

  const polygon = createCircleGeometry(center, 150).features[0]?.geometry as Polygon;

  const [lng, lat] = polygon.coordinates[0]![16] as [number, number];
  expect(computeDistanceM(center, { lat, lng })).toBeCloseTo(150);
});
