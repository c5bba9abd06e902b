import type { IsoDate } from '../domain/calendar/dates';
import type { HistoryDay, HistoryEntry } from '../domain/tasks/history';
import { getHistoryDay, listHistoryEntries } from '../services/tasks/read-history';
import { usePagedServiceQuery, type PagedRows } from './use-paged-service-query';
import { useServiceQuery } from './use-service-query';

export function useHistoryEntries(searchText: string): PagedRows<HistoryEntry> {
  return usePagedServiceQuery(['history-entries', searchText], (context, page) =>
    listHistoryEntries(context, searchText, page),
  );
}

/** Returns `null` when `date` is undefined. */
export function useHistoryDay(
  searchText: string,
  date: IsoDate | undefined,
): HistoryDay | null | undefined {
  return useServiceQuery(['history-day', searchText, date], (context) =>
    date === undefined ? null : getHistoryDay(context, searchText, date),
  );
}
