import { extensionValuesSchema } from './extension-schema';

const VALID_VALUES = {
  returnType: 'GSTR3B',
  periodLabel: '2025-09',
  extendedDueDate: '2025-10-21',
  scope: { kind: 'ALL' },
  notificationNumber: null,
};

describe('extensionValuesSchema', () => {
  it.each([
    [{ periodLabel: '' }, 'Choose a period'],
    [{ extendedDueDate: '' }, 'Choose the new due date'],
    [{ extendedDueDate: '2025-10-20' }, 'Choose a date after 20 Oct 2025'],
    [{ periodLabel: '2025-Q2' }, 'Choose a date after 22 Oct 2025'],
    [{ scope: { kind: 'STATES', stateCodes: [] } }, 'Choose at least one state'],
    [{ scope: { kind: 'PARTIES', partyIds: [] } }, 'Choose at least one party'],
    [{ notificationNumber: '1'.repeat(41) }, 'Notification number is longer than 40 characters'],
  ])('rejects %j', (overrides, expectedMessage) => {
    const { error } = extensionValuesSchema.validate({ ...VALID_VALUES, ...overrides });

    expect(error.message).toBe(expectedMessage);
  });

  it('converts a blank notification number to null', () => {
    const result = extensionValuesSchema.validate({ ...VALID_VALUES, notificationNumber: ' ' });

    expect(result).toEqual({ value: VALID_VALUES });
  });
});
