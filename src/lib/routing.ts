import { computeDistanceM, type Position } from './geo';
import { type DistanceMatrix, findShortestTour } from './shortestTour';

/** 4.5 km/h, on streets that are 30% longer than the straight line. */
export const STRAIGHT_LINE_METRES_PER_MINUTE = 4500 / 60 / 1.3;

/** The straight-line distance to each position from the one before it, starting with the second. */
export function computeLegsM(positions: readonly Position[]): number[] {
  return positions.slice(1).map((position, index) => computeDistanceM(positions[index]!, position));
}

export function computeRouteLengthM(positions: readonly Position[]): number {
  return computeLegsM(positions).reduce((sum, legM) => sum + legM, 0);
}

export function estimateWalkingMinutes(straightLineM: number): number {
  return straightLineM / STRAIGHT_LINE_METRES_PER_MINUTE;
}

/**
 * Adds a last node that joins the two ends of a route into a tour. With `isStartFixed` only node 0
 * reaches it for free, so a short tour has node 0 beside it.
 */
function createTourDistances(
  positions: readonly Position[],
  isStartFixed: boolean,
): DistanceMatrix {
  const distances: number[][] = [];
  positions.forEach((from, row) => {
    distances.push(
      positions.map((to, column) =>
        column < row ? distances[column]![row]! : computeDistanceM(from, to),
      ),
    );
  });
  const penaltyM = isStartFixed ? 2 * Math.max(...distances[0]!) + 1 : 0;
  const joinDistances = positions.map((_, node) => (node === 0 ? 0 : penaltyM));
  return [...distances.map((row, node) => [...row, joinDistances[node]!]), [...joinDistances, 0]];
}

/**
 * Orders `stops` for the shortest one-way walk, never longer than the given order. The walk starts
 * at `origin`, or else at whichever of its ends is nearer to the present first stop.
 */
export function findShortestRoute<Stop extends Position>(
  stops: readonly Stop[],
  origin?: Position,
): Stop[] {
  if (stops.length < 2) {
    return [...stops];
  }
  const positions = origin ? [origin, ...stops] : stops;
  const distances = createTourDistances(positions, origin !== undefined);
  const tour = findShortestTour(distances);
  const joinIndex = tour.indexOf(positions.length);
  const route = [...tour.slice(joinIndex + 1), ...tour.slice(0, joinIndex)];
  const startDistances = distances[0]!;
  if (startDistances[route.at(-1)!]! < startDistances[route[0]!]!) {
    route.reverse();
  }
  const firstStopNode = origin ? 1 : 0;
  return route.filter((node) => node >= firstStopNode).map((node) => stops[node - firstStopNode]!);
}
