import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/layout/missing-record-screen';

export function MissingPartyScreen(): ReactNode {
  return (
    <MissingRecordScreen
      icon="store-remove-outline"
      title="This party was deleted"
      message="If that was a mistake, a restore point in Settings can bring it back."
      action={{ label: 'Go to Parties', onPress: () => router.dismissTo('/parties') }}
    />
  );
}
