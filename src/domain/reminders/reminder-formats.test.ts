import { formatReminderCaption } from './reminder-formats';

const FIRE_AT = new Date('2027-05-10T10:00').toISOString();
const REMINDER = {
  title: 'Collect bills',
  partyName: null,
  task: null,
  fireAt: FIRE_AT,
  nextFireAt: FIRE_AT,
  repeat: 'NONE',
  enabled: true,
  snoozedUntil: null,
};
const LINK = { partyName: 'Kaveri', task: { returnType: 'GSTR1', status: 'PENDING' } };

describe('formatReminderCaption', () => {
  it.each([
    ['Once', {}],
    ['Every Monday', { repeat: 'WEEKLY' }],
    ['Off · Monthly on the 10th', { repeat: 'MONTHLY', enabled: false }],
    ['Snoozed', { snoozedUntil: FIRE_AT }],
    ['Kaveri · GSTR\u20111', LINK],
    ['Kaveri', { ...LINK, title: 'File GSTR-1 for Apr 2027' }],
  ])('returns "%s" for %j', (expectedCaption, overrides) => {
    expect(formatReminderCaption({ ...REMINDER, ...overrides }, '2027-05-05')).toBe(
      expectedCaption,
    );
  });
});
