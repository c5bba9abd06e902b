import { addParty, createTestContext } from '../../../test/factories';
import { listPartyTasks } from '../parties/read-party';
import {
  completeTasks,
  editTasks,
  markTasksNotApplicable,
  reopenTasks,
  setEditedDueDate,
  setWorkflowStatus,
  undoTaskEdit,
} from './edit-tasks';

let context;
let party;
let taskIds;

function readTasks() {
  return listPartyTasks(context, party.id);
}

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  party = addParty(context);
  taskIds = [readTasks()[0].id];
});

describe('completeTasks', () => {
  it('keeps the first completion time when it is repeated', () => {
    completeTasks(context, taskIds);
    context.clock.setNow('2027-05-06T10:00');

    completeTasks(context, taskIds);

    expect(readTasks()[0].completedAt).toBe('2027-05-05T04:30:00.000Z');
  });
});

describe('reopenTasks', () => {
  it.each([
    ['done', completeTasks],
    ['not applicable', markTasksNotApplicable],
  ])('makes a %s task pending', (_description, closeTasks) => {
    closeTasks(context, taskIds);

    reopenTasks(context, taskIds);

    expect(readTasks()[0]).toMatchObject({ status: 'PENDING', completedAt: null });
  });
});

describe('setEditedDueDate', () => {
  it('stores no edited date when it equals the official date', () => {
    setEditedDueDate(context, { taskIds, editedDueDate: '2027-05-11' });

    expect(readTasks()[0].editedDueDate).toBeNull();
  });

  it('resets to the statutory date for null', () => {
    setEditedDueDate(context, { taskIds, editedDueDate: '2027-05-15' });

    setEditedDueDate(context, { taskIds, editedDueDate: null });

    expect(readTasks()[0].dueDate).toBe('2027-05-11');
  });
});

describe('undoTaskEdit', () => {
  it('restores the previous value of each task in a batch', () => {
    setWorkflowStatus(context, { taskIds, workflowStatus: 'WAITING' });
    const originalTasks = readTasks();
    const allTaskIds = originalTasks.map((task) => task.id);
    const { undoPatches } = setWorkflowStatus(context, {
      taskIds: allTaskIds,
      workflowStatus: 'READY',
    });

    undoTaskEdit(context, undoPatches);

    expect(readTasks()).toEqual(originalTasks);
  });

  it('restores the filing details that reopening erased', () => {
    completeTasks(context, taskIds);
    editTasks(context, { taskIds, requiredStatuses: ['DONE'], fields: { arn: 'AA270527123456X' } });
    const { undoPatches } = reopenTasks(context, taskIds);

    undoTaskEdit(context, undoPatches);

    expect(readTasks()[0]).toMatchObject({ status: 'DONE', arn: 'AA270527123456X' });
  });
});
