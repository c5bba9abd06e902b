import { buildBackup, buildBackupParty, buildBackupTask } from '../../../test/backups';
import { parseBackup } from './parse-backup';

const BACKUP = buildBackup({ parties: [buildBackupParty({ name: 'शर्मा ट्रेडर्स' })] });
const BACKUP_JSON = JSON.stringify(BACKUP);

const REMINDER = {
  id: 'reminder-1',
  title: 'Collect bills',
  partyId: 'party-1',
  task: { returnType: 'GSTR1', periodLabel: '2027-04' },
  fireAt: '2027-05-09T04:30:00.000Z',
  repeat: 'NONE',
  enabled: true,
  snoozedUntil: null,
};

const EXTENSION = {
  id: 'extension-1',
  returnType: 'GSTR1',
  periodLabel: '2027-04',
  extendedDueDate: '2027-05-13',
  scope: { kind: 'ALL' },
  notificationNumber: null,
  createdAt: '2027-05-01T04:30:00.000Z',
};

function parseContent(content) {
  return parseBackup(Buffer.from(content));
}

function parseBackupWith(overrides) {
  return parseContent(JSON.stringify(buildBackup(overrides)));
}

function parsePartyWith(overrides) {
  return parseBackupWith({ parties: [buildBackupParty(overrides)] });
}

describe('parseBackup', () => {
  it.each([
    ['no reformatting', BACKUP_JSON],
    ['a byte-order mark', `\uFEFF${BACKUP_JSON}`],
    ['indentation', JSON.stringify(BACKUP, null, '\t')],
    ['CRLF line endings', JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
  ])('reads a file with %s', async (_variant, content) => {
    expect(await parseContent(content)).toEqual(BACKUP);
  });

  it.each([
    ['an empty file', '', 'EMPTY'],
    ['a file of whitespace', ' \r\n', 'EMPTY'],
    ['a truncated file', BACKUP_JSON.slice(0, -20), 'MALFORMED_JSON'],
    [
      'a file truncated inside a character',
      Buffer.from('{"name":"श').subarray(0, -1),
      'MALFORMED_JSON',
    ],
    ['a CSV file', 'Name,GSTIN\nKaveri Medicals,', 'NOT_JSON'],
    ['UTF-16', Buffer.from(`\uFEFF${BACKUP_JSON}`, 'utf16le'), 'NOT_UTF8'],
    ['Latin-1', Buffer.from('{"name":"Café Madras"}', 'latin1'), 'NOT_UTF8'],
    ["another app's JSON", '{"version":1,"parties":[]}', 'UNKNOWN_FORMAT'],
    ['a JSON array', '[]', 'UNKNOWN_FORMAT'],
    ['JSON null', 'null', 'UNKNOWN_FORMAT'],
    [
      'a newer format version',
      '{"format":"gst-compliance-tracker-backup","formatVersion":2}',
      'NEWER_VERSION',
    ],
  ])('rejects %s', async (_variant, content, code) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code });
  });

  it.each([
    [{ statutoryDueDate: '2027-02-29' }, 'INVALID_DATE'],
    [{ statutoryDueDate: '2027-13-01' }, 'INVALID_DATE'],
    [{ editedDueDate: '11/05/2027' }, 'INVALID_DATE'],
    [{ status: 'DONE', completedAt: '2027-04-31T04:30:00.000Z' }, 'INVALID_DATE'],
    [{ status: 'DONE', completedAt: '2027-05-01T10:00:00' }, 'INVALID_DATE'],
    [{ filingDate: { toString: 1 } }, 'INVALID_DATE'],
    [{ returnType: 'GSTR2' }, 'INVALID_FIELD'],
    [{ periodLabel: '2027-Q5' }, 'INVALID_FIELD'],
    [{ status: 'FILED' }, 'INVALID_FIELD'],
    [{ staus: 'DONE' }, 'INVALID_FIELD'],
    [{ status: 'PENDING', isPruned: true }, 'INVALID_FIELD'],
  ])('rejects a task with %j', async (fields, code) => {
    const tasks = [buildBackupTask(fields)];

    await expect(parsePartyWith({ tasks })).rejects.toMatchObject({ code });
  });

  it('accepts 29 February in a leap year', async () => {
    const backup = await parsePartyWith({ trackingStartDate: '2028-02-29' });

    expect(backup.parties[0].trackingStartDate).toBe('2028-02-29');
  });

  it.each([
    { name: '' },
    { gstin: '27ABC' },
    { stateCode: '00' },
    { mobileNumber: '12345' },
    { filingProfiles: [] },
    { filingProfiles: [{ dealerType: 'REGULAR', filingFrequency: null, startMonth: null }] },
    { filingProfiles: [{ dealerType: 'TDS', filingFrequency: null, startMonth: '2027-04' }] },
  ])('rejects a party with %j', async (fields) => {
    await expect(parsePartyWith(fields)).rejects.toMatchObject({ code: 'INVALID_FIELD' });
  });

  it.each([
    [
      { trackingStartDate: '2027-02-30' },
      'Party “Kaveri Medicals” has an impossible or reformatted date in “trackingStartDate”: “2027-02-30”.',
    ],
    [
      { tasks: [buildBackupTask(), buildBackupTask()] },
      'Party “Kaveri Medicals” lists GSTR-1 for Apr 2027 twice.',
    ],
    [
      { tasks: [buildBackupTask({ editedDueDate: '2027-06-31' })] },
      'Party “Kaveri Medicals” has an impossible or reformatted date in “tasks.editedDueDate”: “2027-06-31”.',
    ],
    [{ tasks: [['GSTR1', '2027-04']] }, 'Party “Kaveri Medicals” has a wrong value in “tasks”.'],
    [{ tasks: undefined }, 'Party “Kaveri Medicals” has no “tasks”.'],
    [{ name: undefined }, 'Party 1 has no “name”.'],
  ])('names the party in the cause (%#)', async (fields, userMessage) => {
    await expect(parsePartyWith(fields)).rejects.toMatchObject({ userMessage });
  });

  it.each([
    ['party', { parties: [buildBackupParty(), buildBackupParty()] }],
    ['reminder', { reminders: [REMINDER, REMINDER] }],
    ['extension', { extensions: [EXTENSION, EXTENSION] }],
  ])('rejects a duplicate %s id', async (_entity, overrides) => {
    await expect(parseBackupWith(overrides)).rejects.toMatchObject({ code: 'DUPLICATE_KEY' });
  });

  it.each([
    [{ partyId: 'party-2' }, 'MISSING_PARTY'],
    [{ task: { returnType: 'GSTR3B', periodLabel: '2027-04' } }, 'MISSING_TASK'],
    [{ partyId: null }, 'MISSING_TASK'],
  ])('rejects a reminder with %j', async (fields, code) => {
    const reminders = [{ ...REMINDER, ...fields }];

    await expect(parseBackupWith({ reminders })).rejects.toMatchObject({ code });
  });

  it('rejects an extension for a missing party', async () => {
    const extensions = [{ ...EXTENSION, scope: { kind: 'PARTIES', partyIds: ['party-2'] } }];

    await expect(parseBackupWith({ extensions })).rejects.toMatchObject({ code: 'MISSING_PARTY' });
  });

  it('reports progress after every 20 parties', async () => {
    const parties = Array.from({ length: 80 }, (_, index) => buildBackupParty({ id: `${index}` }));
    const onProgress = jest.fn();

    await parseBackup(Buffer.from(JSON.stringify(buildBackup({ parties }))), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });
});
