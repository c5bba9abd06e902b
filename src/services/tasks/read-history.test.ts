import { addParty, buildPartyValues, createTestContext, findTask } from '../../../test/factories';
import { createParties } from '../parties/save-party';
import { completeTasks, markTasksNotApplicable } from './edit-tasks';
import { pruneTasks } from './prune-tasks';
import { getHistoryDay, listHistoryEntries } from './read-history';

const FIRST_PAGE = { offset: 0, limit: 50 };

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T23:59');
  const firstParty = addParty(context, { name: 'Ajanta', gstin: '27ABCDE1234F1Z5' });
  const secondParty = addParty(context, { name: '100% Cotton' });
  completeTasks(context, [findTask(context, secondParty, 'GSTR1 2027-04').id]);
  context.clock.setNow('2027-05-06T02:00');
  completeTasks(context, [findTask(context, firstParty, 'GSTR3B 2027-04').id]);
  context.clock.setNow('2027-05-06T18:00');
  markTasksNotApplicable(context, [findTask(context, firstParty, 'GSTR1 2027-04').id]);
});

function listEntryNames(searchText, page = FIRST_PAGE) {
  return listHistoryEntries(context, searchText, page).map(
    (entry) => `${entry.partyName} ${entry.returnType}`,
  );
}

describe('listHistoryEntries', () => {
  it('lists closed tasks newest first', () => {
    expect(listEntryNames('')).toEqual(['Ajanta GSTR1', 'Ajanta GSTR3B', '100% Cotton GSTR1']);
  });

  it('lists the tasks of one batch by party name', () => {
    const parties = ['Dhruv', 'bharat', 'Chetak'].map((name) => addParty(context, { name }));
    const taskIds = parties.map((party) => findTask(context, party, 'GSTR1 2027-04').id);
    context.clock.setNow('2027-05-07T10:00');
    completeTasks(context, taskIds);

    expect(listEntryNames('').slice(0, 3)).toEqual(['bharat GSTR1', 'Chetak GSTR1', 'Dhruv GSTR1']);
  });

  it('returns only the requested page', () => {
    expect(listEntryNames('', { offset: 1, limit: 1 })).toEqual(['Ajanta GSTR3B']);
  });

  it('uses the local date of a completion at 02:00', () => {
    expect(listHistoryEntries(context, '', FIRST_PAGE)[1].completionDate).toBe('2027-05-06');
  });

  it('excludes pruned tasks', () => {
    context.clock.setNow('2027-06-03T10:00');
    pruneTasks(context);

    expect(listEntryNames('')).toEqual(['Ajanta GSTR1']);
  });

  it.each([
    ['ajanta', ['Ajanta GSTR1', 'Ajanta GSTR3B']],
    ['27abcde', ['Ajanta GSTR1', 'Ajanta GSTR3B']],
    ['GSTR-3B', ['Ajanta GSTR3B']],
    ['%', ['100% Cotton GSTR1']],
    ['_', []],
  ])('matches the search "%s" to %j', (searchText, expectedNames) => {
    expect(listEntryNames(searchText)).toEqual(expectedNames);
  });

  it('returns the same entries for a search that matches 300 more parties', () => {
    createParties(context, Array(300).fill(buildPartyValues({ name: 'Ajanta Foods' })));

    expect(listEntryNames('ajanta')).toEqual(['Ajanta GSTR1', 'Ajanta GSTR3B']);
  });
});

describe('getHistoryDay', () => {
  it('counts the entries of the local date by status', () => {
    expect(getHistoryDay(context, '', '2027-05-06').countsByStatus).toEqual({
      DONE: 1,
      NOT_APPLICABLE: 1,
    });
  });

  it('counts only the entries that match the search', () => {
    expect(getHistoryDay(context, '3b', '2027-05-06').countsByStatus).toEqual({ DONE: 1 });
  });
});
