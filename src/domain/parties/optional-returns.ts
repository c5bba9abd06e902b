import { addMonths, getMonthNumber, toIsoMonth, type IsoDate } from '../calendar/dates';
import { APRIL_MONTH_NUMBER, getPeriod } from '../calendar/periods';
import { DUE_DATE_RULES, isRuleForScheme } from '../returns/due-date-rules';
import { OPTIONAL_RETURN_TYPES, type OptionalReturnType } from '../returns/return-types';
import {
  getProfileInForce,
  listProfilesInPeriod,
  type FilingProfile,
  type FilingScheme,
} from './filing-profiles';

const JUNE_MONTH_NUMBER = 6;

/** Lists the optional returns that at least one of `schemes` can file. */
export function listAvailableOptionalReturns(schemes: FilingScheme[]): OptionalReturnType[] {
  const rules = DUE_DATE_RULES.filter((rule) =>
    schemes.some((scheme) => isRuleForScheme(rule, scheme)),
  );
  return OPTIONAL_RETURN_TYPES.filter((returnType) =>
    rules.some((rule) => rule.returnType === returnType),
  );
}

/** From 1 April to 30 June, when the previous financial year's GSTR-4 can be filed on time. */
export function isGstr4FilingWindow(today: IsoDate): boolean {
  const monthNumber = getMonthNumber(toIsoMonth(today));
  return monthNumber >= APRIL_MONTH_NUMBER && monthNumber <= JUNE_MONTH_NUMBER;
}

/** A party that has left Composition still owes GSTR-4 for the previous financial year. */
export function isGstr4Filer(profiles: FilingProfile[], today: IsoDate): boolean {
  const currentMonth = toIsoMonth(today);
  const previousYear = getPeriod('FINANCIAL_YEAR', addMonths(currentMonth, -12));
  return listAvailableOptionalReturns([
    ...listProfilesInPeriod(profiles, previousYear),
    getProfileInForce(profiles, currentMonth),
  ]).includes('GSTR4');
}
