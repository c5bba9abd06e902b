import type { PeriodLabel } from '../../src/domain/calendar/periods';
import type { GstReturnType } from '../../src/domain/returns/return-types';
import { isSameReturn, type TaskId } from '../../src/domain/tasks/task';
import { saveExtension } from '../../src/services/extensions/save-extension';
import { listPartyTasks } from '../../src/services/parties/read-party';
import { createParties } from '../../src/services/parties/save-party';
import {
  completeTasks,
  markTasksNotApplicable,
  setEditedDueDate,
} from '../../src/services/tasks/edit-tasks';
import { pruneTasks } from '../../src/services/tasks/prune-tasks';
import { saveFilingDetails } from '../../src/services/tasks/task-detail';
import { SAMPLE_PARTIES } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import { SCENARIO_NOW, type ScenarioContext } from '../sample-data/scenario';

const TRACKING_START_TIME = '2026-11-02T11:00';

type GetTaskId = (returnType: GstReturnType, periodLabel: PeriodLabel) => TaskId;

/** Adds the sample party `name` as of `TRACKING_START_TIME` and returns a lookup of its tasks. */
function addSampleParty(context: ScenarioContext, name: string): GetTaskId {
  context.clock.setNow(TRACKING_START_TIME);
  const values = SAMPLE_PARTIES.filter((party) => party.name === name);
  const tasks = createParties(context, values).flatMap(({ id }) => listPartyTasks(context, id));
  context.clock.setNow(SCENARIO_NOW);

  return (returnType, periodLabel) => {
    const task = tasks.find((candidate) => isSameReturn(candidate, { returnType, periodLabel }));
    if (!task)
      throw new Error(`Task not found: returnType=${returnType}, periodLabel=${periodLabel}`);
    return task.id;
  };
}

function addClosedTasks(context: ScenarioContext): void {
  const getTaskId = addSampleParty(context, 'Deccan Auto Parts');
  context.clock.setNow('2026-11-10T16:20');
  completeTasks(context, [getTaskId('GSTR1', '2026-10'), getTaskId('GSTR3B', '2026-10')]);
  context.clock.setNow('2026-12-28T17:05');
  completeTasks(context, [getTaskId('GSTR1', '2026-11'), getTaskId('GSTR3B', '2026-11')]);
  saveFilingDetails(context, {
    taskId: getTaskId('GSTR3B', '2026-11'),
    details: {
      filingDate: '2026-12-24',
      arn: 'AA2712260418735',
      isNil: false,
      note: 'The challan was paid after the bank holiday.',
    },
  });
  context.clock.setNow('2027-01-09T12:15');
  completeTasks(context, [getTaskId('GSTR1', '2026-12')]);
  context.clock.setNow(SCENARIO_NOW);
  pruneTasks(context);
}

function addMovedTasks(context: ScenarioContext): void {
  const getTaskId = addSampleParty(context, 'Pearl Opticals');
  markTasksNotApplicable(context, [getTaskId('IFF', '2026-10')]);
  completeTasks(context, [getTaskId('GSTR1', '2026-Q3')]);
  setEditedDueDate(context, {
    taskIds: [getTaskId('PMT06', '2027-01')],
    editedDueDate: '2027-02-22',
  });
  saveExtension(context, {
    extensionId: context.generateId(),
    values: {
      returnType: 'GSTR3B',
      periodLabel: '2026-Q3',
      extendedDueDate: '2027-01-27',
      scope: { kind: 'ALL' },
      notificationNumber: '02/2027',
    },
  });
}

/** Closed, pruned, edited, extended and long-overdue tasks. The extension and the ARN are made up. */
export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  addClosedTasks(context);
  addMovedTasks(context);
  addSampleParty(context, 'Omkar Plastics');
}
