import { omit } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import { useExtensions } from '../../query-hooks/extensions';
import { ExtensionForm } from './extension-form';

function MissingExtensionScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="calendar-remove-outline" tone="neutral" />}
          title="This extension was removed"
          message="It no longer changes any due date."
        >
          <Button label="See all extensions" onPress={() => router.dismissTo('/extensions')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function EditExtensionScreen(): ReactNode {
  const { extensionId } = useLocalSearchParams<{ extensionId: string }>();
  const extensions = useExtensions();
  if (extensions === undefined) return <Screen />;

  const extension = extensions.find(({ id }) => id === extensionId);
  if (!extension) return <MissingExtensionScreen />;
  return (
    <ExtensionForm
      isNew={false}
      extensionId={extensionId}
      initialValues={omit(extension, ['id', 'createdAt'])}
    />
  );
}
