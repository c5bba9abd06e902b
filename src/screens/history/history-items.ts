import { countBy, groupBy } from 'es-toolkit';

import type { HistoryDay, HistoryEntry } from '../../domain/tasks/history';

export type HistoryItem = { key: string } & (
  | { kind: 'DAY'; day: HistoryDay }
  | { kind: 'ENTRY'; entry: HistoryEntry; isFirst: boolean; isLast: boolean }
);

/** `oldestDay` has the counts of the last date in `entries`, which can continue on the next page. */
export function buildHistoryItems(
  entries: HistoryEntry[],
  oldestDay: HistoryDay | null | undefined,
): HistoryItem[] {
  const entriesByDate = groupBy(entries, (entry) => entry.completionDate);
  return Object.entries(entriesByDate).flatMap(([date, dayEntries]): HistoryItem[] => {
    const loadedDay = { date, countsByStatus: countBy(dayEntries, (entry) => entry.status) };
    const entryItems = dayEntries.map((entry, index): HistoryItem => ({
      kind: 'ENTRY',
      key: String(entry.id),
      entry,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    }));
    const day = oldestDay?.date === date ? oldestDay : loadedDay;
    return [{ kind: 'DAY', key: date, day }, ...entryItems];
  });
}
