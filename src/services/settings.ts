import { selectSettings, updateSettings } from '../database/settings-queries';
import type { Settings } from '../domain/settings';
import type { ServiceContext } from './service-context';

export function getSettings({ database }: ServiceContext): Settings {
  return selectSettings(database);
}

export function saveSettings({ database }: ServiceContext, fields: Partial<Settings>): void {
  updateSettings(database, fields);
}
