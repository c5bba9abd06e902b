import { serializeBackup } from '../src/services/backup/serialize-backup';
import { addParty, createTestContext } from '../test/factories';
import { createInputFile } from './fakes/fake-file-store';
import { runImportDryRun } from './import-dry-run';

const SHEET = `Name,GSTIN,Dealer Type,Mobile
Leh Stores,38AAACU5552C1ZG,Composition,098765 43210
Leh Branch,38AAACU5552C1ZG,Composition,
Counter Sales,,Unregistered,
Kaveri Medicals,27AAPFU0939F1ZV,,`;

function runOnContent(content) {
  return runImportDryRun(createInputFile('file', content), '2027-01-08T08:00');
}

describe('runImportDryRun', () => {
  it('reports the parties', async () => {
    expect((await runOnContent(SHEET)).parties).toEqual([
      {
        name: 'Leh Stores',
        gstin: '38AAACU5552C1ZG',
        dealerType: 'COMPOSITION',
        filingFrequency: null,
        stateCode: '38',
        mobileNumber: '9876543210',
        active: true,
      },
    ]);
  });

  it('does not report an unregistered row as rejected', async () => {
    expect((await runOnContent(SHEET)).rejectedRows).toEqual([
      { rowNumber: 3, reason: 'same GSTIN as row 2' },
      { rowNumber: 5, reason: 'dealer type is empty' },
    ]);
  });

  it('reports the tasks', async () => {
    expect((await runOnContent(SHEET)).tasks[0]).toEqual({
      partyName: 'Leh Stores',
      returnType: 'CMP08',
      periodLabel: '2026-Q3',
      dueDate: '2027-01-18',
      status: 'PENDING',
    });
  });

  it('reports the scheduled notifications', async () => {
    expect((await runOnContent(SHEET)).notifications[0]).toMatchObject({
      fireAt: '2027-01-18T03:30:00.000Z',
      body: '1 return due today: CMP-08 – Leh Stores',
    });
  });

  it('recognizes a backup by its content', async () => {
    const context = await createTestContext('2027-01-08T08:00');
    addParty(context, { name: 'Leh Stores' });

    const { parties } = await runOnContent(serializeBackup(context));

    expect(parties).toMatchObject([{ name: 'Leh Stores' }]);
  });

  it('refuses a sheet without names', async () => {
    await expect(runOnContent('38AAACU5552C1ZG,Regular')).rejects.toThrow('reason=NO_NAME_COLUMN');
  });
});
