import type { Query } from '@tanstack/react-query';

import { getOperationId, invalidateOperations, type OperationId } from '../api/operations';
import { queryClient } from '../api/queryClient';
import type { LiveEventKind } from './connectLiveSocket';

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
    'getMatch',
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

function isLiveQuery(query: Query): boolean {
  return LIVE_OPERATION_IDS.some((operationId) => operationId === getOperationId(query));
}

export function invalidateEventQueries(kind: LiveEventKind): void {
  void invalidateOperations(OPERATION_IDS_BY_KIND[kind] ?? []);
}

/** Invalidates whatever an event could have changed while no socket was subscribed. */
export function invalidateQueriesLoadedBefore(timeMs: number): void {
  void queryClient.invalidateQueries({
    fetchStatus: 'idle',
    predicate: (query) => isLiveQuery(query) && query.state.dataUpdatedAt < timeMs,
  });
}
