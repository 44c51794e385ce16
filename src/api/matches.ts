import { matchQuery, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { deleteMatch } from './generated';
import {
  getLogbookSummaryOptions,
  getMatchOptions,
  getMatchQueryKey,
  listLogbookPinsOptions,
  listMatchesInfiniteOptions,
  listMatchesOptions,
} from './generated/@tanstack/react-query.gen';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

const PAGE_SIZE = 60;

function createPath(matchId: string) {
  return { path: { match_id: matchId } };
}

/** The user's matches, latest capture first. */
export function createMatchListOptions(countryCode?: string) {
  return createPagedOptions(
    listMatchesInfiniteOptions({ query: { countryCode, limit: PAGE_SIZE } }),
  );
}

export function useMatches(countryCode?: string) {
  return useInfiniteQuery(createMatchListOptions(countryCode));
}

/** One page in its own query: observing `useMatches` would keep refetching every scrolled page. */
export function createLatestMatchesOptions() {
  return listMatchesOptions({ query: { limit: PAGE_SIZE } });
}

export function useLatestMatches() {
  return useQuery(createLatestMatchesOptions());
}

export function useLogbookSummary() {
  return useQuery(getLogbookSummaryOptions());
}

export function useLogbookPins() {
  return useQuery(listLogbookPinsOptions());
}

/** Idle while `matchId` is null. */
export function useMatch(matchId: string | null) {
  return useQuery({ ...getMatchOptions(createPath(matchId ?? '')), enabled: matchId !== null });
}

export function useDeleteMatch(matchId: string) {
  return useMutation({
    mutationFn: async () => {
      await deleteMatch(createPath(matchId));
      // Refetching the match itself would show "not found" on its closing screen.
      const matchKey = getMatchQueryKey(createPath(matchId));
      void queryClient.invalidateQueries({ queryKey: matchKey, refetchType: 'none' });
      // A match appears in points, framies, adventures and collections.
      void queryClient.invalidateQueries({
        predicate: (query) => !matchQuery({ queryKey: matchKey }, query),
      });
    },
  });
}
