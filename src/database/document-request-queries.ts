import { and, gte } from 'drizzle-orm';

import type { IsoInstant } from '../domain/calendar/dates';
import type { TaskId } from '../domain/tasks/task';
import type { Database } from './database';
import { tasks } from './schema';
import { isInList } from './sql-expressions';

/** Selects the parties with a document request at or after `startInstant` for one of `taskIds`. */
export function selectRequestedPartyIds(
  database: Database,
  taskIds: TaskId[],
  startInstant: IsoInstant,
): string[] {
  return database
    .selectDistinct({ partyId: tasks.partyId })
    .from(tasks)
    .where(and(isInList(tasks.id, taskIds), gte(tasks.documentsRequestedAt, startInstant)))
    .all()
    .map((task) => task.partyId);
}
