import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { toIsoMonth } from '../../domain/calendar/dates';
import { formatMonth } from '../../domain/formatting/date-formats';
import type { Party } from '../../domain/parties/party';
import { listFutureSchemeChanges } from '../../domain/parties/scheme-changes';
import { useToday } from '../../query-hooks/today';

/** The form shows the latest scheme. This explains when that is not yet the one in force. */
export function FutureSchemeNotice({ party }: { party: Party }): ReactNode {
  const currentMonth = toIsoMonth(useToday());
  const change = listFutureSchemeChanges(party.filingProfiles, currentMonth).at(-1);
  if (!change) return null;

  return (
    <Banner
      icon="swap-horizontal"
      tone="primary"
      title={`${change.schemeName} starts in ${formatMonth(change.startMonth)}`}
      message="You can cancel this on the party’s profile."
    />
  );
}
