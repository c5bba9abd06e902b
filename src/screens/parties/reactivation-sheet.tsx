import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';

import { formatCount } from '../../domain/formatting/text-formats';
import type { Task } from '../../domain/tasks/task';
import { useMarkTasksNotApplicable } from '../../query-hooks/task-edits';
import { ReturnSelectionSheet } from '../pickers/return-selection-sheet';

type Props = { missedTasks: Task[]; onDismiss: () => void };

/** Opens after the reactivation is committed, so dismissing it leaves every task pending. */
export function ReactivationSheet({ missedTasks, onDismiss }: Props): ReactNode {
  const markNotApplicable = useMarkTasksNotApplicable({ onSuccess: onDismiss });

  function keepOwedTasks(owedTasks: Task[]): void {
    markNotApplicable.mutate(difference(missedTasks, owedTasks).map((task) => task.id));
  }

  return (
    <ReturnSelectionSheet
      title="Are these still owed?"
      message="These fell due while the party was inactive. Any that you clear become Not applicable."
      tasks={missedTasks}
      initialSelection={missedTasks}
      cancelLabel="Skip"
      formatConfirmLabel={(count) =>
        count === 0 ? 'None are owed' : `Keep ${formatCount(count, 'return')}`
      }
      onConfirm={keepOwedTasks}
      onDismiss={onDismiss}
    />
  );
}
