import { useMemo } from 'react';

import { useAdventure } from '../../api/adventures';
import { useFramie } from '../../api/framies';
import type { Position } from '../../lib/geo';
import { findCachedFramie } from '../../offline/framieCache';
import { usePendingMatch, useQueuedFramie } from '../../offline/uploads/uploadStore';
import { useServices } from '../../services/ServicesContext';
import { selectAvailableStops } from '../adventure/adventureRules';

/** The framie to match. */
export interface MatchTarget extends Position {
  framieId: string;
  title: string;
  coverPath: string | null;
  /** The cover of a framie that is still queued. */
  coverUri: string | null;
  /** True when the user has a photo of the framie, queued or accepted. */
  isReplacement: boolean;
  /** The id of the accepted match, when it is known. */
  matchId: string | null;
  /** `number` is counted from 1. */
  stop: { number: number; stopCount: number } | null;
}

function useStop(framieId: string, adventureId: string | undefined) {
  const { data } = useAdventure(adventureId);
  const stops = data?.view === 'owner' ? selectAvailableStops(data.stops) : [];
  const index = stops.findIndex((stop) => stop.framieId === framieId);
  const stop = stops[index];
  return stop ? { ...stop, number: index + 1, stopCount: stops.length } : null;
}

/** A query for `QueryState`. Offline, its data comes from whichever cache has the framie. */
export function useMatchTarget(framieId: string, adventureId: string | undefined) {
  const { database } = useServices();
  const queuedFramie = useQueuedFramie(framieId);
  const pendingMatch = usePendingMatch(framieId);
  const stop = useStop(framieId, adventureId);
  const cachedFramie = useMemo(() => findCachedFramie(database, framieId), [database, framieId]);
  const {
    data: detail,
    error,
    fetchStatus,
    refetch,
  } = useFramie(framieId, {
    isEnabled: !queuedFramie,
  });

  const storedFramie = detail ?? stop ?? cachedFramie;
  const framie = storedFramie ?? queuedFramie?.payload;
  const matchId = (detail?.viewerMatch ?? stop?.match)?.id ?? null;
  const isMatched = matchId !== null || (!detail && cachedFramie?.isMatched === true);
  const data: MatchTarget | undefined = framie && {
    framieId,
    title: framie.title,
    lat: framie.lat,
    lng: framie.lng,
    coverPath: storedFramie?.coverPath ?? null,
    coverUri: queuedFramie?.localUri ?? null,
    isReplacement: isMatched || (pendingMatch !== undefined && pendingMatch.status !== 'failed'),
    matchId,
    stop: stop && { number: stop.number, stopCount: stop.stopCount },
  };
  return { data, error: queuedFramie ? null : error, fetchStatus, refetch };
}
