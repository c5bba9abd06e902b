import {
  addParty,
  buildPartyValues,
  COMPOSITION,
  createTestContext,
  findTask,
  listFormattedTasks,
  MONTHLY,
  QUARTERLY,
} from '../../../test/factories';
import { getPartyValues } from '../../domain/parties/party';
import { completeTasks, reopenTasks, setEditedDueDate } from '../tasks/edit-tasks';
import { getParty } from './read-party';
import { createParties, previewSaveParty, saveParty } from './save-party';

const CORRECTION = { kind: 'CORRECTION' };

function updateParty(context, party, changedValues, profileChange) {
  const values = { ...getPartyValues(getParty(context, party.id)), ...changedValues };
  saveParty(context, { partyId: party.id, values, profileChange });
}

function changeScheme(context, party, scheme, startMonth) {
  updateParty(context, party, scheme, { kind: 'SCHEME_CHANGE', startMonth });
}

let context;

beforeEach(async () => {
  context = await createTestContext('2027-03-05T10:00');
});

describe('a new party', () => {
  it('takes its state from the GSTIN', () => {
    expect(addParty(context, { gstin: '32AADCK5978M1Z0' }).stateCode).toBe('32');
  });

  it('gets no task while inactive', () => {
    const party = addParty(context, { active: false });

    expect(listFormattedTasks(context, party)).toEqual([]);
  });

  it('gets only the selected backlog returns', () => {
    const backlogKeys = [{ returnType: 'GSTR3B', periodLabel: '2026-11' }];

    const party = saveParty(context, {
      partyId: 'party-1',
      values: buildPartyValues(),
      backlogKeys,
    });

    expect(listFormattedTasks(context, party).slice(0, 2)).toEqual([
      '2026-12-20 GSTR3B 2026-11',
      '2027-03-11 GSTR1 2027-02',
    ]);
  });
});

describe('a scheme change', () => {
  it('to Composition from April ends the monthly returns with March', () => {
    const party = addParty(context);

    changeScheme(context, party, COMPOSITION, '2027-04');

    expect(listFormattedTasks(context, party)).toEqual([
      '2027-03-11 GSTR1 2027-02',
      '2027-03-20 GSTR3B 2027-02',
      '2027-04-11 GSTR1 2027-03',
      '2027-04-20 GSTR3B 2027-03',
      '2027-07-18 CMP08 2027-Q1',
      '2027-10-18 CMP08 2027-Q2',
      '2028-01-18 CMP08 2027-Q3',
    ]);
  });

  it('to Regular from August covers July with the CMP-08 alone', () => {
    context.clock.setNow('2027-08-05T10:00');
    const party = addParty(context, COMPOSITION);

    changeScheme(context, party, MONTHLY, '2027-08');

    expect(listFormattedTasks(context, party).slice(0, 5)).toEqual([
      '2027-09-11 GSTR1 2027-08',
      '2027-09-20 GSTR3B 2027-08',
      '2027-10-11 GSTR1 2027-09',
      '2027-10-18 CMP08 2027-Q2',
      '2027-10-20 GSTR3B 2027-09',
    ]);
  });

  it('into QRMP replaces the monthly returns from the start of the quarter', () => {
    const party = addParty(context, { stateCode: '27' });

    changeScheme(context, party, QUARTERLY, '2027-04');

    expect(listFormattedTasks(context, party).slice(3, 8)).toEqual([
      '2027-04-20 GSTR3B 2027-03',
      '2027-05-25 PMT06 2027-04',
      '2027-06-25 PMT06 2027-05',
      '2027-07-13 GSTR1 2027-Q1',
      '2027-07-22 GSTR3B 2027-Q1',
    ]);
  });

  it('loses no done task when it is reversed', () => {
    const party = addParty(context);
    completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);
    const doneTask = findTask(context, party, 'GSTR1 2027-04');

    changeScheme(context, party, COMPOSITION, '2027-04');
    changeScheme(context, party, MONTHLY, '2027-04');

    expect(findTask(context, party, 'GSTR1 2027-04')).toEqual(doneTask);
  });

  it('leaves a pending task that is still owed unchanged', () => {
    const party = addParty(context);
    const { id } = findTask(context, party, 'GSTR1 2027-03');
    setEditedDueDate(context, { taskIds: [id], editedDueDate: '2027-04-15' });

    changeScheme(context, party, COMPOSITION, '2027-04');

    expect(findTask(context, party, 'GSTR1 2027-03')).toMatchObject({ id, dueDate: '2027-04-15' });
  });

  it('to Composition keeps the GSTR-9 of the last Regular year', () => {
    const party = addParty(context, { optionalReturnTypes: ['GSTR9'] });

    changeScheme(context, party, COMPOSITION, '2027-04');

    expect(listFormattedTasks(context, party)).toContain('2027-12-31 GSTR9 2026-FY');
  });

  it('throws without a profileChange', () => {
    const party = addParty(context);

    expect(() => updateParty(context, party, COMPOSITION)).toThrow('profileChange is required');
  });
});

describe('a correction', () => {
  it('replaces every pending task', () => {
    const party = addParty(context);

    updateParty(context, party, COMPOSITION, CORRECTION);

    expect(listFormattedTasks(context, party)).toEqual([
      '2027-04-18 CMP08 2026-Q4',
      '2027-07-18 CMP08 2027-Q1',
      '2027-10-18 CMP08 2027-Q2',
      '2028-01-18 CMP08 2027-Q3',
    ]);
  });

  it('does not cause a later edit to remove a reopened task of the old type', () => {
    const party = addParty(context);
    const { id } = findTask(context, party, 'GSTR1 2027-02');
    completeTasks(context, [id]);
    updateParty(context, party, COMPOSITION, CORRECTION);
    reopenTasks(context, [id]);

    updateParty(context, party, { name: 'Ajanta Tools' });

    expect(listFormattedTasks(context, party)).toContain('2027-03-11 GSTR1 2027-02');
  });
});

describe('a state change', () => {
  it('moves a pending quarterly GSTR-3B', () => {
    const party = addParty(context, { ...QUARTERLY, stateCode: '27' });

    updateParty(context, party, { stateCode: '07' });

    expect(findTask(context, party, 'GSTR3B 2026-Q4').dueDate).toBe('2027-04-24');
  });

  it('gives a quarterly GSTR-3B that is reopened later the date of the new state', () => {
    const party = addParty(context, { ...QUARTERLY, stateCode: '07' });
    const { id } = findTask(context, party, 'GSTR3B 2026-Q4');
    completeTasks(context, [id]);

    updateParty(context, party, { stateCode: '27' });
    reopenTasks(context, [id]);

    expect(findTask(context, party, 'GSTR3B 2026-Q4').dueDate).toBe('2027-04-22');
  });
});

describe('an optional return', () => {
  function listIffTasks(party) {
    return listFormattedTasks(context, party).filter((task) => task.includes('IFF'));
  }

  it('starts with the first return due after it is switched on', () => {
    const party = addParty(context, { ...QUARTERLY, stateCode: '27' });
    context.clock.setNow('2027-05-14T10:00');

    updateParty(context, party, { optionalReturnTypes: ['IFF'] });

    expect(listIffTasks(party)[0]).toBe('2027-06-13 IFF 2027-05');
  });

  it('keeps only its overdue tasks when it is switched off', () => {
    const party = addParty(context, {
      ...QUARTERLY,
      stateCode: '27',
      optionalReturnTypes: ['IFF'],
    });
    context.clock.setNow('2027-05-13T10:00');

    updateParty(context, party, { optionalReturnTypes: [] });

    expect(listIffTasks(party)).toEqual(['2027-03-13 IFF 2027-02']);
  });
});

describe('previewSaveParty', () => {
  it('writes nothing', () => {
    const party = addParty(context);

    previewSaveParty(context, {
      partyId: party.id,
      values: buildPartyValues(COMPOSITION),
      profileChange: CORRECTION,
    });

    expect(listFormattedTasks(context, party)).toHaveLength(24);
  });
});

describe('createParties', () => {
  it.each(['007', '{"name": 1}', 'null', 'O’Neil "& Sons" \\ श्री'])(
    'stores the name %s unchanged',
    (name) => {
      const [party] = createParties(context, [buildPartyValues({ name })]);

      expect(getParty(context, party.id)).toEqual({ ...party, name });
    },
  );

  it('gives each party the tasks of its own calendar', () => {
    const parties = createParties(context, [MONTHLY, COMPOSITION, MONTHLY].map(buildPartyValues));

    expect(parties.map((party) => listFormattedTasks(context, party).length)).toEqual([24, 4, 24]);
  });
});
