import type { ReactNode } from 'react';

import { TextButton } from '../../../components/buttons/text-button';
import { IconTile } from '../../../components/display/icon-tile';
import { ListRow } from '../../../components/layout/list-row';
import { TaskRow } from '../../../components/tasks/task-row';
import type { IsoDate } from '../../../domain/calendar/dates';
import { formatWeekdayDate } from '../../../domain/formatting/date-formats';
import { formatCount } from '../../../domain/formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../../../domain/returns/return-types';
import { ReminderLinkRow } from '../../reminders/reminder-link-row';
import { ClosedTaskRow } from './closed-task-row';
import type { ProfileItem } from './profile-items';

type Props = {
  item: ProfileItem;
  today: IsoDate;
  onToggleLater: () => void;
};

export function ProfileRow({ item, today, onToggleLater }: Props): ReactNode {
  switch (item.kind) {
    case 'PENDING_TASK':
      return <TaskRow task={item.task} today={today} />;
    case 'CLOSED_TASK':
      return <ClosedTaskRow task={item.task} today={today} />;
    case 'REMINDER':
      return <ReminderLinkRow reminder={item.reminder} />;
    case 'UP_TO_DATE': {
      const { returnType, dueDate } = item.nextTask;
      return (
        <ListRow
          leading={<IconTile icon="check" tone="done" />}
          title="Up to date"
          subtitle={`Next: ${RETURN_TYPE_LABELS[returnType]} on ${formatWeekdayDate(dueDate, today)}`}
        />
      );
    }
    case 'LATER_TOGGLE': {
      const label = `${item.isExpanded ? 'Hide' : 'Show'} ${formatCount(item.laterCount, 'later return')}`;
      return <TextButton label={label} onPress={onToggleLater} />;
    }
  }
}
