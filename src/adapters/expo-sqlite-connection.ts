import { openDatabaseSync } from 'expo-sqlite';

import type { SqliteConnection } from '../ports/sqlite-connection';

const DATABASE_FILE_NAME = 'gst-tracker.db';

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
