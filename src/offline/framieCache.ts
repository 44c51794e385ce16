import type { Category, FramieSummary } from '../api/generated';
import type { Bounds, Position } from '../lib/geo';
import { splitBounds } from '../lib/mapBounds';
import type { Database, SqlExecutor, SqlValue } from '../services/storage';

export const MAX_CACHED_FRAMIE_COUNT = 3000;
const MAX_RESULT_COUNT = 200;

export interface Viewport {
  bounds: Bounds;
  /** Null or undefined selects every category. */
  category?: Category | null;
}

export interface ViewedArea {
  center: Position;
  zoom: number;
}

function buildViewportFilter({ bounds, category }: Viewport): [sql: string, SqlValue[]] {
  const boxes = splitBounds(bounds);
  const boxSql = boxes.map(() => 'lng >= ? AND lat >= ? AND lng <= ? AND lat <= ?').join(' OR ');
  return category
    ? [`(${boxSql}) AND category = ?`, [...boxes.flat(), category]]
    : [boxSql, boxes.flat()];
}

function selectFramies(database: SqlExecutor, clauses: string, values: SqlValue[]) {
  return database
    .selectRows<{ data: string }>(`SELECT data FROM cached_framie ${clauses}`, values)
    .map(({ data }): FramieSummary => JSON.parse(data));
}

/** Adds or replaces `framies`, and evicts those that were viewed longest ago. */
export function storeFramies(database: SqlExecutor, framies: FramieSummary[]): void {
  // One statement for all rows: each call blocks the JavaScript thread while the map moves.
  database.execute(
    `INSERT OR REPLACE INTO cached_framie (id, category, lat, lng, match_count, data)
     SELECT value ->> 'id', value ->> 'category', value ->> 'lat', value ->> 'lng',
            value ->> 'matchCount', value
     FROM json_each(?)`,
    [JSON.stringify(framies)],
  );
  // A replaced row gets the highest rowid, which no change of the clock affects.
  database.execute(
    `DELETE FROM cached_framie WHERE rowid IN (
       SELECT rowid FROM cached_framie ORDER BY rowid DESC LIMIT -1 OFFSET ?
     )`,
    [MAX_CACHED_FRAMIE_COUNT],
  );
}

/** An untruncated response lists the whole viewport, so framies that it omits are dropped. */
export function storeViewportFramies(
  database: Database,
  { items, isTruncated, ...viewport }: Viewport & { items: FramieSummary[]; isTruncated: boolean },
): void {
  database.runTransaction(() => {
    if (!isTruncated) {
      const [filterSql, values] = buildViewportFilter(viewport);
      database.execute(`DELETE FROM cached_framie WHERE ${filterSql}`, values);
    }
    storeFramies(database, items);
  });
}

/** The 200 most matched cached framies of a viewport, like the API's list. */
export function selectCachedFramies(database: SqlExecutor, viewport: Viewport): FramieSummary[] {
  const [filterSql, values] = buildViewportFilter(viewport);
  return selectFramies(database, `WHERE ${filterSql} ORDER BY match_count DESC, id LIMIT ?`, [
    ...values,
    MAX_RESULT_COUNT,
  ]);
}

export function findCachedFramie(database: SqlExecutor, framieId: string): FramieSummary | null {
  return selectFramies(database, 'WHERE id = ?', [framieId])[0] ?? null;
}

export function deleteCachedFramie(database: SqlExecutor, framieId: string): void {
  database.execute('DELETE FROM cached_framie WHERE id = ?', [framieId]);
}

export function saveViewedArea(database: SqlExecutor, { center, zoom }: ViewedArea): void {
  database.execute('INSERT OR REPLACE INTO viewed_area (id, lat, lng, zoom) VALUES (1, ?, ?, ?)', [
    center.lat,
    center.lng,
    zoom,
  ]);
}

export function loadViewedArea(database: SqlExecutor): ViewedArea | null {
  const [row] = database.selectRows<Position & { zoom: number }>(
    'SELECT lat, lng, zoom FROM viewed_area',
  );
  return row ? { center: { lat: row.lat, lng: row.lng }, zoom: row.zoom } : null;
}
