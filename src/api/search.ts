import { useInfiniteQuery } from '@tanstack/react-query';

import {
  searchAdventuresInfiniteOptions,
  searchCollectionsInfiniteOptions,
  searchUsersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { createPagedOptions } from './pagination';

/** The API refuses a longer search text. */
export const MAX_SEARCH_LENGTH = 100;

// Each search needs a non-empty `text`. A change of `text` cancels the request in flight, and
// repeating a search asks the server again.

export function useUserSearch(text: string) {
  const options = createPagedOptions(searchUsersInfiniteOptions({ query: { q: text } }));
  return useInfiniteQuery({ ...options, staleTime: 0 });
}

export function useAdventureSearch(text: string) {
  const options = createPagedOptions(searchAdventuresInfiniteOptions({ query: { q: text } }));
  return useInfiniteQuery({ ...options, staleTime: 0 });
}

export function useCollectionSearch(text: string) {
  const options = createPagedOptions(searchCollectionsInfiniteOptions({ query: { q: text } }));
  return useInfiniteQuery({ ...options, staleTime: 0 });
}
