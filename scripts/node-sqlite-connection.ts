import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection } from '../src/ports/sqlite-connection';

export function openNodeSqliteConnection(filePath: string): SqliteConnection {
  const database = new DatabaseSync(filePath, { returnArrays: true });
  // expo-sqlite compiles SQLite with this default.
  database.exec('pragma temp_store = memory');
  return {
    runStatement: (sql, parameters) => ({
      changes: Number(database.prepare(sql).run(...parameters).changes),
    }),
    // The typings of `all` ignore `returnArrays`.
    selectRows: (sql, parameters) =>
      database.prepare(sql).all(...parameters) as unknown as unknown[][],
    close: () => database.close(),
  };
}
