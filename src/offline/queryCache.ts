import type { InfiniteData, Query } from '@tanstack/react-query';

import { isNotFoundError } from '../api/ApiError';
import { getOperationId, getOperationKey } from '../api/operations';
import { queryClient } from '../api/queryClient';
import type { SqlExecutor } from '../services/storage';
import type { Unsubscribe } from '../services/subscription';
import { getSession } from '../session/sessionStore';

/** Queries of downloaded adventures are kept in addition. */
export const MAX_QUERY_COUNT = 200;
const MAX_PAGE_COUNT = 10;
const MAX_JSON_LENGTH = 500_000;

/** For a fetch without a screen. By default it would pause while offline or in the background. */
export const FAIL_FAST = { networkMode: 'always', retry: false } as const;

/** Operations that follow typing or panning. Their results would evict everything else. */
const UNSTORED_OPERATION_PATTERN = /^(search|listFramies$|listDuplicateFramies$|getPlaceLabel$)/;

function isStorable(query: Query, operation: string): boolean {
  // The adventure picker has its own list for each framie, and cannot add a stop offline.
  const isPickerList = getOperationKey(query).query?.framieId !== undefined;
  return !isPickerList && !UNSTORED_OPERATION_PATTERN.test(operation);
}

function serializeData(query: Query): string {
  if (!getOperationKey(query)._infinite) {
    return JSON.stringify(query.state.data);
  }
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  return JSON.stringify({
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  });
}

function deleteQuery(database: SqlExecutor, query: Query): void {
  database.execute('DELETE FROM cached_query WHERE hash = ?', [query.queryHash]);
}

function storeQuery(database: SqlExecutor, userId: string, operation: string, query: Query): void {
  const json = serializeData(query);
  // The pins are not paged. The API limits them to 10,000, about 2 MB.
  if (json.length > MAX_JSON_LENGTH && operation !== 'listLogbookPins') {
    deleteQuery(database, query);
    return;
  }
  database.execute(
    `INSERT OR REPLACE INTO cached_query (hash, user_id, operation, updated_at_ms, data)
     VALUES (?, ?, ?, ?, ?)`,
    [query.queryHash, userId, operation, query.state.dataUpdatedAt, json],
  );
  // A replaced row gets the highest rowid, which no change of the clock affects.
  database.execute(
    `DELETE FROM cached_query WHERE hash IN (
       SELECT hash FROM cached_query
       WHERE hash NOT IN (SELECT resource_key FROM download_resource)
       ORDER BY rowid DESC LIMIT -1 OFFSET ?
     )`,
    [MAX_QUERY_COUNT],
  );
}

function restoreQuery(database: SqlExecutor, userId: string, query: Query): void {
  const [row] = database.selectRows<{ data: string; updatedAtMs: number }>(
    'SELECT data, updated_at_ms AS updatedAtMs FROM cached_query WHERE hash = ? AND user_id = ?',
    [query.queryHash, userId],
  );
  if (row && query.state.data === undefined) {
    // An invalidation does not reach a query that is only on disk, so each one counts as stale.
    query.setState({
      status: 'success',
      data: JSON.parse(row.data),
      dataUpdatedAt: row.updatedAtMs,
      isInvalidated: true,
    });
  }
}

/**
 * Stores each query in its own row when it succeeds, and reads that row when the query is next
 * created. Start-up therefore reads nothing, and the first render already has its data.
 */
export function persistQueryCache(database: SqlExecutor): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  return queryCache.subscribe((event) => {
    const query = event.query as Query;
    const userId = getSession()?.user.id;
    const operation = getOperationId(query);
    if (!userId || !operation || !isStorable(query, operation)) {
      return;
    }
    // A query that was cleared at sign-out can still receive its response.
    const action =
      event.type === 'updated' && queryCache.get(query.queryHash) === query && event.action;
    try {
      if (event.type === 'added') {
        restoreQuery(database, userId, query);
      } else if (action && action.type === 'success') {
        storeQuery(database, userId, operation, query);
      } else if (action && action.type === 'error' && isNotFoundError(action.error)) {
        deleteQuery(database, query);
      }
    } catch (error) {
      // A full disk must not fail the query itself.
      console.warn(`Cannot access the stored query of operation=${operation}`, error);
    }
  });
}

/** The `id` of each stored result of `operation` that contains `searchedId`. */
export function listCachedIdsContaining(
  database: SqlExecutor,
  operation: string,
  searchedId: string,
): string[] {
  const rows = database.selectRows<{ id: string }>(
    `SELECT data ->> 'id' AS id FROM cached_query WHERE operation = ? AND instr(data, ?) > 0`,
    [operation, searchedId],
  );
  return rows.map(({ id }) => id);
}
