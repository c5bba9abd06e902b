import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteConnection } from '../ports/sqlite-connection';
import { createDatabase, type Database } from './database';
import migrations from './migrations/migrations';
import { insertDefaultSettings } from './settings-queries';

const BUSY_TIMEOUT_MS = 5000;

export class NewerDatabaseError extends Error {
  constructor(appliedMigrationCount: number) {
    super(
      `Database is newer than the app: appliedMigrationCount=${appliedMigrationCount}, ` +
        `knownMigrationCount=${migrations.journal.entries.length}`,
    );
  }
}

function countAppliedMigrations(connection: SqliteConnection): number {
  const columns = connection.selectRows('pragma table_info(__drizzle_migrations)', []);
  if (columns.length === 0) return 0;
  return connection.selectRows('select created_at from __drizzle_migrations', []).length;
}

/** Configures and migrates the database. Throws `NewerDatabaseError` without changing any data. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  connection.selectRows('pragma journal_mode = wal', []);
  connection.selectRows(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`, []);

  const appliedMigrationCount = countAppliedMigrations(connection);
  if (appliedMigrationCount > migrations.journal.entries.length) {
    throw new NewerDatabaseError(appliedMigrationCount);
  }

  // With foreign keys on, a migration that rebuilds a parent table deletes its child rows.
  connection.runStatement('pragma foreign_keys = off', []);
  const database = createDatabase(connection);
  if (appliedMigrationCount < migrations.journal.entries.length) {
    await migrate(database, migrations);
    const violations = connection.selectRows('pragma foreign_key_check', []);
    if (violations.length > 0) {
      throw new Error(`Migration violated foreign keys: violationCount=${violations.length}`);
    }
  }
  connection.runStatement('pragma foreign_keys = on', []);

  insertDefaultSettings(database);
  return database;
}
