import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { BottomBar } from '../../components/layout/bottom-bar';
import { hasFilingDetails } from '../../domain/tasks/filing-details';
import type { Task } from '../../domain/tasks/task';
import { useCompleteTasks } from '../../query-hooks/task-edits';

/** "Undo done" is not in this bar, where a double tap on "Mark done" would press it. */
export function TaskActionBar({ task }: { task: Task }): ReactNode {
  const completeTasks = useCompleteTasks({
    onSuccess: () => void impactAsync(ImpactFeedbackStyle.Light),
  });
  if (task.status === 'NOT_APPLICABLE') return null;

  return (
    <BottomBar>
      {task.status === 'PENDING' ? (
        <Button icon="check" label="Mark done" onPress={() => completeTasks.mutate([task.id])} />
      ) : (
        <Button
          variant="tonal"
          icon="file-document-edit-outline"
          label={hasFilingDetails(task) ? 'Edit filing details' : 'Add filing details'}
          onPress={() => router.push(`/task/${task.id}/filing`)}
        />
      )}
    </BottomBar>
  );
}
