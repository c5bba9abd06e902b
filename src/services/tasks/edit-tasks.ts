import { pick } from 'es-toolkit';

import { selectTasks, updateTasks } from '../../database/task-queries';
import type { IsoDate } from '../../domain/calendar/dates';
import { groupByValue } from '../../domain/group-by-value';
import { getOfficialDueDate } from '../../domain/returns/extensions';
import {
  resolveDueDate,
  type ExpectedTask,
  type Task,
  type TaskId,
  type TaskStatus,
  type WorkflowStatus,
} from '../../domain/tasks/task';
import { commitUserChange, getCurrentInstant, type ServiceContext } from '../service-context';

type EditableFields = Partial<
  Omit<Task, keyof ExpectedTask | 'id' | 'partyId' | 'isPruned' | 'createdAt'>
>;

/** Sets `fields` on those of `taskIds` whose status is in `requiredStatuses`, unless pruned. */
export type TaskPatch = {
  taskIds: TaskId[];
  requiredStatuses: TaskStatus[];
  fields: EditableFields;
};

export type TaskEditResult = {
  /** The changed tasks, with their values from before the edit. */
  editedTasks: Task[];
  /** Pass these to `undoTaskEdit` to reverse the edit. */
  undoPatches: TaskPatch[];
};

function getTaskIds(tasks: Task[]): TaskId[] {
  return tasks.map((task) => task.id);
}

/** An edited date equal to the official date is stored as `null`, so later extensions apply. */
function resolveFields(task: Task, fields: EditableFields): Partial<Task> {
  if (fields.editedDueDate === undefined) return fields;
  const isOfficialDate = fields.editedDueDate === getOfficialDueDate(task);
  const editedDueDate = isOfficialDate ? null : fields.editedDueDate;
  return { ...fields, editedDueDate, dueDate: resolveDueDate({ ...task, editedDueDate }) };
}

/** Returns the changed tasks with their previous values. */
function applyPatch({ database }: ServiceContext, patch: TaskPatch): Task[] {
  const matchingTasks = selectTasks(database, patch.taskIds).filter(
    (task) => patch.requiredStatuses.includes(task.status) && !task.isPruned,
  );
  const fieldGroups = groupByValue(matchingTasks, (task) => resolveFields(task, patch.fields));
  for (const { value: fields, items: tasks } of fieldGroups) {
    updateTasks(database, getTaskIds(tasks), fields);
  }
  return matchingTasks;
}

function buildUndoPatches(
  { fields, requiredStatuses }: TaskPatch,
  editedTasks: Task[],
): TaskPatch[] {
  const fieldNames = Object.keys(fields) as (keyof EditableFields)[];
  const oldFieldGroups = groupByValue(editedTasks, (task) => pick(task, fieldNames));
  return oldFieldGroups.map(({ value: oldFields, items: tasks }) => ({
    taskIds: getTaskIds(tasks),
    requiredStatuses: fields.status ? [fields.status] : requiredStatuses,
    fields: oldFields,
  }));
}

export function editTasks(context: ServiceContext, patch: TaskPatch): TaskEditResult {
  const editedTasks = commitUserChange(context, () => applyPatch(context, patch));
  return { editedTasks, undoPatches: buildUndoPatches(patch, editedTasks) };
}

export function undoTaskEdit(context: ServiceContext, undoPatches: TaskPatch[]): void {
  commitUserChange(context, () => undoPatches.forEach((patch) => applyPatch(context, patch)));
}

function editPendingTasks(
  context: ServiceContext,
  taskIds: TaskId[],
  fields: EditableFields,
): TaskEditResult {
  return editTasks(context, { taskIds, requiredStatuses: ['PENDING'], fields });
}

export function completeTasks(context: ServiceContext, taskIds: TaskId[]): TaskEditResult {
  const completedAt = getCurrentInstant(context);
  return editPendingTasks(context, taskIds, { status: 'DONE', completedAt });
}

export function markTasksNotApplicable(context: ServiceContext, taskIds: TaskId[]): TaskEditResult {
  const completedAt = getCurrentInstant(context);
  return editPendingTasks(context, taskIds, { status: 'NOT_APPLICABLE', completedAt });
}

export function reopenTasks(context: ServiceContext, taskIds: TaskId[]): TaskEditResult {
  return editTasks(context, {
    taskIds,
    requiredStatuses: ['DONE', 'NOT_APPLICABLE'],
    fields: {
      status: 'PENDING',
      completedAt: null,
      filingDate: null,
      arn: null,
      isNil: false,
      note: null,
    },
  });
}

/** `editedDueDate: null` resets the tasks to their statutory or extended date. */
export type DueDateEdit = { taskIds: TaskId[]; editedDueDate: IsoDate | null };

export function setEditedDueDate(
  context: ServiceContext,
  { taskIds, editedDueDate }: DueDateEdit,
): TaskEditResult {
  return editPendingTasks(context, taskIds, { editedDueDate });
}

export type WorkflowStatusEdit = { taskIds: TaskId[]; workflowStatus: WorkflowStatus };

export function setWorkflowStatus(
  context: ServiceContext,
  { taskIds, workflowStatus }: WorkflowStatusEdit,
): TaskEditResult {
  return editPendingTasks(context, taskIds, { workflowStatus });
}
