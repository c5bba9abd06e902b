import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTE_COUNT,
  type Backup,
} from '../../domain/backup/backup';
import { InvalidBackupError } from '../../domain/backup/invalid-backup-error';
import { parseBackup } from '../../domain/backup/parse-backup';
import type { ProgressListener } from '../../domain/backup/validate-backup';
import type { InputFile } from '../../ports/file-store';
import type { ServiceContext } from '../service-context';
import { replaceAllData } from './replace-all-data';
import { saveSnapshot } from './snapshots';

/** Validates the whole of `file` without writing anything. Throws `InvalidBackupError`. */
export async function readBackupFile(
  file: InputFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new InvalidBackupError(
      'TOO_LARGE',
      `The file is over the limit of ${MAX_BACKUP_MEGABYTE_COUNT} MB.`,
    );
  }
  return parseBackup(await file.readBytes(), onProgress);
}

/** Saves a snapshot, then replaces all data. The imported file counts as the latest export. */
export async function importBackup(context: ServiceContext, backup: Backup): Promise<void> {
  await saveSnapshot(context, 'BACKUP_IMPORT');
  await replaceAllData(context, backup, {
    lastExportedAt: backup.exportedAt,
    firstUnexportedChangeAt: null,
  });
}
