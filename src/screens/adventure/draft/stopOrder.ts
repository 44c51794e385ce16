import type { OwnStop } from '../../../api/generated';
import { computeRouteLengthM, findShortestRoute } from '../../../lib/routing';
import { selectAvailableStops } from '../adventureRules';

/** Moves `stop` to `index`, or inserts it there when `stops` lacks it. */
export function moveStop(stops: readonly OwnStop[], stop: OwnStop, index: number): OwnStop[] {
  const otherStops = stops.filter(({ framieId }) => framieId !== stop.framieId);
  return [...otherStops.slice(0, index), stop, ...otherStops.slice(index)];
}

export function haveSameOrder(stops: readonly OwnStop[], otherStops: readonly OwnStop[]): boolean {
  return (
    stops.length === otherStops.length &&
    stops.every(({ framieId }, index) => framieId === otherStops[index]?.framieId)
  );
}

/** Unavailable stops are no part of the route, and go last. */
export function computeShortestOrder(stops: readonly OwnStop[]) {
  const availableStops = selectAvailableStops(stops);
  const route = findShortestRoute(availableStops);
  return {
    orderedStops: [...route, ...stops.filter(({ isAvailable }) => !isAvailable)],
    savedM: computeRouteLengthM(availableStops) - computeRouteLengthM(route),
  };
}
