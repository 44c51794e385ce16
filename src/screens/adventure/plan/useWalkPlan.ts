import { useMemo, useState } from 'react';

import { useWalkCandidates } from '../../../api/walkCandidates';
import type { Category } from '../../../lib/categories';
import { computeFixAgeMs } from '../../../lib/fixAge';
import type { Position } from '../../../lib/geo';
import { computeWalkRadiusM, planWalk } from '../../../lib/walkPlanning';
import { useLocationStore } from '../../../location/locationStore';
import { MAX_STOP_COUNT } from '../adventureRules';

export const WALK_DURATIONS_MINUTES = [30, 60, 120, 240] as const;

const MAX_ORIGIN_AGE_MS = 120_000;

export interface WalkOptions {
  durationMinutes: number;
  /** Empty allows every category. */
  categories: Category[];
}

/** `requestedOrigin`, or else the first recent fix: the plan must not change as the user moves. */
export function useWalkOrigin(requestedOrigin: Position | undefined): Position | null {
  const [origin, setOrigin] = useState(requestedOrigin ?? null);
  const firstFix = useLocationStore(({ fix }) =>
    !origin && fix && computeFixAgeMs(fix) < MAX_ORIGIN_AGE_MS ? fix : null,
  );
  if (firstFix && !origin) {
    setOrigin({ lat: firstFix.lat, lng: firstFix.lng });
  }
  return origin;
}

/** A query whose data is the planned stops, in walking order. */
export function useWalkPlan(origin: Position | null, { durationMinutes, categories }: WalkOptions) {
  const query = useWalkCandidates(origin, computeWalkRadiusM(durationMinutes), categories);
  const candidates = query.data;
  const stops = useMemo(
    () =>
      origin && candidates
        ? planWalk(candidates, { origin, durationMinutes, maxStopCount: MAX_STOP_COUNT })
        : undefined,
    [candidates, durationMinutes, origin],
  );
  return {
    data: stops,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
  };
}
