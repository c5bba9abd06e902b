import { formatCount, formatList, formatRupees } from './text-formats';

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [450, '₹450'],
    [2000, '₹2,000'],
    [125000, '₹1,25,000'],
    [15000000, '₹1,50,00,000'],
  ])('formats %i as %s', (amount, expectedText) => {
    expect(formatRupees(amount)).toBe(expectedText);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 returns'],
    [1, '1 return'],
    [1200, '1,200 returns'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'return')).toBe(expectedText);
  });
});

describe('formatList', () => {
  it.each([
    [['IFF'], 'IFF'],
    [['IFF', 'LUT'], 'IFF and LUT'],
    [['IFF', 'GSTR-9', 'LUT'], 'IFF, GSTR-9 and LUT'],
  ])('formats %j as "%s"', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
  });
});
