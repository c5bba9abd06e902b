import type { ScenarioContext } from '../sample-data/scenario';

export default function setUpScenario({ sqlite, clock }: ScenarioContext): void {
  sqlite.runStatement('insert into __drizzle_migrations (hash, created_at) values (?, ?)', [
    'unknown-migration',
    clock.getNow().getTime(),
  ]);
}
