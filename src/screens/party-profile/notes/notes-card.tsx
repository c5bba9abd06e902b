import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/text-button';
import { Touchable } from '../../../components/buttons/touchable';
import { AppText } from '../../../components/display/app-text';
import { Icon } from '../../../components/display/icon';
import { TextField } from '../../../components/inputs/text-field';
import { Card } from '../../../components/layout/card';
import { formatNumber } from '../../../domain/formatting/text-formats';
import type { Party } from '../../../domain/parties/party';
import { MAX_NOTES_LENGTH } from '../../../domain/parties/party-schema';
import { spacing } from '../../../theme/tokens';
import { useNotesDraft } from './use-notes-draft';

const PLACEHOLDER = 'Add anything worth remembering';
const PREVIEW_LINE_COUNT = 6;
/** Longer notes scroll inside the input, so that all of it fits above the keyboard beside Done. */
export const NOTES_INPUT_MAX_HEIGHT = 120;

function NotesPreview({ notes, onPress }: { notes: string; onPress: () => void }): ReactNode {
  return (
    <Touchable accessibilityHint="Edits the notes" onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="caption" color="secondaryText">
            Notes
          </AppText>
          <Icon name="pencil-outline" size={18} />
        </View>
        <AppText color={notes ? 'text' : 'secondaryText'} numberOfLines={PREVIEW_LINE_COUNT}>
          {notes || PLACEHOLDER}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function NotesCard({ party }: { party: Party }): ReactNode {
  const { notes, hasSaveFailed, changeNotes, saveNotes, discardPrompt } = useNotesDraft(party);
  const [isEditing, setIsEditing] = useState(false);

  function finishEditing(): void {
    setIsEditing(false);
    saveNotes();
  }

  if (!isEditing && !hasSaveFailed) {
    return <NotesPreview notes={notes} onPress={() => setIsEditing(true)} />;
  }
  return (
    <>
      <TextField
        label="Notes"
        placeholder={PLACEHOLDER}
        value={notes}
        onChangeText={changeNotes}
        onBlur={saveNotes}
        error={hasSaveFailed ? 'Not saved yet. Tap Done to try again.' : undefined}
        helperText={`${formatNumber(notes.length)} of ${formatNumber(MAX_NOTES_LENGTH)} characters`}
        trailing={<TextButton label="Done" onPress={finishEditing} />}
        maxLength={MAX_NOTES_LENGTH}
        autoFocus={isEditing}
        multiline
        style={styles.input}
      />
      {discardPrompt}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: { maxHeight: NOTES_INPUT_MAX_HEIGHT },
});
