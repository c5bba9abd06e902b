import { useQueryClient } from '@tanstack/react-query';

import { showErrorToast, showToast } from '../components/overlays/toast';
import { MAX_BACKUP_MEGABYTE_COUNT, type Backup, type RecordCounts } from '../domain/backup/backup';
import { InvalidBackupError } from '../domain/backup/invalid-backup-error';
import { formatPartyCount } from '../domain/formatting/text-formats';
import { countRecords } from '../services/backup/count-records';
import {
  BackupTooLargeError,
  recordExport,
  saveBackup,
  shareBackup,
} from '../services/backup/export-backup';
import { importBackup, readBackupFile } from '../services/backup/import-backup';
import { deleteAllData } from '../services/delete-all-data';
import { getCurrentInstant, type ServiceContext } from '../services/service-context';
import { saveSettings } from '../services/settings';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';
import { waitForPaint } from './wait-for-paint';

export type BackupReadState =
  | { status: 'READING'; progress: number }
  | { status: 'VALID'; fileName: string; backup: Backup }
  | { status: 'INVALID'; fileName: string; error: InvalidBackupError };

function showExportError(error: Error): void {
  showErrorToast(
    error instanceof BackupTooLargeError
      ? `The backup is over ${MAX_BACKUP_MEGABYTE_COUNT} MB. Turn on auto-prune or delete old parties.`
      : 'Could not export the backup. Check free space and try again.',
  );
}

const EXPORT_OPTIONS = { isLongRunning: true, errorMessage: null, onError: showExportError };

export function useRecordCounts(): RecordCounts | undefined {
  return useServiceQuery(['record-counts'], countRecords);
}

export function useSaveBackup(onSaved: () => void): ServiceMutation<void> {
  return useServiceMutation(saveBackup, {
    ...EXPORT_OPTIONS,
    onSuccess: (isSaved) => {
      if (!isSaved) return;
      showToast('Backup saved');
      onSaved();
    },
  });
}

export function useShareBackup(onShareSheetClosed: () => void): ServiceMutation<void> {
  return useServiceMutation(shareBackup, { ...EXPORT_OPTIONS, onSuccess: onShareSheetClosed });
}

export function useRecordExport(onSuccess: () => void): ServiceMutation<void> {
  return useServiceMutation(recordExport, { onSuccess });
}

export function useDismissBackupPrompt(): ServiceMutation<void> {
  return useServiceMutation((context) =>
    saveSettings(context, { backupPromptDismissedAt: getCurrentInstant(context) }),
  );
}

/**
 * Opens the file picker and validates the file. The backup goes to `onStateChange` and is not the
 * mutation's result, which would stay in memory for as long as the screen is mounted.
 */
export function usePickBackup(
  onStateChange: (state: BackupReadState | null) => void,
): ServiceMutation<void> {
  async function pickBackup({ fileStore }: ServiceContext): Promise<void> {
    const file = await fileStore.pickFile();
    if (!file) return;

    const reportProgress = (progress: number): void =>
      onStateChange({ status: 'READING', progress });
    reportProgress(0);
    await waitForPaint();
    try {
      const backup = await readBackupFile(file, reportProgress);
      onStateChange({ status: 'VALID', fileName: file.name, backup });
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      onStateChange({ status: 'INVALID', fileName: file.name, error });
    }
  }

  return useServiceMutation(pickBackup, {
    errorMessage: 'Could not open the file. Save it on this phone and try again.',
    onError: () => onStateChange(null),
  });
}

export function useImportBackup(onSuccess: () => void): ServiceMutation<Backup> {
  return useServiceMutation(importBackup, {
    isLongRunning: true,
    errorMessage: 'Could not import, so nothing changed. Check free space and try again.',
    onSuccess: (_result, backup) => {
      showToast(`Backup imported: ${formatPartyCount(backup.parties.length)}`);
      onSuccess();
    },
  });
}

export function useDeleteAllData(onSuccess: () => void): ServiceMutation<void> {
  const queryClient = useQueryClient();
  return useServiceMutation(deleteAllData, {
    isLongRunning: true,
    errorMessage: 'Could not delete everything, try again',
    // The steps before the failed one have deleted data.
    onError: () => queryClient.invalidateQueries(),
    onSuccess: () => {
      showToast('All data deleted');
      onSuccess();
    },
  });
}
