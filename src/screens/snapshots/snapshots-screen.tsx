import { useState, type ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { Banner } from '../../components/display/banner';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { RowCard } from '../../components/layout/card';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { Section } from '../../components/layout/section-header';
import { StackHeader } from '../../components/navigation/headers';
import { MAX_SNAPSHOT_COUNT, type Snapshot } from '../../domain/backup/snapshot';
import { useSnapshots } from '../../query-hooks/snapshots';
import { useBackupExport } from '../backup/use-backup-export';
import { RestoreSnapshotSheet } from './restore-snapshot-sheet';
import { SnapshotRow } from './snapshot-row';

type SnapshotListProps = {
  snapshots: Snapshot[];
  onSelect: (snapshot: Snapshot) => void;
  onExport: () => void;
};

function SnapshotList({ snapshots, onSelect, onExport }: SnapshotListProps): ReactNode {
  if (snapshots.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="backup-restore" />}
        title="No restore points yet"
        message="One is saved before you import, delete a party or turn on auto-prune. For a copy that outlasts this phone, export a backup."
      >
        <Button icon="tray-arrow-up" label="Export backup" onPress={onExport} />
      </EmptyState>
    );
  }

  return (
    <>
      <Section title="Saved automatically" trailing={`Newest ${MAX_SNAPSHOT_COUNT} kept`}>
        <RowCard>
          {snapshots.map((snapshot) => (
            <SnapshotRow key={snapshot.id} snapshot={snapshot} onPress={() => onSelect(snapshot)} />
          ))}
        </RowCard>
      </Section>
      <Banner
        icon="cellphone"
        tone="primary"
        title="These stay on this phone"
        message="Keep a backup elsewhere too."
        action={{ label: 'Export', onPress: onExport }}
      />
    </>
  );
}

export function SnapshotsScreen(): ReactNode {
  const snapshots = useSnapshots();
  const [selectedSnapshot, setSelectedSnapshot] = useState<Snapshot | null>(null);
  const { startExport, exportOverlay } = useBackupExport();

  return (
    <Screen>
      <StackHeader title="Restore points" />
      <ScrollContent>
        {snapshots && (
          <SnapshotList
            snapshots={snapshots}
            onSelect={setSelectedSnapshot}
            onExport={startExport}
          />
        )}
      </ScrollContent>
      {selectedSnapshot && (
        <RestoreSnapshotSheet
          snapshot={selectedSnapshot}
          onDismiss={() => setSelectedSnapshot(null)}
        />
      )}
      {exportOverlay}
    </Screen>
  );
}
