import type { OwnStop } from '../../../api/generated';
import { computeDistanceM, type Position } from '../../../lib/geo';
import type { Upload } from '../../../offline/uploads/types';
import { selectAvailableStops } from '../adventureRules';

export type SlotState = 'empty' | 'pending' | 'failed' | 'matched' | 'unavailable';

export interface Slot {
  stop: OwnStop;
  state: SlotState;
  /** The stop's number on the map. Null for an unavailable stop. */
  number: number | null;
  /** The newest photo of this stop that is still on the device. */
  upload: Upload<'match'> | undefined;
}

function getSlotState(stop: OwnStop, upload: Upload | undefined): SlotState {
  if (upload && upload.status !== 'accepted') {
    return upload.status;
  }
  if (!stop.isAvailable) {
    return 'unavailable';
  }
  return stop.match || upload ? 'matched' : 'empty';
}

export function createSlots(
  stops: readonly OwnStop[],
  uploadsByFramieId: ReadonlyMap<string, Upload<'match'>>,
): Slot[] {
  const availableStops = selectAvailableStops(stops);
  return stops.map((stop) => {
    const upload = uploadsByFramieId.get(stop.framieId);
    const number = stop.isAvailable ? availableStops.indexOf(stop) + 1 : null;
    return { stop, state: getSlotState(stop, upload), number, upload };
  });
}

/** Counts what the server has accepted, also before the adventure is refetched. */
export function countMatchedSlots(slots: readonly Slot[]): number {
  return slots.filter(
    ({ stop, upload }) =>
      stop.isAvailable && (stop.match !== null || upload?.status === 'accepted'),
  ).length;
}

/** The open stop nearest to `position`, or the first open stop when the position is unknown. */
export function findNearestOpenStop(
  slots: readonly Slot[],
  position: Position | null,
): OwnStop | undefined {
  const openStops = slots.filter(({ state }) => state === 'empty').map(({ stop }) => stop);
  if (!position) {
    return openStops[0];
  }
  const distancesM = openStops.map((stop) => computeDistanceM(position, stop));
  return openStops[distancesM.indexOf(Math.min(...distancesM))];
}
