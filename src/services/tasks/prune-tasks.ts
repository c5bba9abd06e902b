import dayjs from 'dayjs';

import { countTasksClosedBefore } from '../../database/count-queries';
import { selectSettings, updateSettings } from '../../database/settings-queries';
import { pruneTasksClosedBefore } from '../../database/task-queries';
import type { IsoInstant } from '../../domain/calendar/dates';
import { saveSnapshot } from '../backup/snapshots';
import { commitUserChange, getToday, type ServiceContext } from '../service-context';

export const RETENTION_DAY_COUNT = 28;

function getPruneCutoff({ clock }: ServiceContext): IsoInstant {
  return dayjs(clock.getNow()).subtract(RETENTION_DAY_COUNT, 'day').toISOString();
}

/** Runs in the caller's transaction. */
function pruneExpiredTasks(context: ServiceContext): void {
  pruneTasksClosedBefore(context.database, getPruneCutoff(context));
  updateSettings(context.database, { lastPruneDate: getToday(context) });
}

export function countExpiredTasks(context: ServiceContext): number {
  return countTasksClosedBefore(context.database, getPruneCutoff(context));
}

export function isPruneDue(context: ServiceContext): boolean {
  const { autoPrune, lastPruneDate } = selectSettings(context.database);
  return autoPrune && lastPruneDate !== getToday(context);
}

export function pruneTasks(context: ServiceContext): void {
  context.database.transaction(() => pruneExpiredTasks(context));
}

/** Saves a snapshot, then turns auto-prune on and prunes immediately. */
export async function enableAutoPrune(context: ServiceContext): Promise<void> {
  await saveSnapshot(context, 'AUTO_PRUNE');
  commitUserChange(context, () => {
    updateSettings(context.database, { autoPrune: true });
    pruneExpiredTasks(context);
  });
}
