import { useQuery } from '@tanstack/react-query';

import type { StreetTiles } from './generated';
import { getTileCoverageOptions } from './generated/@tanstack/react-query.gen';

/** Coverage changes only when the operator replaces the tile file. */
const STALE_TIME_MS = 60 * 60 * 1000;

export function createTileCoverageOptions() {
  return { ...getTileCoverageOptions(), staleTime: STALE_TIME_MS };
}

/** Null while unknown, and when the server has no street tiles. */
export function useStreetTiles(): StreetTiles | null {
  return useQuery(createTileCoverageOptions()).data?.streetTiles ?? null;
}
