import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { FloatingActionButton } from '../../components/buttons/floating-action-button';
import { IconButton } from '../../components/buttons/icon-button';
import { TextButton } from '../../components/buttons/text-button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { usePartyCounts } from '../../query-hooks/parties';
import { useExportPartyList } from '../../query-hooks/sheet-exports';
import { PartyList } from './party-list';

function openPartyForm(): void {
  router.navigate('/party/new');
}

function openImport(): void {
  router.navigate('/import-parties');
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
        <TextButton label="Import from Excel" onPress={openImport} />
      </EmptyState>
    </ScrollContent>
  );
}

function HeaderActions(): ReactNode {
  const exportPartyList = useExportPartyList();
  return (
    <>
      <IconButton
        hasBackground
        icon="table-large"
        label="Filing register"
        onPress={() => router.navigate('/register')}
      />
      <IconButton
        hasBackground
        icon="tray-arrow-down"
        label="Import parties"
        onPress={openImport}
      />
      <IconButton
        hasBackground
        icon="share-variant-outline"
        label="Export party list"
        onPress={exportPartyList.mutate}
      />
      {exportPartyList.isPending && <ProgressDialog title="Preparing the party list" />}
    </>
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
