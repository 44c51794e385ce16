import { createFakeServices } from '../../dev/fakes';
import { migrateDatabase } from './migrations';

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
