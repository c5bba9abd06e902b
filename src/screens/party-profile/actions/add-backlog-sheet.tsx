import type { ReactNode } from 'react';

import { showToast } from '../../../components/overlays/toast';
import { formatCount } from '../../../domain/formatting/text-formats';
import { getPartyValues, type Party } from '../../../domain/parties/party';
import type { ReturnKey } from '../../../domain/tasks/task';
import { useBacklogCandidates, useEditParty } from '../../../query-hooks/party-edits';
import { BacklogSheet } from '../../party-form/backlog-sheet';

type Props = { party: Party; onDismiss: () => void };

export function AddBacklogSheet({ party, onDismiss }: Props): ReactNode {
  const candidates = useBacklogCandidates({ partyId: party.id, values: getPartyValues(party) });
  const editParty = useEditParty({
    onSuccess: (_result, { backlogKeys = [] }) => {
      onDismiss();
      showToast(`${formatCount(backlogKeys.length, 'earlier return')} added`);
    },
  });

  function addBacklog(backlogKeys: ReturnKey[]): void {
    if (backlogKeys.length === 0) onDismiss();
    else editParty.mutate({ partyId: party.id, backlogKeys });
  }

  if (!candidates) return null;
  return (
    <BacklogSheet
      candidates={candidates}
      backlogKeys={[]}
      onConfirm={addBacklog}
      onDismiss={onDismiss}
    />
  );
}
