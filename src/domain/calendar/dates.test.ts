import { addDays, addMonths, countDaysBetween, getLastDate, listMonths, toIsoDate } from './dates';

describe('toIsoDate', () => {
  it.each([
    ['2027-02-01T02:00', '2027-02-01'],
    ['2027-01-31T23:30', '2027-01-31'],
  ])('returns the local date of %s', (localTime, expectedDate) => {
    expect(toIsoDate(new Date(localTime))).toBe(expectedDate);
  });
});

describe('addMonths', () => {
  it.each([
    ['2027-12', 1, '2028-01'],
    ['2027-01', -1, '2026-12'],
    ['2027-05', 11, '2028-04'],
    ['2027-01', -36, '2024-01'],
  ])('moves %s by %i months to %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });
});

describe('listMonths', () => {
  it('includes both bounds', () => {
    expect(listMonths('2027-11', '2028-01')).toEqual(['2027-11', '2027-12', '2028-01']);
  });
});

describe('getLastDate', () => {
  it('returns 29 February in a leap year', () => {
    expect(getLastDate('2028-02')).toBe('2028-02-29');
  });
});

describe('addDays', () => {
  it('crosses the end of daylight saving time', () => {
    expect(addDays('2027-11-07', 1)).toBe('2027-11-08');
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across the start of daylight saving time', () => {
    expect(countDaysBetween('2027-03-11', '2027-03-20')).toBe(9);
  });
});
