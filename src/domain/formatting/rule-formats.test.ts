import { DUE_DATE_RULES } from '../returns/due-date-rules';
import { formatRuleSchedule } from './rule-formats';

describe('formatRuleSchedule', () => {
  it.each([
    ['GSTR1', ['11th of the next month', '13th of the month after the quarter']],
    ['GSTR3B', ['20th of the next month', '22nd or 24th of the month after the quarter']],
    ['PMT06', ['25th of the next month, for the first two months of each quarter']],
    ['GSTR9', ['31 December after the year']],
    ['LUT', ['31 March before the year']],
    [
      'GSTR4',
      ['30 June after the year, from FY 2024-25', '30 April after the year, up to FY 2023-24'],
    ],
  ])('describes the rules of %s', (returnType, expectedTexts) => {
    const rules = DUE_DATE_RULES.filter((rule) => rule.returnType === returnType);

    expect(rules.map(formatRuleSchedule)).toEqual(expectedTexts);
  });
});
