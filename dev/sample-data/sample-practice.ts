import dayjs from 'dayjs';
import { groupBy } from 'es-toolkit';

import { toIsoDate } from '../../src/domain/calendar/dates';
import { getPartyValues, type Party } from '../../src/domain/parties/party';
import type { GstReturnType } from '../../src/domain/returns/return-types';
import { getPendingCutoffDate, type Task } from '../../src/domain/tasks/task';
import { listPartyTasks } from '../../src/services/parties/read-party';
import { createParties, saveParty } from '../../src/services/parties/save-party';
import { saveSettings } from '../../src/services/settings';
import { completeTasks, editTasks, type TaskPatch } from '../../src/services/tasks/edit-tasks';
import { renewTasks } from '../../src/services/tasks/renew-tasks';
import { SAMPLE_PARTIES } from './sample-parties';
import { SCENARIO_NOW, type ScenarioContext } from './scenario';

const TRACKING_START_TIME = '2026-05-04T11:00';
const INACTIVE_PARTY_NAMES = ['Everest Xerox', 'Sunrise Tours'];

const NOT_STARTED: TaskPatch['fields'] = { workflowStatus: 'NOT_STARTED' };
const READY: TaskPatch['fields'] = { workflowStatus: 'READY' };
const WAITING: TaskPatch['fields'] = {
  workflowStatus: 'WAITING',
  documentsRequestedAt: dayjs(SCENARIO_NOW).subtract(2, 'day').toISOString(),
};

/** This month's returns that are still pending, by party name. Every other one is done. */
const PENDING_RETURNS: Record<string, Partial<Record<GstReturnType, TaskPatch['fields']>>> = {
  'Konkan Spice Traders': { GSTR1: WAITING, GSTR3B: NOT_STARTED },
  'Annapurna Sweets': { CMP08: NOT_STARTED },
  'Deccan Auto Parts': { GSTR3B: READY },
  'Indigo Looms LLP': { GSTR3B: READY },
  'Kaveri Medicals': { GSTR3B: READY },
  'Sahyadri Steel Works': { GSTR3B: WAITING },
  'Blue Hill Stationers': { GSTR3B: NOT_STARTED },
  'Malabar Tiles': { GSTR3B: NOT_STARTED },
  'Warli Furniture': { GSTR3B: NOT_STARTED },
  'Chenab Textiles': { GSTR3B: NOT_STARTED },
  'Firozabad Glass House': { GSTR3B: WAITING },
  'Yamuna Electricals': { GSTR3B: NOT_STARTED },
};

function findPendingFields(party: Party, task: Task): TaskPatch['fields'] | undefined {
  const isDueThisMonth = dayjs(task.dueDate).isSame(SCENARIO_NOW, 'month');
  return isDueThisMonth ? PENDING_RETURNS[party.name]?.[task.returnType] : undefined;
}

/** Returns an office-hours time up to three days before the due date, and before `SCENARIO_NOW`. */
function getCompletionTime(task: Task, partyIndex: number): string {
  const time = dayjs(task.dueDate)
    .subtract(partyIndex % 4, 'day')
    .add(10 * 60 + (partyIndex % 12) * 47, 'minute');
  const latestTime = dayjs(SCENARIO_NOW).subtract(3 + partyIndex, 'minute');
  return (time.isBefore(latestTime) ? time : latestTime).toISOString();
}

function recordFilingHistory(context: ScenarioContext, parties: Party[]): void {
  const cutoffDate = getPendingCutoffDate(toIsoDate(SCENARIO_NOW));
  const completions: { taskId: number; time: string }[] = [];

  parties.forEach((party, partyIndex) => {
    const dueTasks = listPartyTasks(context, party.id).filter((task) => task.dueDate <= cutoffDate);
    for (const task of dueTasks) {
      const fields = findPendingFields(party, task);
      if (fields) editTasks(context, { taskIds: [task.id], requiredStatuses: ['PENDING'], fields });
      else completions.push({ taskId: task.id, time: getCompletionTime(task, partyIndex) });
    }
  });

  for (const [time, group] of Object.entries(groupBy(completions, (entry) => entry.time))) {
    const taskIds = group.map((entry) => entry.taskId);
    context.clock.setNow(time);
    completeTasks(context, taskIds);
  }
}

export function skipOnboarding(context: ScenarioContext): void {
  saveSettings(context, { hasCompletedOnboarding: true, hasAnsweredAlertOffer: true });
}

/** Creates 30 parties that have been tracked since May, and leaves the clock at `SCENARIO_NOW`. */
export function createSamplePractice(context: ScenarioContext): Party[] {
  context.clock.setNow(TRACKING_START_TIME);
  const parties = createParties(context, SAMPLE_PARTIES);
  recordFilingHistory(context, parties);

  context.clock.setNow(SCENARIO_NOW);
  for (const party of parties.filter(({ name }) => INACTIVE_PARTY_NAMES.includes(name))) {
    saveParty(context, { partyId: party.id, values: { ...getPartyValues(party), active: false } });
  }
  renewTasks(context);
  skipOnboarding(context);
  saveSettings(context, {
    lastExportedAt: dayjs(SCENARIO_NOW).subtract(6, 'day').toISOString(),
    firstUnexportedChangeAt: dayjs(SCENARIO_NOW).subtract(5, 'day').toISOString(),
  });
  return parties;
}
