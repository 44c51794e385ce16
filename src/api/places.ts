import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Position } from '../lib/geo';
import { getPlaceLabelOptions, searchPlacesOptions } from './generated/@tanstack/react-query.gen';

/** Idle while `text` is empty. A change of `text` cancels the request in flight. */
export function usePlaceSearch(text: string) {
  return useQuery({
    ...searchPlacesOptions({ query: { q: text } }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** Null while loading, offline, after a failure and at sea: a framie needs no label. */
export function usePlaceLabel({ lat, lng }: Position): string | null {
  const { data } = useQuery({
    ...getPlaceLabelOptions({ query: { lat, lng } }),
    staleTime: Infinity,
  });
  return data?.placeLabel ?? null;
}
