import type { ReactNode } from 'react';

import type { IconName } from '../../components/display/icon';
import { IconTile } from '../../components/display/icon-tile';
import { ListRow } from '../../components/layout/list-row';
import {
  formatSnapshotTitle,
  type Snapshot,
  type SnapshotReason,
} from '../../domain/backup/snapshot';
import { toIsoDate } from '../../domain/calendar/dates';
import { formatRelativeDate, formatTime } from '../../domain/formatting/date-formats';
import { formatPartyCount } from '../../domain/formatting/text-formats';
import { useToday } from '../../query-hooks/today';

const REASON_ICONS: Record<SnapshotReason, IconName> = {
  BACKUP_IMPORT: 'tray-arrow-down',
  PARTY_IMPORT: 'file-excel-outline',
  PARTY_DELETION: 'store-remove-outline',
  AUTO_PRUNE: 'broom',
  SNAPSHOT_RESTORE: 'backup-restore',
};

type Props = { snapshot: Snapshot; onPress?: () => void };

export function SnapshotRow({ snapshot, onPress }: Props): ReactNode {
  const today = useToday();
  const { reason, createdAt, recordCounts } = snapshot;
  const time = `${formatRelativeDate(toIsoDate(createdAt), today)}, ${formatTime(createdAt)}`;
  return (
    <ListRow
      leading={<IconTile icon={REASON_ICONS[reason]} />}
      title={formatSnapshotTitle(snapshot)}
      subtitle={`${time} · ${formatPartyCount(recordCounts.partyCount)}`}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
