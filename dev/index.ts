import { registerApp } from '../src/register-app';
import { createServiceContext } from '../src/services/service-context';
import { browserFileDialogs } from './fakes/browser-file-dialogs';
import { createFakeServiceDependencies } from './fakes/fake-service-dependencies';
import { fakeUiDependencies } from './fakes/fake-ui-dependencies';
import { SCENARIO_NOW, type Scenario } from './sample-data/scenario';

const DEFAULT_SCENARIO_NAME = 'practice';

function loadScenario(name: string): Scenario {
  return require.context('./scenarios')<{ default: Scenario }>(`./${name}.ts`).default;
}

async function startPreview(): Promise<void> {
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  const setUpScenario = loadScenario(scenarioName ?? DEFAULT_SCENARIO_NAME);
  const dependencies = await createFakeServiceDependencies(SCENARIO_NOW);
  await setUpScenario(await createServiceContext(dependencies));
  Object.assign(dependencies.fileStore, browserFileDialogs);

  // Playwright controls the fakes through `window.fakes`.
  Object.assign(window, { fakes: dependencies });
  registerApp({ ...dependencies, ...fakeUiDependencies });
}

void startPreview();
