import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppContext, useDependencies } from '../../query-hooks/app-context';
import { createServiceContext } from '../../services/service-context';
import { AppThemeProvider } from '../../theme/app-theme-provider';
import { useHasLoadedFonts } from '../../theme/fonts';
import { DatabaseErrorScreen } from './database-error-screen';

/** Keeps the splash screen visible until the fonts load and the database opens or fails to open. */
export function StartupBoundary({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const hasLoadedFonts = useHasLoadedFonts();
  const contextQuery = useQuery({
    queryKey: ['service-context'],
    queryFn: () => createServiceContext(dependencies),
    // Invalidation skips a static query, so the database is opened once.
    staleTime: 'static',
    throwOnError: false,
  });
  const isLoading = !hasLoadedFonts || contextQuery.isPending;

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (contextQuery.isError) {
    return (
      <AppThemeProvider appearance="SYSTEM">
        <DatabaseErrorScreen error={contextQuery.error} onRetry={contextQuery.refetch} />
      </AppThemeProvider>
    );
  }
  return <AppContext value={contextQuery.data}>{children}</AppContext>;
}
