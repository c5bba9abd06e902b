import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppContext, useDependencies } from '../../query-hooks/app-context';
import { createServiceContext } from '../../services/service-context';
import { useHasLoadedFonts } from '../../theme/fonts';

/** Keeps the splash screen visible until the fonts are loaded and the database is open. */
export function StartupBoundary({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const hasLoadedFonts = useHasLoadedFonts();
  const { data: context } = useQuery({
    queryKey: ['service-context'],
    queryFn: () => createServiceContext(dependencies),
    // Invalidation skips a static query, so the database is opened once.
    staleTime: 'static',
  });
  const isReady = hasLoadedFonts && context !== undefined;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <AppContext value={context}>{children}</AppContext> : null;
}
