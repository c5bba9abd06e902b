import { and, count, eq, lte, ne, sql, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../domain/calendar/dates';
import type { PageRange } from '../domain/page-range';
import type {
  PartyCounts,
  PartyFilter,
  PartyStatusFilter,
  PartySummary,
  PendingSummary,
} from '../domain/parties/party-list';
import type { Database } from './database';
import { parties, tasks } from './schema';
import { isInList, isTaskPending, matchesPartySearch, partyNameOrder } from './sql-expressions';

/** The unary `+` excludes the `parties_active` index, so that `parties_name` supplies the order. */
const STATUS_CONDITIONS: Record<PartyStatusFilter, SQL | undefined> = {
  ALL: undefined,
  ACTIVE: sql`+${parties.active} = 1`,
  INACTIVE: sql`+${parties.active} = 0`,
};

export function selectPartySummaries(
  database: Database,
  { searchText, status }: PartyFilter,
  { offset, limit }: PageRange,
): PartySummary[] {
  const { id, name, gstin, active, filingProfiles } = parties;
  return database
    .select({ id, name, gstin, active, filingProfiles })
    .from(parties)
    .where(and(matchesPartySearch(searchText), STATUS_CONDITIONS[status]))
    .orderBy(partyNameOrder, sql`rowid`)
    .limit(limit)
    .offset(offset)
    .all();
}

/** `filter` instead of `where` keeps the query on the `tasks_party_return_period` index. */
export function selectPendingSummaries(
  database: Database,
  partyIds: string[],
  cutoffDate: IsoDate,
): (PendingSummary & { id: string })[] {
  const isCounted = and(isTaskPending, lte(tasks.dueDate, cutoffDate));
  return database
    .select({
      id: tasks.partyId,
      pendingCount: sql<number>`count(*) filter (where ${isCounted})`,
      earliestDueDate: sql<IsoDate | null>`min(${tasks.dueDate}) filter (where ${isCounted})`,
    })
    .from(tasks)
    .where(isInList(tasks.partyId, partyIds))
    .groupBy(tasks.partyId)
    .all();
}

export function selectPartyCounts(database: Database, searchText: string): PartyCounts {
  const counts = database
    .select({
      ALL: count(),
      ACTIVE: sql<number>`count(*) filter (where ${parties.active})`,
      INACTIVE: sql<number>`count(*) filter (where not ${parties.active})`,
    })
    .from(parties)
    .where(matchesPartySearch(searchText))
    .get();
  if (!counts) throw new Error(`Aggregate query returned no row: searchText=${searchText}`);
  return counts;
}

export function selectPartyNameByGstin(
  database: Database,
  gstin: string,
  excludedPartyId: string | undefined,
): string | undefined {
  const isOtherParty = excludedPartyId === undefined ? undefined : ne(parties.id, excludedPartyId);
  return database
    .select({ name: parties.name })
    .from(parties)
    .where(and(eq(parties.gstin, gstin), isOtherParty))
    .limit(1)
    .get()?.name;
}
