import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/layout/missing-record-screen';

export function MissingTaskScreen(): ReactNode {
  return (
    <MissingRecordScreen
      icon="file-remove-outline"
      title="This return was removed"
      message="Its party was deleted, or no longer files it."
      action={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
    />
  );
}
