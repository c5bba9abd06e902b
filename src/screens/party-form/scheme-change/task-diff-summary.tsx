import type { ReactNode } from 'react';

import { Banner } from '../../../components/display/banner';
import { IconTile } from '../../../components/display/icon-tile';
import { RowCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { Section } from '../../../components/layout/section-header';
import type { IsoDate } from '../../../domain/calendar/dates';
import { formatReturn } from '../../../domain/formatting/return-formats';
import {
  describeAddedTasks,
  describeKeptTasks,
  describeRemovedTasks,
} from '../../../domain/formatting/task-diff-formats';
import { formatCount, formatList } from '../../../domain/formatting/text-formats';
import { groupPartyTasks } from '../../../domain/parties/party-tasks';
import type { TaskDiff } from '../../../domain/tasks/task-diff';

type Props = { taskDiff: TaskDiff; today: IsoDate };

export function TaskDiffSummary({ taskDiff, today }: Props): ReactNode {
  const removedDueTasks = groupPartyTasks(taskDiff.removedTasks, today).dueTasks;
  const addedOverdueCount = taskDiff.addedTasks.filter((task) => task.dueDate < today).length;
  return (
    <>
      {removedDueTasks.length > 0 && (
        <Banner
          icon="alert-outline"
          title={`Removes ${formatCount(removedDueTasks.length, 'current or overdue return')}`}
          message={formatList(removedDueTasks.map(formatReturn))}
        />
      )}
      {addedOverdueCount > 0 && (
        <Banner
          icon="alert-outline"
          title={`Adds ${formatCount(addedOverdueCount, 'overdue return')}`}
          message="Afterwards, tick any already filed."
        />
      )}
      <Section title="What will happen">
        <RowCard>
          <ListRow
            leading={<IconTile icon="check" tone="done" />}
            {...describeKeptTasks(taskDiff.keptPendingTasks)}
          />
          <ListRow
            leading={<IconTile icon="minus" tone="overdue" />}
            {...describeRemovedTasks(taskDiff.removedTasks)}
          />
          <ListRow
            leading={<IconTile icon="plus" />}
            {...describeAddedTasks(taskDiff.addedTasks)}
          />
        </RowCard>
      </Section>
    </>
  );
}
