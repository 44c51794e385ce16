import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useFramiesInBounds } from '../../api/framies';
import type { Category } from '../../lib/categories';
import type { Bounds } from '../../lib/geo';
import { containsPosition } from '../../lib/mapBounds';
import { selectCachedFramies } from '../../offline/framieCache';
import { usePendingMatches } from '../../offline/uploads/uploadStore';
import { useServices } from '../../services/ServicesContext';
import { type ListedFramie, mergeFramies, useQueuedListedFramies } from '../framie/listedFramie';

/** How long an empty state outlasts a pan, so that it does not blink between empty areas. */
const EMPTY_STATE_DEBOUNCE_MS = 500;

export interface Area {
  /** In any status: they come from the device's cache until the server answers. */
  framies: ListedFramie[];
  isTruncated: boolean;
  status: 'loading' | 'loaded' | 'offline' | 'failed';
  error: unknown;
  refetch(): void;
}

/** The framies in `bounds`: the user's queued ones, then the server's. */
export function useArea(bounds: Bounds | null, category: Category | null): Area {
  const { database } = useServices();
  const query = useFramiesInBounds(bounds, category);
  const queuedFramies = useQueuedListedFramies();
  const pendingMatches = usePendingMatches();
  const response = query.isPlaceholderData ? undefined : query.data;
  const [isResponseOverdue] = useDebounce(response === undefined, EMPTY_STATE_DEBOUNCE_MS);

  const framies = useMemo(() => {
    if (!bounds) {
      return [];
    }
    const visibleQueuedFramies = queuedFramies.filter(
      (framie) => containsPosition(bounds, framie) && (!category || framie.category === category),
    );
    const savedFramies = response?.items ?? selectCachedFramies(database, { bounds, category });
    return mergeFramies(visibleQueuedFramies, savedFramies).map((framie) => {
      const upload = pendingMatches.get(framie.id);
      return upload && upload.status !== 'failed' ? { ...framie, isMatched: true } : framie;
    });
  }, [bounds, category, database, pendingMatches, queuedFramies, response]);

  function getStatus(): Area['status'] {
    if (query.isPaused) {
      return 'offline';
    }
    if (query.isError && !query.isFetching) {
      return 'failed';
    }
    const wasEmpty = query.data?.items.length === 0;
    return response || (wasEmpty && !isResponseOverdue) ? 'loaded' : 'loading';
  }

  return {
    framies,
    isTruncated: response?.isTruncated ?? false,
    status: getStatus(),
    error: query.error,
    refetch: () => query.refetch(),
  };
}
