import { insertBackup, resetDatabase } from '../../database/backup-queries';
import { updateSettings } from '../../database/settings-queries';
import type { Backup } from '../../domain/backup/backup';
import type { ExportStatus } from '../../domain/backup/export-status';
import { toIsoMonth } from '../../domain/calendar/dates';
import { resetNotifications } from '../notifications/reset-notifications';
import { getToday, type ServiceContext } from '../service-context';
import { insertMissingTasks } from '../tasks/sync-tasks';

/** Replaces all data with `backup` and extends its tasks to the rolling year, in one transaction. */
export async function replaceAllData(
  context: ServiceContext,
  backup: Backup,
  exportStatus: ExportStatus,
): Promise<void> {
  const { database } = context;
  database.transaction(() => {
    resetDatabase(database);
    insertBackup(database, backup);
    insertMissingTasks(context, backup.parties);
    updateSettings(database, {
      ...exportStatus,
      lastGenerationMonth: toIsoMonth(getToday(context)),
    });
  });
  await resetNotifications(context);
}
