import type { IsoDate, IsoInstant } from '../calendar/dates';
import { RETURN_TYPES, type GstReturnType } from '../returns/return-types';
import type { ReturnKey, Task, TaskStatus } from './task';

/** A closed task that has not been pruned. */
export type HistoryEntry = ReturnKey &
  Pick<Task, 'id' | 'status'> & {
    partyName: string;
    completedAt: IsoInstant;
    /** The local date of `completedAt`. */
    completionDate: IsoDate;
  };

export type HistoryDay = { date: IsoDate; countsByStatus: Partial<Record<TaskStatus, number>> };

/** Matches the start or the end of a return's name, ignoring letter case, spaces and hyphens. */
export function listMatchingReturnTypes(searchText: string): GstReturnType[] {
  const text = searchText.replace(/[\s-]/g, '').toUpperCase();
  if (text === '') return [];
  return RETURN_TYPES.filter(
    (returnType) => returnType.startsWith(text) || returnType.endsWith(text),
  );
}
