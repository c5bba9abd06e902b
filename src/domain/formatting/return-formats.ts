import dayjs from 'dayjs';

import { addMonths, toIsoDate, toIsoMonth, type IsoDate, type IsoInstant } from '../calendar/dates';
import { parsePeriodLabel, type PeriodLabel } from '../calendar/periods';
import { findState } from '../parties/states';
import type { ExtensionScope, ExtensionValues } from '../returns/extensions';
import { RETURN_TYPE_DESCRIPTIONS, RETURN_TYPE_LABELS } from '../returns/return-types';
import { listStatutoryDueDates } from '../returns/statutory-dates';
import type { ReturnKey } from '../tasks/task';
import { formatDaysAgo, formatMonth, formatPeriod, formatShortPeriod } from './date-formats';
import { formatCount, formatList, formatPartyCount } from './text-formats';

const MAX_NAMED_STATE_COUNT = 3;

/** "GSTR-3B for Dec 2026" */
export function formatReturn({ returnType, periodLabel }: ReturnKey): string {
  return `${RETURN_TYPE_LABELS[returnType]} for ${formatPeriod(periodLabel)}`;
}

/** "December 2026", "Oct–Dec 2026" or "FY 2026-27" */
export function formatLongPeriod(label: PeriodLabel): string {
  const { kind, startMonth } = parsePeriodLabel(label);
  return kind === 'MONTH' ? formatMonth(startMonth) : formatPeriod(label);
}

/** "Sales return for December 2026" */
export function formatReturnDescription({ returnType, periodLabel }: ReturnKey): string {
  return `${RETURN_TYPE_DESCRIPTIONS[returnType]} for ${formatLongPeriod(periodLabel)}`;
}

/** "20 Jan 2027" or "22 or 24 Jan 2027". The dates of one return are always in one month. */
export function formatStatutoryDueDates(key: ReturnKey): string {
  const dueDates = listStatutoryDueDates(key);
  const dueDays = dueDates.map((date) => dayjs(date).date());
  return `${dueDays.join(' or ')} ${dayjs(dueDates[0]).format('MMM YYYY')}`;
}

/** "File GSTR-1 for Dec first", with the year for a period that ended 12 or more months ago. */
export function formatBlockingHint({ returnType, periodLabel }: ReturnKey, today: IsoDate): string {
  const isRecent = parsePeriodLabel(periodLabel).endMonth > addMonths(toIsoMonth(today), -12);
  const periodText = isRecent ? formatShortPeriod(periodLabel) : formatPeriod(periodLabel);
  return `File ${RETURN_TYPE_LABELS[returnType]} for ${periodText} first`;
}

/** "Asked for bills 2 days ago" */
export function formatDocumentRequestAge(requestedAt: IsoInstant, today: IsoDate): string {
  return `Asked for bills ${formatDaysAgo(toIsoDate(requestedAt), today)}`;
}

/** "All parties", "Goa and Kerala", "4 states" or "5 parties" */
export function formatExtensionScope(scope: ExtensionScope): string {
  switch (scope.kind) {
    case 'ALL':
      return 'All parties';
    case 'STATES':
      return scope.stateCodes.length > MAX_NAMED_STATE_COUNT
        ? formatCount(scope.stateCodes.length, 'state')
        : formatList(scope.stateCodes.flatMap((code) => findState(code)?.name ?? []));
    case 'PARTIES':
      return formatPartyCount(scope.partyIds.length);
  }
}

/** "All parties · Notification 17/2025" */
export function formatExtensionDetails({ scope, notificationNumber }: ExtensionValues): string {
  const scopeText = formatExtensionScope(scope);
  return notificationNumber === null
    ? scopeText
    : `${scopeText} · Notification ${notificationNumber}`;
}
