import { createPosition } from '../../dev/testing/adventureFactories';
import { computeDistanceM, type Position } from './geo';
import { computeRouteLengthM, estimateWalkingMinutes, findShortestRoute } from './routing';
import { createSeededRandom } from './seededRandom';

const SETS_PER_SIZE = 20;
const EXACT_STOP_COUNTS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13];

/** Held–Karp dynamic programming over subsets of `stops`. */
function computeOptimalLengthM(stops: Position[], origin?: Position): number {
  const count = stops.length;
  const subsetCount = 2 ** count;
  const distances = stops.map((from) => stops.map((to) => computeDistanceM(from, to)));
  const bits = stops.map((_, index) => 2 ** index);
  const lengths = Array.from({ length: subsetCount }, () => new Array(count).fill(Infinity));
  stops.forEach((stop, index) => {
    lengths[bits[index]!]![index] = origin ? computeDistanceM(origin, stop) : 0;
  });
  const { min } = Math;
  for (let subset = 1; subset < subsetCount; subset++) {
    for (let next = 0; next < count; next++) {
      const isVisited = subset % (2 * bits[next]!) >= bits[next]!;
      for (let last = 0; last < count && !isVisited; last++) {
        const nextLengths = lengths[subset + bits[next]!]!;
        nextLengths[next] = min(nextLengths[next], lengths[subset]![last] + distances[last]![next]);
      }
    }
  }
  return Math.min(...lengths.at(-1)!);
}

function createScatteredStops(count: number, random: () => number): Position[] {
  return Array.from({ length: count }, () =>
    createPosition({ northM: 3000 * random(), eastM: 3000 * random() }),
  );
}

function createClusteredStops(count: number, random: () => number): Position[] {
  const centers = createScatteredStops(3, random);
  return Array.from({ length: count }, (_, index) => {
    const { lat, lng } = centers[index % centers.length]!;
    return { lat: lat + 0.004 * random(), lng: lng + 0.004 * random() };
  });
}

function createLine(...northsM: number[]): Position[] {
  return northsM.map((northM) => createPosition({ northM }));
}

describe.each([
  { layout: 'scattered', createStops: createScatteredStops },
  { layout: 'clustered', createStops: createClusteredStops },
])('on $layout stops', ({ createStops }) => {
  test.each([
    { start: 'free', origin: undefined },
    { start: 'fixed', origin: createPosition({ northM: 1000, eastM: 1000 }) },
  ])('every route with a $start start is within 2% of the optimum', ({ origin }) => {
    const random = createSeededRandom(2027);
    const stopSets = EXACT_STOP_COUNTS.flatMap((count) =>
      Array.from({ length: SETS_PER_SIZE }, () => createStops(count, random)),
    );

    const ratios = stopSets.map((stops) => {
      const route = findShortestRoute(stops, origin);
      return (
        computeRouteLengthM(origin ? [origin, ...route] : route) /
        computeOptimalLengthM(stops, origin)
      );
    });

    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.02);
  });
});

test('finds the optimum of 30 shuffled grid points', () => {
  const stops = Array.from({ length: 30 }, (_, index) => (index * 7) % 30).map((cell) =>
    createPosition({ northM: 100 * (cell % 5), eastM: 100 * Math.floor(cell / 5) }),
  );

  expect(computeRouteLengthM(findShortestRoute(stops))).toBeCloseTo(2900, -1);
});

test('visits each of 30 stops once', () => {
  const stops = createScatteredStops(30, createSeededRandom(7));

  const route = findShortestRoute(stops);

  expect(route.map((stop) => stops.indexOf(stop)).sort()).toEqual([...stops.keys()].sort());
});

test('starts at the end nearer to the first stop', () => {
  expect(findShortestRoute(createLine(300, 0, 400, 100))).toEqual(createLine(400, 300, 100, 0));
});

test('starts near the origin', () => {
  const route = findShortestRoute(createLine(300, 100, 200), createPosition({}));

  expect(route).toEqual(createLine(100, 200, 300));
});

test('keeps stops that share the position of the origin', () => {
  expect(findShortestRoute(createLine(0, 0, 0), createPosition({}))).toHaveLength(3);
});

test('crosses the antimeridian by the short way', () => {
  const stops = [179.98, -179.98, 179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));

  expect(findShortestRoute(stops).map(({ lng }) => lng)).toEqual([
    179.98, 179.99, -179.99, -179.98,
  ]);
});

test.each([0, 1])('returns %d stops unchanged', (count) => {
  const stops = createScatteredStops(count, createSeededRandom(7));

  expect(findShortestRoute(stops)).toEqual(stops);
});

test('a straight-line kilometre takes about 17 minutes', () => {
  expect(estimateWalkingMinutes(1000)).toBeCloseTo(17, 0);
});
