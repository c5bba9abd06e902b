import { formatBlockingHint, formatStatutoryDueDates } from './return-formats';

describe('formatBlockingHint', () => {
  it.each([
    ['2026-12', 'File GSTR-1 for Dec first'],
    ['2026-02', 'File GSTR-1 for Feb first'],
    ['2026-01', 'File GSTR-1 for Jan 2026 first'],
    ['2025-Q3', 'File GSTR-1 for Oct–Dec 2025 first'],
  ])('formats %s as "%s" on 20 January 2027', (periodLabel, expectedText) => {
    expect(formatBlockingHint({ returnType: 'GSTR1', periodLabel }, '2027-01-20')).toBe(
      expectedText,
    );
  });
});

describe('formatStatutoryDueDates', () => {
  it.each([
    ['2026-12', '20 Jan 2027'],
    ['2026-Q3', '22 or 24 Jan 2027'],
  ])('formats the GSTR-3B for %s as "%s"', (periodLabel, expectedText) => {
    expect(formatStatutoryDueDates({ returnType: 'GSTR3B', periodLabel })).toBe(expectedText);
  });
});
