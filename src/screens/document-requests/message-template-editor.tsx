import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionTile, ActionTileRow } from '../../components/buttons/action-tiles';
import { TextField } from '../../components/inputs/text-field';
import { Section } from '../../components/layout/section-header';
import {
  buildExampleMessage,
  DEFAULT_MESSAGE_TEMPLATES,
  findTemplateWarning,
  PARTY_PLACEHOLDER,
  RETURNS_PLACEHOLDER,
  type TemplateValues,
} from '../../domain/document-requests/message-templates';
import type { MessageLanguage } from '../../domain/settings';
import { useToday } from '../../query-hooks/today';
import { MessagePreview } from './message-preview';

type Props = { control: Control<TemplateValues>; language: MessageLanguage };

export function MessageTemplateEditor({ control, language }: Props): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: `templates.${language}` });
  const template = field.value;
  const [cursorIndex, setCursorIndex] = useState(template.length);

  function insertPlaceholder(placeholder: string): void {
    field.onChange(template.slice(0, cursorIndex) + placeholder + template.slice(cursorIndex));
    setCursorIndex(cursorIndex + placeholder.length);
  }

  function restoreDefault(): void {
    field.onChange(DEFAULT_MESSAGE_TEMPLATES[language]);
    setCursorIndex(DEFAULT_MESSAGE_TEMPLATES[language].length);
  }

  return (
    <>
      <TextField
        label="Message"
        multiline
        value={template}
        onChangeText={field.onChange}
        onSelectionChange={(event) => setCursorIndex(event.nativeEvent.selection.end)}
        error={fieldState.error?.message}
        warning={findTemplateWarning(template)}
        helperText={`${PARTY_PLACEHOLDER} becomes the party’s name, and ${RETURNS_PLACEHOLDER} its pending returns with their due dates.`}
        style={styles.input}
      />
      <ActionTileRow>
        <ActionTile
          icon="storefront-outline"
          label="Insert name"
          onPress={() => insertPlaceholder(PARTY_PLACEHOLDER)}
        />
        <ActionTile
          icon="format-list-bulleted"
          label="Insert returns"
          onPress={() => insertPlaceholder(RETURNS_PLACEHOLDER)}
        />
        <ActionTile icon="restore" label="Restore default" onPress={restoreDefault} />
      </ActionTileRow>
      <Section title="Preview">
        <MessagePreview text={buildExampleMessage(template, language, today).body} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132 },
});
