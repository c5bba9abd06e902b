import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatShortDate } from '../../domain/formatting/date-formats';
import { findSequenceHints, formatBlockingHint } from '../../domain/returns/filing-sequence';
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

export function SequenceHints({ task, partyTasks, today }: Props): ReactNode {
  const { blockingTask, blockedTask } = findSequenceHints(task, partyTasks, today);
  return (
    <>
      {blockingTask && (
        <Banner
          icon="lock-outline"
          tone={getHintTone(blockingTask, today)}
          title={formatBlockingHint(blockingTask)}
          message="The portal takes them in order."
          action={{ label: 'Open', onPress: () => router.push(`/task/${blockingTask.id}`) }}
        />
      )}
      {blockedTask && (
        <Banner
          icon="lock-outline"
          tone={getHintTone(task, today)}
          title={`Holding up ${RETURN_TYPE_LABELS[blockedTask.returnType]}, ${formatDueDate(blockedTask, today)}`}
          message={`The portal takes this ${RETURN_TYPE_LABELS[task.returnType]} first.`}
        />
      )}
    </>
  );
}
