import { addMonths, listMonths, type IsoMonth } from '../calendar/dates';
import { getPeriod, type PeriodKind } from '../calendar/periods';
import {
  formatScheme,
  getLatestProfile,
  getProfileInForce,
  isSameScheme,
  type FilingProfile,
  type FilingScheme,
} from './filing-profiles';

export type SchemeChange = { startMonth: IsoMonth; schemeName: string };

export function isSchemeChange(profiles: FilingProfile[], newScheme: FilingScheme): boolean {
  return !isSameScheme(getLatestProfile(profiles), newScheme);
}

/** Returns "Monthly" instead of "Regular" when a saved scheme is QRMP, which is also Regular. */
export function formatNewScheme(savedSchemes: FilingScheme[], newScheme: FilingScheme): string {
  const hasQuarterlyScheme = savedSchemes.some((scheme) => scheme.filingFrequency === 'QUARTERLY');
  return hasQuarterlyScheme && newScheme.filingFrequency === 'MONTHLY'
    ? 'Monthly'
    : formatScheme(newScheme);
}

/** Whether `newScheme` from `startMonth` moves a Regular dealer into or out of QRMP. */
function isFrequencyChange(
  profiles: FilingProfile[],
  newScheme: FilingScheme,
  startMonth: IsoMonth,
): boolean {
  const oldScheme = getProfileInForce(profiles, addMonths(startMonth, -1));
  return oldScheme.dealerType === newScheme.dealerType && !isSameScheme(oldScheme, newScheme);
}

/** Returns the first month, from `month` on, in which a period of `kind` starts. */
function getNextPeriodStartMonth(kind: PeriodKind, month: IsoMonth): IsoMonth {
  const { startMonth, endMonth } = getPeriod(kind, month);
  return startMonth === month ? month : addMonths(endMonth, 1);
}

/** Ignores the profiles that start in or after `currentMonth`, which the change can replace. */
export function suggestStartMonth(
  profiles: FilingProfile[],
  newScheme: FilingScheme,
  currentMonth: IsoMonth,
): IsoMonth {
  if (newScheme.dealerType === 'COMPOSITION') {
    return getNextPeriodStartMonth('FINANCIAL_YEAR', currentMonth);
  }
  if (isFrequencyChange(profiles, newScheme, currentMonth)) {
    return getNextPeriodStartMonth('QUARTER', currentMonth);
  }
  return currentMonth;
}

/** Covers the previous, current and next financial year. A QRMP change starts with a quarter. */
export function listAllowedStartMonths(
  profiles: FilingProfile[],
  newScheme: FilingScheme,
  currentMonth: IsoMonth,
): IsoMonth[] {
  const { startMonth, endMonth } = getPeriod('FINANCIAL_YEAR', currentMonth);
  return listMonths(addMonths(startMonth, -12), addMonths(endMonth, 12)).filter(
    (month) =>
      getPeriod('QUARTER', month).startMonth === month ||
      !isFrequencyChange(profiles, newScheme, month),
  );
}

function listSchemeChanges(profiles: FilingProfile[]): SchemeChange[] {
  return profiles.flatMap(({ startMonth, ...scheme }) =>
    startMonth === null ? [] : { startMonth, schemeName: formatNewScheme(profiles, scheme) },
  );
}

/** Lists the changes that start in or after `firstMonth`. */
export function listSchemeChangesFrom(
  profiles: FilingProfile[],
  firstMonth: IsoMonth,
): SchemeChange[] {
  return listSchemeChanges(profiles).filter(({ startMonth }) => startMonth >= firstMonth);
}

export function listFutureSchemeChanges(
  profiles: FilingProfile[],
  currentMonth: IsoMonth,
): SchemeChange[] {
  return listSchemeChangesFrom(profiles, addMonths(currentMonth, 1));
}

/** Returns `undefined` while the party's first profile is in force. */
export function findSchemeChangeInForce(
  profiles: FilingProfile[],
  currentMonth: IsoMonth,
): SchemeChange | undefined {
  return listSchemeChanges(profiles)
    .filter(({ startMonth }) => startMonth <= currentMonth)
    .at(-1);
}
