import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TextButton } from '../../components/buttons/text-button';
import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { PartyCaption } from '../../components/parties/party-caption';
import type { IsoDate } from '../../domain/calendar/dates';
import {
  formatDaysUntil,
  formatLongDate,
  formatShortDate,
} from '../../domain/formatting/date-formats';
import { formatExtensionDetails } from '../../domain/formatting/return-formats';
import { findState } from '../../domain/parties/states';
import { getOfficialDueDate } from '../../domain/returns/extensions';
import { useSetEditedDueDate } from '../../query-hooks/task-edits';
import type { TaskDetail } from '../../services/tasks/task-detail';
import { ChangeDueDateButton } from './change-due-date-button';

type Props = { detail: TaskDetail; today: IsoDate };

/** The party, the due date and the reasons why that differs from the statutory date. */
export function TaskSummaryCard({ detail: { task, party, extension }, today }: Props): ReactNode {
  const setEditedDueDate = useSetEditedDueDate();
  const isPending = task.status === 'PENDING';
  const isUpcoming = isPending && task.dueDate > today;
  const resetButton = (
    <TextButton
      label="Reset"
      accessibilityLabel="Reset due date"
      onPress={() => setEditedDueDate.mutate({ taskIds: [task.id], editedDueDate: null })}
    />
  );

  return (
    <RowCard>
      <ListRow
        leading={<PartyAvatar name={party.name} />}
        title={party.name}
        subtitle={
          <PartyCaption
            filingProfiles={party.filingProfiles}
            today={today}
            text={findState(party.stateCode)?.name}
          />
        }
        hasChevron
        onPress={() => router.push(`/party/${party.id}`)}
      />
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={formatLongDate(task.dueDate)}
        subtitle={isUpcoming ? `Due ${formatDaysUntil(task.dueDate, today)}` : 'Due date'}
        trailingControl={isPending && <ChangeDueDateButton task={task} partyName={party.name} />}
      />
      {task.editedDueDate !== null && (
        <ListRow
          leading={<IconTile icon="calendar-edit" />}
          title={`Changed from ${formatShortDate(getOfficialDueDate(task), today)}`}
          subtitle="By you, for this party"
          trailingControl={isPending && resetButton}
        />
      )}
      {extension && (
        <ListRow
          leading={<IconTile icon="calendar-arrow-right" />}
          title={`Extended from ${formatShortDate(task.statutoryDueDate, today)}`}
          subtitle={formatExtensionDetails(extension)}
          hasChevron
          onPress={() => router.push(`/extension/${extension.id}`)}
        />
      )}
    </RowCard>
  );
}
