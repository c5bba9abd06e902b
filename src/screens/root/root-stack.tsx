import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../../components/overlays/toast';
import { useSettings } from '../../query-hooks/settings';
import { AppThemeProvider } from '../../theme/app-theme-provider';
import { AutomaticMaintenance } from './automatic-maintenance';

export function RootStack(): ReactNode {
  const { appearance } = useSettings();

  return (
    <AppThemeProvider appearance={appearance}>
      {/* This host keeps sheets and dialogs below the toast. */}
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false }} />
        <AutomaticMaintenance />
      </Portal.Host>
      <ToastHost />
    </AppThemeProvider>
  );
}
