import { useInfiniteQuery } from '@tanstack/react-query';

import { listPointEventsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { createPagedOptions } from './pagination';

/** The user's awards and reversals, newest first. */
export function usePointEvents() {
  return useInfiniteQuery(createPagedOptions(listPointEventsInfiniteOptions()));
}
