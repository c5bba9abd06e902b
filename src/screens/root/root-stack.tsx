import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../../components/overlays/toast';
import { useAutomaticMaintenance } from '../../query-hooks/maintenance';
import { useSettings } from '../../query-hooks/settings';
import { AppThemeProvider } from '../../theme/app-theme-provider';

export function RootStack(): ReactNode {
  const { appearance } = useSettings();
  useAutomaticMaintenance();

  return (
    <AppThemeProvider appearance={appearance}>
      {/* This host keeps sheets and dialogs below the toast. */}
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false }} />
      </Portal.Host>
      <ToastHost />
    </AppThemeProvider>
  );
}
