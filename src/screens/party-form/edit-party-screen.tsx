import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { goBack } from '../../components/navigation/go-back';
import type { Task } from '../../domain/tasks/task';
import { useParty } from '../../query-hooks/parties';
import type { SubmitPartyResult } from '../../services/parties/edit-party';
import { MissingPartyScreen } from '../parties/missing-party-screen';
import { ReactivationSheet } from '../parties/reactivation-sheet';
import { PartyForm } from './party-form';

export function EditPartyScreen(): ReactNode {
  const { partyId } = useLocalSearchParams<{ partyId: string }>();
  const party = useParty(partyId);
  const [missedTasks, setMissedTasks] = useState<Task[]>([]);

  function finishEditing(result: SubmitPartyResult): void {
    if (result.missedTasks.length > 0) setMissedTasks(result.missedTasks);
    else goBack();
  }

  if (party === undefined) return <Screen />;
  if (party === null) return <MissingPartyScreen />;
  return (
    <>
      <PartyForm key={party.id} partyId={party.id} savedParty={party} onSaved={finishEditing} />
      {missedTasks.length > 0 && <ReactivationSheet missedTasks={missedTasks} onDismiss={goBack} />}
    </>
  );
}
