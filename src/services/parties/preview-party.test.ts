import {
  addParty,
  buildPartyValues,
  COMPOSITION,
  createTestContext,
  formatTasks,
  MONTHLY,
  QUARTERLY,
  findTask,
} from '../../../test/factories';
import { completeTasks } from '../tasks/edit-tasks';
import { findFirstDueTask, listBacklogCandidates } from './preview-party';
import { saveParty } from './save-party';

function buildInput(values, overrides = {}) {
  return { partyId: 'party-1', values: buildPartyValues(values), ...overrides };
}

describe('findFirstDueTask', () => {
  it.each([
    [MONTHLY, 'GSTR1', '2027-05-11'],
    [QUARTERLY, 'PMT06', '2027-05-25'],
    [COMPOSITION, 'CMP08', '2027-07-18'],
    [{ ...COMPOSITION, optionalReturnTypes: ['GSTR4'] }, 'GSTR4', '2027-06-30'],
  ])('previews a new party with %j on 5 May', async (values, returnType, dueDate) => {
    const context = await createTestContext('2027-05-05T10:00');

    expect(findFirstDueTask(context, buildInput(values))).toMatchObject({ returnType, dueDate });
  });

  it('returns the due date for the unsaved state', async () => {
    const context = await createTestContext('2027-07-05T10:00');
    const party = addParty(context, { ...QUARTERLY, stateCode: '32' });
    completeTasks(context, [findTask(context, party, 'GSTR1 2027-Q1').id]);

    const input = buildInput({ ...QUARTERLY, stateCode: '07' }, { partyId: party.id });

    expect(findFirstDueTask(context, input).dueDate).toBe('2027-07-24');
  });

  it('starts an unconfirmed scheme change in the suggested month', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context, COMPOSITION);

    const task = findFirstDueTask(context, buildInput(MONTHLY, { partyId: party.id }));

    expect(task).toMatchObject({ returnType: 'GSTR1', periodLabel: '2027-05' });
  });
});

describe('listBacklogCandidates', () => {
  it('lists the latest return first', async () => {
    const context = await createTestContext('2027-05-05T10:00');

    const candidates = listBacklogCandidates(context, buildInput(COMPOSITION));

    expect(formatTasks(candidates).slice(0, 2)).toEqual([
      '2027-04-18 CMP08 2026-Q4',
      '2027-01-18 CMP08 2026-Q3',
    ]);
  });

  it('omits a return that is already a task', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const backlogKeys = [{ returnType: 'CMP08', periodLabel: '2026-Q4' }];
    saveParty(context, buildInput(COMPOSITION, { backlogKeys }));

    const candidates = listBacklogCandidates(context, buildInput(COMPOSITION));

    expect(candidates[0].periodLabel).toBe('2026-Q3');
  });
});
