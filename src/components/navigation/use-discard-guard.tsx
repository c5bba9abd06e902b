import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../overlays/confirm-sheet';

type DiscardGuard = {
  /** Render this in the form's screen. */
  discardPrompt: ReactNode;
  /** Runs `navigate` with the guard off; call it after a successful save. */
  leaveWithoutPrompt: (navigate: () => void) => void;
};

/** Asks for confirmation before any navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, setBlockedNavigation);

  function leaveWithoutPrompt(navigate: () => void): void {
    setIsLeaving(true);
    setBlockedNavigation(null);
    disablePrevention();
    navigate();
  }

  const discardPrompt = blockedNavigation && (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => leaveWithoutPrompt(blockedNavigation.repeat)}
      onDismiss={() => setBlockedNavigation(null)}
    />
  );
  return { discardPrompt, leaveWithoutPrompt };
}
