import type { FetchStatus, RefetchOptions } from '@tanstack/react-query';

import type { AdventureListQuery } from '../../api/adventures';
import type { OwnAdventureSummary } from '../../api/generated';
import { flattenPages } from '../../api/pagination';

/** Pages are joined up to the first list that has more, so that later items never move. */
function joinLoadedItems(queries: AdventureListQuery[]): OwnAdventureSummary[] {
  const unfinishedIndex = queries.findIndex((query) => query.hasNextPage);
  const items = queries
    .slice(0, unfinishedIndex === -1 ? undefined : unfinishedIndex + 1)
    .flatMap((query) => flattenPages(query.data));
  // An adventure that changed status is in two lists until both are refetched.
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Presents one list per status as a single paginated query, in the order of `queries`. */
export function combineAdventureLists(queries: AdventureListQuery[]) {
  const missingQuery = queries.find((query) => query.data === undefined);
  const unfinishedQuery = queries.find((query) => query.hasNextPage);
  const fetchStatus: FetchStatus = missingQuery?.fetchStatus ?? 'idle';
  return {
    data: missingQuery ? undefined : joinLoadedItems(queries),
    error: missingQuery?.error,
    fetchStatus,
    hasNextPage: unfinishedQuery !== undefined,
    isFetchingNextPage: unfinishedQuery?.isFetchingNextPage ?? false,
    nextPageError: unfinishedQuery?.isFetchNextPageError ? unfinishedQuery.error : null,
    fetchNextPage: () => unfinishedQuery?.fetchNextPage({ cancelRefetch: false }),
    refetch: (options?: RefetchOptions) =>
      Promise.all(queries.map((query) => query.refetch(options))),
  };
}
