import type { Database, SqlExecutor } from '../../services/storage';

export interface DownloadRow {
  adventureId: string;
  /** Identifies the content of the last finished download. Null until one finishes. */
  completedSignature: string | null;
}

export function selectDownloads(database: SqlExecutor): DownloadRow[] {
  return database.selectRows(
    'SELECT adventure_id AS adventureId, completed_signature AS completedSignature FROM adventure_download',
  );
}

export function saveDownload(database: SqlExecutor, row: DownloadRow): void {
  database.execute(
    'INSERT OR REPLACE INTO adventure_download (adventure_id, completed_signature) VALUES (?, ?)',
    [row.adventureId, row.completedSignature],
  );
}

export function deleteDownload(database: Database, adventureId: string): void {
  database.runTransaction(() => {
    database.execute('DELETE FROM download_resource WHERE adventure_id = ?', [adventureId]);
    database.execute('DELETE FROM adventure_download WHERE adventure_id = ?', [adventureId]);
  });
}

/** `resourceKey` is a query hash, a media path or a map pack's name. The caches never evict it. */
export function addResource(database: SqlExecutor, adventureId: string, resourceKey: string): void {
  database.execute(
    'INSERT OR IGNORE INTO download_resource (adventure_id, resource_key) VALUES (?, ?)',
    [adventureId, resourceKey],
  );
}

export function hasResource(database: SqlExecutor, resourceKey: string): boolean {
  const sql = 'SELECT 1 FROM download_resource WHERE resource_key = ?';
  return database.selectRows(sql, [resourceKey]).length > 0;
}
