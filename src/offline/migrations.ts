import type { Database } from '../services/storage';

/** Index `n` upgrades schema version `n`. Never edit a released entry; append a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE pending_upload (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    framie_id TEXT NOT NULL,
    title TEXT NOT NULL,
    payload TEXT NOT NULL,
    source_uri TEXT NOT NULL,
    file_name TEXT NOT NULL,
    media_path TEXT,
    status TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    error_code TEXT,
    created_at_ms INTEGER NOT NULL
  );

  CREATE TABLE pending_completion (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    adventure_id TEXT NOT NULL,
    rewards TEXT NOT NULL
  );

  CREATE TABLE cached_query (
    hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX ix_cached_query_updated_at ON cached_query (updated_at_ms);

  CREATE TABLE cached_framie (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    match_count INTEGER NOT NULL,
    viewed_at_ms INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX ix_cached_framie_position ON cached_framie (lat, lng);
  CREATE INDEX ix_cached_framie_viewed_at ON cached_framie (viewed_at_ms);

  CREATE TABLE viewed_area (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    zoom REAL NOT NULL
  );

  CREATE TABLE stored_media (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    path TEXT NOT NULL UNIQUE,
    file_name TEXT NOT NULL,
    origin TEXT NOT NULL
  );

  CREATE TABLE adventure_download (
    adventure_id TEXT PRIMARY KEY,
    completed_signature TEXT
  );

  CREATE TABLE download_resource (
    adventure_id TEXT NOT NULL,
    resource_key TEXT NOT NULL,
    PRIMARY KEY (resource_key, adventure_id)
  );
  `,
  `
  CREATE TABLE pending_account_deletion (user_id TEXT PRIMARY KEY);

  DROP INDEX ix_cached_query_updated_at;
  DROP INDEX ix_cached_framie_viewed_at;
  ALTER TABLE cached_framie DROP COLUMN viewed_at_ms;
  `,
];

/** Each migration commits with its version number, so an interrupted upgrade resumes cleanly. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): void {
  const [row] = database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  migrations.slice(currentVersion).forEach((sql, index) => {
    database.runTransaction(() => {
      database.executeScript(sql);
      database.executeScript(`PRAGMA user_version = ${currentVersion + index + 1}`);
    });
  });
}
