import { selectPartyGroupsWithoutTask, selectTaskGroups } from '../../database/extension-queries';
import { insertExpectedTasks, updateTasks } from '../../database/task-queries';
import { groupByValue } from '../../domain/group-by-value';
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
  const taskGroups = groupByValue(additions, ({ task }) => task);

  for (const { value: task, items: taskAdditions } of taskGroups) {
    const partyIds = taskAdditions.flatMap((addition) => addition.partyIds);
    insertExpectedTasks(context.database, partyIds, [task], createdAt);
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
  const dateGroups = groupByValue(changedGroups, ({ dates }) => dates);

  for (const { value: dates, items: groups } of dateGroups) {
    const taskIds = groups.flatMap((group) => group.taskIds);
    updateTasks(database, taskIds, dates);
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
