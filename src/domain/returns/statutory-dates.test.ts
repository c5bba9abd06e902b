import {
  findOtherFrequencyPeriod,
  listRecentPeriodLabels,
  listStatutoryDueDates,
} from './statutory-dates';

describe('listStatutoryDueDates', () => {
  it.each([
    ['GSTR3B', '2025-09', ['2025-10-20']],
    ['GSTR3B', '2025-Q2', ['2025-10-22', '2025-10-24']],
    ['CMP08', '2025-09', []],
    ['PMT06', '2025-09', []],
  ])('for %s %s returns %j', (returnType, periodLabel, expectedDates) => {
    expect(listStatutoryDueDates({ returnType, periodLabel })).toEqual(expectedDates);
  });
});

describe('listRecentPeriodLabels', () => {
  it.each([
    ['GSTR3B', ['2026-Q4', '2027-01', '2026-12', '2026-Q3']],
    ['GSTR9', ['2026-FY', '2025-FY', '2024-FY', '2023-FY']],
  ])('starts the %s periods with %j on 20 January 2027', (returnType, expectedLabels) => {
    expect(listRecentPeriodLabels(returnType, '2027-01-20').slice(0, 4)).toEqual(expectedLabels);
  });
});

describe('findOtherFrequencyPeriod', () => {
  it.each([
    ['GSTR3B', '2025-09', '2025-Q2'],
    ['GSTR1', '2025-Q2', '2025-09'],
    ['GSTR3B', '2025-08', undefined],
    ['CMP08', '2025-Q2', undefined],
  ])('for %s %s returns %s', (returnType, periodLabel, expectedLabel) => {
    expect(findOtherFrequencyPeriod({ returnType, periodLabel })?.label).toBe(expectedLabel);
  });
});
