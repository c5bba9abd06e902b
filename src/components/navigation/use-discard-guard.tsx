import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DiscardSheet } from '../overlays/discard-sheet';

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
    <DiscardSheet
      onConfirm={() => leaveWithoutPrompt(blockedNavigation.repeat)}
      onDismiss={() => setBlockedNavigation(null)}
    />
  );
  return { discardPrompt, leaveWithoutPrompt };
}
