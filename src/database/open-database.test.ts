import { createInMemorySqlite } from '../../dev/fakes/in-memory-sqlite';
import { NewerDatabaseError, openDatabase } from './open-database';
import { selectSettings, updateSettings } from './settings-queries';

describe('openDatabase', () => {
  it('runs the pragmas in the order that makes a migration safe', async () => {
    const sqlite = await createInMemorySqlite();
    const statements = [];
    sqlite.onStatement = (sql) => statements.push(sql);

    await openDatabase(sqlite);

    expect(statements.filter((sql) => /^(pragma (?!table_info)|COMMIT)/.test(sql))).toEqual([
      'pragma journal_mode = wal',
      'pragma busy_timeout = 5000',
      'pragma foreign_keys = off',
      'COMMIT',
      'pragma foreign_key_check',
      'pragma foreign_keys = on',
    ]);
  });

  it('keeps the settings of an existing database', async () => {
    const sqlite = await createInMemorySqlite();
    updateSettings(await openDatabase(sqlite), { autoPrune: true });

    const reopenedDatabase = await openDatabase(sqlite);

    expect(selectSettings(reopenedDatabase).autoPrune).toBe(true);
  });

  it('rejects a database with an unknown migration', async () => {
    const sqlite = await createInMemorySqlite();
    await openDatabase(sqlite);
    sqlite.runStatement("insert into __drizzle_migrations (hash, created_at) values ('', 1)", []);

    await expect(openDatabase(sqlite)).rejects.toThrow(NewerDatabaseError);
  });
});
