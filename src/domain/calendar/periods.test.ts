import { getFinancialYearStartYear, getPeriod, parsePeriodLabel } from './periods';

describe('getFinancialYearStartYear', () => {
  it('assigns March to the financial year that began the April before', () => {
    expect(getFinancialYearStartYear('2028-03')).toBe(2027);
  });

  it('starts a financial year in April', () => {
    expect(getFinancialYearStartYear('2028-04')).toBe(2028);
  });
});

describe('getPeriod', () => {
  it.each([
    ['2027-04', '2027-Q1'],
    ['2027-06', '2027-Q1'],
    ['2027-07', '2027-Q2'],
    ['2027-12', '2027-Q3'],
    ['2028-01', '2027-Q4'],
  ])('assigns %s to quarter %s', (month, expectedLabel) => {
    expect(getPeriod('QUARTER', month).label).toBe(expectedLabel);
  });
});

describe('parsePeriodLabel', () => {
  it.each([
    { label: '2027-04', kind: 'MONTH', startMonth: '2027-04', endMonth: '2027-04' },
    { label: '2027-Q4', kind: 'QUARTER', startMonth: '2028-01', endMonth: '2028-03' },
    { label: '2027-FY', kind: 'FINANCIAL_YEAR', startMonth: '2027-04', endMonth: '2028-03' },
  ])('parses $label', (period) => {
    expect(parsePeriodLabel(period.label)).toEqual(period);
  });
});
