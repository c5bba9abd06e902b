import { partition } from 'es-toolkit';

import type { IsoDate } from '../calendar/dates';
import { findExtendedDueDate } from '../returns/extensions';
import {
  findOwedTask,
  findTrackingStartDate,
  listBacklogTasks,
  listExpectedTasks,
  type FilingCalendar,
} from './expected-tasks';
import { isSameReturn, resolveDueDate, type ExpectedTask, type ReturnKey, type Task } from './task';

type TaskDiffInput = {
  existingTasks: Task[];
  oldCalendar: FilingCalendar;
  newCalendar: FilingCalendar;
  isPartyActive: boolean;
  backlogKeys: ReturnKey[];
  today: IsoDate;
};

export type TaskDiff = {
  keptPendingTasks: Task[];
  removedTasks: Task[];
  addedTasks: ExpectedTask[];
  /** Kept tasks whose dates change, with their new dates. */
  rescheduledTasks: Task[];
};

function isObsolete(task: Task, { oldCalendar, newCalendar, today }: TaskDiffInput): boolean {
  if (task.status !== 'PENDING') return false;

  const isNoLongerOwed =
    findOwedTask(oldCalendar, task) !== undefined && findOwedTask(newCalendar, task) === undefined;
  const isSwitchedOff =
    findTrackingStartDate(oldCalendar, task.returnType) !== undefined &&
    findTrackingStartDate(newCalendar, task.returnType) === undefined;
  return isNoLongerOwed || (isSwitchedOff && task.dueDate >= today);
}

/** Returns `undefined` when the dates are unchanged. Closed tasks move too: Undo can reopen them. */
function rescheduleTask(task: Task, calendar: FilingCalendar): Task | undefined {
  const { statutoryDueDate } = findOwedTask(calendar, task) ?? task;
  const extendedDueDate = findExtendedDueDate({ ...task, statutoryDueDate }, calendar.extensions);
  if (statutoryDueDate === task.statutoryDueDate && extendedDueDate === task.extendedDueDate) {
    return undefined;
  }
  const rescheduledTask = { ...task, statutoryDueDate, extendedDueDate };
  return { ...rescheduledTask, dueDate: resolveDueDate(rescheduledTask) };
}

/** Calculates how a party's tasks change when `newCalendar` replaces `oldCalendar`. */
export function calculateTaskDiff(input: TaskDiffInput): TaskDiff {
  const { existingTasks, newCalendar, isPartyActive, backlogKeys, today } = input;
  const [removedTasks, keptTasks] = partition(existingTasks, (task) => isObsolete(task, input));
  const backlogTasks = listBacklogTasks(newCalendar, today).filter((task) =>
    backlogKeys.some((key) => isSameReturn(key, task)),
  );
  const expectedTasks = isPartyActive ? listExpectedTasks(newCalendar, today) : [];

  return {
    keptPendingTasks: keptTasks.filter((task) => task.status === 'PENDING'),
    removedTasks,
    addedTasks: [...backlogTasks, ...expectedTasks].filter(
      (task) => !existingTasks.some((existingTask) => isSameReturn(existingTask, task)),
    ),
    rescheduledTasks: keptTasks.flatMap((task) => rescheduleTask(task, newCalendar) ?? []),
  };
}
