import {
  buildBackup,
  buildBackupParty,
  buildBackupTask,
  listPartyNames,
} from '../../../test/backups';
import { addParty, createTestContext, findTask } from '../../../test/factories';
import { selectTasks } from '../../database/task-queries';
import { runMaintenance } from '../maintenance';
import { reconcileNotifications } from '../notifications/reconcile-notifications';
import { getSettings } from '../settings';
import { importBackup, readBackupFile } from './import-backup';
import { listSnapshots, restoreSnapshot } from './snapshots';

describe('readBackupFile', () => {
  it('rejects a file over 200 MB without reading it', async () => {
    const file = { name: 'video.mp4', byteCount: 200 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readBackupFile(file)).rejects.toMatchObject({
      userMessage: 'The file is over the limit of 200 MB.',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('importBackup', () => {
  it('replaces the existing parties', async () => {
    const context = await createTestContext();
    addParty(context);

    await importBackup(context, buildBackup());

    expect(listPartyNames(context)).toEqual(['Kaveri Medicals']);
  });

  it('saves a snapshot of the replaced data', async () => {
    const context = await createTestContext();
    addParty(context);
    await importBackup(context, buildBackup());

    const [snapshot] = listSnapshots(context);
    await restoreSnapshot(context, snapshot);

    expect(listPartyNames(context)).toEqual(['Ajanta Hardware']);
  });

  it('keeps onboarding completed', async () => {
    const context = await createTestContext();

    await importBackup(context, buildBackup());

    expect(getSettings(context).hasCompletedOnboarding).toBe(true);
  });

  it('counts the file as the latest export', async () => {
    const context = await createTestContext();
    addParty(context);

    await importBackup(context, buildBackup({ exportedAt: '2027-05-02T04:30:00.000Z' }));

    expect(getSettings(context)).toMatchObject({
      lastExportedAt: '2027-05-02T04:30:00.000Z',
      firstUnexportedChangeAt: null,
    });
  });

  it('extends an old backup to the current rolling year', async () => {
    const context = await createTestContext('2028-08-05T10:00');
    const party = buildBackupParty();

    await importBackup(context, buildBackup({ parties: [party] }));

    expect(findTask(context, party, 'GSTR3B 2029-06').dueDate).toBe('2029-07-20');
  });

  it('adds a task that fell due between the export and the import', async () => {
    const context = await createTestContext('2028-08-05T10:00');
    const party = buildBackupParty();

    await importBackup(context, buildBackup({ parties: [party] }));

    expect(findTask(context, party, 'GSTR3B 2028-05').status).toBe('PENDING');
  });

  it('does not regenerate a pruned task as pending', async () => {
    const context = await createTestContext();
    const party = buildBackupParty({
      tasks: [buildBackupTask({ status: 'DONE', isPruned: true })],
    });

    await importBackup(context, buildBackup({ parties: [party] }));

    expect(findTask(context, party, 'GSTR1 2027-04').status).toBe('DONE');
  });

  it('does not reuse a task id', async () => {
    const context = await createTestContext();
    const oldTask = findTask(context, addParty(context), 'GSTR1 2027-04');

    await importBackup(context, buildBackup());

    expect(selectTasks(context.database, [oldTask.id])).toEqual([]);
  });

  it('leaves the schema unchanged', async () => {
    const context = await createTestContext();
    const schemaQuery = 'select sql from sqlite_schema order by name';
    const expectedSchema = context.sqlite.selectRows(schemaQuery, []);

    await importBackup(context, buildBackup());

    expect(context.sqlite.selectRows(schemaQuery, [])).toEqual(expectedSchema);
  });

  it('leaves no old notification when maintenance runs during the import', async () => {
    const context = await createTestContext();
    addParty(context, { name: 'Ajanta Hardware' });

    await Promise.all([importBackup(context, buildBackup()), runMaintenance(context)]);

    const requests = await context.notificationScheduler.listRequests();
    expect(requests.filter(({ body }) => body.includes('Ajanta Hardware'))).toEqual([]);
  });

  it("leaves exactly the backup's notifications", async () => {
    const newDeviceContext = await createTestContext();
    await importBackup(newDeviceContext, buildBackup());
    const context = await createTestContext();
    addParty(context, { optionalReturnTypes: ['GSTR9'] });
    await reconcileNotifications(context);

    await importBackup(context, buildBackup());

    const requests = await context.notificationScheduler.listRequests();
    expect(requests[0].body).toBe('1 return due today: GSTR-1 – Kaveri Medicals');
    expect(requests).toEqual(await newDeviceContext.notificationScheduler.listRequests());
  });

  it('succeeds when scheduling notifications fails', async () => {
    const context = await createTestContext();
    context.notificationScheduler.isFailing = true;

    await importBackup(context, buildBackup());

    expect(listPartyNames(context)).toEqual(['Kaveri Medicals']);
  });
});
