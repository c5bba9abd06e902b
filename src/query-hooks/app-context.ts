import { createContext, use } from 'react';

import type { AppDependencies } from '../ports/dependencies';
import type { ServiceContext } from '../services/service-context';

export type AppContextValue = AppDependencies & ServiceContext;

/** Provided by the entry point, before the database is open. */
export const DependenciesContext = createContext<AppDependencies | null>(null);

/** Provided by the root layout, once the database is open. */
export const AppContext = createContext<AppContextValue | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext requires an AppContext provider');
  return context;
}
