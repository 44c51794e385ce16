import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { RankingPeriod, Rankings, RankingScope } from './generated';
import { getRankingsOptions } from './generated/@tanstack/react-query.gen';

/** Bounds the request rate when the device's clock is ahead of the server's. */
const MIN_REFETCH_INTERVAL_MS = 60_000;

function computeRefetchIntervalMs({ weekResetsAt }: Rankings): number {
  return Math.max(Date.parse(weekResetsAt) - Date.now(), MIN_REFETCH_INTERVAL_MS);
}

/** Refetches at the weekly reset. While its screen is unfocused, it makes no request. */
export function useRankings(period: RankingPeriod, scope: RankingScope) {
  return useQuery({
    ...getRankingsOptions({ query: { period, scope } }),
    refetchInterval: ({ state }) => state.data && computeRefetchIntervalMs(state.data),
    subscribed: useIsFocused(),
  });
}
