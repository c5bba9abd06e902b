import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppThemeProvider } from '../../theme/app-theme-provider';
import { ErrorScreen } from './error-screen';

/** Replaces the root layout after a render or query error. `retry` mounts the layout again. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppThemeProvider appearance="SYSTEM">
      <ErrorScreen
        icon="alert-circle-outline"
        tone="overdue"
        title="Something went wrong"
        message="What you saved is still on this phone. Try again, and if this keeps happening, close the app and open it again."
        action={{ label: 'Try again', onPress: retry }}
        error={error}
      />
    </AppThemeProvider>
  );
}
