import type { Query } from '@tanstack/react-query';

import type * as operations from '../api/generated/sdk.gen';
import { queryClient } from '../api/queryClient';
import { getQueryOperation } from '../offline/queryCache';
import type { LiveEventKind } from './connectLiveSocket';

type OperationId = keyof typeof operations;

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

export function invalidateEventQueries(kind: LiveEventKind): void {
  const operationIds = OPERATION_IDS_BY_KIND[kind] ?? [];
  void queryClient.invalidateQueries({ predicate: (query) => hasOperation(query, operationIds) });
}

/** Invalidates whatever an event could have changed while no socket was subscribed. */
export function invalidateQueriesLoadedBefore(timeMs: number): void {
  void queryClient.invalidateQueries({
    fetchStatus: 'idle',
    predicate: (query) =>
      hasOperation(query, LIVE_OPERATION_IDS) && query.state.dataUpdatedAt < timeMs,
  });
}
