import {
  formatDaysAgo,
  formatDaysUntil,
  formatLongDate,
  formatPeriod,
  formatRelativeDate,
} from './date-formats';

describe('formatLongDate', () => {
  it('formats the local date', () => {
    expect(formatLongDate('2027-01-11')).toBe('Mon, 11 Jan 2027');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-19', 'Yesterday'],
    ['2027-01-20', 'Today'],
    ['2027-01-21', 'Tomorrow'],
    ['2027-01-25', 'Mon, 25 Jan'],
    ['2026-12-20', 'Sun, 20 Dec 2026'],
  ])('formats %s as "%s" on 20 January 2027', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-01-20')).toBe(expectedText);
  });
});

describe('formatDaysAgo', () => {
  it.each([
    ['2027-01-20', 'today'],
    ['2027-01-19', 'yesterday'],
    ['2027-01-14', '6 days ago'],
  ])('formats %s as "%s" on 20 January 2027', (date, expectedText) => {
    expect(formatDaysAgo(date, '2027-01-20')).toBe(expectedText);
  });
});

describe('formatDaysUntil', () => {
  it.each([
    ['2027-01-21', 'tomorrow'],
    ['2027-01-26', 'in 6 days'],
  ])('formats %s as "%s" on 20 January 2027', (date, expectedText) => {
    expect(formatDaysUntil(date, '2027-01-20')).toBe(expectedText);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['2027-04', 'Apr 2027'],
    ['2027-Q1', 'Apr–Jun 2027'],
    ['2027-Q4', 'Jan–Mar 2028'],
    ['2027-FY', 'FY 2027-28'],
  ])('formats %s as "%s"', (label, expectedText) => {
    expect(formatPeriod(label)).toBe(expectedText);
  });
});
