import { skipOnboarding } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

/** The first attempt to open the database fails, and a retry succeeds. */
export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  const { sqlite } = context;
  const originalListener = sqlite.onStatement;
  sqlite.onStatement = (): void => {
    sqlite.onStatement = originalListener;
    throw new Error('database or disk is full');
  };
}
