import { format } from 'date-fns/format';

import type { MatchPayload } from '../../offline/uploads/types';
import type { LocationFix } from '../../services/location';

/** A photo that waits for the user's confirmation, with the fix as it was at the shutter. */
export interface Capture {
  photoUri: string;
  distanceM: number;
  payload: MatchPayload;
}

export function createMatchPayload(fix: LocationFix, takenAt: Date): MatchPayload {
  return {
    takenLat: fix.lat,
    takenLng: fix.lng,
    accuracyM: fix.accuracyM,
    takenAt: format(takenAt, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx"),
  };
}
