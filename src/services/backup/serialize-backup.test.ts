import { omit } from 'es-toolkit';

import { generateSampleParties } from '../../../dev/sample-data/sample-parties';
import { createBackup } from '../../../test/backups';
import { addParty, createTestContext, findTask, QUARTERLY } from '../../../test/factories';
import { selectExtensions, upsertExtension } from '../../database/extension-queries';
import { updateTasks } from '../../database/task-queries';
import { getParty, listPartyTasks } from '../parties/read-party';
import { createParties } from '../parties/save-party';
import { findReminder, saveReminder, snoozeReminder } from '../reminders';
import { getSettings, saveSettings } from '../settings';
import { importBackup } from './import-backup';

const FILING_RECORD = {
  status: 'DONE',
  workflowStatus: 'WAITING',
  documentsRequestedAt: '2027-05-03T04:30:00.000Z',
  completedAt: '2027-05-04T04:30:00.000Z',
  filingDate: '2027-05-04',
  arn: 'AA2705270000001',
};

const REMINDER_VALUES = {
  title: 'Collect bills',
  partyId: null,
  taskId: null,
  fireAt: '2027-05-09T04:30:00.000Z',
  repeat: 'WEEKLY',
};

async function copyToNewDevice(context) {
  const newContext = await createTestContext();
  await importBackup(newContext, await createBackup(context));
  return newContext;
}

function listTasksWithoutIds(context, party) {
  return listPartyTasks(context, party.id).map((task) => omit(task, ['id']));
}

describe('export then import', () => {
  it.each([
    { name: 'शर्मा "Sons" & Co \\ 🧾', notes: ' First line\n\tSecond line\u2028 ' },
    { gstin: '27ABCDE1234F1Z5', mobileNumber: '9876543210', email: 'accounts@example.in' },
    { ...QUARTERLY, stateCode: '07', optionalReturnTypes: ['IFF', 'GSTR9', 'LUT'] },
    { dealerType: 'TDS', filingFrequency: null, gstin: '27ABCD01234E1D5' },
    { active: false, turnoverBand: 'ABOVE_5_CRORE' },
  ])('reproduces a party with %j', async (values) => {
    const context = await createTestContext();
    const party = addParty(context, values);

    const newContext = await copyToNewDevice(context);

    expect(getParty(newContext, party.id)).toEqual(party);
    expect(listTasksWithoutIds(newContext, party)).toEqual(listTasksWithoutIds(context, party));
  });

  it.each([
    { ...FILING_RECORD, isNil: true, note: '{"paid": "नकद"}' },
    { ...FILING_RECORD, arn: '000000000000001', note: 'null' },
    { status: 'NOT_APPLICABLE', isPruned: true },
    { extendedDueDate: '2027-05-13', dueDate: '2027-05-13' },
    { extendedDueDate: '2027-05-13', editedDueDate: '2027-05-09', dueDate: '2027-05-09' },
    { statutoryDueDate: '2027-05-15', dueDate: '2027-05-15' },
  ])('reproduces a task with %j', async (fields) => {
    const context = await createTestContext();
    const party = addParty(context);
    updateTasks(context.database, [findTask(context, party, 'GSTR1 2027-04').id], fields);

    const newContext = await copyToNewDevice(context);

    expect(listTasksWithoutIds(newContext, party)).toEqual(listTasksWithoutIds(context, party));
  });

  it('reproduces a snoozed reminder', async () => {
    const context = await createTestContext();
    saveReminder(context, { reminderId: 'reminder-1', values: REMINDER_VALUES });
    snoozeReminder(context, 'reminder-1');

    const newContext = await copyToNewDevice(context);

    expect(findReminder(newContext, 'reminder-1')).toEqual(findReminder(context, 'reminder-1'));
  });

  it('links a reminder to the same return', async () => {
    const context = await createTestContext();
    const party = addParty(context);
    const taskId = findTask(context, party, 'GSTR3B 2027-06').id;
    const values = { ...REMINDER_VALUES, partyId: party.id, taskId };
    saveReminder(context, { reminderId: 'reminder-1', values });

    await importBackup(context, await createBackup(context));

    expect(findReminder(context, 'reminder-1').taskId).toBe(
      findTask(context, party, 'GSTR3B 2027-06').id,
    );
  });

  it('reproduces an extension', async () => {
    const context = await createTestContext();
    const extension = {
      id: 'extension-1',
      returnType: 'GSTR1',
      periodLabel: '2023-04',
      extendedDueDate: '2023-05-31',
      scope: { kind: 'STATES', stateCodes: ['14'] },
      notificationNumber: '11/2023',
      createdAt: '2027-05-01T04:30:00.000Z',
    };
    upsertExtension(context.database, extension);

    const newContext = await copyToNewDevice(context);

    expect(selectExtensions(newContext.database)).toEqual([extension]);
  });

  it('reproduces the settings', async () => {
    const context = await createTestContext();
    const settings = {
      appearance: 'DARK',
      autoPrune: true,
      briefingEnabled: false,
      leadTimeDays: 3,
      isOverdueFollowUpEnabled: true,
      messageLanguage: 'HINDI',
      messageTemplates: { HINDI: 'कृपया बिल भेजें' },
      hasAnsweredAlertOffer: true,
      gstr4PromptDismissalYear: 2027,
    };
    saveSettings(context, settings);

    expect(getSettings(await copyToNewDevice(context))).toMatchObject(settings);
  });
});

describe('serializeBackup', () => {
  it('omits the default fields of a task', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context);

    const backup = await createBackup(context);

    expect(backup.parties[0].tasks[0]).toEqual([
      'GSTR1',
      '2027-04',
      '2027-05-11',
      '2027-05-05T04:30:00.000Z',
      {},
    ]);
  });

  it('writes each party once when they fill several pages', async () => {
    const context = await createTestContext();
    const parties = createParties(context, generateSampleParties(101));

    const backup = await createBackup(context);

    expect(backup.parties.map(({ id }) => id)).toEqual(parties.map(({ id }) => id));
  });

  // 10,000 monthly parties have 720,000 filed tasks after three years, which is then under 180 MB.
  it('writes a filed task in under 250 bytes', async () => {
    const context = await createTestContext();
    const party = addParty(context);
    updateTasks(context.database, [findTask(context, party, 'GSTR1 2027-04').id], FILING_RECORD);

    const backup = await createBackup(context);

    expect(JSON.stringify(backup.parties[0].tasks[0]).length).toBeLessThan(250);
  });
});
