import { buildPartyValues } from '../../../test/factories';
import { partyValuesSchema } from './party-schema';

describe('partyValuesSchema', () => {
  it.each([
    [{ name: '  Ajanta  ' }, { name: 'Ajanta' }],
    [{ gstin: ' 27 aapfu0939f 1zv' }, { gstin: '27AAPFU0939F1ZV' }],
    [{ gstin: '\u200E27AAPFU0939F1ZV\u200B' }, { gstin: '27AAPFU0939F1ZV' }],
    [{ gstin: '  ' }, { gstin: null }],
    [{ gstin: '06DELI09652G1DA', dealerType: 'TDS' }, { gstin: '06DELI09652G1DA' }],
    [{ mobileNumber: '+91-98765-43210' }, { mobileNumber: '9876543210' }],
    [{ mobileNumber: '\u2066+91 98765 43210\u2069' }, { mobileNumber: '9876543210' }],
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
      'a GSTIN with the letter O for a zero',
      { gstin: '27AAPFUO939F1ZV' },
      'GSTIN cannot have the letter O as character 8; it should look like 27ABCDE1234F1Z0',
    ],
    [
      'a GSTIN with a template delimiter',
      { gstin: '27AAPFU0939F1Z{' },
      'GSTIN cannot have “{” as character 15; it should look like 27ABCDE1234F1Z0',
    ],
    [
      'a GSTIN of another dealer type',
      { gstin: '06DELI09652G1DA' },
      'GSTIN is in the TDS format, but the dealer type is Regular',
    ],
    [
      'a quarterly filer without a state',
      { filingFrequency: 'QUARTERLY' },
      'Choose a state: it sets the GSTR-3B date',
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
