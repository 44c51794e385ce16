import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlValue } from '../../src/services/storage';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class FakeDatabase implements Database {
  constructor(
    private readonly sqlite: SqlJsDatabase,
    private readonly onWrite: () => void = () => {},
  ) {}

  executeScript(sql: string): void {
    this.sqlite.exec(sql);
    this.onWrite();
  }

  execute(sql: string, parameters: SqlValue[] = []): void {
    this.sqlite.run(sql, parameters);
    this.onWrite();
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = this.sqlite.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
      if (/\bRETURNING\b/i.test(sql)) {
        this.onWrite();
      }
    }
  }

  runTransaction(task: () => void): void {
    this.sqlite.exec('BEGIN');
    try {
      task();
      this.sqlite.exec('COMMIT');
    } catch (error) {
      this.sqlite.exec('ROLLBACK');
      throw error;
    }
  }
}
