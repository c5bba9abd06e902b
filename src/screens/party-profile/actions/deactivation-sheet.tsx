import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../../components/overlays/confirm-sheet';
import type { Party } from '../../../domain/parties/party';
import { formatDeactivationEffect } from '../../../domain/parties/party-tasks';
import type { Task } from '../../../domain/tasks/task';
import { useEditParty } from '../../../query-hooks/party-edits';
import { useToday } from '../../../query-hooks/today';

type Props = { party: Party; tasks: Task[]; onDismiss: () => void };

export function DeactivationSheet({ party, tasks, onDismiss }: Props): ReactNode {
  const today = useToday();
  const editParty = useEditParty({ onSuccess: onDismiss });
  return (
    <ConfirmSheet
      title={`Deactivate ${party.name}?`}
      message={`${formatDeactivationEffect(tasks, today)} The party leaves the Dashboard and keeps its records. You can activate it again.`}
      confirmLabel="Deactivate"
      onConfirm={() => editParty.mutate({ partyId: party.id, values: { active: false } })}
      onDismiss={onDismiss}
    />
  );
}
