import { skipToken, useQuery } from '@tanstack/react-query';

import type { Category } from '../lib/categories';
import type { Position } from '../lib/geo';
import { computeBounds } from '../lib/mapBounds';
import { listCircleExtremes } from '../lib/mapGeometry';
import { type FramieSummary, listFramies } from './generated';

/** In a dense city the full radius holds more than one response, so its centre is also read alone. */
const INNER_RADIUS_FRACTION = 0.25;

async function fetchFramiesAround(
  center: Position,
  radiusM: number,
  category: Category | undefined,
  signal: AbortSignal,
): Promise<FramieSummary[]> {
  async function fetchPage(pageRadiusM: number) {
    const bbox = computeBounds(listCircleExtremes(center, pageRadiusM))!.join(',');
    const { data } = await listFramies({ query: { bbox, category }, signal });
    return data;
  }
  const { items, isTruncated } = await fetchPage(radiusM);
  return isTruncated
    ? [...items, ...(await fetchPage(radiusM * INNER_RADIUS_FRACTION)).items]
    : items;
}

/** The most matched framies around `origin`; idle while it is null. No `categories` means all. */
export function useWalkCandidates(
  origin: Position | null,
  radiusM: number,
  categories: Category[],
) {
  return useQuery({
    queryKey: ['walkCandidates', origin, radiusM, categories],
    queryFn: origin
      ? async ({ signal }) => {
          const filters = categories.length > 0 ? categories : [undefined];
          const lists = await Promise.all(
            filters.map((category) => fetchFramiesAround(origin, radiusM, category, signal)),
          );
          return [...new Map(lists.flat().map((framie) => [framie.id, framie])).values()];
        }
      : skipToken,
  });
}
