import { selectActiveParties } from '../../database/party-queries';
import { selectSettings, updateSettings } from '../../database/settings-queries';
import {
  getEarlierDate,
  getFirstDate,
  toIsoMonth,
  type IsoDate,
} from '../../domain/calendar/dates';
import { getToday, type ServiceContext } from '../service-context';
import { insertMissingTasks } from './sync-tasks';

/** Tests for inequality, so that a clock that was once set ahead does not disable renewal. */
export function isRenewalDue(context: ServiceContext): boolean {
  return selectSettings(context.database).lastGenerationMonth !== toIsoMonth(getToday(context));
}

/** The previous renewal left no task missing before its month, so history is not checked again. */
function findRenewalStartDate(context: ServiceContext): IsoDate | undefined {
  const { lastGenerationMonth } = selectSettings(context.database);
  if (lastGenerationMonth === null) return undefined;
  const currentMonth = toIsoMonth(getToday(context));
  return getEarlierDate(getFirstDate(lastGenerationMonth), getFirstDate(currentMonth));
}

/** Extends every active party's tasks to the end of the rolling year. Only inserts; idempotent. */
export function renewTasks(context: ServiceContext): void {
  const { database } = context;
  database.transaction(() => {
    insertMissingTasks(context, selectActiveParties(database), findRenewalStartDate(context));
    updateSettings(database, { lastGenerationMonth: toIsoMonth(getToday(context)) });
  });
}
