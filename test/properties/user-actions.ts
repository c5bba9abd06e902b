import dayjs from 'dayjs';
import * as fc from 'fast-check';

import { parties, tasks } from '../../src/database/schema';
import { addDays, addMonths, toIsoMonth } from '../../src/domain/calendar/dates';
import { getPeriod } from '../../src/domain/calendar/periods';
import { OPTIONAL_RETURN_TYPES } from '../../src/domain/returns/return-types';
import { listSnapshots, restoreSnapshot } from '../../src/services/backup/snapshots';
import { buildDocumentRequest, requestDocuments } from '../../src/services/document-requests';
import { listExtensions } from '../../src/services/extensions/read-extensions';
import { deleteExtension, saveExtension } from '../../src/services/extensions/save-extension';
import { runMaintenance } from '../../src/services/maintenance';
import { deleteParty } from '../../src/services/parties/delete-party';
import { listBacklogCandidates } from '../../src/services/parties/preview-party';
import { createParties, saveParty } from '../../src/services/parties/save-party';
import {
  deleteReminder,
  listReminders,
  saveReminder,
  snoozeReminder,
} from '../../src/services/reminders';
import { getToday } from '../../src/services/service-context';
import { saveSettings } from '../../src/services/settings';
import {
  completeTasks,
  markTasksNotApplicable,
  reopenTasks,
  setEditedDueDate,
} from '../../src/services/tasks/edit-tasks';
import { saveFilingDetails } from '../../src/services/tasks/task-detail';
import { buildPartyValues, COMPOSITION, MONTHLY, QUARTERLY } from '../factories';

const TASK_BATCH_SIZE = 3;

const userText = fc.constantFrom(
  'Ajanta',
  'श्री गणेश',
  '=SUM(A1)',
  'O\'Neil "&" 100%_\\',
  '007',
  'null',
);

const partyValues = fc
  .tuple(
    fc.constantFrom(MONTHLY, QUARTERLY, COMPOSITION, { dealerType: 'TDS', filingFrequency: null }),
    fc.record({
      name: userText,
      notes: userText,
      stateCode: fc.constantFrom('07', '27'),
      optionalReturnTypes: fc.subarray([...OPTIONAL_RETURN_TYPES]),
      turnoverBand: fc.constantFrom(null, 'UP_TO_5_CRORE'),
      mobileNumber: fc.constantFrom(null, '9876543210'),
      active: fc.constantFrom(true, true, true, false),
    }),
  )
  .map(([scheme, details]) => buildPartyValues({ ...scheme, ...details }));

function listParties({ database }) {
  return database.select().from(parties).all();
}

export function listTasks({ database }) {
  return database.select().from(tasks).orderBy(tasks.dueDate, tasks.id).all();
}

function listClosedTasks(context) {
  return listTasks(context).filter((task) => task.status !== 'PENDING');
}

/** Returns an arbitrary of `{ name, input, run }`, where `run` calls `execute(context, input)`. */
function defineAction(name, inputArbitraries, execute) {
  return fc.record(inputArbitraries).map((input) => ({
    name,
    input,
    run: (context) => execute(context, input),
  }));
}

/** Defines an action on one of the records that `listTargets` returns. It is skipped without any. */
function defineRecordAction(name, listTargets, inputArbitraries, execute) {
  return defineAction(
    name,
    { ...inputArbitraries, targetIndex: fc.nat(12) },
    async (context, input) => {
      const targets = await listTargets(context);
      if (targets.length > 0)
        await execute(context, targets[input.targetIndex % targets.length], input);
    },
  );
}

export const addPartyAction = defineAction(
  'add party',
  { values: partyValues, backlogCount: fc.nat(2) },
  (context, { values, backlogCount }) => {
    const input = { partyId: context.generateId(), values };
    const backlogKeys = listBacklogCandidates(context, input).slice(0, backlogCount);
    saveParty(context, { ...input, backlogKeys });
  },
);

export const restoreSnapshotAction = defineRecordAction(
  'restore snapshot',
  listSnapshots,
  {},
  (context, snapshot) => restoreSnapshot(context, snapshot),
);

const clockJumpAction = defineAction(
  'move the clock, then resume',
  { hourCount: fc.integer({ min: -20 * 24, max: 90 * 24 }) },
  (context, { hourCount }) => {
    context.clock.setNow(dayjs(context.clock.getNow()).add(hourCount, 'hour').toISOString());
    return runMaintenance(context);
  },
);

const partyAction = fc.oneof(
  addPartyAction,
  defineAction(
    'import parties',
    { valuesList: fc.array(partyValues, { maxLength: 2 }) },
    (context, { valuesList }) => createParties(context, valuesList),
  ),
  defineRecordAction(
    'edit party',
    listParties,
    {
      values: partyValues,
      kind: fc.constantFrom('SCHEME_CHANGE', 'CORRECTION'),
      monthOffset: fc.integer({ min: -3, max: 6 }),
    },
    (context, party, { values, kind, monthOffset }) => {
      const { startMonth } = getPeriod(
        'QUARTER',
        addMonths(toIsoMonth(getToday(context)), monthOffset),
      );
      saveParty(context, { partyId: party.id, values, profileChange: { kind, startMonth } });
    },
  ),
  defineRecordAction('delete party', listParties, {}, (context, party) =>
    deleteParty(context, party.id),
  ),
  defineRecordAction('request documents', listParties, {}, (context, party) => {
    const request = buildDocumentRequest(context, party.id);
    return request && requestDocuments(context, { request, channel: 'WHATSAPP' });
  }),
);

const taskAction = fc.oneof(
  defineAction('complete tasks', { firstIndex: fc.nat(6) }, (context, { firstIndex }) => {
    const taskIds = listTasks(context).map((task) => task.id);
    completeTasks(context, taskIds.slice(firstIndex, firstIndex + TASK_BATCH_SIZE));
  }),
  defineRecordAction('mark not applicable', listTasks, {}, (context, task) =>
    markTasksNotApplicable(context, [task.id]),
  ),
  defineRecordAction('reopen task', listClosedTasks, {}, (context, task) =>
    reopenTasks(context, [task.id]),
  ),
  defineRecordAction(
    'edit due date',
    listTasks,
    { dayCount: fc.integer({ min: -5, max: 40 }) },
    (context, task, { dayCount }) =>
      setEditedDueDate(context, {
        taskIds: [task.id],
        editedDueDate: addDays(task.dueDate, dayCount),
      }),
  ),
  defineRecordAction(
    'save filing details',
    listClosedTasks,
    { note: userText },
    (context, task, { note }) => {
      const details = { filingDate: task.dueDate, arn: 'AA270527123456X', isNil: true, note };
      if (task.status === 'DONE' && !task.isPruned)
        saveFilingDetails(context, { taskId: task.id, details });
    },
  ),
);

const extensionAction = fc.oneof(
  defineRecordAction(
    'save extension',
    listTasks,
    {
      dayCount: fc.integer({ min: 1, max: 60 }),
      kind: fc.constantFrom('ALL', 'STATES', 'PARTIES'),
    },
    (context, { returnType, periodLabel, statutoryDueDate, partyId }, { dayCount, kind }) => {
      const scopeMembers = {
        ALL: {},
        STATES: { stateCodes: ['27'] },
        PARTIES: { partyIds: [partyId] },
      };
      saveExtension(context, {
        extensionId: context.generateId(),
        values: {
          returnType,
          periodLabel,
          extendedDueDate: addDays(statutoryDueDate, dayCount),
          scope: { kind, ...scopeMembers[kind] },
          notificationNumber: '17/2025',
        },
      });
    },
  ),
  defineRecordAction('delete extension', listExtensions, {}, (context, { id }) =>
    deleteExtension(context, id),
  ),
);

const reminderAction = fc.oneof(
  defineRecordAction(
    'save reminder',
    listTasks,
    {
      title: userText,
      hourCount: fc.integer({ min: 1, max: 60 * 24 }),
      repeat: fc.constantFrom('NONE', 'DAILY', 'WEEKLY', 'MONTHLY'),
    },
    (context, task, { title, hourCount, repeat }) => {
      const fireAt = dayjs(context.clock.getNow()).add(hourCount, 'hour').toISOString();
      saveReminder(context, {
        reminderId: context.generateId(),
        values: { title, partyId: task.partyId, taskId: task.id, fireAt, repeat },
      });
    },
  ),
  defineRecordAction('snooze reminder', listReminders, {}, (context, { id }) =>
    snoozeReminder(context, id),
  ),
  defineRecordAction('delete reminder', listReminders, {}, (context, { id }) =>
    deleteReminder(context, id),
  ),
);

const settingsAction = defineAction(
  'save settings',
  {
    briefingEnabled: fc.constantFrom(true, true, false),
    leadTimeDays: fc.constantFrom(null, 1, 3, 7),
    isOverdueFollowUpEnabled: fc.boolean(),
    messageTemplates: userText.map((template) => ({ HINDI: template })),
  },
  saveSettings,
);

/** Every action except restoring a snapshot, which reverts pruning by design. */
export const userAction = fc.oneof(
  { arbitrary: taskAction, weight: 4 },
  { arbitrary: partyAction, weight: 3 },
  { arbitrary: clockJumpAction, weight: 3 },
  { arbitrary: reminderAction, weight: 2 },
  { arbitrary: extensionAction, weight: 2 },
  { arbitrary: settingsAction, weight: 1 },
);
