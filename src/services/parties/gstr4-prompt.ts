import { sumBy } from 'es-toolkit';

import {
  appendOptionalReturn,
  selectProfileGroupsWithoutReturn,
  type ProfileGroup,
} from '../../database/optional-return-queries';
import { getYear } from '../../domain/calendar/dates';
import { isGstr4Filer, isGstr4FilingWindow } from '../../domain/parties/optional-returns';
import {
  commitUserChange,
  getCurrentInstant,
  getToday,
  type ServiceContext,
} from '../service-context';
import { getSettings, saveSettings } from '../settings';
import { insertMissingTasks } from '../tasks/sync-tasks';

function listFilerGroupsWithoutGstr4(context: ServiceContext): ProfileGroup[] {
  const today = getToday(context);
  return selectProfileGroupsWithoutReturn(context.database, 'GSTR4').filter((group) =>
    isGstr4Filer(group.filingProfiles, today),
  );
}

/** Returns 0 outside the GSTR-4 filing window and after this year's prompt is dismissed. */
export function countGstr4PromptParties(context: ServiceContext): number {
  const today = getToday(context);
  if (!isGstr4FilingWindow(today)) return 0;
  if (getSettings(context).gstr4PromptDismissalYear === getYear(today)) return 0;
  return sumBy(listFilerGroupsWithoutGstr4(context), (group) => group.partyCount);
}

export function dismissGstr4Prompt(context: ServiceContext): void {
  saveSettings(context, { gstr4PromptDismissalYear: getYear(getToday(context)) });
}

/** Enables GSTR-4 for every active party that files it, and returns the number of changed parties. */
export function enableGstr4ForAllFilers(context: ServiceContext): number {
  return commitUserChange(context, () => {
    const updatedParties = appendOptionalReturn(
      context.database,
      listFilerGroupsWithoutGstr4(context),
      { returnType: 'GSTR4', enabledFromDate: getToday(context) },
      getCurrentInstant(context),
    );
    insertMissingTasks(context, updatedParties);
    return updatedParties.length;
  });
}
