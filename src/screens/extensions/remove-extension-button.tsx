import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/buttons/icon-button';
import { ConfirmSheet } from '../../components/overlays/confirm-sheet';
import { formatReturn } from '../../domain/formatting/return-formats';
import type { ReturnKey } from '../../domain/tasks/task';
import { useDeleteExtension } from '../../query-hooks/extensions';

type Props = { extensionId: string; returnKey: ReturnKey; onRemoved: () => void };

export function RemoveExtensionButton({ extensionId, returnKey, onRemoved }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteExtension = useDeleteExtension({ onSuccess: onRemoved });
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Remove extension"
        color="overdue"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this extension?"
          message={`${formatReturn(returnKey)} goes back to its earlier due date, so some returns may become overdue or late. No return is deleted.`}
          confirmLabel="Remove"
          isDestructive
          isLoading={deleteExtension.isPending}
          onConfirm={() => deleteExtension.mutate(extensionId)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
