import type { ReactNode } from 'react';

import { Card } from '../../components/layout/card';
import { ConfirmSheet } from '../../components/overlays/confirm-sheet';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import type { Snapshot } from '../../domain/backup/snapshot';
import { useRecordCounts } from '../../query-hooks/backup';
import { useRestoreSnapshot } from '../../query-hooks/snapshots';
import { RecordComparison } from '../backup/record-comparison';
import { SnapshotRow } from './snapshot-row';

type Props = { snapshot: Snapshot; onDismiss: () => void };

export function RestoreSnapshotSheet({ snapshot, onDismiss }: Props): ReactNode {
  const currentCounts = useRecordCounts();
  const restoreSnapshot = useRestoreSnapshot(onDismiss);
  if (restoreSnapshot.isPending) {
    return <ProgressDialog title="Restoring…" progress={restoreSnapshot.progress} />;
  }
  if (!currentCounts) return null;

  return (
    <ConfirmSheet
      title="Go back to this point?"
      message="Every change since then is undone. What you have now is saved as a restore point first."
      confirmLabel="Restore"
      isDestructive
      onConfirm={() => restoreSnapshot.mutate(snapshot)}
      onDismiss={onDismiss}
    >
      <Card>
        <SnapshotRow snapshot={snapshot} />
      </Card>
      <RecordComparison currentCounts={currentCounts} newCounts={snapshot.recordCounts} />
    </ConfirmSheet>
  );
}
