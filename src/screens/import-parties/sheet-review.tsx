import { useState, type ReactNode } from 'react';

import { useDiscardGuard } from '../../components/navigation/use-discard-guard';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import type { PartyIdentity } from '../../domain/party-sheets/import-preview';
import {
  useImportParties,
  type ParsedSheet,
  type ParseRequest,
} from '../../query-hooks/party-import';
import { ColumnsStep } from './columns/columns-step';
import { ImportOptions } from './preview/import-options';
import { PreviewStep } from './preview/preview-step';
import { SourceCard } from './preview/source-card';
import { ResultStep } from './result-step';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useImportPreview } from './use-import-preview';

type Props = {
  parsedSheet: ParsedSheet;
  isPasted: boolean;
  existingParties: PartyIdentity[];
  onChange: (request: ParseRequest) => void;
  onBack: () => void;
};

/** The steps that follow reading: columns, preview and result. */
export function SheetReview({
  parsedSheet,
  isPasted,
  existingParties,
  onChange,
  onBack,
}: Props): ReactNode {
  const { source, layout, options } = parsedSheet;
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { preview, hasUnsavedFixes, fixRow } = useImportPreview(parsedSheet, existingParties);
  const [isGstr4Enabled, setIsGstr4Enabled] = useState(false);
  const [addedCount, setAddedCount] = useState<number | null>(null);
  const partyImport = useImportParties({ onSuccess: (parties) => setAddedCount(parties.length) });
  const { discardPrompt } = useDiscardGuard(hasUnsavedFixes || (isPasted && addedCount === null));
  const { requestDiscard, discardConfirmation } = useDiscardConfirmation(hasUnsavedFixes, onBack);

  if (addedCount !== null) {
    return (
      <ResultStep
        addedCount={addedCount}
        invalidRowCount={preview.invalidRows.length}
        hasOtherSheets={source.layouts.length > 1}
        onContinue={() => {
          setAddedCount(null);
          setIsEditingColumns(preview.invalidRows.length === 0);
        }}
      />
    );
  }

  return (
    <>
      {isEditingColumns || layout.mapping.name === undefined ? (
        <ColumnsStep
          source={source}
          initialLayout={layout}
          onSubmit={(newLayout) => {
            onChange({ source, layout: newLayout, options });
            setIsEditingColumns(false);
          }}
          onBack={isEditingColumns ? (): void => setIsEditingColumns(false) : onBack}
        />
      ) : (
        <PreviewStep
          preview={preview}
          onFixRow={fixRow}
          onSubmit={() => partyImport.mutate({ readyRows: preview.readyRows, isGstr4Enabled })}
          onBack={requestDiscard}
        >
          <SourceCard parsedSheet={parsedSheet} onEditColumns={() => setIsEditingColumns(true)} />
          <ImportOptions
            preview={preview}
            options={options}
            onChangeOptions={(newOptions) => onChange({ source, layout, options: newOptions })}
            isGstr4Enabled={isGstr4Enabled}
            onChangeGstr4={setIsGstr4Enabled}
          />
        </PreviewStep>
      )}
      {partyImport.isPending && <ProgressDialog title="Adding parties and their returns" />}
      {discardPrompt}
      {discardConfirmation}
    </>
  );
}
