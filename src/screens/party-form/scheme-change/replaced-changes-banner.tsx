import type { ReactNode } from 'react';

import { Banner } from '../../../components/display/banner';
import type { IsoMonth } from '../../../domain/calendar/dates';
import { formatMonth } from '../../../domain/formatting/date-formats';
import { formatCount, formatList } from '../../../domain/formatting/text-formats';
import type { FilingProfile } from '../../../domain/parties/filing-profiles';
import { listSchemeChangesFrom } from '../../../domain/parties/scheme-changes';

type Props = { profiles: FilingProfile[]; startMonth: IsoMonth };

/** Names the saved changes that a new change from `startMonth` deletes. */
export function ReplacedChangesBanner({ profiles, startMonth }: Props): ReactNode {
  const changes = listSchemeChangesFrom(profiles, startMonth);
  if (changes.length === 0) return null;

  return (
    <Banner
      icon="alert-outline"
      title={`Replaces ${formatCount(changes.length, 'saved change')}`}
      message={formatList(
        changes.map((change) => `${change.schemeName} from ${formatMonth(change.startMonth)}`),
      )}
    />
  );
}
