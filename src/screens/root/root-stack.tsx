import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalHost } from '../../components/overlays/modal-portal';
import { ToastHost } from '../../components/overlays/toast';
import { useIsOnboardingDue } from '../../query-hooks/onboarding';
import { useSettings } from '../../query-hooks/settings';
import { AppThemeProvider } from '../../theme/app-theme-provider';
import { AppLifecycle } from './app-lifecycle';

export function RootStack(): ReactNode {
  const { appearance } = useSettings();
  const isOnboardingDue = useIsOnboardingDue();

  return (
    <AppThemeProvider appearance={appearance}>
      <ToastHost>
        <ModalHost>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={!isOnboardingDue} redirectTo="/onboarding">
              <Stack.Screen name="(tabs)" />
            </Stack.Protected>
            <Stack.Protected guard={isOnboardingDue} redirectTo="/">
              <Stack.Screen name="onboarding" options={{ animation: 'none' }} />
            </Stack.Protected>
          </Stack>
          <AppLifecycle />
        </ModalHost>
      </ToastHost>
    </AppThemeProvider>
  );
}
