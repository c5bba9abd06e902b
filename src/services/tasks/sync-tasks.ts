import { pick } from 'es-toolkit';

import { selectExtensions } from '../../database/extension-queries';
import {
  deleteTasks,
  insertExpectedTasks,
  selectPartyTasks,
  updateTasks,
} from '../../database/task-queries';
import type { IsoDate } from '../../domain/calendar/dates';
import { groupByValue } from '../../domain/group-by-value';
import type { Party } from '../../domain/parties/party';
import {
  getFilingCalendar,
  listExpectedTasks,
  trimFilingCalendar,
} from '../../domain/tasks/expected-tasks';
import type { ReturnKey } from '../../domain/tasks/task';
import { calculateTaskDiff, type TaskDiff } from '../../domain/tasks/task-diff';
import { getCurrentInstant, getToday, type ServiceContext } from '../service-context';

export type PartyChange = {
  /** `undefined` for a new party. */
  oldParty: Party | undefined;
  newParty: Party;
  /** Returns from before the tracking start date to add as tasks. */
  backlogKeys?: ReturnKey[];
};

export function getTaskDiff(
  context: ServiceContext,
  { oldParty, newParty, backlogKeys = [] }: PartyChange,
): TaskDiff {
  const extensions = selectExtensions(context.database);
  return calculateTaskDiff({
    existingTasks: selectPartyTasks(context.database, newParty.id),
    oldCalendar: getFilingCalendar(oldParty ?? newParty, extensions),
    newCalendar: getFilingCalendar(newParty, extensions),
    isPartyActive: newParty.active,
    backlogKeys,
    today: getToday(context),
  });
}

/** Applies the result of `getTaskDiff`. Runs in the caller's transaction. */
export function syncTasks(context: ServiceContext, change: PartyChange): void {
  const { database } = context;
  const { removedTasks, rescheduledTasks, addedTasks } = getTaskDiff(context, change);
  const removedTaskIds = removedTasks.map((task) => task.id);

  deleteTasks(database, removedTaskIds);
  for (const task of rescheduledTasks) {
    updateTasks(
      database,
      [task.id],
      pick(task, ['statutoryDueDate', 'extendedDueDate', 'dueDate']),
    );
  }
  insertExpectedTasks(database, [change.newParty.id], addedTasks, getCurrentInstant(context));
}

/**
 * Inserts the expected tasks that the active members of `parties` lack, with one statement for each
 * distinct filing calendar. Skips tasks due before `fromDate`. Runs in the caller's transaction.
 */
export function insertMissingTasks(
  context: ServiceContext,
  parties: Party[],
  fromDate?: IsoDate,
): void {
  const today = getToday(context);
  const createdAt = getCurrentInstant(context);
  const extensions = selectExtensions(context.database);
  const activeParties = parties.filter((party) => party.active);
  const calendarGroups = groupByValue(activeParties, (party) => {
    const calendar = getFilingCalendar(party, extensions);
    return fromDate ? trimFilingCalendar(calendar, fromDate) : calendar;
  });

  for (const { value: calendar, items: calendarParties } of calendarGroups) {
    const partyIds = calendarParties.map((party) => party.id);
    insertExpectedTasks(context.database, partyIds, listExpectedTasks(calendar, today), createdAt);
  }
}
