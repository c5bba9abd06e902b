import { replaceAllRows } from '../../database/backup-queries';
import { updateSettings } from '../../database/settings-queries';
import type { Backup } from '../../domain/backup/backup';
import type { ExportStatus } from '../../domain/backup/export-status';
import { getEarlierDate, toIsoDate, toIsoMonth } from '../../domain/calendar/dates';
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
  const today = getToday(context);
  // The backup already holds every task that was due before its export.
  const renewalStartDate = getEarlierDate(toIsoDate(backup.exportedAt), today);
  database.transaction(() => {
    replaceAllRows(database, backup);
    insertMissingTasks(context, backup.parties, renewalStartDate);
    updateSettings(database, { ...exportStatus, lastGenerationMonth: toIsoMonth(today) });
  });
  await resetNotifications(context);
}
