import type { IsoDate, IsoMonth } from '../calendar/dates';
import type { ReturnKey, Task, TaskId, WorkflowStatus } from '../tasks/task';

/** Matches the pending tasks of active parties that are overdue or due in `month`. */
export type DueTaskFilter = {
  month: IsoMonth;
  /** `null` matches every workflow status. */
  workflowStatus: WorkflowStatus | null;
  searchText: string;
};

export type DueTask = ReturnKey &
  Pick<Task, 'id' | 'partyId' | 'statutoryDueDate' | 'workflowStatus' | 'documentsRequestedAt'> & {
    partyName: string;
    gstin: string | null;
    /** The pending return that the portal requires first, from its statutory due date on. */
    blockingReturn: ReturnKey | null;
  };

/** The tasks that share a due date, a return type and a period. */
export type DueDateGroup = ReturnKey & {
  key: string;
  dueDate: IsoDate;
  /** Every task of the group, loaded or not. */
  taskIds: TaskId[];
  /** The first tasks by party name. */
  loadedTasks: DueTask[];
};

/** The number of tasks to load, by group key, for the groups that the user has extended. */
export type GroupTaskLimits = Record<string, number>;
