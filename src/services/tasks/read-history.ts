import dayjs from 'dayjs';

import { countHistoryEntries, selectHistoryEntries } from '../../database/history-queries';
import { toIsoDate, type IsoDate } from '../../domain/calendar/dates';
import type { PageRange } from '../../domain/page-range';
import type { HistoryDay, HistoryEntry } from '../../domain/tasks/history';
import type { ServiceContext } from '../service-context';

/** Lists the newest entries first. `searchText` matches a party or a return type. */
export function listHistoryEntries(
  { database }: ServiceContext,
  searchText: string,
  page: PageRange,
): HistoryEntry[] {
  return selectHistoryEntries(database, searchText, page).map((entry) => ({
    ...entry,
    completionDate: toIsoDate(entry.completedAt),
  }));
}

/** Counts the entries that match `searchText` and were closed on the local date `date`. */
export function getHistoryDay(
  { database }: ServiceContext,
  searchText: string,
  date: IsoDate,
): HistoryDay {
  const firstInstant = dayjs(date).toISOString();
  const lastInstant = dayjs(date).endOf('day').toISOString();
  return {
    date,
    countsByStatus: countHistoryEntries(database, searchText, firstInstant, lastInstant),
  };
}
