import { listMonths } from '../calendar/dates';
import { parsePeriodLabel } from '../calendar/periods';
import { formatMonth } from '../formatting/date-formats';
import { formatReturn } from '../formatting/return-formats';
import type { ReturnKey } from './task';

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/-/g, '');
}

/** Matches every word of `searchText` against the return's name and months: "gstr3b december". */
export function matchesReturnSearch(returnKey: ReturnKey, searchText: string): boolean {
  const { startMonth, endMonth } = parsePeriodLabel(returnKey.periodLabel);
  const monthNames = listMonths(startMonth, endMonth).map(formatMonth);
  const returnText = normalizeText([formatReturn(returnKey), ...monthNames].join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => returnText.includes(word));
}
