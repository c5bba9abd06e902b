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
import { PAGE_ROW_COUNT } from '../../domain/page-range';
import { getCurrentInstant, type ServiceContext } from '../service-context';

const PARTY_SEPARATOR = ',\n';

/** Serializes the non-empty `object` without its closing brace, so that a property can follow. */
function stringifyOpenObject(object: object): string {
  return JSON.stringify(object).slice(0, -1);
}

/** Returns the JSON that precedes the first party. */
function stringifyEnvelope(context: ServiceContext): string {
  const { database } = context;
  const envelope: Omit<Backup, 'parties'> = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: getCurrentInstant(context),
    settings: omit(selectSettings(database), DEVICE_SETTING_NAMES),
    extensions: selectExtensions(database),
    reminders: selectBackupReminders(database),
  };
  return `${stringifyOpenObject(envelope)},"parties":[\n`;
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Encodes one page at a time, so that the JSON strings of all parties are never in memory at once. */
function encodePartyPages({ database }: ServiceContext): Uint8Array[] {
  const pages: Uint8Array[] = [];
  for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
    const lines = selectPartiesWithTasksJson(database, { offset, limit: PAGE_ROW_COUNT }).map(
      ({ party, tasksJson }) => `${stringifyOpenObject(party)},"tasks":${tasksJson}}`,
    );
    if (lines.length === 0) return pages;
    pages.push(encodeText((offset === 0 ? '' : PARTY_SEPARATOR) + lines.join(PARTY_SEPARATOR)));
  }
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns all data as a `Backup` in UTF-8 JSON, without loading any task row into JavaScript. */
export function serializeBackup(context: ServiceContext): Uint8Array<ArrayBuffer> {
  const chunks = context.database.transaction(() => [
    encodeText(stringifyEnvelope(context)),
    ...encodePartyPages(context),
    encodeText('\n]}\n'),
  ]);
  return concatenateBytes(chunks);
}
