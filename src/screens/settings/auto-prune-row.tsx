import { useState, type ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { SwitchRow } from '../../components/inputs/switch';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { ConfirmSheet } from '../../components/overlays/confirm-sheet';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { formatCount } from '../../domain/formatting/text-formats';
import { useEnableAutoPrune, useExpiredTaskCount } from '../../query-hooks/auto-prune';
import { useSaveSettings, useSettings } from '../../query-hooks/settings';
import { RETENTION_DAY_COUNT } from '../../services/tasks/prune-tasks';

function AutoPruneSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const expiredTaskCount = useExpiredTaskCount();
  const enableAutoPrune = useEnableAutoPrune(onDismiss);
  if (enableAutoPrune.isPending) return <ProgressDialog title="Erasing old history…" />;
  if (expiredTaskCount === undefined) return null;

  const hasExpiredTasks = expiredTaskCount > 0;
  return (
    <ConfirmSheet
      title="Turn on auto-prune?"
      message={`A return leaves History ${RETENTION_DAY_COUNT} days after you mark it done or not applicable.`}
      confirmLabel={hasExpiredTasks ? 'Erase and turn on' : 'Turn on'}
      isDestructive={hasExpiredTasks}
      onConfirm={enableAutoPrune.mutate}
      onDismiss={onDismiss}
    >
      <RowCard>
        <ListRow
          leading={<IconTile icon="broom" tone={hasExpiredTasks ? 'overdue' : 'neutral'} />}
          title={
            hasExpiredTasks
              ? `${formatCount(expiredTaskCount, 'record')} will be erased now`
              : 'Nothing is old enough to erase yet'
          }
          subtitle="Time done, filing date, ARN and note"
        />
        <ListRow
          leading={<IconTile icon="check" tone="done" />}
          title="Filed returns stay filed"
          subtitle="The meter and register do not change"
        />
        <ListRow
          leading={<IconTile icon="backup-restore" />}
          title="A restore point is saved first"
          subtitle="Find it in Settings, under Restore points"
        />
      </RowCard>
    </ConfirmSheet>
  );
}

export function AutoPruneRow(): ReactNode {
  const { autoPrune } = useSettings();
  const saveSettings = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleAutoPrune(isOn: boolean): void {
    if (isOn) setIsConfirming(true);
    else saveSettings.mutate({ autoPrune: false });
  }

  return (
    <>
      <SwitchRow
        leading={<IconTile icon="broom" />}
        title="Auto-prune history"
        subtitle={`Delete records after ${RETENTION_DAY_COUNT} days`}
        isOn={autoPrune}
        onChange={toggleAutoPrune}
      />
      {isConfirming && <AutoPruneSheet onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
