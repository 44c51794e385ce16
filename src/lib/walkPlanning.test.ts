import { createPosition } from '../../dev/testing/adventureFactories';
import { createSeededRandom } from './seededRandom';
import { estimateTotalMinutes, planWalk } from './walkPlanning';

const origin = createPosition({});
const request = { origin, durationMinutes: 30, maxStopCount: 30 };

function createCandidate(northM: number, { eastM = 0, matchCount = 0, isMatched = false } = {}) {
  return { ...createPosition({ northM, eastM }), matchCount, isMatched };
}

function createCity() {
  const random = createSeededRandom(2027);
  return Array.from({ length: 200 }, () =>
    createCandidate(6000 * random() - 3000, {
      eastM: 6000 * random() - 3000,
      matchCount: Math.floor(500 * random()),
    }),
  );
}

test.each([30, 60, 120, 240])('a walk of %d minutes fits its time', (durationMinutes) => {
  const stops = planWalk(createCity(), { ...request, durationMinutes });

  expect(estimateTotalMinutes(origin, stops)).toBeLessThanOrEqual(durationMinutes);
});

test.each([30, 60, 120, 240])('a walk of %d minutes uses most of its time', (durationMinutes) => {
  const stops = planWalk(createCity(), { ...request, durationMinutes });

  expect(estimateTotalMinutes(origin, stops)).toBeGreaterThan(0.75 * durationMinutes);
});

test('holds at most maxStopCount stops', () => {
  expect(planWalk(createCity(), { origin, durationMinutes: 240, maxStopCount: 5 })).toHaveLength(5);
});

test('skips matched framies', () => {
  const unmatched = [createCandidate(200), createCandidate(300)];

  expect(planWalk([createCandidate(100, { isMatched: true }), ...unmatched], request)).toEqual(
    unmatched,
  );
});

test('prefers popular framies at the same distance', () => {
  const obscure = [createCandidate(-900), createCandidate(-1000)];
  const popular = [
    createCandidate(900, { matchCount: 80 }),
    createCandidate(1000, { matchCount: 80 }),
  ];

  expect(planWalk([...obscure, ...popular], request)).toEqual(popular);
});

test('passes over an isolated framie that leaves no time for a second', () => {
  const pair = [createCandidate(1100), createCandidate(1200)];

  expect(planWalk([createCandidate(-600, { matchCount: 500 }), ...pair], request)).toEqual(pair);
});

test('is empty when only one framie is within reach', () => {
  expect(planWalk([createCandidate(100), createCandidate(5000)], request)).toEqual([]);
});
