import type { Database } from '../database/database';
import { openDatabase } from '../database/open-database';
import { recordUnexportedChange } from '../database/settings-queries';
import { toIsoDate, type IsoDate, type IsoInstant } from '../domain/calendar/dates';
import type { ServiceDependencies } from '../ports/dependencies';

/** The first parameter of every service. */
export type ServiceContext = ServiceDependencies & { database: Database };

export async function createServiceContext<Dependencies extends ServiceDependencies>(
  dependencies: Dependencies,
): Promise<Dependencies & ServiceContext> {
  const connection = dependencies.openSqliteConnection();
  try {
    return { ...dependencies, database: await openDatabase(connection) };
  } catch (error) {
    connection.close();
    throw error;
  }
}

export function getToday({ clock }: ServiceContext): IsoDate {
  return toIsoDate(clock.getNow());
}

export function getCurrentInstant({ clock }: ServiceContext): IsoInstant {
  return clock.getNow().toISOString();
}

/**
 * Runs a change to the user's data as one transaction and records that no backup contains it.
 * `write` must be synchronous, because drizzle commits at the first `await`. Calls do not nest.
 */
export function commitUserChange<Result>(context: ServiceContext, write: () => Result): Result {
  return context.database.transaction(() => {
    recordUnexportedChange(context.database, getCurrentInstant(context));
    return write();
  });
}
