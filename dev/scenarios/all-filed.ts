import { listDueDateGroups } from '../../src/services/dashboard/list-due-date-groups';
import { completeTasks } from '../../src/services/tasks/edit-tasks';
import { createSamplePractice } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario(context: ScenarioContext): void {
  createSamplePractice(context);
  const filter = { month: '2027-01', workflowStatus: null, searchText: '' };
  const taskIds = listDueDateGroups(context, filter).flatMap((group) => group.taskIds);
  completeTasks(context, taskIds);
  context.clock.setNow('2027-01-25T09:41');
}
