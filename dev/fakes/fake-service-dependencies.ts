import type { ServiceDependencies } from '../../src/ports/dependencies';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store';
import { createFakeLinkOpener, type FakeLinkOpener } from './fake-link-opener';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fake-notification-scheduler';
import {
  createFakeNotificationSettings,
  type FakeNotificationSettings,
} from './fake-notification-settings';
import { createInMemorySqlite, type InMemorySqlite } from './in-memory-sqlite';

export type FakeServiceDependencies = ServiceDependencies & {
  sqlite: InMemorySqlite;
  clock: FakeClock;
  fileStore: FakeFileStore;
  linkOpener: FakeLinkOpener;
  notificationScheduler: FakeNotificationScheduler;
  notificationSettings: FakeNotificationSettings;
};

/** Imports nothing from React Native, so Node scripts can use it. */
export async function createFakeServiceDependencies(now: string): Promise<FakeServiceDependencies> {
  const sqlite = await createInMemorySqlite();
  const clock = createFakeClock(now);
  const notificationSettings = createFakeNotificationSettings();
  return {
    sqlite,
    openSqliteConnection: () => sqlite,
    clock,
    generateId: () => crypto.randomUUID(),
    fileStore: createFakeFileStore(),
    linkOpener: createFakeLinkOpener(),
    notificationScheduler: createFakeNotificationScheduler(clock, notificationSettings),
    notificationSettings,
  };
}
