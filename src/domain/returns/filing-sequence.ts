import { sortBy } from 'es-toolkit';

import { addMonths, type IsoDate } from '../calendar/dates';
import { getPeriod, parsePeriodLabel, type Period } from '../calendar/periods';
import { getPendingCutoffDate, type ReturnKey, type Task } from '../tasks/task';
import type { GstReturnType } from './return-types';

/** Tests the period of a prerequisite against the period of the return that depends on it. */
type PeriodRelation = (prerequisite: Period, dependent: Period) => boolean;

function isSamePeriod(first: Period, second: Period): boolean {
  return first.label === second.label;
}

function isBefore(first: Period, second: Period): boolean {
  return first.endMonth < second.startMonth;
}

export function isImmediatelyBefore(first: Period, second: Period): boolean {
  return addMonths(first.endMonth, 1) === second.startMonth;
}

function isImmediatelyBeforeQuarter(first: Period, second: Period): boolean {
  return isImmediatelyBefore(first, getPeriod('QUARTER', second.startMonth));
}

function isWithin(inner: Period, outer: Period): boolean {
  return inner.startMonth >= outer.startMonth && inner.endMonth <= outer.endMonth;
}

/** For each return type, the returns that the portal requires first. */
const PREREQUISITES: Partial<
  Record<GstReturnType, Partial<Record<GstReturnType, PeriodRelation>>>
> = {
  GSTR3B: { GSTR1: isSamePeriod, GSTR3B: isBefore },
  GSTR1: { GSTR1: isBefore, GSTR3B: isImmediatelyBefore },
  IFF: { GSTR3B: isImmediatelyBeforeQuarter },
  GSTR4: { CMP08: isWithin },
  GSTR9: { GSTR1: isWithin, GSTR3B: isWithin },
};

function isPrerequisite(prerequisite: ReturnKey, dependent: ReturnKey): boolean {
  const isRequiredPeriod = PREREQUISITES[dependent.returnType]?.[prerequisite.returnType];
  if (!isRequiredPeriod) return false;
  return isRequiredPeriod(
    parsePeriodLabel(prerequisite.periodLabel),
    parsePeriodLabel(dependent.periodLabel),
  );
}

/** Within one period, `GSTR1` sorts before `GSTR3B`, which is also their filing order. */
function findFirstToFile<Key extends ReturnKey>(tasks: Key[]): Key | undefined {
  const getEndMonth = (task: Key): string => parsePeriodLabel(task.periodLabel).endMonth;
  return sortBy(tasks, [getEndMonth, 'returnType'])[0];
}

/** Returns the earliest of `pendingPartyTasks` that the portal requires before `task`. */
export function findBlockingTask<Key extends ReturnKey>(
  task: ReturnKey,
  pendingPartyTasks: Key[],
): Key | undefined {
  return findFirstToFile(pendingPartyTasks.filter((other) => isPrerequisite(other, task)));
}

type SequenceHints = { blockingTask: Task | undefined; blockedTask: Task | undefined };

/**
 * Finds the pending task that must be filed before `task` and the one that waits for it. Every
 * future return depends on another, so a pair counts only when its prerequisite is overdue or its
 * dependent is due by the end of this month.
 */
export function findSequenceHints(task: Task, partyTasks: Task[], today: IsoDate): SequenceHints {
  const pendingTasks = partyTasks.filter(({ status }) => status === 'PENDING');
  const cutoffDate = getPendingCutoffDate(today);
  const isBlocking = (prerequisite: Task, dependent: Task): boolean =>
    isPrerequisite(prerequisite, dependent) &&
    (prerequisite.dueDate < today || dependent.dueDate <= cutoffDate);

  return {
    blockingTask: findFirstToFile(pendingTasks.filter((other) => isBlocking(other, task))),
    blockedTask: findFirstToFile(pendingTasks.filter((other) => isBlocking(task, other))),
  };
}
