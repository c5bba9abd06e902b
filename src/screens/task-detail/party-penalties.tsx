import type { ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { formatAmountRange } from '../../domain/formatting/fee-formats';
import { formatCount } from '../../domain/formatting/text-formats';
import type { Party } from '../../domain/parties/party';
import { estimateLateFee, sumLateFees } from '../../domain/returns/late-fees';
import type { Task } from '../../domain/tasks/task';
import { useToday } from '../../query-hooks/today';
import { EwayBillWarning } from './eway-bill-warning';

/** `tasks` includes the party's closed tasks, because a late filing also has a fee. */
type Props = { party: Party; tasks: Task[] };

/** Renders zero, one or two cards. The parent sets the gap between them. */
export function PartyPenalties({ party, tasks }: Props): ReactNode {
  const today = useToday();
  const estimates = tasks.flatMap((task) => estimateLateFee(task, party.turnoverBand, today) ?? []);
  const totalFee = sumLateFees(estimates);
  return (
    <>
      <EwayBillWarning partyTasks={tasks} today={today} />
      {totalFee.maximum > 0 && (
        <RowCard>
          <ListRow
            leading={<IconTile icon="currency-inr" tone="overdue" />}
            title={`${formatAmountRange(totalFee)} in late fees`}
            subtitle={`Estimated for ${formatCount(estimates.length, 'late return')}`}
          />
        </RowCard>
      )}
    </>
  );
}
