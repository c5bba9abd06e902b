import { omit } from 'es-toolkit';

import { selectBackupReminders, selectPartiesWithTasksJson } from '../../database/backup-queries';
import { selectExtensions } from '../../database/extension-queries';
import { selectSettings } from '../../database/settings-queries';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  DEVICE_SETTING_NAMES,
  type Backup,
} from '../../domain/backup/backup';
import { getCurrentInstant, type ServiceContext } from '../service-context';

/** Serializes the non-empty `object` with one more property, whose value is already JSON. */
function stringifyWithProperty(object: object, propertyName: string, valueJson: string): string {
  return `${JSON.stringify(object).slice(0, -1)},"${propertyName}":${valueJson}}`;
}

function buildBackupJson(context: ServiceContext): string {
  const { database } = context;
  const envelope: Omit<Backup, 'parties'> = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: getCurrentInstant(context),
    settings: omit(selectSettings(database), DEVICE_SETTING_NAMES),
    extensions: selectExtensions(database),
    reminders: selectBackupReminders(database),
  };
  const partyLines = selectPartiesWithTasksJson(database).map(({ party, tasksJson }) =>
    stringifyWithProperty(party, 'tasks', tasksJson),
  );
  return stringifyWithProperty(envelope, 'parties', `[\n${partyLines.join(',\n')}\n]`);
}

/** Returns all data as a `Backup` in UTF-8 JSON, without loading any task row into JavaScript. */
export function serializeBackup(context: ServiceContext): Uint8Array {
  return new TextEncoder().encode(context.database.transaction(() => buildBackupJson(context)));
}
