import { filingDetailsSchema, findArnWarning, listFilingDatePresets } from './filing-details';

const EMPTY_DETAILS = { filingDate: null, arn: null, isNil: false, note: null };

describe('filingDetailsSchema', () => {
  it('normalizes a pasted ARN', () => {
    const { value } = filingDetailsSchema.validate({
      ...EMPTY_DETAILS,
      arn: ' aa27 1226 0418735\n',
    });

    expect(value.arn).toBe('AA2712260418735');
  });

  it('converts blank text to null', () => {
    const result = filingDetailsSchema.validate({ ...EMPTY_DETAILS, arn: ' ', note: '\n' });

    expect(result).toEqual({ value: EMPTY_DETAILS });
  });

  it.each([
    ['arn', 31, 'ARN is longer than 30 characters'],
    ['note', 501, 'Note is longer than 500 characters'],
  ])('rejects %s with %i characters', (fieldName, length, expectedMessage) => {
    const { error } = filingDetailsSchema.validate({
      ...EMPTY_DETAILS,
      [fieldName]: 'A'.repeat(length),
    });

    expect(error.message).toBe(expectedMessage);
  });
});

describe('findArnWarning', () => {
  it.each([
    [null, undefined],
    ['AA27 1226 0418735', undefined],
    ['AA271226041873', 'This has 14 characters; an ARN usually has 15'],
  ])('for %j returns %j', (arn, expectedWarning) => {
    expect(findArnWarning(arn)).toBe(expectedWarning);
  });
});

describe('listFilingDatePresets on 20 May', () => {
  it.each([
    ['2027-05-18', ['2027-05-20', '2027-05-19', '2027-05-18', null]],
    ['2027-05-19', ['2027-05-20', '2027-05-19', null]],
    ['2027-05-25', ['2027-05-20', '2027-05-19', null]],
  ])('for dueDate %s returns %j', (dueDate, expectedDates) => {
    const presets = listFilingDatePresets(dueDate, '2027-05-20');

    expect(presets.map((preset) => preset.value)).toEqual(expectedDates);
  });
});
