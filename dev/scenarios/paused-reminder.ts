import { listPartyTasks } from '../../src/services/parties/read-party';
import { createParties } from '../../src/services/parties/save-party';
import { buildReminderDraft, saveReminder } from '../../src/services/reminders';
import { completeTasks } from '../../src/services/tasks/edit-tasks';
import { SAMPLE_PARTIES } from '../sample-data/sample-parties';
import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

/** One party with a reminder for each of its first two tasks. The first task is done. */
export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  const taskIds = createParties(context, SAMPLE_PARTIES.slice(0, 1))
    .flatMap((party) => listPartyTasks(context, party.id).slice(0, 2))
    .map((task) => task.id);
  for (const taskId of taskIds) saveReminder(context, buildReminderDraft(context, { taskId }));
  completeTasks(context, taskIds.slice(0, 1));
}
