import { formatAmountRange, formatFeeCalculation, formatFeeRate } from './fee-formats';

describe('formatAmountRange', () => {
  it.each([
    ['₹450', { minimum: 450, maximum: 450 }],
    ['₹2,000 to ₹3,050', { minimum: 2000, maximum: 3050 }],
  ])('returns "%s"', (expectedText, range) => {
    expect(formatAmountRange(range)).toBe(expectedText);
  });
});

describe('formatFeeCalculation', () => {
  it.each([
    ['9 days × ₹50, up to ₹2,000', 9, 50, { minimum: 2000, maximum: 2000 }],
    ['1 day × ₹20, up to ₹500', 1, 20, { minimum: 500, maximum: 500 }],
    ['61 days × ₹50, up to ₹2,000–₹10,000 by turnover', 61, 50, { minimum: 2000, maximum: 10_000 }],
    ['A nil return carries no late fee', 3, 0, { minimum: 0, maximum: 0 }],
  ])('returns "%s"', (expectedText, daysLate, dailyFee, limit) => {
    expect(formatFeeCalculation({ daysLate, dailyFee, limit })).toBe(expectedText);
  });
});

describe('formatFeeRate', () => {
  it.each([
    ['₹50 a day, up to ₹5,000', { dailyFee: 50, limit: 'BY_TURNOVER' }, 'UP_TO_5_CRORE'],
    ['no fee', { dailyFee: 0, limit: 0 }, null],
  ])('returns "%s"', (expectedText, rate, turnoverBand) => {
    expect(formatFeeRate(rate, turnoverBand)).toBe(expectedText);
  });
});
