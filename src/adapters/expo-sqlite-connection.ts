import { openDatabaseSync } from 'expo-sqlite';

import type { SqliteConnection } from '../ports/sqlite-connection';

const DATABASE_FILE_NAME = 'gst-tracker.db';

/**
 * expo-sqlite shares one reference-counted native connection among the callers in a process, so the
 * background job's `close` leaves the app's connection open.
 */
export function openExpoSqliteConnection(): SqliteConnection {
  const database = openDatabaseSync(DATABASE_FILE_NAME);
  return {
    runStatement: (sql, parameters) => database.runSync(sql, parameters),
    selectRows: (sql, parameters) => {
      const statement = database.prepareSync(sql);
      try {
        return statement.executeForRawResultSync(parameters).getAllSync();
      } finally {
        statement.finalizeSync();
      }
    },
    close: () => database.closeSync(),
  };
}
