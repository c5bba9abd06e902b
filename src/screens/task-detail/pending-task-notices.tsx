import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import type { IsoDate } from '../../domain/calendar/dates';
import { countDaysLate } from '../../domain/returns/late-fees';
import { useMarkTasksNotApplicable } from '../../query-hooks/task-edits';
import type { TaskDetail } from '../../services/tasks/task-detail';
import { EwayBillWarning } from './eway-bill-warning';
import { SequenceHint } from './sequence-hint';

type Props = { detail: TaskDetail; today: IsoDate };

export function PendingTaskNotices({ detail, today }: Props): ReactNode {
  const { task, party, partyTasks } = detail;
  const markNotApplicable = useMarkTasksNotApplicable();
  const isLate = countDaysLate(task, today) > 0;
  return (
    <>
      {!party.active && (
        <Banner
          tone="neutral"
          icon="bell-off-outline"
          title="This party is inactive"
          message="Its returns send no alerts and are not on the Dashboard."
        />
      )}
      {isLate && task.returnType === 'IFF' && (
        <Banner
          icon="calendar-remove-outline"
          title="IFF cannot be filed late"
          message="Put these invoices in the quarter’s GSTR-1."
          action={{ label: 'Not applicable', onPress: () => markNotApplicable.mutate([task.id]) }}
        />
      )}
      <SequenceHint task={task} partyTasks={partyTasks} today={today} />
      {isLate && <EwayBillWarning partyTasks={partyTasks} today={today} />}
    </>
  );
}
