import { useState, type ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { ConfirmSheet, SheetMessage } from '../../components/overlays/confirm-sheet';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { useRecordExport, useSaveBackup, useShareBackup } from '../../query-hooks/backup';
import { SettingsRow } from '../settings/settings-row';

type BackupExport = {
  /** Opens the choice of destination. */
  startExport: () => void;
  /** Render this in the calling screen. */
  exportOverlay: ReactNode;
};

export function useBackupExport(): BackupExport {
  const [openSheet, setOpenSheet] = useState<'DESTINATION' | 'SHARE_RESULT' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const saveBackup = useSaveBackup(closeSheet);
  const shareBackup = useShareBackup(() => setOpenSheet('SHARE_RESULT'));
  const recordExport = useRecordExport(closeSheet);

  const sheets = (
    <>
      {openSheet === 'DESTINATION' && (
        <BottomSheet title="Export backup" onDismiss={closeSheet}>
          <SheetMessage>
            The file holds all your records and has no password. Keep a copy somewhere private, away
            from this phone.
          </SheetMessage>
          <RowCard>
            <SettingsRow
              icon="share-variant-outline"
              title="Share"
              subtitle="Drive, email or another phone"
              onPress={shareBackup.mutate}
            />
            <SettingsRow
              icon="folder-outline"
              title="Save to a folder"
              subtitle="This phone, SD card or USB drive"
              onPress={saveBackup.mutate}
            />
          </RowCard>
        </BottomSheet>
      )}
      {openSheet === 'SHARE_RESULT' && (
        <ConfirmSheet
          title="Did you save it?"
          message="The app cannot see whether the file was sent. It counts as a backup only if you say yes."
          cancelLabel="Not yet"
          confirmLabel="Yes, I saved it"
          onConfirm={recordExport.mutate}
          onDismiss={closeSheet}
        />
      )}
    </>
  );

  const isExporting = saveBackup.isPending || shareBackup.isPending;
  return {
    startExport: () => setOpenSheet('DESTINATION'),
    exportOverlay: isExporting ? <ProgressDialog title="Preparing backup…" /> : sheets,
  };
}
