import { groupBy } from 'es-toolkit';

import { selectPartyGroupsWithoutTask, selectTaskGroups } from '../../database/extension-queries';
import { insertExpectedTasks, updateTasks } from '../../database/task-queries';
import {
  findExtendedDueDate,
  isPartyInScope,
  listNamedPartyIds,
  type Extension,
  type TaskGroup,
} from '../../domain/returns/extensions';
import {
  findOwedTask,
  findTrackingStartDate,
  getFilingCalendar,
} from '../../domain/tasks/expected-tasks';
import {
  resolveDueDate,
  type ExpectedTask,
  type ReturnKey,
  type Task,
} from '../../domain/tasks/task';
import { getCurrentInstant, type ServiceContext } from '../service-context';
import { listExtensions } from './read-extensions';

type TaskAddition = { task: ExpectedTask; partyIds: string[] };

/** Lists the missing tasks that `extensions` move from before a tracking start to on or after it. */
export function listTaskAdditions(
  { database }: ServiceContext,
  key: ReturnKey,
  extensions: Extension[],
): TaskAddition[] {
  const partyGroups = selectPartyGroupsWithoutTask(database, key, listNamedPartyIds(extensions));
  return partyGroups.flatMap(({ party, partyIds }) => {
    const calendar = getFilingCalendar(party, extensions);
    const task = findOwedTask(calendar, key);
    const startDate = findTrackingStartDate(calendar, key.returnType);
    if (!task || startDate === undefined) return [];

    const isMovedPastStart = task.statutoryDueDate < startDate && task.dueDate >= startDate;
    return isMovedPastStart ? [{ task, partyIds }] : [];
  });
}

function insertAddedTasks(context: ServiceContext, key: ReturnKey, extensions: Extension[]): void {
  const createdAt = getCurrentInstant(context);
  const additions = listTaskAdditions(context, key, extensions);
  const additionsByTask = groupBy(additions, ({ task }) => JSON.stringify(task));

  for (const [taskJson, taskAdditions] of Object.entries(additionsByTask)) {
    const partyIds = taskAdditions.flatMap((addition) => addition.partyIds);
    insertExpectedTasks(context.database, partyIds, [JSON.parse(taskJson)], createdAt);
  }
}

function calculateDates(
  { task, party }: TaskGroup,
  extensions: Extension[],
): Pick<Task, 'extendedDueDate' | 'dueDate'> {
  const partyExtensions = extensions.filter(({ scope }) => isPartyInScope(scope, party));
  const extendedDueDate = findExtendedDueDate(task, partyExtensions);
  return { extendedDueDate, dueDate: resolveDueDate({ ...task, extendedDueDate }) };
}

function updateTaskDates(
  { database }: ServiceContext,
  key: ReturnKey,
  extensions: Extension[],
): void {
  const changedGroups = selectTaskGroups(database, key, listNamedPartyIds(extensions))
    .map((group) => ({ ...group, dates: calculateDates(group, extensions) }))
    .filter(({ task, dates }) => dates.extendedDueDate !== task.extendedDueDate);
  const groupsByDates = groupBy(changedGroups, ({ dates }) => JSON.stringify(dates));

  for (const [datesJson, groups] of Object.entries(groupsByDates)) {
    const taskIds = groups.flatMap((group) => group.taskIds);
    updateTasks(database, taskIds, JSON.parse(datesJson));
  }
}

/**
 * Applies the stored extensions to every party's task for `key`, with one statement per distinct
 * result. Closed tasks are included, because their lateness depends on the date. Never deletes a
 * task. Runs in the caller's transaction.
 */
export function syncExtendedTasks(context: ServiceContext, key: ReturnKey): void {
  const extensions = listExtensions(context);
  updateTaskDates(context, key, extensions);
  insertAddedTasks(context, key, extensions);
}
