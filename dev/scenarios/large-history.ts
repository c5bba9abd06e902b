import { listMonths } from '../../src/domain/calendar/dates';
import { listDueDateGroups } from '../../src/services/dashboard/list-due-date-groups';
import { createParties } from '../../src/services/parties/save-party';
import { completeTasks } from '../../src/services/tasks/edit-tasks';
import { generateSampleParties } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import { SCENARIO_NOW, type ScenarioContext } from '../sample-data/scenario';

/** Closes more tasks in one financial year than an exported file can contain. */
export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  context.clock.setNow('2026-03-01T10:00');
  createParties(context, generateSampleParties(1800));

  for (const month of listMonths('2026-03', '2026-12')) {
    context.clock.setNow(`${month}-10T10:00`);
    const filter = { month, workflowStatus: null, searchText: '' };
    const taskIds = listDueDateGroups(context, filter).flatMap((group) => group.taskIds);
    completeTasks(context, taskIds);
  }
  context.clock.setNow(SCENARIO_NOW);
}
