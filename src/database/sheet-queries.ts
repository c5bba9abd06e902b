import { desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Party } from '../domain/parties/party';
import type { PartyIdentity } from '../domain/party-sheets/import-preview';
import type { Task } from '../domain/tasks/task';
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

/** Returns the closed tasks that are not pruned, newest first. */
export function selectFilingRecords(database: Database): FilingRecord[] {
  const taskColumns = pick(getTableColumns(tasks), FILING_RECORD_FIELDS);
  return database
    .select({ ...taskColumns, name: parties.name, gstin: parties.gstin })
    .from(tasks)
    .innerJoin(parties, eq(parties.id, tasks.partyId))
    .where(isNotNull(tasks.completedAt))
    .orderBy(desc(tasks.completedAt))
    .all();
}
