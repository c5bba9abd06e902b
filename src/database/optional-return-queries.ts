import { and, count, eq, sql, type SQL } from 'drizzle-orm';

import type { IsoInstant } from '../domain/calendar/dates';
import type { FilingProfile } from '../domain/parties/filing-profiles';
import type { OptionalReturn, Party } from '../domain/parties/party';
import type { OptionalReturnType } from '../domain/returns/return-types';
import type { Database } from './database';
import { parties } from './schema';
import { isInList } from './sql-expressions';

/** The active parties that have equal filing profiles. */
export type ProfileGroup = { filingProfiles: FilingProfile[]; partyCount: number };

function isActiveWithoutReturn(returnType: OptionalReturnType): SQL | undefined {
  return and(
    eq(parties.active, true),
    sql`not exists (
      select 1 from json_each(${parties.optionalReturns}) where value ->> 'returnType' = ${returnType}
    )`,
  );
}

export function selectProfileGroupsWithoutReturn(
  database: Database,
  returnType: OptionalReturnType,
): ProfileGroup[] {
  return database
    .select({ filingProfiles: parties.filingProfiles, partyCount: count() })
    .from(parties)
    .where(isActiveWithoutReturn(returnType))
    .groupBy(parties.filingProfiles)
    .all();
}

/** Appends `optionalReturn` to the parties in `groups` that lack it, and returns those parties. */
export function appendOptionalReturn(
  database: Database,
  groups: ProfileGroup[],
  optionalReturn: OptionalReturn,
  updatedAt: IsoInstant,
): Party[] {
  const profilesJsonList = groups.map((group) => JSON.stringify(group.filingProfiles));
  const optionalReturns = sql`json_insert(
    ${parties.optionalReturns}, '$[#]', json(${JSON.stringify(optionalReturn)})
  )`;
  return database
    .update(parties)
    .set({ optionalReturns, updatedAt })
    .where(
      and(
        isActiveWithoutReturn(optionalReturn.returnType),
        isInList(parties.filingProfiles, profilesJsonList),
      ),
    )
    .returning()
    .all();
}
