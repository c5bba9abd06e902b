import { difference, isJSON, orderBy, pick } from 'es-toolkit';

import { selectChangeCount } from '../../database/backup-queries';
import { parseBackup } from '../../domain/backup/parse-backup';
import {
  MAX_SNAPSHOT_COUNT,
  type Snapshot,
  type SnapshotReason,
} from '../../domain/backup/snapshot';
import type { ProgressListener } from '../../domain/backup/validate-backup';
import { getCurrentInstant, type ServiceContext } from '../service-context';
import { getSettings } from '../settings';
import { countRecords } from './count-records';
import { replaceAllData } from './replace-all-data';
import { serializeBackup } from './serialize-backup';

// A snapshot is a backup file and a metadata file. Only the metadata file is listed. It is written
// last and deleted first, so every listed snapshot has a complete backup file.
const METADATA_FILE_SUFFIX = '.metadata.json';

function getMetadataFileName({ id }: Snapshot): string {
  return `${id}${METADATA_FILE_SUFFIX}`;
}

function getBackupFileName({ id }: Snapshot): string {
  return `${id}.backup.json`;
}

/** Lists the snapshots, newest first. Skips a metadata file that a power loss truncated. */
export function listSnapshots({ fileStore }: ServiceContext): Snapshot[] {
  const directory = fileStore.snapshotDirectory;
  const snapshots = directory
    .listFileNames()
    .filter((name) => name.endsWith(METADATA_FILE_SUFFIX))
    .map((name) => directory.readText(name))
    .filter(isJSON)
    .map((json): Snapshot => JSON.parse(json));
  return orderBy(snapshots, ['id'], ['desc']);
}

/** Repeats when a change commits while the files are written, so the snapshot omits none. */
async function writeSnapshot(
  context: ServiceContext,
  reason: SnapshotReason,
  deletedPartyName: string | null = null,
): Promise<void> {
  const directory = context.fileStore.snapshotDirectory;
  const id = (listSnapshots(context)[0]?.id ?? 0) + 1;
  let changeCount: number | undefined;
  do {
    changeCount = selectChangeCount(context.database);
    const snapshot: Snapshot = {
      id,
      reason,
      deletedPartyName,
      createdAt: getCurrentInstant(context),
      recordCounts: countRecords(context),
      exportStatus: pick(getSettings(context), ['lastExportedAt', 'firstUnexportedChangeAt']),
    };
    const metadata = new TextEncoder().encode(JSON.stringify(snapshot));
    await directory.writeFile(getBackupFileName(snapshot), serializeBackup(context));
    await directory.writeFile(getMetadataFileName(snapshot), metadata);
  } while (selectChangeCount(context.database) !== changeCount);
}

/** Keeps the newest `retainedCount` snapshots. Also deletes files left by an interrupted write. */
function evictSnapshots(context: ServiceContext, retainedCount: number): void {
  const directory = context.fileStore.snapshotDirectory;
  const snapshots = listSnapshots(context);
  for (const snapshot of snapshots.slice(retainedCount)) {
    directory.deleteFile(getMetadataFileName(snapshot));
  }
  const retainedFileNames = snapshots
    .slice(0, retainedCount)
    .flatMap((snapshot) => [getMetadataFileName(snapshot), getBackupFileName(snapshot)]);
  for (const name of difference(directory.listFileNames(), retainedFileNames)) {
    directory.deleteFile(name);
  }
}

/** Saves the current data. Await it before the change, so that a failure prevents the change. */
export async function saveSnapshot(
  context: ServiceContext,
  reason: SnapshotReason,
  deletedPartyName?: string,
): Promise<void> {
  await writeSnapshot(context, reason, deletedPartyName);
  evictSnapshots(context, MAX_SNAPSHOT_COUNT);
}

export async function restoreSnapshot(
  context: ServiceContext,
  snapshot: Snapshot,
  onProgress?: ProgressListener,
): Promise<void> {
  const directory = context.fileStore.snapshotDirectory;
  const backup = await parseBackup(
    await directory.readBytes(getBackupFileName(snapshot)),
    onProgress,
  );
  const { lastExportedAt, firstUnexportedChangeAt } = snapshot.exportStatus;

  await writeSnapshot(context, 'SNAPSHOT_RESTORE');
  await replaceAllData(context, backup, {
    lastExportedAt,
    // The newest exported file can differ from the restored data, so restoring counts as a change.
    firstUnexportedChangeAt: firstUnexportedChangeAt ?? getCurrentInstant(context),
  });
  // Eviction follows the commit, so that a failed restore of the oldest snapshot can be retried.
  evictSnapshots(context, MAX_SNAPSHOT_COUNT);
}

export function deleteAllSnapshots(context: ServiceContext): void {
  evictSnapshots(context, 0);
}
