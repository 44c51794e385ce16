import { evaluateMatchGate, getCompassDirection, type MatchGateInput } from './matchGate';

const NOW_MS = 1_000_000;
const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

type Scenario = Partial<MatchGateInput & { distanceM: number; accuracyM: number; ageMs: number }>;

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

/** The device stands `distanceM` south of the framie. */
function evaluateScenario({ distanceM = 0, accuracyM = 10, ageMs = 0, ...overrides }: Scenario) {
  const lat = -distanceM / METRES_PER_DEGREE;
  return evaluateMatchGate({
    target: { lat: 0, lng: 0 },
    permission: 'granted',
    fix: {
      lat,
      lng: 0,
      accuracyM,
      timestampMs: NOW_MS - ageMs,
      monotonicTimeMs: performance.now(),
    },
    errorCode: null,
    trackingStartMs: 0,
    ...overrides,
  });
}

test.each<[Scenario, string]>([
  [{ distanceM: 149.99 }, 'in_range'],
  [{ distanceM: 150.01 }, 'too_far'],
  [{ distanceM: 160, accuracyM: 90 }, 'too_far'],
  [{ accuracyM: 100 }, 'in_range'],
  [{ accuracyM: 100.1 }, 'weak_signal'],
  [{ distanceM: 300, accuracyM: 200 }, 'weak_signal'],
  [{ distanceM: 5000, accuracyM: 200 }, 'too_far'],
  [{ ageMs: 30_000 }, 'in_range'],
  [{ ageMs: 30_001 }, 'stale_fix'],
  [{ ageMs: 60_000, trackingStartMs: NOW_MS }, 'waiting_for_fix'],
  [{ fix: null }, 'waiting_for_fix'],
  [{ permission: undefined }, 'waiting_for_fix'],
  [{ permission: 'approximate' }, 'permission_approximate'],
  [{ permission: 'blocked' }, 'permission_blocked'],
  [{ errorCode: 'permission_denied' }, 'permission_blocked'],
  [{ errorCode: 'services_disabled' }, 'services_disabled'],
])('evaluates %j as %s', (input, expectedState) => {
  expect(evaluateScenario(input).state).toBe(expectedState);
});

test('points east across the antimeridian', () => {
  const fix = {
    lat: 0,
    lng: 179.99,
    accuracyM: 10,
    timestampMs: NOW_MS,
    monotonicTimeMs: performance.now(),
  };

  const gate = evaluateScenario({ fix, target: { lat: 0, lng: -179.99 } });

  expect(gate).toMatchObject({ state: 'too_far', bearingDegrees: 90 });
});

test.each([
  [22, 'north'],
  [23, 'northEast'],
  [270, 'west'],
  [350, 'north'],
])('names the bearing %d as %s', (bearingDegrees, expectedDirection) => {
  expect(getCompassDirection(bearingDegrees)).toBe(expectedDirection);
});
