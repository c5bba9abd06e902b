import { addMonths, listMonths, type IsoMonth } from '../calendar/dates';
import { getPeriod } from '../calendar/periods';
import {
  formatScheme,
  getDefaultStartMonth,
  getLatestProfile,
  getProfileInForce,
  isFrequencyChange,
  isSameScheme,
  type FilingProfile,
  type FilingScheme,
} from './filing-profiles';

export type FutureSchemeChange = { startMonth: IsoMonth; schemeName: string };

function getSchemeBefore(profiles: FilingProfile[], month: IsoMonth): FilingScheme {
  return getProfileInForce(profiles, addMonths(month, -1));
}

export function isSchemeChange(profiles: FilingProfile[], newScheme: FilingScheme): boolean {
  return !isSameScheme(getLatestProfile(profiles), newScheme);
}

/** Returns "Monthly" instead of "Regular" for a move out of QRMP, where both schemes are Regular. */
export function formatNewScheme(oldScheme: FilingScheme, newScheme: FilingScheme): string {
  const isLeavingQrmp =
    isFrequencyChange(oldScheme, newScheme) && newScheme.filingFrequency === 'MONTHLY';
  return isLeavingQrmp ? 'Monthly' : formatScheme(newScheme);
}

/** Ignores the profiles that start in or after `currentMonth`, which the change can replace. */
export function suggestStartMonth(
  profiles: FilingProfile[],
  newScheme: FilingScheme,
  currentMonth: IsoMonth,
): IsoMonth {
  return getDefaultStartMonth(getSchemeBefore(profiles, currentMonth), newScheme, currentMonth);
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
      !isFrequencyChange(getSchemeBefore(profiles, month), newScheme),
  );
}

export function listFutureSchemeChanges(
  profiles: FilingProfile[],
  currentMonth: IsoMonth,
): FutureSchemeChange[] {
  return profiles.flatMap(({ startMonth, ...scheme }) =>
    startMonth !== null && startMonth > currentMonth
      ? { startMonth, schemeName: formatNewScheme(getSchemeBefore(profiles, startMonth), scheme) }
      : [],
  );
}
