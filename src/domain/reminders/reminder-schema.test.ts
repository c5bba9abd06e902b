import { createReminderValuesSchema } from './reminder-schema';

const NOW = '2027-05-05T10:00:00.000Z';

function getErrorMessage(overrides, { isSaved } = { isSaved: false }) {
  const schema = createReminderValuesSchema({ getNow: () => new Date(NOW), isSaved });
  const values = {
    title: 'Collect bills',
    partyId: null,
    taskId: null,
    fireAt: '2027-05-05T10:01:00.000Z',
    repeat: 'NONE',
  };
  return schema.validate({ ...values, ...overrides }).error?.message;
}

describe('createReminderValuesSchema', () => {
  it.each([
    ['a blank title', { title: '  ' }, 'Enter a title'],
    ['a long title', { title: 'x'.repeat(101) }, 'Title is longer than 100 characters'],
    ['the current time', { fireAt: NOW }, 'That time has passed. Choose a later one.'],
    ['a past start', { fireAt: NOW, repeat: 'DAILY' }, 'That time has passed. Choose a later one.'],
  ])('rejects %s for a new reminder', (_description, overrides, expected) => {
    expect(getErrorMessage(overrides)).toBe(expected);
  });

  it('accepts a title of 100 characters', () => {
    expect(getErrorMessage({ title: 'x'.repeat(100) })).toBeUndefined();
  });

  it('accepts a past start for a saved reminder that repeats', () => {
    expect(getErrorMessage({ fireAt: NOW, repeat: 'DAILY' }, { isSaved: true })).toBeUndefined();
  });

  it('rejects a past time for a saved single reminder', () => {
    expect(getErrorMessage({ fireAt: NOW }, { isSaved: true })).toMatch('That time has passed');
  });
});
