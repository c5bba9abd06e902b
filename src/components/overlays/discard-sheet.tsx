import type { ReactNode } from 'react';

import { ConfirmSheet } from './confirm-sheet';

type Props = { onConfirm: () => void; onDismiss: () => void };

export function DiscardSheet(props: Props): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      {...props}
    />
  );
}
