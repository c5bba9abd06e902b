import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';

export function MissingTaskScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="file-remove-outline" tone="neutral" />}
          title="This return was removed"
          message="Its party was deleted, or no longer files it."
        >
          <Button label="Go to Dashboard" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
