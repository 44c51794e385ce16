import { openDatabaseSync } from 'expo-sqlite';

import type { Database, SqlValue } from '../storage';

export function openDatabase(): Database {
  const connection = openDatabaseSync('framewalk.db');
  connection.execSync('PRAGMA journal_mode = WAL');

  return {
    executeScript: (sql) => connection.execSync(sql),
    execute(sql, parameters = []) {
      connection.runSync(sql, parameters);
    },
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllSync<Row>(sql, parameters),
    runTransaction: (task) => connection.withTransactionSync(task),
  };
}
