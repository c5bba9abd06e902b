import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  lt,
  max,
  min,
  type SQL,
} from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { IsoInstant } from '../domain/calendar/dates';
import type { Party } from '../domain/parties/party';
import type { PartyIdentity } from '../domain/party-sheets/import-preview';
import type { InstantRange } from '../domain/tasks/history-export';
import type { Task } from '../domain/tasks/task';
import { countRows } from './count-queries';
import type { Database } from './database';
import { parties, tasks } from './schema';
import { partyNameOrder } from './sql-expressions';

const FILING_RECORD_FIELDS = [
  'returnType',
  'periodLabel',
  'dueDate',
  'status',
  'completedAt',
  'filingDate',
  'arn',
  'isNil',
  'note',
] as const;

export type FilingRecord = Pick<Task, (typeof FILING_RECORD_FIELDS)[number]> &
  Pick<Party, 'name' | 'gstin'>;

export function selectPartyIdentities(database: Database): PartyIdentity[] {
  return database.select({ name: parties.name, gstin: parties.gstin }).from(parties).all();
}

export function selectPartiesByName(database: Database): Party[] {
  return database.select().from(parties).orderBy(partyNameOrder).all();
}

function isCompletedInRange({ startInstant, endInstant }: InstantRange): SQL | undefined {
  return and(gte(tasks.completedAt, startInstant), lt(tasks.completedAt, endInstant));
}

/** Returns the earliest and the latest `completedAt`, or no element when History is empty. */
export function selectCompletionBounds(database: Database): IsoInstant[] {
  // SQLite reads `min` or `max` from the index only when the query has no other aggregate.
  return [min(tasks.completedAt), max(tasks.completedAt)].flatMap((instant) => {
    const row = database.select({ instant }).from(tasks).where(isNotNull(tasks.completedAt)).get();
    return row?.instant ?? [];
  });
}

export function countFilingRecords(database: Database, range: InstantRange): number {
  return countRows(database, tasks, isCompletedInRange(range));
}

/** Returns the tasks that were closed in `range` and are not pruned, newest first. */
export function selectFilingRecords(database: Database, range: InstantRange): FilingRecord[] {
  const taskColumns = pick(getTableColumns(tasks), FILING_RECORD_FIELDS);
  return database
    .select({ ...taskColumns, name: parties.name, gstin: parties.gstin })
    .from(tasks)
    .innerJoin(parties, eq(parties.id, tasks.partyId))
    .where(isCompletedInRange(range))
    .orderBy(desc(tasks.completedAt))
    .all();
}
