import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { FloatingActionButton } from '../../components/buttons/floating-action-button';
import { TextButton } from '../../components/buttons/text-button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';
import { usePartyCounts } from '../../query-hooks/parties';
import { HeaderActions } from './header-actions';
import { PartyList } from './party-list';

function openPartyForm(): void {
  router.navigate('/party/new');
}

function NoPartiesState(): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        illustration={<IconIllustration icon="storefront-outline" />}
        title="No parties yet"
        message="Add a client or your own business. A name and a dealer type are enough."
      >
        <Button icon="plus" label="Add party" onPress={openPartyForm} />
        <TextButton label="Import from Excel" onPress={() => router.navigate('/import-parties')} />
      </EmptyState>
    </ScrollContent>
  );
}

export function PartiesScreen(): ReactNode {
  const partyCount = usePartyCounts('')?.ALL;
  const hasParties = partyCount !== undefined && partyCount > 0;
  return (
    <Screen>
      <TabHeader title="Parties">{hasParties && <HeaderActions />}</TabHeader>
      {partyCount === 0 && <NoPartiesState />}
      {hasParties && (
        <>
          <PartyList />
          <FloatingActionButton label="Add party" onPress={openPartyForm} />
        </>
      )}
    </Screen>
  );
}
