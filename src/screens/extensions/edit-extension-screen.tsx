import { omit } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/layout/missing-record-screen';
import { Screen } from '../../components/layout/screen';
import { useExtensions } from '../../query-hooks/extensions';
import { ExtensionForm } from './extension-form';

export function EditExtensionScreen(): ReactNode {
  const { extensionId } = useLocalSearchParams<{ extensionId: string }>();
  const extensions = useExtensions();
  if (extensions === undefined) return <Screen />;

  const extension = extensions.find(({ id }) => id === extensionId);
  if (!extension) {
    return (
      <MissingRecordScreen
        icon="calendar-remove-outline"
        title="This extension was removed"
        message="It no longer changes any due date."
        action={{ label: 'See all extensions', onPress: () => router.dismissTo('/extensions') }}
      />
    );
  }
  return (
    <ExtensionForm
      isNew={false}
      extensionId={extensionId}
      initialValues={omit(extension, ['id', 'createdAt'])}
    />
  );
}
