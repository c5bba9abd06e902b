import { useState, type ReactNode } from 'react';

import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { usePickBackup, type BackupReadState } from '../../query-hooks/backup';
import { BackupImportSheet } from './backup-import-sheet';
import { InvalidBackupSheet } from './invalid-backup-sheet';

type BackupImport = {
  /** Opens the file picker. */
  startImport: () => void;
  /** Render this in the calling screen. */
  importOverlay: ReactNode;
};

export function useBackupImport(): BackupImport {
  const [readState, setReadState] = useState<BackupReadState | null>(null);
  const pickBackup = usePickBackup(setReadState);
  const closeOverlay = (): void => setReadState(null);

  function startImport(): void {
    closeOverlay();
    pickBackup.mutate();
  }

  const importOverlay = (
    <>
      {readState?.status === 'READING' && (
        <ProgressDialog title="Checking backup…" progress={readState.progress} />
      )}
      {readState?.status === 'VALID' && (
        <BackupImportSheet {...readState} onDismiss={closeOverlay} />
      )}
      {readState?.status === 'INVALID' && (
        <InvalidBackupSheet
          {...readState}
          onPickAnotherFile={startImport}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
  return { startImport, importOverlay };
}
