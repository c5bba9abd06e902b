import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/buttons/button';
import { AppText } from '../../../components/display/app-text';
import { BottomBar } from '../../../components/layout/bottom-bar';
import { formatCount, formatPartyCount } from '../../../domain/formatting/text-formats';
import type { PartyValues } from '../../../domain/parties/party';
import type { ImportPreview } from '../../../domain/party-sheets/import-preview';
import type { ImportRow } from '../../../domain/party-sheets/rows/import-row';
import { StepHeader } from '../step-header';
import { FixRowSheet } from './fix-row-sheet';
import { PreviewList } from './preview-list';

type Props = {
  preview: ImportPreview;
  onFixRow: (rowNumber: number, values: PartyValues) => void;
  onSubmit: () => void;
  onBack: () => void;
  /** The cards above the rows. */
  children: ReactNode;
};

export function PreviewStep({ preview, onFixRow, onSubmit, onBack, children }: Props): ReactNode {
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  const readyCount = preview.readyRows.length;
  const invalidCount = preview.invalidRows.length;
  return (
    <>
      <StepHeader onBack={onBack} />
      <PreviewList preview={preview} onPressRow={setEditedRow}>
        {children}
      </PreviewList>
      <BottomBar>
        {readyCount > 0 && invalidCount > 0 && (
          <AppText variant="caption" color="secondaryText" style={styles.caption}>
            {formatCount(invalidCount, 'row')} will be left out unless fixed
          </AppText>
        )}
        <Button
          label={readyCount > 0 ? `Add ${formatPartyCount(readyCount)}` : 'Nothing ready to add'}
          isDisabled={readyCount === 0}
          onPress={onSubmit}
        />
      </BottomBar>
      {editedRow && (
        <FixRowSheet
          row={editedRow}
          onSave={(values) => {
            onFixRow(editedRow.rowNumber, values);
            setEditedRow(null);
          }}
          onDismiss={() => setEditedRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
