import { uniq } from 'es-toolkit';

import { toIsoMonth } from '../calendar/dates';
import { parsePeriodLabel } from '../calendar/periods';
import { RETURN_TYPE_LABELS } from '../returns/return-types';
import type { ExpectedTask } from '../tasks/task';
import { formatDate, formatMonth } from './date-formats';
import { formatCount, formatList } from './text-formats';

type Description = { title: string; subtitle?: string };

function formatReturnTypes(tasks: ExpectedTask[]): string {
  return formatList(uniq(tasks.map((task) => RETURN_TYPE_LABELS[task.returnType])));
}

export function describeKeptTasks(tasks: ExpectedTask[]): Description {
  const endMonths = tasks.map((task) => parsePeriodLabel(task.periodLabel).endMonth);
  const lastMonth = endMonths.sort().at(-1);
  if (!lastMonth) return { title: 'No pending returns stay', subtitle: 'Filed ones always stay.' };
  return {
    title: formatCount(tasks.length, 'pending return stays', 'pending returns stay'),
    subtitle: `Up to ${formatMonth(lastMonth)}. Filed ones stay too.`,
  };
}

export function describeRemovedTasks(tasks: ExpectedTask[]): Description {
  const [firstPeriodStart] = tasks.map((task) => task.periodStart).sort();
  if (!firstPeriodStart) return { title: 'No returns are removed' };
  return {
    title: formatCount(tasks.length, 'return is removed', 'returns are removed'),
    subtitle: `${formatReturnTypes(tasks)} from ${formatMonth(toIsoMonth(firstPeriodStart))}`,
  };
}

export function describeAddedTasks(tasks: ExpectedTask[]): Description {
  const [firstDueDate] = tasks.map((task) => task.dueDate).sort();
  if (!firstDueDate) return { title: 'No returns are added' };
  return {
    title: formatCount(tasks.length, 'return is added', 'returns are added'),
    subtitle: `${formatReturnTypes(tasks)}, first due ${formatDate(firstDueDate)}`,
  };
}
