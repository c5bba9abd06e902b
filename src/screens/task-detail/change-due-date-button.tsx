import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/buttons/text-button';
import { DatePicker } from '../../components/inputs/date-picker';
import { ActionSheet } from '../../components/overlays/action-sheet';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatDate } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import { getOfficialDueDate } from '../../domain/returns/extensions';
import type { Task } from '../../domain/tasks/task';
import { useSetEditedDueDate } from '../../query-hooks/task-edits';
import { openNewExtension } from '../extensions/new-extension-route';

type Props = { task: Task; partyName: string };

/** A date after the official one can be an extension, so the user also chooses its scope. */
export function ChangeDueDateButton({ task, partyName }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [laterDate, setLaterDate] = useState<IsoDate | null>(null);
  const setEditedDueDate = useSetEditedDueDate();

  function saveForParty(date: IsoDate): void {
    if (date === task.dueDate) return;
    setEditedDueDate.mutate({ taskIds: [task.id], editedDueDate: date });
  }

  function confirmDate(date: IsoDate): void {
    setIsPickerOpen(false);
    if (date > getOfficialDueDate(task)) setLaterDate(date);
    else saveForParty(date);
  }

  return (
    <>
      <TextButton
        label="Change"
        accessibilityLabel="Change due date"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title="Due date"
          date={task.dueDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {laterDate !== null && (
        <ActionSheet
          title={`Move to ${formatDate(laterDate)} for…`}
          onDismiss={() => setLaterDate(null)}
          actions={[
            {
              icon: 'storefront-outline',
              label: 'This party only',
              description: partyName,
              onPress: () => saveForParty(laterDate),
            },
            {
              icon: 'account-group-outline',
              label: 'Everyone it applies to',
              description: `Record an extension of ${formatReturn(task)}`,
              onPress: () => openNewExtension(task, laterDate),
            },
          ]}
        />
      )}
    </>
  );
}
