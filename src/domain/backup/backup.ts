import { sumBy } from 'es-toolkit';

import { getFirstDate, type IsoDate, type IsoInstant } from '../calendar/dates';
import { parsePeriodLabel, type PeriodLabel } from '../calendar/periods';
import type { Party } from '../parties/party';
import type { Reminder } from '../reminders/reminder';
import type { Extension } from '../returns/extensions';
import type { GstReturnType } from '../returns/return-types';
import type { Settings } from '../settings';
import { resolveDueDate, type ReturnKey, type Task } from '../tasks/task';

export const BACKUP_FORMAT = 'gst-compliance-tracker-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_FILE_NAME_PREFIX = 'gst-tracker-backup';
export const MAX_BACKUP_MEGABYTE_COUNT = 200;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1024 * 1024;

/** The settings that describe one installation. A backup holds every other setting. */
export const DEVICE_SETTING_NAMES = [
  'hasCompletedOnboarding',
  'lastGenerationMonth',
  'lastPruneDate',
  'lastExportedAt',
  'firstUnexportedChangeAt',
  'backupPromptDismissedAt',
] as const;

export type BackupSettings = Omit<Settings, (typeof DEVICE_SETTING_NAMES)[number]>;

/** The fields of a task that have a default value. */
export type TaskDetails = Omit<
  Task,
  keyof ReturnKey | 'id' | 'partyId' | 'periodStart' | 'statutoryDueDate' | 'dueDate' | 'createdAt'
>;

/** The required fields are positional: their names would add 50 MB to a backup of 10,000 parties. */
export type BackupTask = [
  returnType: GstReturnType,
  periodLabel: PeriodLabel,
  statutoryDueDate: IsoDate,
  createdAt: IsoInstant,
  nonDefaultDetails: Partial<TaskDetails>,
];

export type BackupParty = Party & { tasks: BackupTask[] };

/** `task` identifies a task of the reminder's party, because a backup holds no task ids. */
export type BackupReminder = Omit<Reminder, 'taskId'> & { task: ReturnKey | null };

export type Backup = {
  format: typeof BACKUP_FORMAT;
  formatVersion: number;
  exportedAt: IsoInstant;
  settings: BackupSettings;
  extensions: Extension[];
  reminders: BackupReminder[];
  parties: BackupParty[];
};

export type RecordCounts = {
  partyCount: number;
  doneTaskCount: number;
  reminderCount: number;
  extensionCount: number;
};

export function hasRecords(recordCounts: RecordCounts): boolean {
  return Object.values(recordCounts).some((count) => count > 0);
}

function countDoneTasks({ tasks }: BackupParty): number {
  return tasks.filter(([, , , , details]) => details.status === 'DONE').length;
}

export function countBackupRecords({ parties, reminders, extensions }: Backup): RecordCounts {
  return {
    partyCount: parties.length,
    doneTaskCount: sumBy(parties, countDoneTasks),
    reminderCount: reminders.length,
    extensionCount: extensions.length,
  };
}

export function getPeriodStart([, periodLabel]: BackupTask): IsoDate {
  return getFirstDate(parsePeriodLabel(periodLabel).startMonth);
}

export function getDueDate([, , statutoryDueDate, , details]: BackupTask): IsoDate {
  const { extendedDueDate = null, editedDueDate = null } = details;
  return resolveDueDate({ statutoryDueDate, extendedDueDate, editedDueDate });
}
