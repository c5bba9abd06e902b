import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import { Section } from '../../components/layout/section-header';
import { formatLastExport } from '../../domain/backup/export-status';
import { useSettings } from '../../query-hooks/settings';
import { useToday } from '../../query-hooks/today';
import { useBackupImport } from '../backup/use-backup-import';
import { AutoPruneRow } from './auto-prune-row';
import { SettingsRow } from './settings-row';

export function DataSection({ onExport }: { onExport: () => void }): ReactNode {
  const { lastExportedAt } = useSettings();
  const today = useToday();
  const { startImport, importOverlay } = useBackupImport();

  return (
    <Section title="Your data stays on this phone">
      <RowCard>
        <SettingsRow
          icon="tray-arrow-up"
          title="Export backup"
          subtitle={formatLastExport(lastExportedAt, today)}
          onPress={onExport}
        />
        <SettingsRow
          icon="tray-arrow-down"
          title="Import backup"
          subtitle="Replace all data from a file"
          onPress={startImport}
        />
        <AutoPruneRow />
        <SettingsRow
          icon="backup-restore"
          title="Restore points"
          subtitle="Undo an import or a deletion"
          onPress={() => router.navigate('/snapshots')}
        />
      </RowCard>
      {importOverlay}
    </Section>
  );
}
