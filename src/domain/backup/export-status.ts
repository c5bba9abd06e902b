import { countDaysBetween, toIsoDate, type IsoDate, type IsoInstant } from '../calendar/dates';
import { formatDaysAgo } from '../formatting/date-formats';
import type { Settings } from '../settings';

const BACKUP_PROMPT_DELAY_DAY_COUNT = 30;

export type ExportStatus = Pick<Settings, 'lastExportedAt' | 'firstUnexportedChangeAt'>;

function hasPromptDelayElapsed(startedAt: IsoInstant, today: IsoDate): boolean {
  return countDaysBetween(toIsoDate(startedAt), today) >= BACKUP_PROMPT_DELAY_DAY_COUNT;
}

/** The prompt is due 30 days after the oldest unexported change, and 30 days after a dismissal. */
export function isBackupPromptDue(
  settings: Pick<Settings, 'firstUnexportedChangeAt' | 'backupPromptDismissedAt'>,
  today: IsoDate,
): boolean {
  const { firstUnexportedChangeAt, backupPromptDismissedAt } = settings;
  if (firstUnexportedChangeAt === null) return false;
  return (
    hasPromptDelayElapsed(firstUnexportedChangeAt, today) &&
    (backupPromptDismissedAt === null || hasPromptDelayElapsed(backupPromptDismissedAt, today))
  );
}

export function formatLastExport(lastExportedAt: IsoInstant | null, today: IsoDate): string {
  if (lastExportedAt === null) return 'Not exported yet';
  return `Last exported ${formatDaysAgo(toIsoDate(lastExportedAt), today)}`;
}
