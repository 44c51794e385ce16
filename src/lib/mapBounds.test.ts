import {
  computeBounds,
  containsPosition,
  expandBounds,
  normalizeBounds,
  splitBounds,
} from './mapBounds';

describe('normalizeBounds', () => {
  test('keeps a viewport within the primary world', () => {
    expect(normalizeBounds([7.41, 43.72, 7.44, 43.75])).toEqual([7.41, 43.72, 7.44, 43.75]);
  });

  test('wraps a viewport across the antimeridian', () => {
    expect(normalizeBounds([179, -10, 181, 10])).toEqual([179, -10, -179, 10]);
  });

  test('keeps a viewport that is already wrapped', () => {
    expect(normalizeBounds([179, -10, -179, 10])).toEqual([179, -10, -179, 10]);
  });

  test('moves a viewport from another copy of the world', () => {
    expect(normalizeBounds([-713, 43, -712, 44])).toEqual([7, 43, 8, 44]);
  });

  test('limits a viewport wider than the world', () => {
    expect(normalizeBounds([-250, -95, 200, 95])).toEqual([-180, -90, 180, 90]);
  });
});

test('splitBounds cuts a box at the antimeridian', () => {
  expect(splitBounds([179, -10, -179, 10])).toEqual([
    [179, -10, 180, 10],
    [-180, -10, -179, 10],
  ]);
});

test.each([
  [179.5, true],
  [-179.5, true],
  [0, false],
])('containsPosition across the antimeridian at longitude %d is %s', (lng, expected) => {
  expect(containsPosition([179, -10, -179, 10], { lat: 0, lng })).toBe(expected);
});

test('expandBounds grows a box over the antimeridian', () => {
  expect(expandBounds([175, 0, 179, 4], 0.5)).toEqual([173, -2, -179, 6]);
});

describe('computeBounds', () => {
  test('returns null without positions', () => {
    expect(computeBounds([])).toBeNull();
  });

  test('encloses positions on both sides of the prime meridian', () => {
    const positions = [
      { lat: 48, lng: 2 },
      { lat: 51, lng: -1 },
    ];

    expect(computeBounds(positions)).toEqual([-1, 48, 2, 51]);
  });

  test('crosses the antimeridian when that box is narrower', () => {
    const positions = [
      { lat: -18, lng: 178 },
      { lat: -14, lng: -172 },
    ];

    expect(computeBounds(positions)).toEqual([178, -18, -172, -14]);
  });
});
