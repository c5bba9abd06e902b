import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactNode } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';

import { Button } from '../../components/buttons/button';
import { FormContent } from '../../components/layout/form-content';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section-header';
import { goBack } from '../../components/navigation/go-back';
import { StackHeader } from '../../components/navigation/headers';
import { useDiscardGuard } from '../../components/navigation/use-discard-guard';
import { showToast } from '../../components/overlays/toast';
import {
  getMessageTemplates,
  omitDefaultTemplates,
  templateValuesSchema,
  type TemplateValues,
} from '../../domain/document-requests/message-templates';
import { MESSAGE_LANGUAGES } from '../../domain/settings';
import { useSaveSettings, useSettings } from '../../query-hooks/settings';
import { MessageLanguageControl } from './message-language-control';
import { MessageTemplateEditor } from './message-template-editor';

export function MessageTemplateScreen(): ReactNode {
  const settings = useSettings();
  const { control, formState, handleSubmit } = useForm<TemplateValues>({
    defaultValues: { language: settings.messageLanguage, templates: getMessageTemplates(settings) },
    resolver: joiResolver(templateValuesSchema),
  });
  const { field: languageField } = useController({ control, name: 'language' });
  const language = languageField.value;
  const { discardPrompt, leaveWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const saveSettings = useSaveSettings({
    onSuccess: () => {
      showToast('Template saved');
      leaveWithoutPrompt(goBack);
    },
  });

  function saveTemplates(values: TemplateValues): void {
    saveSettings.mutate({
      messageLanguage: values.language,
      messageTemplates: omitDefaultTemplates(values.templates),
    });
  }

  function showInvalidTemplate(errors: FieldErrors<TemplateValues>): void {
    languageField.onChange(MESSAGE_LANGUAGES.find((candidate) => errors.templates?.[candidate]));
  }

  return (
    <Screen>
      <StackHeader title="Message template" navigationIcon="close" />
      <FormContent
        footer={<Button label="Save" onPress={handleSubmit(saveTemplates, showInvalidTemplate)} />}
      >
        <Section title="Ask for bills in">
          <MessageLanguageControl value={language} onChange={languageField.onChange} />
        </Section>
        <MessageTemplateEditor key={language} control={control} language={language} />
      </FormContent>
      {discardPrompt}
    </Screen>
  );
}
