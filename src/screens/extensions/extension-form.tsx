import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/buttons/button';
import { FormTextField } from '../../components/inputs/form-text-field';
import { FormContent } from '../../components/layout/form-content';
import { Screen } from '../../components/layout/screen';
import { goBack } from '../../components/navigation/go-back';
import { StackHeader } from '../../components/navigation/headers';
import { useDiscardGuard } from '../../components/navigation/use-discard-guard';
import { showToast } from '../../components/overlays/toast';
import { extensionValuesSchema } from '../../domain/returns/extension-schema';
import type { ExtensionValues } from '../../domain/returns/extensions';
import type { TaskId } from '../../domain/tasks/task';
import { useSaveExtension } from '../../query-hooks/extensions';
import { ExtendedDateField } from './extended-date-field';
import { ExtensionPreviewSection } from './extension-preview-section';
import { RemoveExtensionButton } from './remove-extension-button';
import { ReturnFields } from './return-fields';
import { ScopeField } from './scope-field';

type Props = {
  isNew: boolean;
  extensionId: string;
  /** `periodLabel` and `extendedDueDate` are empty until the user chooses them. */
  initialValues: ExtensionValues;
  sourceTaskId?: TaskId;
};

export function ExtensionForm({
  isNew,
  extensionId,
  initialValues,
  sourceTaskId,
}: Props): ReactNode {
  const { control, formState, handleSubmit } = useForm<ExtensionValues>({
    values: initialValues,
    resolver: joiResolver(extensionValuesSchema),
  });
  const { discardPrompt, leaveWithoutPrompt } = useDiscardGuard(formState.isDirty);

  function closeWithToast(message: string): void {
    showToast(message);
    leaveWithoutPrompt(goBack);
  }

  const saveExtension = useSaveExtension({ onSuccess: () => closeWithToast('Extension saved') });
  const submitForm = handleSubmit((values) =>
    saveExtension.mutate({ extensionId, values, sourceTaskId }),
  );

  return (
    <Screen>
      <StackHeader title={isNew ? 'Add extension' : 'Edit extension'} navigationIcon="close">
        {!isNew && (
          <RemoveExtensionButton
            extensionId={extensionId}
            returnKey={initialValues}
            onRemoved={() => closeWithToast('Extension removed')}
          />
        )}
      </StackHeader>
      <FormContent
        footer={<Button label="Save" isLoading={saveExtension.isPending} onPress={submitForm} />}
      >
        <ReturnFields control={control} />
        <ExtendedDateField control={control} />
        <FormTextField
          control={control}
          name="notificationNumber"
          label="Notification number (optional)"
          placeholder="For example 17/2025"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <ScopeField control={control} />
        <ExtensionPreviewSection
          control={control}
          extensionId={extensionId}
          sourceTaskId={sourceTaskId}
        />
      </FormContent>
      {discardPrompt}
    </Screen>
  );
}
