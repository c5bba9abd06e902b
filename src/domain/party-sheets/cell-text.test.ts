import { cleanCell } from './cell-text';

describe('cleanCell', () => {
  it.each([
    ['non-breaking spaces', '\u00A0Ajanta\u00A0', 'Ajanta'],
    ['zero-width characters', '\uFEFFAja\u200Bn\u200Dta\u200E', 'Ajanta'],
    ['a text prefix', "'09876543210", '09876543210'],
    ['a text formula', '="09876543210"', '09876543210'],
  ])('removes %s', (_description, text, expectedText) => {
    expect(cleanCell(text)).toBe(expectedText);
  });

  it.each(["'A' One Traders", '=SUM(A1)', 'वार्\u200Dया', 'Line 1\nLine 2'])('keeps %j', (text) => {
    expect(cleanCell(text)).toBe(text);
  });
});
