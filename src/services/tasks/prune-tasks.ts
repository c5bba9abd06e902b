import dayjs from 'dayjs';

import { selectSettings, updateSettings } from '../../database/settings-queries';
import { pruneTasksClosedBefore } from '../../database/task-queries';
import type { IsoInstant } from '../../domain/calendar/dates';
import { getToday, type ServiceContext } from '../service-context';

export const RETENTION_DAY_COUNT = 28;

function getPruneCutoff({ clock }: ServiceContext): IsoInstant {
  return dayjs(clock.getNow()).subtract(RETENTION_DAY_COUNT, 'day').toISOString();
}

export function isPruneDue(context: ServiceContext): boolean {
  const { autoPrune, lastPruneDate } = selectSettings(context.database);
  return autoPrune && lastPruneDate !== getToday(context);
}

export function pruneTasks(context: ServiceContext): void {
  const { database } = context;
  database.transaction(() => {
    pruneTasksClosedBefore(database, getPruneCutoff(context));
    updateSettings(database, { lastPruneDate: getToday(context) });
  });
}
