import type { Party } from '../domain/parties/party';
import type {
  PartyCounts,
  PartyFilter,
  PartyListItem,
  PartySummary,
} from '../domain/parties/party-list';
import type { Task } from '../domain/tasks/task';
import {
  countPartiesByStatus,
  findDuplicatePartyName,
  listParties,
  searchParties,
} from '../services/parties/list-parties';
import { findParty, listPartyTasks } from '../services/parties/read-party';
import { usePagedServiceQuery, type PagedRows } from './use-paged-service-query';
import { useServiceQuery } from './use-service-query';

/** Returns `null` when no party has `partyId`. */
export function useParty(partyId: string): Party | null | undefined {
  return useServiceQuery(['party', partyId], (context) => findParty(context, partyId));
}

export function usePartyTasks(partyId: string): Task[] | undefined {
  return useServiceQuery(['party-tasks', partyId], (context) => listPartyTasks(context, partyId));
}

export function usePartyList(filter: PartyFilter): PagedRows<PartyListItem> {
  return usePagedServiceQuery(['party-list', filter], (context, page) =>
    listParties(context, filter, page),
  );
}

export function usePartySearch(searchText: string): PagedRows<PartySummary> {
  return usePagedServiceQuery(['party-search', searchText], (context, page) =>
    searchParties(context, { searchText, status: 'ALL' }, page),
  );
}

export function usePartyCounts(searchText: string): PartyCounts | undefined {
  return useServiceQuery(['party-counts-by-status', searchText], (context) =>
    countPartiesByStatus(context, searchText),
  );
}

export function useDuplicatePartyName(gstin: string, partyId?: string): string | null | undefined {
  return useServiceQuery(['duplicate-party-name', gstin, partyId], (context) =>
    findDuplicatePartyName(context, gstin, partyId),
  );
}
