import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import type { IsoDate } from '../../domain/calendar/dates';
import {
  ANNUAL_INTEREST_PERCENT,
  countDaysLate,
  findLateFeeRule,
  INTEREST_RETURN_TYPES,
} from '../../domain/returns/late-fees';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import type { Task } from '../../domain/tasks/task';

type Props = { task: Task; today: IsoDate };

export function InterestNote({ task, today }: Props): ReactNode {
  const { returnType } = task;
  if (!INTEREST_RETURN_TYPES.includes(returnType) || countDaysLate(task, today) === 0) return null;

  return (
    <Banner
      tone="neutral"
      icon="percent-outline"
      title={`Late tax carries ${ANNUAL_INTEREST_PERCENT}% interest a year`}
      message={
        findLateFeeRule(returnType)
          ? 'It is charged on top of the late fee.'
          : `${RETURN_TYPE_LABELS[returnType]} has no late fee on the portal.`
      }
    />
  );
}
