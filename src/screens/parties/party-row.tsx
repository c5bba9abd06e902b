import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/display/chip';
import { Icon } from '../../components/display/icon';
import { ListRow } from '../../components/layout/list-row';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { PartyCaption } from '../../components/parties/party-caption';
import { TASK_STATUS_ICONS } from '../../components/tasks/task-status-cell';
import { TASK_STATUS_TONES } from '../../components/tasks/task-status-chip';
import type { IsoDate } from '../../domain/calendar/dates';
import type { PartyListItem } from '../../domain/parties/party-list';
import { getTaskDisplayStatus, type TaskDisplayStatus } from '../../domain/tasks/task';

const URGENCY_SUFFIXES: Partial<Record<TaskDisplayStatus, string>> = {
  OVERDUE: ', earliest overdue',
  DUE_TODAY: ', earliest due today',
};

type Props = { party: PartyListItem; today: IsoDate };

function StatusIndicator({ party, today }: Props): ReactNode {
  const { active, pendingCount, earliestDueDate } = party;
  if (!active) return <Chip label="Inactive" />;
  if (earliestDueDate === null) {
    return (
      <View role="img" aria-label="Up to date">
        <Icon name="check-circle" color="done" />
      </View>
    );
  }

  const status = getTaskDisplayStatus({ status: 'PENDING', dueDate: earliestDueDate }, today);
  return (
    <View role="img" aria-label={`${pendingCount} pending${URGENCY_SUFFIXES[status] ?? ''}`}>
      <Chip
        label={String(pendingCount)}
        icon={TASK_STATUS_ICONS[status]}
        tone={TASK_STATUS_TONES[status]}
      />
    </View>
  );
}

export const PartyRow = memo(function PartyRow({ party, today }: Props): ReactNode {
  const { id, name, gstin, filingProfiles } = party;
  return (
    <ListRow
      title={name}
      subtitle={
        <PartyCaption filingProfiles={filingProfiles} today={today} text={gstin ?? 'No GSTIN'} />
      }
      leading={<PartyAvatar name={name} />}
      trailing={<StatusIndicator party={party} today={today} />}
      onPress={() => router.navigate(`/party/${id}`)}
    />
  );
});
