import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { SelectField } from '../../components/inputs/select-field';
import { formatLongDate } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import type { ReminderValues } from '../../domain/reminders/reminder';
import { useParty } from '../../query-hooks/parties';
import { PartyPickerSheet } from '../pickers/party-picker-sheet';
import { TaskPickerSheet } from './task-picker-sheet';
import { useLinkedTask } from './use-linked-task';

type OpenPicker = 'PARTY' | 'TASK' | 'PARTY_THEN_TASK' | null;

export function LinkFields({ control }: { control: Control<ReminderValues> }): ReactNode {
  const { value: partyId, onChange: setPartyId } = useController({
    control,
    name: 'partyId',
  }).field;
  const { value: taskId, onChange: setTaskId } = useController({ control, name: 'taskId' }).field;
  const party = useParty(partyId ?? '');
  const task = useLinkedTask(control);
  const [openPicker, setOpenPicker] = useState<OpenPicker>(null);
  const closePicker = (): void => setOpenPicker(null);
  const isTaskClosed = task !== undefined && task.status !== 'PENDING';

  function selectParty(selectedId: string | null): void {
    if (selectedId !== partyId) setTaskId(null);
    setPartyId(selectedId);
    if (openPicker === 'PARTY_THEN_TASK') setOpenPicker('TASK');
  }

  return (
    <>
      <SelectField
        label="Party (optional)"
        placeholder="None"
        valueText={party?.name}
        onPress={() => setOpenPicker('PARTY')}
      />
      <SelectField
        label="Return (optional)"
        placeholder="None"
        valueText={task && formatReturn(task)}
        helperText={task && `Due ${formatLongDate(task.dueDate)}`}
        warning={isTaskClosed ? 'Not pending, so the reminder is paused' : undefined}
        onPress={() => setOpenPicker(partyId === null ? 'PARTY_THEN_TASK' : 'TASK')}
      />
      {(openPicker === 'PARTY' || openPicker === 'PARTY_THEN_TASK') && (
        <PartyPickerSheet
          partyId={partyId}
          hasNoneOption={partyId !== null}
          onChange={selectParty}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'TASK' && partyId !== null && (
        <TaskPickerSheet
          partyId={partyId}
          taskId={taskId}
          onChange={setTaskId}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
