import { formatDistance } from './format';
import { computeScaleBar } from './mapScale';

test.each([
  [15, 'metric', '200\u00a0m'],
  [10, 'metric', '5\u00a0km'],
  [15, 'imperial', '500\u00a0ft'],
  [10, 'imperial', '2\u00a0mi'],
] as const)('at zoom %d the %s scale reads %s', (zoom, units, expected) => {
  const { distanceM } = computeScaleBar({ center: { lat: 0, lng: 0 }, zoom }, units);

  expect(formatDistance(distanceM, units)).toBe(expected);
});

test('a point covers half the distance at latitude 60', () => {
  const { distanceM, width } = computeScaleBar({ center: { lat: 60, lng: 0 }, zoom: 15 }, 'metric');

  expect(distanceM / width).toBeCloseTo(2.3887 / 2);
});
