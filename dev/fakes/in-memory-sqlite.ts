import { noop, once } from 'es-toolkit';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqliteConnection } from '../../src/ports/sqlite-connection';

export type InMemorySqlite = SqliteConnection & {
  /** Runs before each statement. Replace it with a function that throws to inject a failure. */
  onStatement: (sql: string) => void;
  /** Makes every later insert, update and delete throw, as a full disk does. */
  failWrites: () => void;
};

const loadSqlJs = once(() => initSqlJs());

/** Real SQLite compiled to WebAssembly. The data survives `close`, as a file's would. */
export async function createInMemorySqlite(): Promise<InMemorySqlite> {
  const { Database } = await loadSqlJs();
  const database = new Database();
  const sqlite: InMemorySqlite = {
    onStatement: noop,
    close: noop,
    failWrites() {
      sqlite.onStatement = (sql): void => {
        if (/\b(insert|update|delete)\b/.test(sql)) throw new Error('database or disk is full');
      };
    },
    runStatement(sql, parameters) {
      sqlite.selectRows(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    selectRows(sql, parameters) {
      sqlite.onStatement(sql);
      return database.exec(sql, parameters)[0]?.values ?? [];
    },
  };
  return sqlite;
}
