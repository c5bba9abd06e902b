import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatShortDate } from '../../domain/formatting/date-formats';
import { formatBlockingHint } from '../../domain/formatting/return-formats';
import { findSequenceHints } from '../../domain/returns/filing-sequence';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import type { Task } from '../../domain/tasks/task';
import type { Tone } from '../../theme/tokens';

function formatDueDate({ dueDate }: Task, today: IsoDate): string {
  return dueDate === today ? 'due today' : `due ${formatShortDate(dueDate, today)}`;
}

/** A prerequisite needs attention only once it is due. */
function getHintTone(prerequisite: Task, today: IsoDate): Tone {
  return prerequisite.dueDate <= today ? 'dueToday' : 'neutral';
}

type Props = { task: Task; partyTasks: Task[]; today: IsoDate };

/** Names the prerequisite of `task` or, when it has none, the task that depends on it. */
export function SequenceHint({ task, partyTasks, today }: Props): ReactNode {
  const { blockingTask, blockedTask } = findSequenceHints(task, partyTasks, today);
  if (blockingTask) {
    return (
      <Banner
        icon="lock-outline"
        tone={getHintTone(blockingTask, today)}
        title={formatBlockingHint(blockingTask, today)}
        message="The portal takes them in order."
        action={{ label: 'Open', onPress: () => router.push(`/task/${blockingTask.id}`) }}
      />
    );
  }
  if (!blockedTask) return null;

  return (
    <Banner
      icon="lock-outline"
      tone={getHintTone(task, today)}
      title={`Holding up ${RETURN_TYPE_LABELS[blockedTask.returnType]}, ${formatDueDate(blockedTask, today)}`}
      message={`The portal needs this ${RETURN_TYPE_LABELS[task.returnType]} filed first.`}
    />
  );
}
