import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '../../../components/buttons/action-tiles';
import { showErrorToast, showToast } from '../../../components/overlays/toast';
import type { Party } from '../../../domain/parties/party';
import { DocumentRequestSheet } from '../../document-requests/document-request-sheet';
import { useCallParty } from '../../document-requests/use-call-party';

async function copyGstin({ id, gstin }: Party): Promise<void> {
  if (gstin === null) {
    showErrorToast('No GSTIN saved', [
      { label: 'Add GSTIN', onPress: () => router.navigate(`/party/${id}/edit`) },
    ]);
    return;
  }
  await setStringAsync(gstin);
  showToast('GSTIN copied');
}

export function ProfileActionTiles({ party }: { party: Party }): ReactNode {
  const callParty = useCallParty();
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  return (
    <>
      <ActionTileRow>
        <ActionTile icon="whatsapp" label="Ask for bills" onPress={() => setIsRequestOpen(true)} />
        <ActionTile icon="phone-outline" label="Call" onPress={() => callParty(party)} />
        <ActionTile
          icon="bell-plus-outline"
          label="Remind"
          onPress={() => router.navigate(`/reminder/new?partyId=${party.id}`)}
        />
        <ActionTile
          icon="content-copy"
          label="GSTIN"
          accessibilityLabel="Copy GSTIN"
          onPress={() => copyGstin(party)}
        />
      </ActionTileRow>
      {isRequestOpen && (
        <DocumentRequestSheet partyIds={[party.id]} onDismiss={() => setIsRequestOpen(false)} />
      )}
    </>
  );
}
