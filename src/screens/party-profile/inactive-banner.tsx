import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { formatDate } from '../../domain/formatting/date-formats';
import type { Party } from '../../domain/parties/party';

type Props = { party: Party; onActivate: () => void };

export function InactiveBanner({ party, onActivate }: Props): ReactNode {
  if (party.deactivationDate === null) return null;
  return (
    <Banner
      icon="pause-circle-outline"
      title={`Inactive since ${formatDate(party.deactivationDate)}`}
      message="No new returns or alerts."
      action={{ label: 'Activate', onPress: onActivate }}
    />
  );
}
