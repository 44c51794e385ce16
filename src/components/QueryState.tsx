import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { isNotFoundError } from '../api/ApiError';
import { ErrorState, OfflineState } from './ErrorState';

interface QueryStateProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; fetchStatus: FetchStatus; refetch(): unknown };
  skeleton: ReactNode;
  children(data: Data): ReactNode;
  /** Applied to the error and offline states. */
  stateStyle?: StyleProp<ViewStyle>;
}

/** Cached data takes precedence over a failed refetch, unless the error is a 404. */
export function hasQueryData<Data>(query: {
  data: Data | undefined;
  error: unknown;
}): query is { data: Data; error: unknown } {
  return query.data !== undefined && !isNotFoundError(query.error);
}

export function QueryState<Data>({ query, skeleton, children, stateStyle }: QueryStateProps<Data>) {
  if (hasQueryData(query)) {
    return children(query.data);
  }
  if (query.fetchStatus === 'paused') {
    return <OfflineState style={stateStyle} />;
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} style={stateStyle} />;
  }
  return skeleton;
}
