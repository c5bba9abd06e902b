import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { ConfirmSheet, SheetMessage } from '../../components/overlays/confirm-sheet';
import { BACKUP_FILE_NAME_PREFIX } from '../../domain/backup/backup';
import {
  INVALID_BACKUP_TITLE,
  type InvalidBackupCode,
  type InvalidBackupError,
} from '../../domain/backup/invalid-backup-error';

function getRecoveryMessage(code: InvalidBackupCode): string {
  switch (code) {
    case 'NEWER_VERSION':
      return 'Update the app, then import the file again.';
    case 'TOO_LARGE':
    case 'NOT_UTF8':
    case 'NOT_JSON':
    case 'UNKNOWN_FORMAT':
      return `A backup’s name starts with “${BACKUP_FILE_NAME_PREFIX}”. To add parties from Excel, use Import on the Parties tab.`;
    default:
      return 'Export or download the backup again, or choose one from an earlier day.';
  }
}

type Props = {
  fileName: string;
  error: InvalidBackupError;
  onPickAnotherFile: () => void;
  onDismiss: () => void;
};

export function InvalidBackupSheet({
  fileName,
  error,
  onPickAnotherFile,
  onDismiss,
}: Props): ReactNode {
  return (
    <ConfirmSheet
      title={INVALID_BACKUP_TITLE}
      cancelLabel="Close"
      confirmLabel="Choose another file"
      onConfirm={onPickAnotherFile}
      onDismiss={onDismiss}
    >
      <Banner
        icon="file-alert-outline"
        tone="overdue"
        title={error.userMessage}
        message={fileName}
      />
      <SheetMessage>
        Nothing on this phone has changed. {getRecoveryMessage(error.code)}
      </SheetMessage>
    </ConfirmSheet>
  );
}
