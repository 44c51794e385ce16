import { useEffect } from 'react';

import { prefetchAdventureLists } from '../api/adventures';
import {
  getLogbookSummaryOptions,
  getUserProfileOptions,
  listCollectionsInfiniteOptions,
  listLogbookPinsOptions,
  listUserAdventuresInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { createLatestMatchesOptions, createMatchListOptions } from '../api/matches';
import { createPagedOptions } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSessionStore } from '../session/sessionStore';

/** Leaves a slow link to the visible screen first, and skips connections that last only seconds. */
const PREFETCH_DELAY_MS = 10_000;

function prefetchOwnQueries(userId: string): void {
  const userOptions = { path: { user_id: userId } };
  prefetchAdventureLists();
  void queryClient.prefetchQuery(getUserProfileOptions(userOptions));
  void queryClient.prefetchInfiniteQuery(createPagedOptions(listCollectionsInfiniteOptions()));
  void queryClient.prefetchInfiniteQuery(
    createPagedOptions(listUserAdventuresInfiniteOptions(userOptions)),
  );
  void queryClient.prefetchQuery(getLogbookSummaryOptions());
  void queryClient.prefetchQuery(listLogbookPinsOptions());
  void queryClient.prefetchQuery(createLatestMatchesOptions());
  void queryClient.prefetchInfiniteQuery(createMatchListOptions());
}

/** Stores Adventures, Profile and the logbook for an offline launch, even if they were not opened. */
export function usePrefetchOwnQueries(): void {
  const isOnline = useIsOnline();
  const userId = useSessionStore((state) => state.session?.user.id);
  const pointsTotal = useSessionStore((state) => state.session?.user.pointsTotal);

  useEffect(() => {
    if (!isOnline || !userId) {
      return undefined;
    }
    const timeoutId = setTimeout(() => prefetchOwnQueries(userId), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
    // A change of `pointsTotal` signals a match, a framie or a completion that these queries list.
  }, [isOnline, pointsTotal, userId]);
}
