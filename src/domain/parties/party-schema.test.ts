import { buildPartyValues } from '../../../test/factories';
import { partyValuesSchema } from './party-schema';

describe('partyValuesSchema', () => {
  it.each([
    [{ name: '  Ajanta  ' }, { name: 'Ajanta' }],
    [{ gstin: ' 27 aapfu0939f 1zv' }, { gstin: '27AAPFU0939F1ZV' }],
    [{ gstin: '  ' }, { gstin: null }],
    [{ gstin: '06DELI09652G1DA', dealerType: 'TDS' }, { gstin: '06DELI09652G1DA' }],
    [{ mobileNumber: '+91-98765-43210' }, { mobileNumber: '9876543210' }],
    [{ mobileNumber: '9198765432' }, { mobileNumber: '9198765432' }],
    [{ email: '' }, { email: null }],
    [{ filingFrequency: null }, { filingFrequency: 'MONTHLY' }],
    [{ dealerType: 'COMPOSITION', filingFrequency: 'QUARTERLY' }, { filingFrequency: null }],
  ])('converts %j to %j', (input, expectedFields) => {
    expect(partyValuesSchema.validate(buildPartyValues(input))).toEqual({
      value: expect.objectContaining(expectedFields),
    });
  });

  it.each([
    ['a blank name', { name: '  ' }, 'Enter a name'],
    ['an 81-character name', { name: 'a'.repeat(81) }, 'Name is longer than 80 characters'],
    ['a short GSTIN', { gstin: '27ABC' }, 'GSTIN has 5 characters; it needs 15'],
    [
      'a malformed GSTIN',
      { gstin: '369296450896540' },
      'GSTIN should have letters and digits as in 27ABCDE1234F1Z0',
    ],
    [
      'a quarterly filer without a state',
      { filingFrequency: 'QUARTERLY' },
      'Choose a state: it sets the quarterly GSTR-3B date',
    ],
    [
      'a landline number',
      { mobileNumber: '022 2345 6789' },
      'Mobile number needs 10 digits, starting with 6, 7, 8 or 9',
    ],
    [
      'an email without a domain',
      { email: 'accounts@' },
      'Email should look like name@example.com',
    ],
    [
      '2,001 characters of notes',
      { notes: 'a'.repeat(2001) },
      'Notes are longer than 2,000 characters',
    ],
  ])('rejects %s', (_description, input, expectedMessage) => {
    expect(partyValuesSchema.validate(buildPartyValues(input)).error.message).toBe(expectedMessage);
  });
});
