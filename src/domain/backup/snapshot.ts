import type { IsoInstant } from '../calendar/dates';
import type { RecordCounts } from './backup';
import type { ExportStatus } from './export-status';

export const MAX_SNAPSHOT_COUNT = 5;

/** The action that a snapshot precedes. */
export type SnapshotReason =
  'BACKUP_IMPORT' | 'PARTY_IMPORT' | 'PARTY_DELETION' | 'AUTO_PRUNE' | 'SNAPSHOT_RESTORE';

/** The metadata of a backup that the app keeps on the device. */
export type Snapshot = {
  /** Increases with each snapshot, so that their order does not depend on the clock. */
  id: number;
  reason: SnapshotReason;
  /** `null` unless `reason` is `PARTY_DELETION`. */
  deletedPartyName: string | null;
  createdAt: IsoInstant;
  recordCounts: RecordCounts;
  exportStatus: ExportStatus;
};

export function formatSnapshotTitle({ reason, deletedPartyName }: Snapshot): string {
  switch (reason) {
    case 'BACKUP_IMPORT':
      return 'Before importing a backup';
    case 'PARTY_IMPORT':
      return 'Before importing parties';
    case 'PARTY_DELETION':
      return `Before deleting ${deletedPartyName}`;
    case 'AUTO_PRUNE':
      return 'Before turning on auto-prune';
    case 'SNAPSHOT_RESTORE':
      return 'Before restoring';
  }
}
