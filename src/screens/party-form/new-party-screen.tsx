import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAppContext } from '../../query-hooks/app-context';
import { PartyForm } from './party-form';

export function NewPartyScreen(): ReactNode {
  const { generateId } = useAppContext();
  const [partyId] = useState(generateId);
  return <PartyForm partyId={partyId} onSaved={() => router.replace(`/party/${partyId}`)} />;
}
