import type { ServiceDependencies } from '../../src/ports/dependencies';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store';
import { createFakeLinkOpener, type FakeLinkOpener } from './fake-link-opener';
import { createInMemorySqlite, type InMemorySqlite } from './in-memory-sqlite';

export type FakeServiceDependencies = ServiceDependencies & {
  sqlite: InMemorySqlite;
  clock: FakeClock;
  fileStore: FakeFileStore;
  linkOpener: FakeLinkOpener;
};

/** Imports nothing from React Native, so Node scripts can use it. */
export async function createFakeServiceDependencies(now: string): Promise<FakeServiceDependencies> {
  const sqlite = await createInMemorySqlite();
  return {
    sqlite,
    openSqliteConnection: () => sqlite,
    clock: createFakeClock(now),
    generateId: () => crypto.randomUUID(),
    fileStore: createFakeFileStore(),
    linkOpener: createFakeLinkOpener(),
  };
}
