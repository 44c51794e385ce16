import type { Position } from '../../src/lib/geo';
import { IS_USING_DEV_SERVERS } from './environment';

/** A grid over the American Midwest: land with towns, and no seeded framies. */
const GRID_ORIGIN: Position = { lat: 33, lng: -102 };
const GRID_SIZE = 65;
const CELL_SIZE_DEGREES = 0.2;
const CELLS_PER_WORKER = 311;

const METRES_PER_DEGREE = 111_195;

/** The dev database keeps the framies of earlier runs. */
let nextCellOffset = IS_USING_DEV_SERVERS ? Math.floor(Date.now() / 1000) : 0;

/** A position at least 15 km from those of the run's other tests. */
export function allocatePosition(workerIndex: number): Position {
  const cellIndex = (workerIndex * CELLS_PER_WORKER + nextCellOffset++) % GRID_SIZE ** 2;
  return {
    lat: GRID_ORIGIN.lat + Math.floor(cellIndex / GRID_SIZE) * CELL_SIZE_DEGREES,
    lng: GRID_ORIGIN.lng + (cellIndex % GRID_SIZE) * CELL_SIZE_DEGREES,
  };
}

export function offsetPosition({ lat, lng }: Position, { northM = 0, eastM = 0 }): Position {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
