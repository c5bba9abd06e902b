import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppDependencies } from './ports/dependencies';
import { DependenciesContext } from './query-hooks/app-context';

export function registerApp(dependencies: AppDependencies): void {
  const routeContext = require.context('./app');

  function App(): ReactNode {
    return (
      <DependenciesContext value={dependencies}>
        <ExpoRoot context={routeContext} />
      </DependenciesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
