import { eq } from 'drizzle-orm';

import type { Party } from '../domain/parties/party';
import type { Database } from './database';
import { insertRows } from './insert-rows';
import { parties } from './schema';

export function selectParty(database: Database, partyId: string): Party | undefined {
  return database.select().from(parties).where(eq(parties.id, partyId)).get();
}

export function selectActiveParties(database: Database): Party[] {
  return database.select().from(parties).where(eq(parties.active, true)).all();
}

export function insertParties(database: Database, newParties: Party[]): void {
  insertRows(database, parties, newParties);
}

export function upsertParty(database: Database, { id, ...fields }: Party): void {
  database
    .insert(parties)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: parties.id, set: fields })
    .run();
}

/** Foreign keys cascade the deletion to the party's tasks and reminders. */
export function deletePartyRow(database: Database, partyId: string): void {
  database.delete(parties).where(eq(parties.id, partyId)).run();
}
