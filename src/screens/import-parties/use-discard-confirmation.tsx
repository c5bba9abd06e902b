import { useState, type ReactNode } from 'react';

import { DiscardSheet } from '../../components/overlays/discard-sheet';

type DiscardConfirmation = { requestDiscard: () => void; discardConfirmation: ReactNode };

/** The counterpart of `useDiscardGuard` for leaving a step or a sheet, which is not navigation. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard: () => void,
): DiscardConfirmation {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestDiscard: () => (hasUnsavedChanges ? setIsConfirming(true) : onDiscard()),
    discardConfirmation: isConfirming && (
      <DiscardSheet onConfirm={onDiscard} onDismiss={() => setIsConfirming(false)} />
    ),
  };
}
