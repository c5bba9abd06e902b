import { buildBackup, listPartyNames } from '../../../test/backups';
import { addParty, createTestContext } from '../../../test/factories';
import { getSettings } from '../settings';
import { recordExport } from './export-backup';
import { importBackup } from './import-backup';
import { listSnapshots, restoreSnapshot, saveSnapshot } from './snapshots';

/** Snapshot 1 holds party A, snapshot 2 holds A and B, and so on. */
async function createContextWithFiveSnapshots() {
  const context = await createTestContext();
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    addParty(context, { name });
    await saveSnapshot(context, 'PARTY_IMPORT');
  }
  return context;
}

function listSnapshotIds(context) {
  return listSnapshots(context).map(({ id }) => id);
}

async function restoreSnapshotById(context, snapshotId) {
  const snapshots = listSnapshots(context);
  await restoreSnapshot(
    context,
    snapshots.find(({ id }) => id === snapshotId),
  );
}

describe('saveSnapshot', () => {
  it('keeps the newest five snapshots', async () => {
    const context = await createContextWithFiveSnapshots();

    await saveSnapshot(context, 'AUTO_PRUNE');

    expect(listSnapshotIds(context)).toEqual([6, 5, 4, 3, 2]);
  });

  it('deletes both files of an evicted snapshot', async () => {
    const context = await createContextWithFiveSnapshots();

    await saveSnapshot(context, 'AUTO_PRUNE');

    expect(context.fileStore.snapshotDirectory.listFileNames()).toHaveLength(10);
  });

  it('includes a change that commits while its files are written', async () => {
    const context = await createTestContext();
    const pendingSave = saveSnapshot(context, 'BACKUP_IMPORT');
    addParty(context, { name: 'A' });
    await pendingSave;

    await restoreSnapshotById(context, 1);

    expect(listPartyNames(context)).toEqual(['A']);
  });

  it('keeps the new snapshot after the clock is set back', async () => {
    const context = await createContextWithFiveSnapshots();
    context.clock.setNow('2020-01-01T10:00');

    await saveSnapshot(context, 'AUTO_PRUNE');

    expect(listSnapshots(context)[0].reason).toBe('AUTO_PRUNE');
  });

  it('leaves the list unchanged when the backup file cannot be written', async () => {
    const context = await createContextWithFiveSnapshots();
    jest
      .spyOn(context.fileStore.snapshotDirectory, 'writeFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(saveSnapshot(context, 'AUTO_PRUNE')).rejects.toThrow('ENOSPC');

    expect(listSnapshotIds(context)).toEqual([5, 4, 3, 2, 1]);
  });

  it('deletes a file that an interrupted write left', async () => {
    const context = await createTestContext();
    const directory = context.fileStore.snapshotDirectory;
    await directory.writeFile('7.backup.json.tmp', Buffer.from('{"format'));

    await saveSnapshot(context, 'AUTO_PRUNE');

    expect(directory.listFileNames()).toEqual(['1.backup.json', '1.metadata.json']);
  });
});

describe('listSnapshots', () => {
  it.each([
    ['a backup file without metadata', '1.backup.json', '{}'],
    ['a temporary file', '1.metadata.json.tmp', '{"id":1}'],
    ['truncated metadata', '1.metadata.json', '{"id":'],
  ])('skips %s', async (_case, fileName, content) => {
    const context = await createTestContext();
    await context.fileStore.snapshotDirectory.writeFile(fileName, Buffer.from(content));

    expect(listSnapshots(context)).toEqual([]);
  });
});

describe('restoreSnapshot', () => {
  it('restores the oldest of five snapshots', async () => {
    const context = await createContextWithFiveSnapshots();

    await restoreSnapshotById(context, 1);

    expect(listPartyNames(context)).toEqual(['A']);
  });

  it('saves a snapshot that undoes it', async () => {
    const context = await createContextWithFiveSnapshots();
    addParty(context, { name: 'F' });
    await restoreSnapshotById(context, 1);

    await restoreSnapshotById(context, 6);

    expect(listPartyNames(context)).toEqual(['A', 'B', 'C', 'D', 'E', 'F']);
  });

  it('keeps the oldest snapshot when restoring it fails', async () => {
    const context = await createContextWithFiveSnapshots();
    context.sqlite.failWrites();

    await expect(restoreSnapshotById(context, 1)).rejects.toThrow();

    expect(listSnapshotIds(context)).toContain(1);
  });

  it('restores the export status that an import reset', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context);
    context.clock.setNow('2027-07-01T10:00');
    await importBackup(context, buildBackup());

    await restoreSnapshotById(context, 1);

    expect(getSettings(context)).toMatchObject({
      lastExportedAt: null,
      firstUnexportedChangeAt: '2027-05-05T04:30:00.000Z',
    });
  });

  it('counts as an unexported change', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    recordExport(context);
    await saveSnapshot(context, 'PARTY_IMPORT');
    context.clock.setNow('2027-07-01T10:00');

    await restoreSnapshotById(context, 1);

    expect(getSettings(context).firstUnexportedChangeAt).toBe('2027-07-01T04:30:00.000Z');
  });
});
