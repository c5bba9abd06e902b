import { sortBy, windowed } from 'es-toolkit';

import type { IsoDate } from '../calendar/dates';
import { parsePeriodLabel } from '../calendar/periods';
import type { Task } from '../tasks/task';
import { isImmediatelyBefore } from './filing-sequence';
import { countDaysLate } from './late-fees';
import type { GstReturnType } from './return-types';

type TaskPair = [Task, Task];

/** Pairs each task of `returnType` with the next one, in period order. */
function listTaskPairs(tasks: Task[], returnType: GstReturnType): TaskPair[] {
  const matchingTasks = tasks.filter((task) => task.returnType === returnType);
  return windowed(sortBy(matchingTasks, ['periodStart']), 2) as TaskPair[];
}

function isConsecutivePair([first, second]: TaskPair): boolean {
  return isImmediatelyBefore(
    parsePeriodLabel(first.periodLabel),
    parsePeriodLabel(second.periodLabel),
  );
}

/**
 * Returns two overdue returns for which the portal blocks e-way bills: consecutive GSTR-3Bs,
 * consecutive CMP-08s or any two GSTR-1s.
 */
export function findEwayBillBlockingTasks(
  partyTasks: Task[],
  today: IsoDate,
): TaskPair | undefined {
  const overdueTasks = partyTasks.filter(
    (task) => task.status === 'PENDING' && countDaysLate(task, today) > 0,
  );
  return (
    listTaskPairs(overdueTasks, 'GSTR3B').find(isConsecutivePair) ??
    listTaskPairs(overdueTasks, 'CMP08').find(isConsecutivePair) ??
    listTaskPairs(overdueTasks, 'GSTR1')[0]
  );
}
