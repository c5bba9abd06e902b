import { and, between, eq, exists, getTableColumns, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { getFinancialYear } from '../domain/calendar/periods';
import type { PageRange } from '../domain/page-range';
import type { RegisterParty, RegisterScope, RegisterTask } from '../domain/tasks/register';
import type { Database } from './database';
import { parties, tasks } from './schema';
import { isInList, partyNameOrder } from './sql-expressions';

/** As text, `2027-FY` and `2027-Q1` to `2027-Q4` sort between `2027-04` and `2028-03`. */
function isTaskInScope({ returnType, startYear }: RegisterScope): SQL | undefined {
  const { startMonth, endMonth } = getFinancialYear(startYear);
  return and(eq(tasks.returnType, returnType), between(tasks.periodLabel, startMonth, endMonth));
}

function hasTaskInScope(database: Database, scope: RegisterScope): SQL {
  const isPartyTask = and(eq(tasks.partyId, parties.id), isTaskInScope(scope));
  return exists(database.select({ id: tasks.id }).from(tasks).where(isPartyTask));
}

/** Searches each party's tasks by index, which is faster than scanning every task. */
export function hasRegisterTasks(database: Database, scope: RegisterScope): boolean {
  const query = database.select({ id: parties.id }).from(parties);
  return query.where(hasTaskInScope(database, scope)).limit(1).get() !== undefined;
}

/** Returns the parties that have a task in `scope`, by name. Without `page`, returns all. */
export function selectRegisterParties(
  database: Database,
  scope: RegisterScope,
  page?: PageRange,
): RegisterParty[] {
  const query = database
    .select(pick(getTableColumns(parties), ['id', 'name', 'gstin', 'active']))
    .from(parties)
    .where(hasTaskInScope(database, scope))
    .orderBy(partyNameOrder, parties.id);
  return (page ? query.limit(page.limit).offset(page.offset) : query).all();
}

export function selectRegisterTasks(
  database: Database,
  scope: RegisterScope,
  partyIds: string[],
): RegisterTask[] {
  const { id, partyId, periodLabel, dueDate, status, filingDate } = tasks;
  return database
    .select({ id, partyId, periodLabel, dueDate, status, filingDate })
    .from(tasks)
    .where(and(isInList(partyId, partyIds), isTaskInScope(scope)))
    .all();
}
