import { createSeededRandom } from './seededRandom';

/** Symmetric, indexed by node on both axes. */
export type DistanceMatrix = readonly (readonly number[])[];

const ITERATION_COUNT = 150;
/** The search continues from a tour this much longer than the best, to escape local optima. */
const ACCEPTED_EXCESS = 0.08;
/** Smaller gains are rounding errors, and would make the search loop. */
const MIN_GAIN = 1e-6;
const DIRECTIONS = [1, -1];

function computeTourLength(tour: number[], distances: DistanceMatrix): number {
  let length = distances[tour.at(-1)!]![tour[0]!]!;
  for (let index = 1; index < tour.length; index++) {
    length += distances[tour[index - 1]!]![tour[index]!]!;
  }
  return length;
}

/** Reverses the nodes after `lowIndex`, up to and including `highIndex`. */
function reverseSegment(tour: number[], lowIndex: number, highIndex: number): void {
  for (let left = lowIndex + 1, right = highIndex; left < right; left++, right--) {
    const node = tour[left]!;
    tour[left] = tour[right]!;
    tour[right] = node;
  }
}

/**
 * Applies the first 2-opt move that shortens `tour` by giving `node` a nearer neighbour, and
 * returns the nodes whose edges changed.
 */
function applyTwoOptMove(
  tour: number[],
  node: number,
  distances: DistanceMatrix,
  nearestNodes: number[],
): number[] {
  const nodeCount = tour.length;
  const nodeDistances = distances[node]!;
  const index = tour.indexOf(node);
  for (const direction of DIRECTIONS) {
    const adjacent = tour[(index + direction + nodeCount) % nodeCount]!;
    for (const other of nearestNodes) {
      const firstGain = nodeDistances[adjacent]! - nodeDistances[other]!;
      if (firstGain <= 0) {
        break;
      }
      const otherIndex = tour.indexOf(other);
      const otherAdjacent = tour[(otherIndex + direction + nodeCount) % nodeCount]!;
      const secondGain = distances[other]![otherAdjacent]! - distances[adjacent]![otherAdjacent]!;
      if (firstGain + secondGain > MIN_GAIN) {
        const offset = Math.min(direction, 0);
        const lowIndex = Math.min(index, otherIndex) + offset;
        reverseSegment(tour, lowIndex, Math.max(index, otherIndex) + offset);
        return [node, adjacent, other, otherAdjacent];
      }
    }
  }
  return [];
}

/** Swaps two adjacent segments (a double-bridge move), which no single 2-opt move can revert. */
function perturbTour(tour: number[], random: () => number) {
  const cutIndexes = [random(), random(), random()]
    .map((fraction) => Math.floor(fraction * (tour.length + 1)))
    .sort((a, b) => a - b);
  const [first, second, third] = cutIndexes;
  return {
    tour: tour
      .slice(0, first)
      .concat(tour.slice(second, third), tour.slice(first, second), tour.slice(third)),
    changedNodes: cutIndexes.flatMap((index) => [tour.at(index - 1)!, tour[index % tour.length]!]),
  };
}

/**
 * A short closed tour through every node, by iterated local search with 2-opt moves. The result is
 * deterministic, and never longer than visiting the nodes in index order.
 */
export function findShortestTour(distances: DistanceMatrix): number[] {
  const nodes = distances.map((_, node) => node);
  const nearestNodes = distances.map((row, node) =>
    nodes.filter((other) => other !== node).sort((a, b) => row[a]! - row[b]!),
  );

  /** Shortens `tour` in place, examining `pendingNodes` and every node that a move affects. */
  function optimizeTour(tour: number[], pendingNodes: number[]): number {
    while (pendingNodes.length > 0) {
      const node = pendingNodes.pop()!;
      for (const changedNode of applyTwoOptMove(tour, node, distances, nearestNodes[node]!)) {
        if (!pendingNodes.includes(changedNode)) {
          pendingNodes.push(changedNode);
        }
      }
    }
    return computeTourLength(tour, distances);
  }

  const random = createSeededRandom(1);
  let bestTour = [...nodes];
  let bestLength = optimizeTour(bestTour, [...nodes]);
  let currentTour = bestTour;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const { tour, changedNodes } = perturbTour(currentTour, random);
    const length = optimizeTour(tour, changedNodes);
    if (length < bestLength * (1 + ACCEPTED_EXCESS)) {
      currentTour = tour;
    }
    if (length < bestLength - MIN_GAIN) {
      bestTour = tour;
      bestLength = length;
    }
  }
  return bestTour;
}
