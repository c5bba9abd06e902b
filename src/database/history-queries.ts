import { and, between, count, desc, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import type { IsoInstant } from '../domain/calendar/dates';
import type { PageRange } from '../domain/page-range';
import {
  listMatchingReturnTypes,
  type HistoryDay,
  type HistoryEntry,
} from '../domain/tasks/history';
import type { Database } from './database';
import { parties, tasks } from './schema';
import { matchesPartySearch, partyNameOrder } from './sql-expressions';

/** With more matches than this, scanning from the newest entry fills a page sooner than sorting. */
const MAX_SORTED_MATCH_COUNT = 5000;

/** Matches the tasks whose party or return type matches `searchText`. */
function buildSearchCondition(database: Database, searchText: string): SQL | undefined {
  const isPartyMatch = matchesPartySearch(searchText);
  if (!isPartyMatch) return undefined;

  const isReturnMatch = inArray(tasks.returnType, listMatchingReturnTypes(searchText));
  const isClosed = inArray(tasks.status, ['DONE', 'NOT_APPLICABLE']);
  const matchingTaskIds = sql`
    select id from ${tasks} where party_id in (select id from ${parties} where ${isPartyMatch})
    union all
    select id from ${tasks} where ${isClosed} and ${isReturnMatch}`;
  const hasManyMatches =
    database.values(sql`${matchingTaskIds} limit 1 offset ${MAX_SORTED_MATCH_COUNT}`).length > 0;

  // Both conditions match the same entries; they differ in the index that SQLite uses.
  return hasManyMatches
    ? or(isPartyMatch, isReturnMatch)
    : sql`${tasks.id} in (${matchingTaskIds})`;
}

/** Returns the newest entries first, and those of one batch by party name. */
export function selectHistoryEntries(
  database: Database,
  searchText: string,
  { offset, limit }: PageRange,
): Omit<HistoryEntry, 'completionDate'>[] {
  return database
    .select({
      id: tasks.id,
      status: tasks.status,
      returnType: tasks.returnType,
      periodLabel: tasks.periodLabel,
      completedAt: sql<IsoInstant>`${tasks.completedAt}`,
      partyName: parties.name,
    })
    .from(tasks)
    .innerJoin(parties, eq(parties.id, tasks.partyId))
    .where(and(isNotNull(tasks.completedAt), buildSearchCondition(database, searchText)))
    .orderBy(desc(tasks.completedAt), partyNameOrder, desc(tasks.id))
    .limit(limit)
    .offset(offset)
    .all();
}

export function countHistoryEntries(
  database: Database,
  searchText: string,
  firstInstant: IsoInstant,
  lastInstant: IsoInstant,
): HistoryDay['countsByStatus'] {
  const isInRange = between(tasks.completedAt, firstInstant, lastInstant);
  const rows = database
    .select({ status: tasks.status, entryCount: count() })
    .from(tasks)
    .innerJoin(parties, eq(parties.id, tasks.partyId))
    .where(and(isInRange, buildSearchCondition(database, searchText)))
    .groupBy(tasks.status)
    .all();
  return Object.fromEntries(rows.map((row) => [row.status, row.entryCount]));
}
