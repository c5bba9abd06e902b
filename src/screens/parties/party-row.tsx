import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Chip } from '../../components/display/chip';
import { Icon } from '../../components/display/icon';
import { ListRow } from '../../components/layout/list-row';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { PartyCaption } from '../../components/parties/party-caption';
import { TASK_STATUS_ICONS } from '../../components/tasks/task-status-cell';
import { TASK_STATUS_TONES } from '../../components/tasks/task-status-chip';
import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import { formatScheme, getProfileInForce } from '../../domain/parties/filing-profiles';
import type { PartyListItem } from '../../domain/parties/party-list';
import { getTaskDisplayStatus, type TaskDisplayStatus } from '../../domain/tasks/task';

const URGENCY_DESCRIPTIONS: Partial<Record<TaskDisplayStatus, string>> = {
  OVERDUE: ', earliest overdue',
  DUE_TODAY: ', earliest due today',
};

type StatusIndicator = { description: string; element: ReactNode };

function buildStatusIndicator(party: PartyListItem, today: IsoDate): StatusIndicator {
  if (!party.active) return { description: 'Inactive', element: <Chip label="Inactive" /> };
  if (party.earliestDueDate === null) {
    return { description: 'Up to date', element: <Icon name="check-circle" color="done" /> };
  }
  const status = getTaskDisplayStatus({ status: 'PENDING', dueDate: party.earliestDueDate }, today);
  return {
    description: `${party.pendingCount} pending${URGENCY_DESCRIPTIONS[status] ?? ''}`,
    element: (
      <Chip
        label={String(party.pendingCount)}
        icon={TASK_STATUS_ICONS[status]}
        tone={TASK_STATUS_TONES[status]}
      />
    ),
  };
}

type Props = { party: PartyListItem; today: IsoDate };

export const PartyRow = memo(function PartyRow({ party, today }: Props): ReactNode {
  const { id, name, filingProfiles } = party;
  const schemeName = formatScheme(getProfileInForce(filingProfiles, toIsoMonth(today)));
  const gstinText = party.gstin ?? 'No GSTIN';
  const indicator = buildStatusIndicator(party, today);
  return (
    <ListRow
      aria-label={`${name}, ${schemeName}, ${indicator.description}, ${gstinText}`}
      title={name}
      subtitle={<PartyCaption filingProfiles={filingProfiles} today={today} text={gstinText} />}
      leading={<PartyAvatar name={name} />}
      trailing={indicator.element}
      onPress={() => router.navigate(`/party/${id}`)}
    />
  );
});
