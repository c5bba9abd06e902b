import { isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { IsoInstant } from '../domain/calendar/dates';
import type { Settings } from '../domain/settings';
import type { Database } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export function insertDefaultSettings(database: Database): void {
  database.insert(settings).values({ id: SETTINGS_ROW_ID }).onConflictDoNothing().run();
}

export function selectSettings(database: Database): Settings {
  const row = database.select().from(settings).get();
  if (!row) throw new Error(`Settings row not found: id=${SETTINGS_ROW_ID}`);
  return omit(row, ['id']);
}

export function updateSettings(database: Database, fields: Partial<Settings>): void {
  database.update(settings).set(fields).run();
}

export function recordUnexportedChange(database: Database, changedAt: IsoInstant): void {
  database
    .update(settings)
    .set({ firstUnexportedChangeAt: changedAt })
    .where(isNull(settings.firstUnexportedChangeAt))
    .run();
}
