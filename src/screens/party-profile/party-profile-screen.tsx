import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/buttons/text-button';
import { Screen } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import type { Task } from '../../domain/tasks/task';
import { useParty, usePartyTasks } from '../../query-hooks/parties';
import { useEditParty } from '../../query-hooks/party-edits';
import { MissingPartyScreen } from '../parties/missing-party-screen';
import { ReactivationSheet } from '../parties/reactivation-sheet';
import { PartyPenalties } from '../task-detail/party-penalties';
import { PartyMenu } from './actions/party-menu';
import { ProfileActionTiles } from './actions/profile-action-tiles';
import { FutureChangeBanners } from './future-change-banners';
import { FinancialYearCard } from './grid/financial-year-card';
import { InactiveBanner } from './inactive-banner';
import { ProfileList } from './list/profile-list';
import { NotesCard } from './notes/notes-card';
import { PartyDetails } from './party-details';
import { PartyHeading } from './party-heading';

export function PartyProfileScreen(): ReactNode {
  const { partyId } = useLocalSearchParams<{ partyId: string }>();
  const party = useParty(partyId);
  const tasks = usePartyTasks(partyId);
  const [missedTasks, setMissedTasks] = useState<Task[]>([]);
  const editParty = useEditParty({ onSuccess: (result) => setMissedTasks(result.missedTasks) });
  const activateParty = (): void => editParty.mutate({ partyId, values: { active: true } });

  if (party === null) return <MissingPartyScreen />;
  if (party === undefined || tasks === undefined) return <Screen />;

  return (
    <Screen key={party.id}>
      <StackHeader>
        <TextButton label="Edit" onPress={() => router.navigate(`/party/${party.id}/edit`)} />
        <PartyMenu party={party} tasks={tasks} onActivate={activateParty} />
      </StackHeader>
      <ProfileList
        party={party}
        tasks={tasks}
        header={
          <>
            <PartyHeading party={party} />
            <InactiveBanner party={party} onActivate={activateParty} />
            <FutureChangeBanners party={party} />
            <ProfileActionTiles party={party} />
            <FinancialYearCard tasks={tasks} />
            <PartyPenalties party={party} tasks={tasks} />
            <NotesCard party={party} />
          </>
        }
        footer={<PartyDetails party={party} />}
      />
      {missedTasks.length > 0 && (
        <ReactivationSheet missedTasks={missedTasks} onDismiss={() => setMissedTasks([])} />
      )}
    </Screen>
  );
}
