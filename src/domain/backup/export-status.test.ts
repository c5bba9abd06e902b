import { formatLastExport, isBackupPromptDue } from './export-status';

const MAY_1 = new Date('2027-05-01T02:00').toISOString();
const JUNE_1 = new Date('2027-06-01T23:00').toISOString();

describe('isBackupPromptDue', () => {
  it.each([
    ['without an unexported change', null, null, '2027-12-01', false],
    ['29 days after a change', MAY_1, null, '2027-05-30', false],
    ['30 days after a change', MAY_1, null, '2027-05-31', true],
    ['29 days after a dismissal', MAY_1, JUNE_1, '2027-06-30', false],
    ['30 days after a dismissal', MAY_1, JUNE_1, '2027-07-01', true],
  ])('%s', (_case, firstUnexportedChangeAt, backupPromptDismissedAt, today, expected) => {
    const settings = { firstUnexportedChangeAt, backupPromptDismissedAt };

    expect(isBackupPromptDue(settings, today)).toBe(expected);
  });
});

describe('formatLastExport', () => {
  it.each([
    ['Not exported yet', null, '2027-05-01'],
    ['Last exported today', MAY_1, '2027-05-01'],
    ['Last exported 6 days ago', MAY_1, '2027-05-07'],
  ])('returns "%s"', (expected, lastExportedAt, today) => {
    expect(formatLastExport(lastExportedAt, today)).toBe(expected);
  });
});
