import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import type { Category } from '../lib/categories';
import type { Bounds, Position } from '../lib/geo';
import { deleteCachedFramie, storeViewportFramies } from '../offline/framieCache';
import { useServices } from '../services/ServicesContext';
import type { Database } from '../services/storage';
import { deleteFramie, type FramieUpdate, listFramies, updateFramie } from './generated';
import {
  getFramieOptions,
  getFramieQueryKey,
  getFramieQuotaOptions,
  listDuplicateFramiesOptions,
  listFramiesQueryKey,
  listOwnFramiesInfiniteOptions,
  searchFramiesOptions,
} from './generated/@tanstack/react-query.gen';
import { createOperationQueryKey } from './operations';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;
const SEARCH_RESULT_COUNT = 20;

/**
 * The 200 most matched framies in `bounds`, which are also stored for offline use. Idle while
 * `bounds` is null. A change of arguments cancels the request in flight.
 */
export function useFramiesInBounds(bounds: Bounds | null, category: Category | null = null) {
  const { database } = useServices();
  const bbox = bounds?.map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(',') ?? '';
  const query = { bbox, category: category ?? undefined };
  return useQuery({
    queryKey: listFramiesQueryKey({ query }),
    queryFn:
      bounds === null
        ? skipToken
        : async ({ signal }) => {
            const { data } = await listFramies({ query, signal });
            try {
              storeViewportFramies(database, { ...data, bounds, category });
            } catch (error) {
              // A full disk must not empty the map.
              console.warn(`Cannot store the framies of bbox=${bbox}`, error);
            }
            return data;
          },
    placeholderData: keepPreviousData,
  });
}

/** A change of `text` cancels the request in flight. */
export function useFramieSearch(text: string) {
  return useQuery({
    ...searchFramiesOptions({ query: { q: text, limit: SEARCH_RESULT_COUNT } }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}

export function useFramie(framieId: string, { isEnabled = true } = {}) {
  return useQuery({ ...getFramieOptions({ path: { framie_id: framieId } }), enabled: isEnabled });
}

export function useOwnFramies() {
  return useInfiniteQuery(createPagedOptions(listOwnFramiesInfiniteOptions()));
}

/** Nearby framies with a similar title. `excludedId` is the framie being edited. */
export function useDuplicateFramies(title: string, { lat, lng }: Position, excludedId?: string) {
  return useQuery({
    ...listDuplicateFramiesOptions({ query: { title, lat, lng, excludedId } }),
    placeholderData: keepPreviousData,
  });
}

export function useFramieQuota() {
  return useQuery(getFramieQuotaOptions());
}

/** A framie also appears in adventures, matches, search results and the user's points. */
function invalidateAfterFramieChange(): void {
  void queryClient.invalidateQueries();
}

export async function saveFramieChanges(framieId: string, body: FramieUpdate): Promise<void> {
  const path = { framie_id: framieId };
  try {
    const { data } = await updateFramie({ path, body });
    queryClient.setQueryData(getFramieQueryKey({ path }), data);
  } finally {
    // A refusal can mean that the cached framie is outdated, for example its position lock.
    invalidateAfterFramieChange();
  }
}

/** Takes a framie that the server no longer shows off the map, offline too. */
export function evictFramie(database: Database, framieId: string): void {
  deleteCachedFramie(database, framieId);
  void queryClient.resetQueries({ queryKey: createOperationQueryKey('listFramies') });
}

export function useDeleteFramie(framieId: string) {
  const { database } = useServices();
  return useMutation({
    mutationFn: async () => {
      await deleteFramie({ path: { framie_id: framieId } });
      evictFramie(database, framieId);
      invalidateAfterFramieChange();
    },
  });
}
