import { createBackup } from '../../test/backups';
import { addParty, createTestContext } from '../../test/factories';
import { shareBackup } from './backup/export-backup';
import { saveSnapshot } from './backup/snapshots';
import { deleteAllData } from './delete-all-data';
import { reconcileNotifications } from './notifications/reconcile-notifications';
import { saveReminder } from './reminders';
import { getSettings, saveSettings } from './settings';

describe('deleteAllData', () => {
  it('deletes every record', async () => {
    const context = await createTestContext();
    addParty(context);
    saveReminder(context, {
      reminderId: 'reminder-1',
      values: { title: 'Send fee notes', fireAt: '2027-06-01T04:30:00.000Z', repeat: 'NONE' },
    });

    await deleteAllData(context);

    expect(await createBackup(context)).toMatchObject({ parties: [], reminders: [] });
  });

  it('resets the settings', async () => {
    const context = await createTestContext();
    saveSettings(context, { messageTemplates: { ENGLISH: 'Regards, Mehta & Co' } });

    await deleteAllData(context);

    expect(getSettings(context).messageTemplates).toEqual({});
  });

  it('keeps onboarding completed', async () => {
    const context = await createTestContext();

    await deleteAllData(context);

    expect(getSettings(context).hasCompletedOnboarding).toBe(true);
  });

  it('deletes the snapshot files', async () => {
    const context = await createTestContext();
    await saveSnapshot(context, 'PARTY_IMPORT');

    await deleteAllData(context);

    expect(context.fileStore.snapshotDirectory.listFileNames()).toEqual([]);
  });

  it('deletes the cached files', async () => {
    const context = await createTestContext();
    await shareBackup(context);

    await deleteAllData(context);

    expect(context.fileStore.cachedFileNames.size).toBe(0);
  });

  it('cancels the notifications', async () => {
    const context = await createTestContext();
    addParty(context);
    await reconcileNotifications(context);

    await deleteAllData(context);

    expect(await context.notificationScheduler.listRequests()).toEqual([]);
  });

  it('leaves no free page that holds deleted rows', async () => {
    const context = await createTestContext();
    addParty(context, { notes: 'टिप्पणी'.repeat(280) });

    await deleteAllData(context);

    expect(context.sqlite.selectRows('pragma freelist_count', [])).toEqual([[0]]);
  });
});
