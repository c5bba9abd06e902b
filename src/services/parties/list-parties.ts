import { keyBy } from 'es-toolkit';

import {
  selectPartyCounts,
  selectPartyNameByGstin,
  selectPartySummaries,
  selectPendingSummaries,
} from '../../database/party-list-queries';
import type { PageRange } from '../../domain/page-range';
import { GSTIN_LENGTH } from '../../domain/parties/gstin';
import type {
  PartyCounts,
  PartyFilter,
  PartyListItem,
  PartySummary,
} from '../../domain/parties/party-list';
import { getPendingCutoffDate } from '../../domain/tasks/task';
import { getToday, type ServiceContext } from '../service-context';

/** Lists one page of the parties that match `filter`, by name. */
export function searchParties(
  { database }: ServiceContext,
  filter: PartyFilter,
  page: PageRange,
): PartySummary[] {
  return selectPartySummaries(database, filter, page);
}

/** Returns the result of `searchParties` with each party's pending count. */
export function listParties(
  context: ServiceContext,
  filter: PartyFilter,
  page: PageRange,
): PartyListItem[] {
  const parties = searchParties(context, filter, page);
  const pendingSummaries = selectPendingSummaries(
    context.database,
    parties.map((party) => party.id),
    getPendingCutoffDate(getToday(context)),
  );
  const summariesById = keyBy(pendingSummaries, (summary) => summary.id);
  return parties.map((party) => ({
    ...party,
    pendingCount: 0,
    earliestDueDate: null,
    ...summariesById[party.id],
  }));
}

/** Counts the parties that match `searchText`, for each status filter. */
export function countPartiesByStatus(
  { database }: ServiceContext,
  searchText: string,
): PartyCounts {
  return selectPartyCounts(database, searchText);
}

/** Returns the name of a party other than `partyId` that has `gstin`. */
export function findDuplicatePartyName(
  { database }: ServiceContext,
  gstin: string,
  partyId?: string,
): string | null {
  if (gstin.length !== GSTIN_LENGTH) return null;
  return selectPartyNameByGstin(database, gstin, partyId) ?? null;
}
