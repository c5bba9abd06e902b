import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../ports/sqlite-connection';

/** Omits `all` and `get` for raw SQL, which need named columns; use `select` or `values`. */
export type Database = Omit<ExpoSQLiteDatabase, 'all' | 'get'>;

/**
 * Drizzle's Expo driver never finalizes the statements that it prepares. This client defers
 * preparation to `connection`, which finalizes each statement after executing it.
 */
export function createDatabase(connection: SqliteConnection): ExpoSQLiteDatabase {
  const client = {
    prepareSync: (sql: string): object => ({
      executeSync: (parameters: SqlValue[]) => connection.runStatement(sql, parameters),
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: (): unknown[][] => connection.selectRows(sql, parameters),
      }),
    }),
  };
  return drizzle(client as SQLiteDatabase, { casing: 'snake_case' });
}
