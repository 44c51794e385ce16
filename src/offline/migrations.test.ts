import { createFakeServices } from '../../dev/fakes';
import { createFramieSummary } from '../../dev/testing/framieFactories';
import { findCachedFramie } from './framieCache';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { selectUploads } from './uploads/uploadTable';

const CREATE_TABLE = "CREATE TABLE note (text TEXT); INSERT INTO note VALUES ('kept');";
const ADD_COLUMN = 'ALTER TABLE note ADD COLUMN rank INTEGER DEFAULT 1;';

test('runs only the newer migrations and keeps the rows', async () => {
  const { database } = await createFakeServices();
  migrateDatabase(database, [CREATE_TABLE]);

  migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(database.selectRows('SELECT * FROM note')).toEqual([{ text: 'kept', rank: 1 }]);
});

test('rolls a failed migration back, so that it can run again', async () => {
  const { database } = await createFakeServices();
  expect(() => migrateDatabase(database, [CREATE_TABLE, `${ADD_COLUMN} INVALID;`])).toThrow();

  migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

describe('from schema version 1', () => {
  async function upgradeWithRow(insertSql: string, parameters: string[] = []) {
    const { database } = await createFakeServices();
    migrateDatabase(database, MIGRATIONS.slice(0, 1));
    database.execute(insertSql, parameters);
    migrateDatabase(database);
    return database;
  }

  test('keeps a queued photo', async () => {
    const database = await upgradeWithRow(
      `INSERT INTO pending_upload VALUES (1, 'upload', 'ada', 'framieCover', 'mill', 'Old mill',
         'null', 'file:///cache/a.jpg', 'photos/upload.jpg', NULL, 'pending', 2, 'timeout', 1000)`,
    );

    expect(selectUploads(database, 'ada')).toMatchObject([
      { id: 'upload', fileName: 'photos/upload.jpg', status: 'pending', attempts: 2 },
    ]);
  });

  test('keeps a cached framie', async () => {
    const framie = createFramieSummary({ id: 'mill' });

    const database = await upgradeWithRow(
      "INSERT INTO cached_framie VALUES ('mill', 'art', 10, 20, 0, 1000, ?)",
      [JSON.stringify(framie)],
    );

    expect(findCachedFramie(database, 'mill')).toEqual(framie);
  });
});
