import { addParty, buildPartyValues, createTestContext, findTask } from '../../../test/factories';
import { getPartyValues } from '../../domain/parties/party';
import { createParties, saveParty } from '../parties/save-party';
import { completeTasks, setEditedDueDate, setWorkflowStatus } from '../tasks/edit-tasks';
import { listDueDateGroups, listTaskPartyIds } from './list-due-date-groups';

const FILTER = { month: '2027-05', workflowStatus: null, searchText: '' };

let context;
let party;
let gstr1TaskId;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  party = addParty(context, { name: 'Bharat Motors' });
  gstr1TaskId = findTask(context, party, 'GSTR1 2027-04').id;
});

function listGroupKeys(filterOverrides = {}) {
  return listDueDateGroups(context, { ...FILTER, ...filterOverrides }).map((group) => group.key);
}

function getGstr3bBlockingReturn() {
  const group = listDueDateGroups(context, FILTER).find(
    ({ returnType }) => returnType === 'GSTR3B',
  );
  return group.loadedTasks[0].blockingReturn;
}

describe('listDueDateGroups', () => {
  it('lists the groups of the month by due date', () => {
    expect(listGroupKeys()).toEqual(['2027-05-11 GSTR1 2027-04', '2027-05-20 GSTR3B 2027-04']);
  });

  it('lists only overdue groups before those of a later month', () => {
    context.clock.setNow('2027-05-12T10:00');

    expect(listGroupKeys({ month: '2027-07' })).toEqual([
      '2027-05-11 GSTR1 2027-04',
      '2027-07-11 GSTR1 2027-06',
      '2027-07-20 GSTR3B 2027-06',
    ]);
  });

  it('separates two periods that share a due date', () => {
    setEditedDueDate(context, { taskIds: [gstr1TaskId], editedDueDate: '2027-06-11' });

    expect(listGroupKeys({ month: '2027-06' })).toEqual([
      '2027-06-11 GSTR1 2027-04',
      '2027-06-11 GSTR1 2027-05',
      '2027-06-20 GSTR3B 2027-05',
    ]);
  });

  it('excludes a done task', () => {
    completeTasks(context, [gstr1TaskId]);

    expect(listGroupKeys()).toEqual(['2027-05-20 GSTR3B 2027-04']);
  });

  it('excludes an inactive party', () => {
    saveParty(context, { partyId: party.id, values: { ...getPartyValues(party), active: false } });

    expect(listGroupKeys()).toEqual([]);
  });

  it('filters by workflow status', () => {
    setWorkflowStatus(context, { taskIds: [gstr1TaskId], workflowStatus: 'READY' });

    expect(listGroupKeys({ workflowStatus: 'READY' })).toEqual(['2027-05-11 GSTR1 2027-04']);
  });

  it('filters by search text', () => {
    addParty(context, { name: 'Chetak Foods' });

    const [group] = listDueDateGroups(context, { ...FILTER, searchText: 'motors' });

    expect(group.taskIds).toEqual([gstr1TaskId]);
  });

  it('orders the tasks of a group by party name', () => {
    addParty(context, { name: 'ajanta Hardware' });

    expect(listDueDateGroups(context, FILTER)[0].loadedTasks).toMatchObject([
      { partyName: 'ajanta Hardware' },
      { partyName: 'Bharat Motors' },
    ]);
  });
});

describe('blockingReturn', () => {
  beforeEach(() => context.clock.setNow('2027-05-11T10:00'));

  it('is null before the statutory due date of the prerequisite', () => {
    context.clock.setNow('2027-05-10T10:00');

    expect(getGstr3bBlockingReturn()).toBeNull();
  });

  it('is the pending prerequisite', () => {
    expect(getGstr3bBlockingReturn()).toEqual({ returnType: 'GSTR1', periodLabel: '2027-04' });
  });

  it('is a prerequisite whose due date was moved to a later month', () => {
    setEditedDueDate(context, { taskIds: [gstr1TaskId], editedDueDate: '2027-06-02' });

    expect(getGstr3bBlockingReturn()).toEqual({ returnType: 'GSTR1', periodLabel: '2027-04' });
  });

  it('is null once the prerequisite is done', () => {
    completeTasks(context, [gstr1TaskId]);

    expect(getGstr3bBlockingReturn()).toBeNull();
  });
});

describe('a group of 100 tasks', () => {
  beforeEach(() => {
    createParties(context, Array(99).fill(buildPartyValues()));
  });

  it('has every task id', () => {
    expect(listDueDateGroups(context, FILTER)[0].taskIds).toHaveLength(100);
  });

  it('loads 20 tasks unless it has its own limit', () => {
    const groups = listDueDateGroups(context, FILTER, { '2027-05-20 GSTR3B 2027-04': 70 });

    expect(groups.map((group) => group.loadedTasks.length)).toEqual([20, 70]);
  });
});

describe('listTaskPartyIds', () => {
  it('lists a party with two of the tasks once', () => {
    const taskIds = [gstr1TaskId, findTask(context, party, 'GSTR3B 2027-04').id];

    expect(listTaskPartyIds(context, taskIds)).toEqual([party.id]);
  });
});
