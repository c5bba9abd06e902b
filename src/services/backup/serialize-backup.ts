import { omit, sumBy } from 'es-toolkit';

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

/** Serializes the non-empty `object` without its closing brace, so that a property can follow. */
function stringifyOpenObject(object: object): string {
  return JSON.stringify(object).slice(0, -1);
}

function listJsonFragments(context: ServiceContext): string[] {
  const { database } = context;
  const envelope: Omit<Backup, 'parties'> = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: getCurrentInstant(context),
    settings: omit(selectSettings(database), DEVICE_SETTING_NAMES),
    extensions: selectExtensions(database),
    reminders: selectBackupReminders(database),
  };
  const partyFragments = selectPartiesWithTasksJson(database).flatMap(
    ({ party, tasksJson }, index) => [
      `${index === 0 ? '' : ','}\n${stringifyOpenObject(party)},"tasks":`,
      tasksJson,
      '}',
    ],
  );
  return [`${stringifyOpenObject(envelope)},"parties":[`, ...partyFragments, '\n]}\n'];
}

/** Joining the fragments first would double the memory: one Hindi name makes the string UTF-16. */
function encodeFragments(fragments: string[]): Uint8Array<ArrayBuffer> {
  const encoder = new TextEncoder();
  const encodedFragments = fragments.map((fragment) => encoder.encode(fragment));
  const bytes = new Uint8Array(sumBy(encodedFragments, (fragment) => fragment.length));
  let offset = 0;
  for (const fragment of encodedFragments) {
    bytes.set(fragment, offset);
    offset += fragment.length;
  }
  return bytes;
}

/** Returns all data as a `Backup` in UTF-8 JSON, without loading any task row into JavaScript. */
export function serializeBackup(context: ServiceContext): Uint8Array<ArrayBuffer> {
  return encodeFragments(context.database.transaction(() => listJsonFragments(context)));
}
