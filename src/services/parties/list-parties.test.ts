import { addParty, createTestContext, findTask } from '../../../test/factories';
import { completeTasks } from '../tasks/edit-tasks';
import { countPartiesByStatus, findDuplicatePartyName, listParties } from './list-parties';

const ALL_PARTIES = { searchText: '', status: 'ALL' };
const FIRST_PAGE = { offset: 0, limit: 50 };

function listNames(context, filter = {}, page = FIRST_PAGE) {
  return listParties(context, { ...ALL_PARTIES, ...filter }, page).map((party) => party.name);
}

async function createContextWithNames(names) {
  const context = await createTestContext();
  names.forEach((name) => addParty(context, { name }));
  return context;
}

describe('listParties', () => {
  it('orders names without regard to letter case', async () => {
    const context = await createContextWithNames(['Chenab', 'bharat', 'Ajanta']);

    expect(listNames(context)).toEqual(['Ajanta', 'bharat', 'Chenab']);
  });

  it('returns only the requested page', async () => {
    const context = await createContextWithNames(['Ajanta', 'Bharat', 'Chenab', 'Deccan']);

    expect(listNames(context, {}, { offset: 1, limit: 2 })).toEqual(['Bharat', 'Chenab']);
  });

  it('matches % only as a literal character', async () => {
    const context = await createContextWithNames(['100% Cotton', 'Ajanta Hardware']);

    expect(listNames(context, { searchText: '%' })).toEqual(['100% Cotton']);
  });

  it('matches _ only as a literal character', async () => {
    const context = await createContextWithNames(['A_One Traders', 'Ajanta Hardware']);

    expect(listNames(context, { searchText: '_' })).toEqual(['A_One Traders']);
  });

  it.each([
    [' HARD ', 'Ajanta Hardware'],
    ['गणेश', 'श्री गणेश स्टोर्स'],
    ["d's", "D'Souza Bakery"],
    ['\\', 'M\\s Patel'],
  ])('matches the search text %j in the name %j', async (searchText, name) => {
    const context = await createContextWithNames([name, 'Zenith Engineering']);

    expect(listNames(context, { searchText })).toEqual([name]);
  });

  it('matches part of a GSTIN typed in lowercase with spaces', async () => {
    const context = await createContextWithNames(['Zenith Engineering']);
    addParty(context, { name: 'Malabar Tiles', gstin: '32AAWFM1876E1Z1' });

    expect(listNames(context, { searchText: '32 aawfm' })).toEqual(['Malabar Tiles']);
  });

  it.each([
    ['ALL', ['Ajanta', 'Bharat']],
    ['ACTIVE', ['Ajanta']],
    ['INACTIVE', ['Bharat']],
  ])('applies the status filter %s', async (status, expectedNames) => {
    const context = await createContextWithNames(['Ajanta']);
    addParty(context, { name: 'Bharat', active: false });

    expect(listNames(context, { status })).toEqual(expectedNames);
  });

  it('counts the pending tasks that are due by the end of the month', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context);
    completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);
    context.clock.setNow('2027-06-01T10:00');

    expect(listParties(context, ALL_PARTIES, FIRST_PAGE)).toMatchObject([
      { pendingCount: 3, earliestDueDate: '2027-05-20' },
    ]);
  });

  it('returns a pending count of 0 for a party without tasks', async () => {
    const context = await createTestContext();
    addParty(context, { active: false });

    expect(listParties(context, ALL_PARTIES, FIRST_PAGE)).toMatchObject([
      { pendingCount: 0, earliestDueDate: null },
    ]);
  });

  it('reads a page through indexes without sorting', async () => {
    const context = await createContextWithNames(['Ajanta']);
    const statements = [];
    context.sqlite.onStatement = (sql) => statements.push(sql);

    listNames(context, { status: 'ACTIVE' });

    const queryPlans = [...statements]
      .flatMap((sql) => context.sqlite.selectRows(`explain query plan ${sql}`, []))
      .join('\n');
    expect(queryPlans).toContain('SCAN parties USING INDEX parties_name');
    expect(queryPlans).toContain('SEARCH tasks USING INDEX tasks_party_return_period');
    expect(queryPlans).not.toContain('TEMP B-TREE');
  });
});

describe('countPartiesByStatus', () => {
  it('counts only the parties that match the search text', async () => {
    const context = await createContextWithNames(['Ajanta Foods', 'Ajanta Motors', 'Bharat']);
    addParty(context, { name: 'Ajanta Tours', active: false });

    expect(countPartiesByStatus(context, 'ajanta')).toEqual({ ALL: 3, ACTIVE: 2, INACTIVE: 1 });
  });
});

describe('findDuplicatePartyName', () => {
  it('returns the name of another party with the GSTIN', async () => {
    const context = await createTestContext();
    addParty(context, { name: 'Malabar Tiles', gstin: '32AAWFM1876E1Z1' });

    expect(findDuplicatePartyName(context, '32AAWFM1876E1Z1', 'new-party')).toBe('Malabar Tiles');
  });

  it('ignores the party being edited', async () => {
    const context = await createTestContext();
    const party = addParty(context, { gstin: '32AAWFM1876E1Z1' });

    expect(findDuplicatePartyName(context, '32AAWFM1876E1Z1', party.id)).toBeNull();
  });
});
