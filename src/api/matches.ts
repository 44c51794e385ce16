import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { deleteMatch } from './generated';
import {
  getLogbookSummaryOptions,
  getMatchOptions,
  listLogbookPinsOptions,
  listMatchesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

const PAGE_SIZE = 60;

function createPath(matchId: string) {
  return { path: { match_id: matchId } };
}

/** The user's matches, latest capture first. */
export function useMatches(countryCode?: string) {
  return useInfiniteQuery(
    createPagedOptions(listMatchesInfiniteOptions({ query: { countryCode, limit: PAGE_SIZE } })),
  );
}

export function useLogbookSummary() {
  return useQuery(getLogbookSummaryOptions());
}

export function useLogbookPins() {
  return useQuery(listLogbookPinsOptions());
}

export function useMatch(matchId: string) {
  return useQuery(getMatchOptions(createPath(matchId)));
}

/** `onDeleted` runs first, so that the match's screen closes before its query finds it gone. */
export function useDeleteMatch(matchId: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => deleteMatch(createPath(matchId)),
    onSuccess: () => {
      onDeleted();
      // A match appears in points, framies, adventures and collections.
      void queryClient.invalidateQueries();
    },
  });
}
