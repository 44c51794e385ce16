import type { SqlExecutor } from '../../services/storage';
import type { PendingUpload } from './types';

type UploadRow = Omit<PendingUpload, 'payload'> & { payload: string };

export function insertUpload(database: SqlExecutor, upload: PendingUpload): void {
  database.execute(
    `INSERT INTO pending_upload (
       id, user_id, kind, framie_id, title, payload, source_uri, file_name, status, attempts,
       created_at_ms
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      upload.id,
      upload.userId,
      upload.kind,
      upload.framieId,
      upload.title,
      JSON.stringify(upload.payload),
      upload.sourceUri,
      upload.fileName,
      upload.status,
      upload.attempts,
      upload.createdAtMs,
    ],
  );
}

/** Oldest first. */
export function selectUploads(database: SqlExecutor, userId: string): PendingUpload[] {
  const rows = database.selectRows<UploadRow>(
    `SELECT id, user_id AS userId, kind, framie_id AS framieId, title, payload,
            source_uri AS sourceUri, file_name AS fileName, media_path AS mediaPath, status,
            attempts, error_code AS errorCode, created_at_ms AS createdAtMs
     FROM pending_upload WHERE user_id = ? ORDER BY sequence`,
    [userId],
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}

export function updateUploadStatus(
  database: SqlExecutor,
  id: string,
  { status, attempts, errorCode }: Pick<PendingUpload, 'status' | 'attempts' | 'errorCode'>,
): void {
  database.execute(
    'UPDATE pending_upload SET status = ?, attempts = ?, error_code = ? WHERE id = ?',
    [status, attempts, errorCode, id],
  );
}

/** Gives the upload all of its attempts. */
export function resetUpload(
  database: SqlExecutor,
  id: string,
  status: 'storing' | 'pending' = 'pending',
): void {
  updateUploadStatus(database, id, { status, attempts: 0, errorCode: null });
}

export function updateMediaPath(database: SqlExecutor, id: string, mediaPath: string | null): void {
  database.execute('UPDATE pending_upload SET media_path = ? WHERE id = ?', [mediaPath, id]);
}

export function deleteUpload(database: SqlExecutor, id: string): void {
  database.execute('DELETE FROM pending_upload WHERE id = ?', [id]);
}
