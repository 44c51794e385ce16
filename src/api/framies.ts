import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Category } from '../lib/categories';
import type { Bounds, Position } from '../lib/geo';
import { deleteFramie, type FramieUpdate, updateFramie } from './generated';
import {
  getFramieOptions,
  getFramieQueryKey,
  getFramieQuotaOptions,
  listDuplicateFramiesOptions,
  listFramiesOptions,
  listOwnFramiesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { queryClient } from './queryClient';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

/**
 * The 200 most matched framies in `bounds`; idle while `bounds` is null. The previous result stays
 * until the next one arrives, and a change of arguments cancels the request in flight.
 */
export function useFramiesInBounds(bounds: Bounds | null, category: Category | null = null) {
  const bbox = bounds?.map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(',') ?? '';
  return useQuery({
    ...listFramiesOptions({ query: { bbox, category: category ?? undefined } }),
    enabled: bounds !== null,
    placeholderData: keepPreviousData,
  });
}

export function useFramie(framieId: string, { isEnabled = true } = {}) {
  return useQuery({ ...getFramieOptions({ path: { framie_id: framieId } }), enabled: isEnabled });
}

export function useOwnFramies() {
  return useInfiniteQuery({
    ...listOwnFramiesInfiniteOptions(),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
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
  const { data } = await updateFramie({ path, body });
  queryClient.setQueryData(getFramieQueryKey({ path }), data);
  invalidateAfterFramieChange();
}

export function useDeleteFramie(framieId: string) {
  return useMutation({
    mutationFn: async () => {
      await deleteFramie({ path: { framie_id: framieId } });
      invalidateAfterFramieChange();
    },
  });
}
