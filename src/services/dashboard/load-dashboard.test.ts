import { addParty, COMPOSITION, createTestContext, findTask } from '../../../test/factories';
import { getPartyValues } from '../../domain/parties/party';
import { saveParty } from '../parties/save-party';
import { getCurrentInstant } from '../service-context';
import { completeTasks, markTasksNotApplicable } from '../tasks/edit-tasks';
import { loadDashboard } from './load-dashboard';

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
});

function getDashboard(overrides = {}) {
  const query = { searchText: '', partyLimit: 50, orderedAt: getCurrentInstant(context) };
  return loadDashboard(context, { ...query, ...overrides });
}

function listPartyNames(overrides) {
  return getDashboard(overrides).treeParties.map((party) => party.name);
}

function addDeactivatedParty() {
  const party = addParty(context);
  saveParty(context, { partyId: party.id, values: { ...getPartyValues(party), active: false } });
}

describe('summary', () => {
  it('excludes the tasks of an inactive party', () => {
    addDeactivatedParty();

    expect(getDashboard().summary.totalCount).toBe(0);
  });

  it('excludes a task that is not applicable', () => {
    markTasksNotApplicable(context, [findTask(context, addParty(context), 'GSTR1 2027-04').id]);

    expect(getDashboard().summary).toMatchObject({ doneCount: 0, totalCount: 1 });
  });

  it('excludes a done task that is due next month', () => {
    completeTasks(context, [findTask(context, addParty(context), 'GSTR1 2027-05').id]);

    expect(getDashboard().summary.doneCount).toBe(0);
  });

  it('counts the overdue tasks of every month', () => {
    addParty(context);
    context.clock.setNow('2027-07-12T10:00');

    expect(getDashboard().summary.overdueCount).toBe(5);
  });

  it('covers the new month at 02:00 on the 1st', () => {
    addParty(context);
    context.clock.setNow('2027-06-01T02:00');

    expect(getDashboard().summary.deadlines[0].dueDate).toBe('2027-06-11');
  });
});

describe('treeParties', () => {
  it('excludes an inactive party', () => {
    addDeactivatedParty();

    expect(listPartyNames()).toEqual([]);
  });

  it('counts the pending tasks due through this month', () => {
    addParty(context);
    context.clock.setNow('2027-06-05T10:00');

    expect(getDashboard().treeParties).toMatchObject([{ pendingCount: 4 }]);
  });

  it('does not count a task completed since orderedAt', () => {
    completeTasks(context, [findTask(context, addParty(context), 'GSTR1 2027-04').id]);

    expect(getDashboard().treeParties).toMatchObject([
      { pendingCount: 1, nextDueDate: '2027-05-20' },
    ]);
  });

  it('has the next due date of a party with nothing due this month', () => {
    addParty(context, COMPOSITION);

    expect(getDashboard().treeParties).toMatchObject([
      { pendingCount: 0, nextDueDate: '2027-07-18' },
    ]);
  });

  it.each([
    ['cotton', ['100% Cotton']],
    ['%', ['100% Cotton']],
    ['_', ['A_Z Sweets']],
    ['27abcde', ['Bharat Motors']],
  ])('matches the search "%s" to %j', (searchText, expectedNames) => {
    addParty(context, { name: '100% Cotton' });
    addParty(context, { name: 'A_Z Sweets', ...COMPOSITION });
    addParty(context, { name: 'Bharat Motors', gstin: '27ABCDE1234F1Z5' });

    expect(listPartyNames({ searchText })).toEqual(expectedNames);
  });
});

describe('order of treeParties', () => {
  beforeEach(() => {
    addParty(context, { name: 'Dhruv' });
    addParty(context, { name: 'chetak' });
    addParty(context, { name: 'Ajanta', ...COMPOSITION });
    const party = addParty(context, { name: 'Bharat' });
    completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);
    context.clock.setNow('2027-05-05T10:05');
  });

  it('is by earliest pending due date, then by name', () => {
    expect(listPartyNames()).toEqual(['chetak', 'Dhruv', 'Bharat', 'Ajanta']);
  });

  it('ignores a completion since orderedAt', () => {
    const orderedAt = new Date('2027-05-05T09:59').toISOString();

    expect(listPartyNames({ orderedAt })).toEqual(['Bharat', 'chetak', 'Dhruv', 'Ajanta']);
  });

  it.each([
    [2, ['chetak', 'Dhruv']],
    [4, ['chetak', 'Dhruv', 'Bharat', 'Ajanta']],
  ])('is kept under partyLimit %i', (partyLimit, expectedNames) => {
    addParty(context, { name: 'Annapurna', ...COMPOSITION });

    expect(listPartyNames({ partyLimit })).toEqual(expectedNames);
  });
});
