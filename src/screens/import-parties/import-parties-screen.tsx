import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { usePartyIdentities, useSheetReader } from '../../query-hooks/party-import';
import { PasteStep } from './source/paste-step';
import { SourceStep } from './source/source-step';
import { UnreadableStep } from './source/unreadable-step';
import { SheetReview } from './sheet-review';

export function ImportPartiesScreen(): ReactNode {
  const reader = useSheetReader();
  const existingParties = usePartyIdentities();
  const [pastedText, setPastedText] = useState<string | null>(null);
  const isPasted = pastedText !== null;

  function renderStep(): ReactNode {
    if (reader.parsedSheet && existingParties) {
      return (
        <SheetReview
          isPasted={isPasted}
          parsedSheet={reader.parsedSheet}
          existingParties={existingParties}
          onChange={reader.parseSheet}
          onBack={reader.reset}
        />
      );
    }
    if (reader.error) {
      return (
        <UnreadableStep
          error={reader.error}
          isPasted={isPasted}
          onPickFile={reader.pickFile}
          onBack={reader.reset}
        />
      );
    }
    if (isPasted) {
      return (
        <PasteStep
          text={pastedText}
          onChangeText={setPastedText}
          onSubmit={() => reader.readText(pastedText)}
          onBack={() => setPastedText(null)}
        />
      );
    }
    return <SourceStep onPickFile={reader.pickFile} onPaste={() => setPastedText('')} />;
  }

  return (
    <Screen>
      {renderStep()}
      {reader.isReading && <ProgressDialog title="Reading the list" progress={reader.progress} />}
    </Screen>
  );
}
