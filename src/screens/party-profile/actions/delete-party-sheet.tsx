import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../../components/overlays/confirm-sheet';
import { ProgressDialog } from '../../../components/overlays/progress-dialog';
import { showToast } from '../../../components/overlays/toast';
import { formatCount } from '../../../domain/formatting/text-formats';
import type { Party } from '../../../domain/parties/party';
import { useDeleteParty } from '../../../query-hooks/party-edits';

type Props = { party: Party; taskCount: number; onDismiss: () => void };

export function DeletePartySheet({ party, taskCount, onDismiss }: Props): ReactNode {
  const deleteParty = useDeleteParty({
    onSuccess: () => {
      router.dismissTo('/parties');
      showToast(`${party.name} deleted`);
    },
  });

  if (deleteParty.isPending) return <ProgressDialog title="Deleting party" />;
  return (
    <ConfirmSheet
      title={`Delete ${party.name}?`}
      message={`Its notes, reminders and ${formatCount(taskCount, 'return')} are deleted too. A restore point is saved in Settings first.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteParty.mutate(party.id)}
      onDismiss={onDismiss}
    />
  );
}
