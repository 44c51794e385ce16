import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function openMockedDatabase() {
  const connection = {
    execSync: jest.fn(),
    getAllSync: jest.fn(),
    runSync: jest.fn(),
    withTransactionSync: jest.fn(),
  } satisfies Partial<SQLiteDatabase>;
  jest.mocked(openDatabaseSync).mockReturnValue(connection as never);
  return { connection, database: openDatabase() };
}

test('runs a script without parameters', () => {
  const { connection, database } = openMockedDatabase();

  database.executeScript('CREATE TABLE a (id); CREATE TABLE b (id)');

  expect(connection.execSync).toHaveBeenLastCalledWith('CREATE TABLE a (id); CREATE TABLE b (id)');
});

test('binds the parameters of a statement', () => {
  const { connection, database } = openMockedDatabase();

  database.execute('INSERT INTO a VALUES (?, ?)', [1, null]);

  expect(connection.runSync).toHaveBeenCalledWith('INSERT INTO a VALUES (?, ?)', [1, null]);
});

test('returns the selected rows', () => {
  const { connection, database } = openMockedDatabase();
  connection.getAllSync.mockReturnValue([{ id: 1 }]);

  expect(database.selectRows('SELECT id FROM a')).toEqual([{ id: 1 }]);
});

test('runs a task in a transaction', () => {
  const { connection, database } = openMockedDatabase();
  const task = jest.fn();

  database.runTransaction(task);

  expect(connection.withTransactionSync).toHaveBeenCalledWith(task);
});
