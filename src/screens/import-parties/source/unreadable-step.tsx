import type { ReactNode } from 'react';

import { Button } from '../../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../../components/display/empty-state';
import { ScrollContent } from '../../../components/layout/screen';
import { UnreadableSheetError } from '../../../domain/party-sheets/unreadable-sheet-error';
import { StepHeader } from '../step-header';

const READ_FAILURE_MESSAGE = 'The file did not open. Save a copy on this phone and choose that.';

type Props = { error: Error; isPasted: boolean; onPickFile: () => void; onBack: () => void };

export function UnreadableStep({ error, isPasted, onPickFile, onBack }: Props): ReactNode {
  return (
    <>
      <StepHeader onBack={onBack} />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="file-alert-outline" tone="overdue" />}
          title="Could not read the list"
          message={error instanceof UnreadableSheetError ? error.userMessage : READ_FAILURE_MESSAGE}
        >
          {isPasted ? (
            <Button label="Edit the rows" onPress={onBack} />
          ) : (
            <Button icon="folder-open-outline" label="Choose another file" onPress={onPickFile} />
          )}
        </EmptyState>
      </ScrollContent>
    </>
  );
}
