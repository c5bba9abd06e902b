import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { SheetMessage } from '../../components/overlays/confirm-sheet';
import { formatCount } from '../../domain/formatting/text-formats';
import type { ExpectedTask, ReturnKey } from '../../domain/tasks/task';
import { ReturnSelectionSheet } from '../pickers/return-selection-sheet';

export const BACKLOG_TITLE = 'Earlier returns still unfiled';

type Props = {
  candidates: ExpectedTask[];
  backlogKeys: ReturnKey[];
  onConfirm: (backlogKeys: ReturnKey[]) => void;
  onDismiss: () => void;
};

export function BacklogSheet({ candidates, backlogKeys, onConfirm, onDismiss }: Props): ReactNode {
  if (candidates.length === 0) {
    return (
      <BottomSheet
        title={BACKLOG_TITLE}
        footer={<Button label="Done" onPress={onDismiss} />}
        onDismiss={onDismiss}
      >
        <SheetMessage>Every return of the past three years is already tracked.</SheetMessage>
      </BottomSheet>
    );
  }

  return (
    <ReturnSelectionSheet
      title={BACKLOG_TITLE}
      message="Select the returns that are still owed. One unfiled return blocks the next on the portal."
      tasks={candidates}
      initialSelection={backlogKeys}
      formatConfirmLabel={(count) => (count === 0 ? 'Done' : `Add ${formatCount(count, 'return')}`)}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
