import type { Query } from '@tanstack/react-query';

import type * as operations from '../api/generated/sdk.gen';
import { queryClient } from '../api/queryClient';
import { navigationRef } from '../navigation/navigationRef';
import { getQueryOperation } from '../offline/queryCache';
import type { LiveEventKind } from './connectLiveSocket';

type OperationId = keyof typeof operations;

const RANKINGS_OPERATION_ID = 'getRankings' satisfies OperationId;

const ADVENTURE_OPERATION_IDS: OperationId[] = [
  'getAdventure',
  'listAdventures',
  'listUserAdventures',
];

const OPERATION_IDS_BY_KIND: Partial<Record<LiveEventKind, OperationId[]>> = {
  adventures_changed: ADVENTURE_OPERATION_IDS,
  follows_changed: [
    'getCurrentUser',
    'getRankings',
    'getUserProfile',
    'listBlockedUsers',
    'listFollowers',
    'listFollowing',
  ],
  moderation_changed: [
    ...ADVENTURE_OPERATION_IDS,
    'getCollection',
    'getCollectionBySlug',
    'getFramie',
    'listCollections',
    // Its response also replaces the viewport in the device's framie cache.
    'listFramies',
    'listHiddenTargets',
    'listOwnFramies',
    'listReportedTargets',
    'listUserCollections',
    'searchAdventures',
    'searchCollections',
    'searchFramies',
  ],
  points_changed: ['getCurrentUser', 'getRankings', 'getUserProfile', 'listPointEvents'],
  rankings_changed: ['getRankings'],
};

const LIVE_OPERATION_IDS = Object.values(OPERATION_IDS_BY_KIND).flat();

function hasOperation(query: Query, operationIds: OperationId[]): boolean {
  return operationIds.some((operationId) => operationId === getQueryOperation(query));
}

/** Rankings change with every user's points, and their tab stays mounted while it is hidden. */
function isDeferred(query: Query): boolean {
  return (
    hasOperation(query, [RANKINGS_OPERATION_ID]) &&
    navigationRef.getCurrentRoute()?.name !== 'Search'
  );
}

function invalidateQueries(predicate: (query: Query) => boolean): void {
  void queryClient.invalidateQueries({
    predicate: (query) => predicate(query) && isDeferred(query),
    refetchType: 'none',
  });
  void queryClient.invalidateQueries({
    predicate: (query) => predicate(query) && !isDeferred(query),
  });
}

export function invalidateEventQueries(kind: LiveEventKind): void {
  invalidateQueries((query) => hasOperation(query, OPERATION_IDS_BY_KIND[kind] ?? []));
}

/** Invalidates whatever an event could have changed while no socket was subscribed. */
export function invalidateQueriesLoadedBefore(timeMs: number): void {
  invalidateQueries(
    (query) =>
      hasOperation(query, LIVE_OPERATION_IDS) &&
      query.state.fetchStatus === 'idle' &&
      query.state.dataUpdatedAt < timeMs,
  );
}

/** Call after each navigation: it loads the rankings that changed while they were hidden. */
export function refetchDeferredQueries(): void {
  void queryClient.refetchQueries(
    {
      queryKey: [{ _id: RANKINGS_OPERATION_ID }],
      type: 'active',
      predicate: (query) => query.state.isInvalidated && !isDeferred(query),
    },
    { cancelRefetch: false },
  );
}
