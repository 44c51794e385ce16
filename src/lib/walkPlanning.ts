import { computeDistanceM, type Position } from './geo';
import {
  computeLegsM,
  computeRouteLengthM,
  estimateWalkingMinutes,
  findShortestRoute,
  STRAIGHT_LINE_METRES_PER_MINUTE,
} from './routing';

/** The time to find the spot and take the photo. */
export const MINUTES_PER_STOP = 3;

export interface WalkCandidate extends Position {
  matchCount: number;
  isMatched: boolean;
}

export interface WalkRequest {
  origin: Position;
  durationMinutes: number;
  maxStopCount: number;
}

/** The distance from the origin beyond which no stop fits `durationMinutes`. */
export function computeWalkRadiusM(durationMinutes: number): number {
  return (durationMinutes - MINUTES_PER_STOP) * STRAIGHT_LINE_METRES_PER_MINUTE;
}

/** Includes the way from `origin` to the first stop, and the time spent at each stop. */
export function estimateTotalMinutes(origin: Position, stops: readonly Position[]): number {
  const lengthM = computeRouteLengthM([origin, ...stops]);
  return estimateWalkingMinutes(lengthM) + stops.length * MINUTES_PER_STOP;
}

/** Logarithmic, so that one famous sight does not outweigh a dozen nearby ones. */
function computePopularity({ matchCount }: WalkCandidate): number {
  return 1 + Math.log10(1 + matchCount);
}

/**
 * The route index at which a candidate adds the least distance. `distancesM` holds its distance to
 * the origin and to each stop, in route order.
 */
function findCheapestInsertion(distancesM: number[], legsM: number[]) {
  let index = legsM.length;
  let detourM = distancesM[index]!;
  for (let legIndex = 0; legIndex < legsM.length; legIndex++) {
    const legDetourM = distancesM[legIndex]! + distancesM[legIndex + 1]! - legsM[legIndex]!;
    if (legDetourM < detourM) {
      index = legIndex;
      detourM = legDetourM;
    }
  }
  return { index, addedMinutes: estimateWalkingMinutes(detourM) + MINUTES_PER_STOP };
}

/** Repeatedly inserts the candidate with the most popularity per added minute, while one fits. */
function extendRoute<Stop extends WalkCandidate>(
  initialStops: Stop[],
  candidates: Stop[],
  { origin, durationMinutes, maxStopCount }: WalkRequest,
): Stop[] {
  const stops = [...initialStops];
  let options = candidates
    .filter((candidate) => !stops.includes(candidate))
    .map((candidate) => ({
      candidate,
      distancesM: [origin, ...stops].map((position) => computeDistanceM(position, candidate)),
    }));

  while (stops.length < maxStopCount) {
    const legsM = computeLegsM([origin, ...stops]);
    const remainingMinutes = durationMinutes - estimateTotalMinutes(origin, stops);
    let best: { candidate: Stop; index: number; score: number } | undefined;
    for (const { candidate, distancesM } of options) {
      const { index, addedMinutes } = findCheapestInsertion(distancesM, legsM);
      const score = computePopularity(candidate) / addedMinutes;
      if (addedMinutes <= remainingMinutes && (!best || score > best.score)) {
        best = { candidate, index, score };
      }
    }
    if (!best) {
      break;
    }
    const { candidate: stop, index } = best;
    stops.splice(index, 0, stop);
    options = options.filter(({ candidate }) => candidate !== stop);
    for (const { candidate, distancesM } of options) {
      distancesM.splice(index + 1, 0, computeDistanceM(stop, candidate));
    }
  }
  return stops;
}

/**
 * Chooses nearby, popular, unmatched framies that fit the duration, in walking order from the
 * origin. Returns an empty array when no two fit.
 */
export function planWalk<Stop extends WalkCandidate>(
  framies: readonly Stop[],
  request: WalkRequest,
): Stop[] {
  let candidates = framies.filter(({ isMatched }) => !isMatched);
  let stops = extendRoute([], candidates, request);
  // An isolated first choice can use the time that two others would have fitted in.
  while (stops.length === 1) {
    const [isolatedStop] = stops;
    candidates = candidates.filter((candidate) => candidate !== isolatedStop);
    stops = extendRoute([], candidates, request);
  }
  const route = findShortestRoute(stops, request.origin);
  if (route.length === request.maxStopCount) {
    return route;
  }
  // The shorter order can leave time for more stops.
  const extendedRoute = extendRoute(route, candidates, request);
  return extendedRoute.length > route.length
    ? findShortestRoute(extendedRoute, request.origin)
    : route;
}
