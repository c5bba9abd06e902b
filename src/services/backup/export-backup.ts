import dayjs from 'dayjs';

import { BACKUP_FILE_NAME_PREFIX, MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/backup';
import type { OutputFile } from '../../ports/file-store';
import { getCurrentInstant, type ServiceContext } from '../service-context';
import { saveSettings } from '../settings';
import { serializeBackup } from './serialize-backup';

/** The app exports no file that it would refuse to import. */
export class BackupTooLargeError extends Error {
  constructor(byteCount: number) {
    super(`Backup exceeds the limit: byteCount=${byteCount}, limit=${MAX_BACKUP_BYTE_COUNT}`);
  }
}

function buildBackupFile(context: ServiceContext): OutputFile {
  const content = serializeBackup(context);
  if (content.length > MAX_BACKUP_BYTE_COUNT) throw new BackupTooLargeError(content.length);

  // The time makes the name unique, because iOS refuses to create a file whose name exists.
  const timestamp = dayjs(context.clock.getNow()).format('YYYY-MM-DD-HHmmss');
  return {
    name: `${BACKUP_FILE_NAME_PREFIX}-${timestamp}.json`,
    mimeType: 'application/json',
    content,
  };
}

export function recordExport(context: ServiceContext): void {
  saveSettings(context, {
    lastExportedAt: getCurrentInstant(context),
    firstUnexportedChangeAt: null,
    backupPromptDismissedAt: null,
  });
}

/** The share sheet reports no result, so call `recordExport` once the user confirms one. */
export async function shareBackup(context: ServiceContext): Promise<void> {
  await context.fileStore.shareFile(buildBackupFile(context));
}

/** Resolves to `false` when the user cancels the directory picker. */
export async function saveBackup(context: ServiceContext): Promise<boolean> {
  const isSaved = await context.fileStore.saveFile(buildBackupFile(context));
  if (isSaved) recordExport(context);
  return isSaved;
}
