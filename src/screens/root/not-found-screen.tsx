import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from './error-screen';

export function NotFoundScreen(): ReactNode {
  return (
    <ErrorScreen
      icon="link-variant-off"
      tone="primary"
      title="This link does not work"
      message="It may be mistyped, or meant for another version of the app."
      action={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
    />
  );
}
