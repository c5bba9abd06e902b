import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';

export function PartyNotFound(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="store-remove-outline" tone="neutral" />}
          title="This party was deleted"
          message="If that was a mistake, a restore point in Settings can bring it back."
        >
          <Button label="Go to Parties" onPress={() => router.dismissTo('/parties')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
