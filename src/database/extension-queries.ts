import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Party } from '../domain/parties/party';
import type { Extension, TaskGroup } from '../domain/returns/extensions';
import type { ReturnKey, TaskId } from '../domain/tasks/task';
import type { Database } from './database';
import { extensions, parties, tasks } from './schema';
import { aggregateValues, isInList } from './sql-expressions';

/** Parties with equal filing calendars. `party` is one of them. */
type PartyGroup = { party: Party; partyIds: string[] };

export function selectExtensions(database: Database): Extension[] {
  return database.select().from(extensions).orderBy(desc(extensions.extendedDueDate)).all();
}

export function upsertExtension(database: Database, { id, ...fields }: Extension): void {
  database
    .insert(extensions)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: extensions.id, set: fields })
    .run();
}

export function deleteExtensionRow(database: Database, extensionId: string): void {
  database.delete(extensions).where(eq(extensions.id, extensionId)).run();
}

function matchesPartyTask({ returnType, periodLabel }: ReturnKey): SQL | undefined {
  return and(
    eq(tasks.partyId, parties.id),
    eq(tasks.returnType, returnType),
    eq(tasks.periodLabel, periodLabel),
  );
}

/** Grouping by these terms puts parties together only if every scope treats them alike. */
function listScopeTerms(namedPartyIds: string[]): SQL[] {
  return [
    sql`${parties.stateCode}`,
    sql`case when ${isInList(parties.id, namedPartyIds)} then ${parties.id} end`,
  ];
}

/** Groups the tasks of one return. `namedPartyIds` are the parties that any scope lists by id. */
export function selectTaskGroups(
  database: Database,
  key: ReturnKey,
  namedPartyIds: string[],
): TaskGroup[] {
  // SQLite never reorders a cross join, so it searches `tasks_party_return_period` once per party.
  return database
    .select({ task: tasks, party: parties, taskIds: aggregateValues<TaskId>(tasks.id) })
    .from(parties)
    .crossJoin(tasks)
    .where(matchesPartyTask(key))
    .groupBy(
      tasks.status,
      tasks.statutoryDueDate,
      tasks.extendedDueDate,
      tasks.editedDueDate,
      ...listScopeTerms(namedPartyIds),
    )
    .all();
}

/** Groups the active parties that have no task for one return. */
export function selectPartyGroupsWithoutTask(
  database: Database,
  key: ReturnKey,
  namedPartyIds: string[],
): PartyGroup[] {
  return database
    .select({ party: parties, partyIds: aggregateValues<string>(parties.id) })
    .from(parties)
    .leftJoin(tasks, matchesPartyTask(key))
    .where(and(eq(parties.active, true), isNull(tasks.id)))
    .groupBy(
      parties.filingProfiles,
      parties.optionalReturns,
      parties.trackingStartDate,
      ...listScopeTerms(namedPartyIds),
    )
    .all();
}
