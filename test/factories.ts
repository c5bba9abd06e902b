import { createFakeServiceDependencies } from '../dev/fakes/fake-service-dependencies';
import { buildNewParty, DEFAULT_PARTY_VALUES } from '../src/domain/parties/party';
import { listPartyTasks } from '../src/services/parties/read-party';
import { saveParty } from '../src/services/parties/save-party';
import { createServiceContext } from '../src/services/service-context';
import { saveSettings } from '../src/services/settings';

export const COMPOSITION = { dealerType: 'COMPOSITION', filingFrequency: null };
export const MONTHLY = { dealerType: 'REGULAR', filingFrequency: 'MONTHLY' };
export const QUARTERLY = { dealerType: 'REGULAR', filingFrequency: 'QUARTERLY' };

/** Returns a service context over fakes and an empty database, with onboarding completed. */
export async function createTestContext(now = '2027-05-05T10:00') {
  const context = await createServiceContext(await createFakeServiceDependencies(now));
  saveSettings(context, { hasCompletedOnboarding: true, hasAnsweredAlertOffer: true });
  return context;
}

export function buildPartyValues(overrides = {}) {
  return { ...DEFAULT_PARTY_VALUES, name: 'Ajanta Hardware', ...overrides };
}

/** Builds a party without a database. `now` is local time. */
export function buildParty(now, overrides = {}) {
  return buildNewParty('party-1', buildPartyValues(overrides), new Date(now));
}

export function buildTask(overrides = {}) {
  return {
    id: 1,
    partyId: 'party-1',
    returnType: 'GSTR1',
    periodLabel: '2027-04',
    periodStart: '2027-04-01',
    statutoryDueDate: '2027-05-11',
    extendedDueDate: null,
    editedDueDate: null,
    dueDate: '2027-05-11',
    status: 'PENDING',
    workflowStatus: 'NOT_STARTED',
    documentsRequestedAt: null,
    completedAt: null,
    filingDate: null,
    arn: null,
    isNil: false,
    note: null,
    isPruned: false,
    createdAt: '2027-05-05T04:30:00.000Z',
    ...overrides,
  };
}

/** Saves a party, by default a monthly Regular dealer named Ajanta Hardware. */
export function addParty(context, overrides = {}) {
  return saveParty(context, { partyId: context.generateId(), values: buildPartyValues(overrides) });
}

/** `returnKey` is a return type and a period label, such as `GSTR1 2027-04`. */
export function findTask(context, party, returnKey) {
  return listPartyTasks(context, party.id).find(
    (task) => `${task.returnType} ${task.periodLabel}` === returnKey,
  );
}

/** Formats each task as `2027-05-11 GSTR1 2027-04`. */
export function formatTasks(tasks) {
  return tasks.map((task) => `${task.dueDate} ${task.returnType} ${task.periodLabel}`);
}

export function listFormattedTasks(context, party) {
  return formatTasks(listPartyTasks(context, party.id));
}
