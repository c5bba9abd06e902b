import type { ReactNode } from 'react';

import { TASK_DISPLAY_STATUS_LABELS, type TaskDisplayStatus } from '../../domain/tasks/task';
import type { Tone } from '../../theme/tokens';
import { Chip } from '../display/chip';

export const TASK_STATUS_TONES: Record<TaskDisplayStatus, Tone> = {
  PENDING: 'neutral',
  DUE_TODAY: 'dueToday',
  OVERDUE: 'overdue',
  DONE: 'done',
  NOT_APPLICABLE: 'neutral',
};

export function TaskStatusChip({ status }: { status: TaskDisplayStatus }): ReactNode {
  return <Chip label={TASK_DISPLAY_STATUS_LABELS[status]} tone={TASK_STATUS_TONES[status]} />;
}
