import { selectActiveParties } from '../../database/party-queries';
import { selectSettings, updateSettings } from '../../database/settings-queries';
import { toIsoMonth } from '../../domain/calendar/dates';
import { getToday, type ServiceContext } from '../service-context';
import { insertMissingTasks } from './sync-tasks';

/** Tests for inequality, so that a clock that was once set ahead does not disable renewal. */
export function isRenewalDue(context: ServiceContext): boolean {
  return selectSettings(context.database).lastGenerationMonth !== toIsoMonth(getToday(context));
}

/** Extends every active party's tasks to the end of the rolling year. Only inserts; idempotent. */
export function renewTasks(context: ServiceContext): void {
  const { database } = context;
  database.transaction(() => {
    insertMissingTasks(context, selectActiveParties(database));
    updateSettings(database, { lastGenerationMonth: toIsoMonth(getToday(context)) });
  });
}
