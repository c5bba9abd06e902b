import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import type { IconName } from '../../components/display/icon';
import type { PartyFilter } from '../../domain/parties/party-list';

type Explanation = { icon: IconName; title: string; message: string };

function getExplanation({ searchText, status }: PartyFilter): Explanation {
  if (searchText.trim() !== '') {
    return {
      icon: 'magnify',
      title: 'No matching party',
      message: 'Try a shorter part of the name or GSTIN.',
    };
  }
  if (status === 'INACTIVE') {
    return {
      icon: 'pause-circle-outline',
      title: 'No inactive parties',
      message: 'Deactivate a party from its profile to stop its alerts and keep its records.',
    };
  }
  return {
    icon: 'storefront-outline',
    title: 'No active parties',
    message: 'Activate a party from its profile to get its alerts again.',
  };
}

type Props = { filter: PartyFilter; onReset: () => void };

export function NoMatchState({ filter, onReset }: Props): ReactNode {
  const { icon, title, message } = getExplanation(filter);
  return (
    <EmptyState illustration={<IconIllustration icon={icon} />} title={title} message={message}>
      <Button variant="tonal" label="Show all parties" onPress={onReset} />
    </EmptyState>
  );
}
