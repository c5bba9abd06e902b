import { sortBy } from 'es-toolkit';

import {
  addMonths,
  getEarlierDate,
  getFirstDate,
  getLaterDate,
  toIsoMonth,
  type IsoDate,
  type IsoMonth,
} from '../calendar/dates';
import { parsePeriodLabel, type Period } from '../calendar/periods';
import { listProfilesInPeriod } from '../parties/filing-profiles';
import type { Party } from '../parties/party';
import {
  DUE_DATE_RULES,
  getStatutoryDueDate,
  isRuleForPeriod,
  isRuleForScheme,
  listRulePeriods,
  type DueDateRule,
} from '../returns/due-date-rules';
import { findExtendedDueDate, isPartyInScope, type Extension } from '../returns/extensions';
import { isOptionalReturnType, type GstReturnType } from '../returns/return-types';
import { resolveDueDate, type ExpectedTask, type ReturnKey } from './task';

const ROLLING_YEAR_MONTH_OFFSET = 11;
const BACKLOG_MONTH_COUNT = 36;

/** Everything that determines a party's tasks. Parties with equal calendars have equal tasks. */
export type FilingCalendar = Pick<
  Party,
  'stateCode' | 'filingProfiles' | 'optionalReturns' | 'trackingStartDate'
> & { extensions: Extension[] };

export function getFilingCalendar(party: Party, allExtensions: Extension[]): FilingCalendar {
  return {
    stateCode: party.stateCode,
    filingProfiles: party.filingProfiles,
    optionalReturns: party.optionalReturns,
    trackingStartDate: party.trackingStartDate,
    extensions: allExtensions.filter(({ scope }) => isPartyInScope(scope, party)),
  };
}

/** Returns a calendar whose expected tasks are those of `calendar` due on or after `fromDate`. */
export function trimFilingCalendar(calendar: FilingCalendar, fromDate: IsoDate): FilingCalendar {
  return {
    ...calendar,
    trackingStartDate: getLaterDate(calendar.trackingStartDate, fromDate),
    optionalReturns: calendar.optionalReturns.map(({ returnType, enabledFromDate }) => ({
      returnType,
      enabledFromDate: getLaterDate(enabledFromDate, fromDate),
    })),
  };
}

export function getRollingYearEndMonth(today: IsoDate): IsoMonth {
  return addMonths(toIsoMonth(today), ROLLING_YEAR_MONTH_OFFSET);
}

/** Returns the earliest tracked due date, or `undefined` for an optional return that is off. */
export function findTrackingStartDate(
  calendar: FilingCalendar,
  returnType: GstReturnType,
): IsoDate | undefined {
  if (!isOptionalReturnType(returnType)) return calendar.trackingStartDate;
  return calendar.optionalReturns.find((entry) => entry.returnType === returnType)?.enabledFromDate;
}

function isOwed(calendar: FilingCalendar, rule: DueDateRule, period: Period): boolean {
  return listProfilesInPeriod(calendar.filingProfiles, period).some((profile) =>
    isRuleForScheme(rule, profile),
  );
}

function buildExpectedTask(
  calendar: FilingCalendar,
  rule: DueDateRule,
  period: Period,
): ExpectedTask {
  const { returnType } = rule;
  const periodLabel = period.label;
  const statutoryDueDate = getStatutoryDueDate(rule, period, calendar.stateCode);
  const extendedDueDate = findExtendedDueDate(
    { returnType, periodLabel, statutoryDueDate },
    calendar.extensions,
  );
  return {
    returnType,
    periodLabel,
    periodStart: getFirstDate(period.startMonth),
    statutoryDueDate,
    extendedDueDate,
    dueDate: resolveDueDate({ statutoryDueDate, extendedDueDate, editedDueDate: null }),
  };
}

/** Returns the task for `key` if a filing profile requires it, whether or not it is tracked. */
export function findOwedTask(calendar: FilingCalendar, key: ReturnKey): ExpectedTask | undefined {
  const period = parsePeriodLabel(key.periodLabel);
  const matchingRule = DUE_DATE_RULES.find(
    (rule) =>
      rule.returnType === key.returnType &&
      isRuleForPeriod(rule, period) &&
      isOwed(calendar, rule, period),
  );
  return matchingRule && buildExpectedTask(calendar, matchingRule, period);
}

/** Lists the owed returns, except optional ones that are off, by month of statutory due date. */
function listOwedTasks(
  calendar: FilingCalendar,
  firstDueMonth: IsoMonth,
  lastDueMonth: IsoMonth,
): ExpectedTask[] {
  const rules = DUE_DATE_RULES.filter(
    (rule) =>
      findTrackingStartDate(calendar, rule.returnType) !== undefined &&
      calendar.filingProfiles.some((profile) => isRuleForScheme(rule, profile)),
  );
  return rules.flatMap((rule) =>
    listRulePeriods(rule, firstDueMonth, lastDueMonth)
      .filter((period) => isOwed(calendar, rule, period))
      .map((period) => buildExpectedTask(calendar, rule, period)),
  );
}

function isTracked(calendar: FilingCalendar, task: ExpectedTask): boolean {
  const trackingStartDate = findTrackingStartDate(calendar, task.returnType);
  return trackingStartDate !== undefined && task.dueDate >= trackingStartDate;
}

/** An extension can move a return from any earlier month to after the tracking start date. */
function getFirstTrackedMonth(calendar: FilingCalendar): IsoMonth {
  const earliestDate = calendar.extensions
    .filter(({ extendedDueDate }) => extendedDueDate >= calendar.trackingStartDate)
    .flatMap((extension) => findOwedTask(calendar, extension)?.statutoryDueDate ?? [])
    .reduce(getEarlierDate, calendar.trackingStartDate);
  return toIsoMonth(earliestDate);
}

/** Lists the tasks from the tracking start through the end of the rolling year, by due date. */
export function listExpectedTasks(calendar: FilingCalendar, today: IsoDate): ExpectedTask[] {
  const owedTasks = listOwedTasks(
    calendar,
    getFirstTrackedMonth(calendar),
    getRollingYearEndMonth(today),
  );
  const trackedTasks = owedTasks.filter((task) => isTracked(calendar, task));
  return sortBy(trackedTasks, ['dueDate']);
}

/** Lists the past three years' returns that were due before tracking started, by due date. */
export function listBacklogTasks(calendar: FilingCalendar, today: IsoDate): ExpectedTask[] {
  const currentMonth = toIsoMonth(today);
  const owedTasks = listOwedTasks(
    calendar,
    addMonths(currentMonth, -BACKLOG_MONTH_COUNT),
    currentMonth,
  );
  // IFF cannot be filed late.
  const untrackedTasks = owedTasks.filter(
    (task) => task.returnType !== 'IFF' && !isTracked(calendar, task),
  );
  return sortBy(untrackedTasks, ['dueDate']);
}
