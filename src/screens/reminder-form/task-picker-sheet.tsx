import { useState, type ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { RadioRow } from '../../components/inputs/selection-rows';
import { TaskStatusChip } from '../../components/tasks/task-status-chip';
import { formatLongDate } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import { getTaskDisplayStatus, type TaskId } from '../../domain/tasks/task';
import { matchesReturnSearch } from '../../domain/tasks/task-search';
import { usePartyTasks } from '../../query-hooks/parties';
import { useToday } from '../../query-hooks/today';
import { SearchListSheet } from '../pickers/search-list-sheet';

type Props = {
  partyId: string;
  taskId: TaskId | null;
  onChange: (taskId: TaskId | null) => void;
  onDismiss: () => void;
};

/** Lists the party's pending tasks. Pressing one calls `onDismiss`, then `onChange`. */
export function TaskPickerSheet({ partyId, taskId, onChange, onDismiss }: Props): ReactNode {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const tasks = usePartyTasks(partyId)?.filter(
    (task) => task.status === 'PENDING' && matchesReturnSearch(task, searchText),
  );

  function selectTask(selectedId: TaskId | null): void {
    onDismiss();
    onChange(selectedId);
  }

  return (
    <SearchListSheet
      title="Choose a return"
      searchPlaceholder="Search return or month"
      items={tasks}
      getKey={(task) => String(task.id)}
      renderRow={(task) => (
        <RadioRow
          title={formatReturn(task)}
          subtitle={`Due ${formatLongDate(task.dueDate)}`}
          trailing={
            task.dueDate <= today && <TaskStatusChip status={getTaskDisplayStatus(task, today)} />
          }
          isChecked={task.id === taskId}
          onPress={() => selectTask(task.id)}
        />
      )}
      emptyMessage={
        searchText === ''
          ? 'This party has no pending returns. The reminder works without one.'
          : 'Try a return such as GSTR-3B, or a month.'
      }
      footer={<Button variant="tonal" label="None" onPress={() => selectTask(null)} />}
      onSearch={setSearchText}
      onDismiss={onDismiss}
    />
  );
}
