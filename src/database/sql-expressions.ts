import { eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { normalizeGstin } from '../domain/parties/gstin';
import { parties, tasks } from './schema';

/** Binds `values` as one JSON parameter, so SQLite's limit of 32,766 parameters does not apply. */
export function isInList(column: SQLWrapper, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Selects the values of `column` in each group as an array. */
export function aggregateValues<Value>(column: SQLWrapper): SQL<Value[]> {
  return sql`json_group_array(${column})`.mapWith(JSON.parse);
}

/** Matches `searchText` literally, ignoring ASCII letter case. `%` and `_` are not wildcards. */
function containsText(column: SQLWrapper, searchText: string): SQL {
  const pattern = `%${searchText.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${column} like ${pattern} escape '\\'`;
}

/** Matches parties by name or GSTIN. Returns `undefined`, which is no filter, for blank text. */
export function matchesPartySearch(searchText: string): SQL | undefined {
  if (searchText.trim() === '') return undefined;
  return or(
    containsText(parties.name, searchText.trim()),
    containsText(parties.gstin, normalizeGstin(searchText)),
  );
}

/** The expression of the `parties_name` index. */
export const partyNameOrder: SQL = sql`${parties.name} collate nocase`;

export const isTaskPending: SQL = eq(tasks.status, 'PENDING');

/** Needs no join: inactive parties are few, so excluding them is cheaper than a lookup per task. */
export const isTaskOfActiveParty: SQL = sql`${tasks.partyId} not in (select id from ${parties} where active = 0)`;
