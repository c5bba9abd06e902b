import { router } from 'expo-router';

import type { IsoDate } from '../../domain/calendar/dates';
import type { Task } from '../../domain/tasks/task';

export type NewExtensionParams = { taskId?: string; date?: IsoDate };

/** Opens the extension form, prefilled with the return of `task` and with `date`. */
export function openNewExtension(task: Task, date: IsoDate = ''): void {
  const params: NewExtensionParams = { taskId: String(task.id), date };
  router.push({ pathname: '/extension/new', params });
}
