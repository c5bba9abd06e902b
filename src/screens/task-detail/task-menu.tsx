import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/buttons/icon-button';
import { ActionSheet, type MenuAction } from '../../components/overlays/action-sheet';
import { formatReturn } from '../../domain/formatting/return-formats';
import type { Task } from '../../domain/tasks/task';
import { useMarkTasksNotApplicable } from '../../query-hooks/task-edits';
import { openNewExtension } from '../extensions/new-extension-route';

export function TaskMenu({ task }: { task: Task }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const markNotApplicable = useMarkTasksNotApplicable();
  const actions = compact<MenuAction | false>([
    task.status === 'PENDING' && {
      icon: 'minus-circle-outline',
      label: 'Not applicable',
      description: 'Close it without recording a filing',
      onPress: () => markNotApplicable.mutate([task.id]),
    },
    {
      icon: 'calendar-arrow-right',
      label: 'Add extension',
      description: 'The government moved this due date',
      onPress: () => openNewExtension(task),
    },
    {
      icon: 'book-open-outline',
      label: 'Due date rules',
      description: 'How dates and late fees are worked out',
      onPress: () => router.push('/due-date-rules'),
    },
  ]);

  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={formatReturn(task)}
          actions={actions}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
