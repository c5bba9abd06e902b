import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../../components/display/empty-state';
import type { Party } from '../../../domain/parties/party';
import type { ProfileSection } from './profile-items';

type Props = { party: Party; section: ProfileSection };

export function EmptySection({ party, section }: Props): ReactNode {
  switch (section) {
    case 'PENDING':
      return (
        <EmptyState
          illustration={<IconIllustration icon="calendar-check-outline" />}
          title="Nothing pending"
          message={
            party.active
              ? 'New returns are added on the 1st of each month.'
              : 'Activate this party to get its returns.'
          }
        />
      );
    case 'DONE':
      return (
        <EmptyState
          illustration={<IconIllustration icon="check" tone="done" />}
          title="No completed filings"
          message="Tick a pending return once it is filed, and it moves here."
        />
      );
    case 'REMINDERS':
      return (
        <EmptyState
          illustration={<IconIllustration icon="bell-outline" />}
          title="No reminders"
          message="Set one to collect bills or confirm a payment."
        >
          <Button
            variant="tonal"
            icon="plus"
            label="Add reminder"
            onPress={() => router.navigate(`/reminder/new?partyId=${party.id}`)}
          />
        </EmptyState>
      );
  }
}
