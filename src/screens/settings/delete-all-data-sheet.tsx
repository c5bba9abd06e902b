import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { CheckboxRow } from '../../components/inputs/selection-rows';
import { Card } from '../../components/layout/card';
import { ConfirmSheet } from '../../components/overlays/confirm-sheet';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { formatLastExport } from '../../domain/backup/export-status';
import { formatPartyCount } from '../../domain/formatting/text-formats';
import { useDeleteAllData, useRecordCounts } from '../../query-hooks/backup';
import { useSettings } from '../../query-hooks/settings';
import { useToday } from '../../query-hooks/today';

type Props = { onExport: () => void; onDismiss: () => void };

export function DeleteAllDataSheet({ onExport, onDismiss }: Props): ReactNode {
  const { lastExportedAt, firstUnexportedChangeAt } = useSettings();
  const today = useToday();
  const recordCounts = useRecordCounts();
  const deleteAllData = useDeleteAllData(onDismiss);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  if (deleteAllData.isPending) return <ProgressDialog title="Deleting all data…" />;
  if (!recordCounts) return null;

  return (
    <ConfirmSheet
      title="Delete all data?"
      message={`This removes ${formatPartyCount(recordCounts.partyCount)} and every return, reminder, setting and restore point, and cancels all alerts. Backups you exported are not touched.`}
      confirmLabel="Delete everything"
      isDestructive
      isConfirmDisabled={!isAcknowledged}
      onConfirm={deleteAllData.mutate}
      onDismiss={onDismiss}
    >
      {firstUnexportedChangeAt !== null && (
        <Banner
          icon="alert-outline"
          title="Some work has no backup"
          message={formatLastExport(lastExportedAt, today)}
          action={{ label: 'Export', onPress: onExport }}
        />
      )}
      <Card>
        <CheckboxRow
          title="I understand this cannot be undone"
          isChecked={isAcknowledged}
          onPress={() => setIsAcknowledged(!isAcknowledged)}
        />
      </Card>
    </ConfirmSheet>
  );
}
