import { generateSampleParties } from '../../../dev/sample-data/sample-parties';
import {
  addParty,
  COMPOSITION,
  createTestContext,
  findTask,
  QUARTERLY,
} from '../../../test/factories';
import { toIsoDate } from '../../domain/calendar/dates';
import { countDaysLate } from '../../domain/returns/late-fees';
import { loadDashboard } from '../dashboard/load-dashboard';
import { getNotificationPlan } from '../notifications/notification-plan';
import { listPartyTasks } from '../parties/read-party';
import { createParties } from '../parties/save-party';
import { completeTasks, setEditedDueDate } from '../tasks/edit-tasks';
import { saveFilingDetails } from '../tasks/task-detail';
import { listExtensions } from './read-extensions';
import { deleteExtension, previewExtension, saveExtension } from './save-extension';

const SEPTEMBER_GSTR3B = 'GSTR3B 2025-09';

let context;

beforeEach(async () => {
  context = await createTestContext('2025-10-05T10:00');
});

/** By default, extends the GSTR-3B for September 2025 from 20 to 25 October for all parties. */
function buildInput(overrides = {}, extensionId = 'extension-1') {
  const values = {
    returnType: 'GSTR3B',
    periodLabel: '2025-09',
    extendedDueDate: '2025-10-25',
    scope: { kind: 'ALL' },
    notificationNumber: null,
    ...overrides,
  };
  return { extensionId, values };
}

function addPartyOn(date, overrides = {}) {
  context.clock.setNow(`${date}T10:00`);
  return addParty(context, overrides);
}

function getDueDate(party, returnKey = SEPTEMBER_GSTR3B) {
  return findTask(context, party, returnKey)?.dueDate;
}

function editDueDate(party, editedDueDate) {
  const taskId = findTask(context, party, SEPTEMBER_GSTR3B).id;
  setEditedDueDate(context, { taskIds: [taskId], editedDueDate });
  return taskId;
}

function throwOnTaskUpdate(sql) {
  if (sql.startsWith('update "tasks"')) throw new Error('Injected failure');
}

describe('notified extensions', () => {
  it.each([
    ['14', '2023-05-31'],
    ['18', '2023-05-11'],
  ])('11/2023, for Manipur, makes GSTR-1 due in state %s on %s', (stateCode, expectedDate) => {
    const party = addPartyOn('2023-05-02', { stateCode });

    saveExtension(
      context,
      buildInput({
        returnType: 'GSTR1',
        periodLabel: '2023-04',
        extendedDueDate: '2023-05-31',
        scope: { kind: 'STATES', stateCodes: ['14'] },
      }),
    );

    expect(getDueDate(party, 'GSTR1 2023-04')).toBe(expectedDate);
  });

  it.each([
    ['GSTR1 2024-12', '2025-01-13'],
    ['GSTR3B 2024-12', '2025-01-20'],
    ['GSTR1 2025-01', '2025-02-11'],
  ])('01/2025, for one GSTR-1, makes %s due on %s', (returnKey, expectedDate) => {
    const party = addPartyOn('2025-01-02');

    saveExtension(
      context,
      buildInput({ returnType: 'GSTR1', periodLabel: '2024-12', extendedDueDate: '2025-01-13' }),
    );

    expect(getDueDate(party, returnKey)).toBe(expectedDate);
  });

  it('12/2025, for five districts, moves only the chosen party of a state', () => {
    const mumbaiParty = addPartyOn('2025-08-02', { stateCode: '27' });
    const puneParty = addPartyOn('2025-08-02', { stateCode: '27' });

    saveExtension(
      context,
      buildInput({
        periodLabel: '2025-07',
        extendedDueDate: '2025-08-27',
        scope: { kind: 'PARTIES', partyIds: [mumbaiParty.id] },
      }),
    );

    expect(getDueDate(mumbaiParty, 'GSTR3B 2025-07')).toBe('2025-08-27');
    expect(getDueDate(puneParty, 'GSTR3B 2025-07')).toBe('2025-08-20');
  });

  it.each([
    ['2025-09', '2025-10-20', {}],
    ['2025-Q2', '2025-10-22', { ...QUARTERLY, stateCode: '27' }],
    ['2025-Q2', '2025-10-24', { ...QUARTERLY, stateCode: '07' }],
  ])(
    '17/2025 moves GSTR-3B %s from %s to 25 October',
    (periodLabel, statutoryDueDate, partyValues) => {
      const party = addParty(context, partyValues);

      saveExtension(context, buildInput({ periodLabel }));

      expect(findTask(context, party, `GSTR3B ${periodLabel}`)).toMatchObject({
        statutoryDueDate,
        dueDate: '2025-10-25',
      });
    },
  );

  it('01/2026 applies when it is entered after the statutory date', () => {
    const party = addPartyOn('2026-04-02');
    context.clock.setNow('2026-04-21T10:00');

    saveExtension(context, buildInput({ periodLabel: '2026-03', extendedDueDate: '2026-04-21' }));

    expect(getDueDate(party, 'GSTR3B 2026-03')).toBe('2026-04-21');
  });
});

describe('an extension past a tracking start date', () => {
  it('gives a party added on 22 October 2025 the GSTR-3B that was extended to the 25th', () => {
    saveExtension(context, buildInput());

    const party = addPartyOn('2025-10-22');

    expect(getDueDate(party)).toBe('2025-10-25');
  });

  it.each(['2025-10-22', '2025-10-25'])('adds the return to a party tracked since %s', (date) => {
    const party = addPartyOn(date);

    saveExtension(context, buildInput());

    expect(getDueDate(party)).toBe('2025-10-25');
  });

  it('adds an optional return that was switched on after its statutory date', () => {
    const party = addPartyOn('2026-01-05', { optionalReturnTypes: ['GSTR9'] });

    saveExtension(
      context,
      buildInput({ returnType: 'GSTR9', periodLabel: '2024-FY', extendedDueDate: '2026-01-31' }),
    );

    expect(getDueDate(party, 'GSTR9 2024-FY')).toBe('2026-01-31');
  });

  it.each([
    ['a party added after the extended date', '2025-10-26', {}],
    ['a Composition party', '2025-10-22', COMPOSITION],
    ['an inactive party', '2025-10-22', { active: false }],
  ])('adds nothing to %s', (_description, date, partyValues) => {
    addPartyOn('2025-10-22');
    const party = addPartyOn(date, partyValues);

    saveExtension(context, buildInput());

    expect(getDueDate(party)).toBeUndefined();
  });

  it('adds the return only to the chosen one of two equal parties', () => {
    const chosenParty = addPartyOn('2025-10-22');
    const otherParty = addPartyOn('2025-10-22');

    saveExtension(context, buildInput({ scope: { kind: 'PARTIES', partyIds: [chosenParty.id] } }));

    expect([getDueDate(chosenParty), getDueDate(otherParty)]).toEqual(['2025-10-25', undefined]);
  });
});

describe('saveExtension', () => {
  it('never moves a return to an earlier date', () => {
    const party = addParty(context, { ...QUARTERLY, stateCode: '07' });

    saveExtension(context, buildInput({ periodLabel: '2025-Q2', extendedDueDate: '2025-10-23' }));

    expect(getDueDate(party, 'GSTR3B 2025-Q2')).toBe('2025-10-24');
  });

  it('keeps the later date of two extensions', () => {
    const party = addParty(context);
    saveExtension(context, buildInput({ extendedDueDate: '2025-10-31' }, 'extension-1'));

    saveExtension(context, buildInput({ extendedDueDate: '2025-10-25' }, 'extension-2'));

    expect(getDueDate(party)).toBe('2025-10-31');
  });

  it('makes a filing before the extended date count as on time', () => {
    const party = addParty(context);
    const taskId = findTask(context, party, SEPTEMBER_GSTR3B).id;
    completeTasks(context, [taskId]);
    saveFilingDetails(context, { taskId, details: { filingDate: '2025-10-23' } });

    saveExtension(context, buildInput());

    expect(countDaysLate(findTask(context, party, SEPTEMBER_GSTR3B), '2025-11-01')).toBe(0);
  });

  it('moves the briefing to the extended date', () => {
    addPartyOn('2025-10-15');

    saveExtension(context, buildInput());

    expect(toIsoDate(getNotificationPlan(context)[0].fireAt)).toBe('2025-10-25');
  });

  it('removes a return extended into next month from the meter', () => {
    const treeQuery = { searchText: '', partyLimit: 50, orderedAt: '2025-10-05T04:30:00.000Z' };
    addParty(context);

    saveExtension(context, buildInput({ extendedDueDate: '2025-11-05' }));

    expect(loadDashboard(context, treeQuery).summary.totalCount).toBe(1);
  });

  it('keeps an edited date', () => {
    const editedParty = addParty(context);
    const otherParty = addParty(context);
    editDueDate(editedParty, '2025-10-18');

    saveExtension(context, buildInput());

    expect([getDueDate(editedParty), getDueDate(otherParty)]).toEqual(['2025-10-18', '2025-10-25']);
  });

  it.each([
    ['replaces', { kind: 'ALL' }, '2025-10-25'],
    ['keeps', { kind: 'STATES', stateCodes: ['14'] }, '2025-10-18'],
  ])('%s the edited date of the source task for the scope %j', (_verb, scope, expectedDate) => {
    const party = addParty(context);
    const sourceTaskId = editDueDate(party, '2025-10-18');

    saveExtension(context, { ...buildInput({ scope }), sourceTaskId });

    expect(getDueDate(party)).toBe(expectedDate);
  });

  it.each([
    [{ extendedDueDate: '2025-10-22' }, '2025-10-22'],
    [{ returnType: 'GSTR1' }, '2025-10-20'],
    [{ scope: { kind: 'STATES', stateCodes: ['14'] } }, '2025-10-20'],
  ])('after the update %j makes the return due on %s', (overrides, expectedDate) => {
    const party = addParty(context);
    saveExtension(context, buildInput());

    saveExtension(context, buildInput(overrides));

    expect(getDueDate(party)).toBe(expectedDate);
  });

  it('stores nothing when the task update fails', () => {
    addParty(context);
    context.sqlite.onStatement = throwOnTaskUpdate;

    expect(() => saveExtension(context, buildInput())).toThrow('Injected failure');
    expect(listExtensions(context)).toEqual([]);
  });

  it('updates the tasks of 500 parties in one statement', () => {
    createParties(context, generateSampleParties(500));
    const statements = [];
    context.sqlite.onStatement = (sql) => statements.push(sql);

    saveExtension(context, buildInput());

    expect(statements.filter((sql) => sql.startsWith('update "tasks"'))).toHaveLength(1);
  });
});

describe('deleteExtension', () => {
  it('restores the tasks exactly', () => {
    const party = addParty(context);
    const originalTasks = listPartyTasks(context, party.id);
    saveExtension(context, buildInput());

    deleteExtension(context, 'extension-1');

    expect(listPartyTasks(context, party.id)).toEqual(originalTasks);
  });

  it('applies the remaining extension', () => {
    const party = addParty(context);
    saveExtension(context, buildInput({ extendedDueDate: '2025-10-25' }, 'extension-1'));
    saveExtension(context, buildInput({ extendedDueDate: '2025-10-31' }, 'extension-2'));

    deleteExtension(context, 'extension-2');

    expect(getDueDate(party)).toBe('2025-10-25');
  });

  it('keeps a task that the extension added, at its statutory date', () => {
    const party = addPartyOn('2025-10-22');
    saveExtension(context, buildInput());

    deleteExtension(context, 'extension-1');

    expect(getDueDate(party)).toBe('2025-10-20');
  });
});

describe('previewExtension', () => {
  it('counts each kind of affected task', () => {
    addParty(context);
    addParty(context);
    addParty(context, COMPOSITION);
    completeTasks(context, [findTask(context, addParty(context), SEPTEMBER_GSTR3B).id]);
    editDueDate(addParty(context), '2025-10-18');
    addPartyOn('2025-10-22');

    expect(previewExtension(context, buildInput())).toEqual({
      movedTaskCount: 3,
      closedTaskCount: 1,
      editedTaskCount: 1,
      addedTaskCount: 1,
      missingStateCount: 0,
    });
  });

  it('counts the parties without a state for a state scope', () => {
    addParty(context, { stateCode: '14' });
    addParty(context, { stateCode: '27' });
    addParty(context);
    addParty(context);

    const preview = previewExtension(
      context,
      buildInput({ scope: { kind: 'STATES', stateCodes: ['14'] } }),
    );

    expect(preview).toMatchObject({ movedTaskCount: 1, missingStateCount: 2 });
  });

  it('counts an edited source task as moved', () => {
    const sourceTaskId = editDueDate(addParty(context), '2025-10-18');

    const preview = previewExtension(context, { ...buildInput(), sourceTaskId });

    expect(preview).toMatchObject({ movedTaskCount: 1, editedTaskCount: 0 });
  });
});
