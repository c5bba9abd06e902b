import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { IconTile } from '../../components/display/icon-tile';
import { Card } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { ConfirmSheet } from '../../components/overlays/confirm-sheet';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { countBackupRecords, hasRecords, type Backup } from '../../domain/backup/backup';
import { toIsoDate } from '../../domain/calendar/dates';
import { formatLongDate, formatTime } from '../../domain/formatting/date-formats';
import { useImportBackup, useRecordCounts } from '../../query-hooks/backup';
import { RETENTION_DAY_COUNT } from '../../services/tasks/prune-tasks';
import { RecordComparison } from './record-comparison';

const REPLACEMENT_PROMPT = {
  title: 'Replace all data?',
  message: 'This backup replaces your records and settings. A restore point is saved first.',
  confirmLabel: 'Replace data',
  isDestructive: true,
};

const FIRST_IMPORT_PROMPT = {
  title: 'Import this backup?',
  message: 'Its records and settings are copied to this phone.',
  confirmLabel: 'Import',
};

type Props = { fileName: string; backup: Backup; onDismiss: () => void };

export function BackupImportSheet({ fileName, backup, onDismiss }: Props): ReactNode {
  const currentCounts = useRecordCounts();
  const importBackup = useImportBackup(onDismiss);
  if (importBackup.isPending) return <ProgressDialog title="Importing backup…" />;
  if (!currentCounts) return null;

  const { exportedAt, settings } = backup;
  return (
    <ConfirmSheet
      {...(hasRecords(currentCounts) ? REPLACEMENT_PROMPT : FIRST_IMPORT_PROMPT)}
      onConfirm={() => importBackup.mutate(backup)}
      onDismiss={onDismiss}
    >
      <Card>
        <ListRow
          leading={<IconTile icon="file-check-outline" tone="done" />}
          title={`${formatLongDate(toIsoDate(exportedAt))}, ${formatTime(exportedAt)}`}
          subtitle={fileName}
        />
      </Card>
      <RecordComparison currentCounts={currentCounts} newCounts={countBackupRecords(backup)} />
      {settings.autoPrune && (
        <Banner
          icon="broom"
          title="Auto-prune is on in this backup"
          message={`History older than ${RETENTION_DAY_COUNT} days will be erased.`}
        />
      )}
    </ConfirmSheet>
  );
}
