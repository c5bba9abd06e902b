const DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;
const INSTANT_PATTERN = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const PERIOD_LABEL_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2]|Q[1-4]|FY)$/;
const MONTH_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])$/;

function isMatchingString(value: unknown, pattern: RegExp): value is string {
  return typeof value === 'string' && pattern.test(value);
}

/** `Date` turns 30 February into a day in March, which then differs from the day in `isoString`. */
function isExistingDay(isoString: string): boolean {
  return new Date(isoString).getUTCDate() === Number(isoString.slice(8, 10));
}

export function isIsoDate(value: unknown): boolean {
  return isMatchingString(value, DATE_PATTERN) && isExistingDay(value);
}

export function isIsoInstant(value: unknown): boolean {
  return isMatchingString(value, INSTANT_PATTERN) && isExistingDay(value);
}

export function isIsoMonth(value: unknown): boolean {
  return isMatchingString(value, MONTH_PATTERN);
}

export function isPeriodLabel(value: unknown): boolean {
  return isMatchingString(value, PERIOD_LABEL_PATTERN);
}
