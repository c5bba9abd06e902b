import type { ReactNode } from 'react';

import { TextButton } from '../../../components/buttons/text-button';
import { CardSegment } from '../../../components/layout/card';
import type { IsoDate } from '../../../domain/calendar/dates';
import type { DueDateGroup } from '../../../domain/dashboard/due-date-groups';
import { formatNumber } from '../../../domain/formatting/text-formats';
import { PAGE_ROW_COUNT } from '../../../domain/page-range';
import type { TaskSelection } from '../selection/use-task-selection';
import type { DueDateItem } from './due-date-items';
import { DueTaskRow } from './due-task-row';
import { GroupHeader } from './group-header';

function formatFooterLabel({ taskIds, loadedTasks }: DueDateGroup): string {
  const remainingCount = taskIds.length - loadedTasks.length;
  return remainingCount > PAGE_ROW_COUNT
    ? `Show ${PAGE_ROW_COUNT} more (${formatNumber(remainingCount)} left)`
    : `Show ${remainingCount} more`;
}

type Props = {
  item: DueDateItem;
  today: IsoDate;
  selection: TaskSelection;
  onLoadNextPage: (group: DueDateGroup) => void;
};

export function DueDateListRow({ item, today, selection, onLoadNextPage }: Props): ReactNode {
  switch (item.kind) {
    case 'GROUP_HEADER':
      return <GroupHeader group={item.group} today={today} selection={selection} />;
    case 'GROUP_TASK':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <DueTaskRow
            task={item.task}
            today={today}
            isSelecting={selection.isActive}
            isSelected={selection.isSelected(item.task.id)}
            onSelect={selection.setSelected}
          />
        </CardSegment>
      );
    case 'GROUP_FOOTER':
      return (
        <CardSegment isFirst={false} isLast>
          <TextButton
            label={formatFooterLabel(item.group)}
            onPress={() => onLoadNextPage(item.group)}
          />
        </CardSegment>
      );
  }
}
