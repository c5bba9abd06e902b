import { resetDatabase, vacuumDatabase } from '../database/backup-queries';
import { deleteAllSnapshots } from './backup/snapshots';
import { resetNotifications } from './notifications/reset-notifications';
import type { ServiceContext } from './service-context';

/** Deletes the records, settings, snapshots, notifications and cached files. Idempotent. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, fileStore } = context;
  fileStore.deleteCachedFiles();
  deleteAllSnapshots(context);
  // Deleting rows needs free storage for the write-ahead log, so the files are deleted first.
  database.transaction(() => resetDatabase(database));
  await resetNotifications(context);
  vacuumDatabase(database);
}
