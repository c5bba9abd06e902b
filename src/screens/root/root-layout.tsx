import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createQueryClient } from '../../query-hooks/query-client';
import { NativeColorScheme } from './native-color-scheme';
import { RootStack } from './root-stack';
import { StartupBoundary } from './startup-boundary';

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StartupBoundary>
            <NativeColorScheme />
            <RootStack />
          </StartupBoundary>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
