import { getGstinStateCode, validateGstin } from './gstin';

describe('validateGstin', () => {
  it('accepts a GSTIN ending in 0', () => {
    expect(validateGstin('32AADCK5978M1Z0', 'REGULAR')).toBe('VALID');
  });

  it('accepts a GSTIN from Ladakh', () => {
    expect(validateGstin('38AAACU5552C1ZG', 'REGULAR')).toBe('VALID');
  });

  it.each([
    ['27AAPFU0939F1ZV', 'REGULAR', 'VALID'],
    [' 27aapfu0939f1zv ', 'REGULAR', 'VALID'],
    ['06DELI09652G1DA', 'TDS', 'VALID'],
    ['19AAACI1681G1DV', 'TDS', 'VALID'],
    ['29AABCF8078M1C8', 'TCS', 'VALID'],
    ['27ABCDE1234F1Z5', 'REGULAR', 'WARNING_CHECK_CHARACTER'],
    ['27AAPFU0939F1ZO', 'REGULAR', 'WARNING_CHECK_CHARACTER'],
    ['45AAPFU0939F1ZX', 'REGULAR', 'WARNING_STATE_CODE'],
    ['27ABC', 'REGULAR', 'ERROR_LENGTH'],
    ['369296450896540', 'REGULAR', 'ERROR_FORMAT'],
    ['06DELI09652G1DA', 'REGULAR', 'ERROR_FORMAT'],
  ])('for "%s" of a %s dealer returns %s', (input, dealerType, expectedResult) => {
    expect(validateGstin(input, dealerType)).toBe(expectedResult);
  });
});

describe('getGstinStateCode', () => {
  it.each([
    [' 07aapfu0939f1zv', '07'],
    ['45AAPFU0939F1ZX', null],
    [null, null],
  ])('maps %j to %j', (gstin, expectedStateCode) => {
    expect(getGstinStateCode(gstin)).toBe(expectedStateCode);
  });
});
