import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatPeriod } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import { findEwayBillBlockingTasks } from '../../domain/returns/eway-bills';
import type { Task } from '../../domain/tasks/task';

type Props = { partyTasks: Task[]; today: IsoDate };

export function EwayBillWarning({ partyTasks, today }: Props): ReactNode {
  const blockingTasks = findEwayBillBlockingTasks(partyTasks, today);
  if (!blockingTasks) return null;

  const [firstTask, secondTask] = blockingTasks;
  return (
    <Banner
      tone="overdue"
      icon="truck-alert-outline"
      title="E-way bills may be blocked"
      message={`${formatReturn(firstTask)} and ${formatPeriod(secondTask.periodLabel)} are both overdue. File the oldest return first.`}
    />
  );
}
