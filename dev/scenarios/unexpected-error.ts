import { createSamplePractice } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

/** The database opens, and then every query of the tasks table fails. */
export default function setUpScenario(context: ScenarioContext): void {
  createSamplePractice(context);
  context.sqlite.onStatement = (sql): void => {
    if (sql.includes('"tasks"')) throw new Error('disk I/O error');
  };
}
