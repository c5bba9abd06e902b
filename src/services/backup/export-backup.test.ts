import { addParty, createTestContext } from '../../../test/factories';
import { getSettings } from '../settings';
import { BackupTooLargeError, saveBackup, shareBackup } from './export-backup';

afterEach(() => jest.restoreAllMocks());

describe('saveBackup', () => {
  it('names the file by the local time', async () => {
    const context = await createTestContext('2027-05-01T02:00');

    await saveBackup(context);

    expect(context.fileStore.savedFiles[0].name).toBe('gst-tracker-backup-2027-05-01-020000.json');
  });

  it('records the export', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context);

    await saveBackup(context);

    expect(getSettings(context)).toMatchObject({
      lastExportedAt: '2027-05-05T04:30:00.000Z',
      firstUnexportedChangeAt: null,
    });
  });

  it('rejects a backup that is too large to import', async () => {
    const context = await createTestContext();
    jest
      .spyOn(TextEncoder.prototype, 'encode')
      .mockReturnValueOnce(new Uint8Array(200 * 1024 * 1024));

    await expect(saveBackup(context)).rejects.toThrow(BackupTooLargeError);
  });

  it('records no export when the directory picker is cancelled', async () => {
    const context = await createTestContext();
    jest.spyOn(context.fileStore, 'saveFile').mockResolvedValue(false);

    await saveBackup(context);

    expect(getSettings(context).lastExportedAt).toBeNull();
  });
});

describe('shareBackup', () => {
  it('shares a JSON file', async () => {
    const context = await createTestContext();

    await shareBackup(context);

    expect(context.fileStore.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
  });

  it('records no export', async () => {
    const context = await createTestContext();

    await shareBackup(context);

    expect(getSettings(context).lastExportedAt).toBeNull();
  });
});
