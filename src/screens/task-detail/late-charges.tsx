import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Section } from '../../components/layout/section-header';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatFeeRate } from '../../domain/formatting/fee-formats';
import type { Party } from '../../domain/parties/party';
import {
  ANNUAL_INTEREST_PERCENT,
  estimateLateFee,
  findLateFeeRule,
  INTEREST_RETURN_TYPES,
} from '../../domain/returns/late-fees';
import { RETURN_TYPE_LABELS, type GstReturnType } from '../../domain/returns/return-types';
import type { Task } from '../../domain/tasks/task';
import { LateFeeSummary } from './late-fee-summary';

function InterestRow({ returnType }: { returnType: GstReturnType }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="percent-outline" tone="neutral" />}
      title={`${ANNUAL_INTEREST_PERCENT}% interest a year`}
      subtitle={
        findLateFeeRule(returnType)
          ? 'On tax paid late, on top of the fee'
          : `On tax paid late. ${RETURN_TYPE_LABELS[returnType]} has no late fee on the portal.`
      }
    />
  );
}

type Props = { task: Task; party: Party };

/** The fee and interest of a task that is overdue or was filed late. */
export function AccruedLateCharges({ task, party, today }: Props & { today: IsoDate }): ReactNode {
  const estimate = estimateLateFee(task, party.turnoverBand, today);
  const hasInterest = INTEREST_RETURN_TYPES.includes(task.returnType);
  if (!estimate && !hasInterest) return null;

  return (
    <RowCard>
      {estimate && <LateFeeSummary estimate={estimate} isPending={task.status === 'PENDING'} />}
      {estimate && estimate.fee.minimum !== estimate.fee.maximum && (
        <ListRow
          leading={<IconTile icon="currency-inr" />}
          title="Add last year’s turnover"
          titleColor="primary"
          subtitle="It narrows this range to one amount"
          hasChevron
          onPress={() => router.push(`/party/${party.id}/edit`)}
        />
      )}
      {hasInterest && <InterestRow returnType={task.returnType} />}
    </RowCard>
  );
}

/** The rates that apply to a pending task once it is late. */
export function LateChargeRates({ task: { returnType }, party }: Props): ReactNode {
  const feeRule = findLateFeeRule(returnType);
  const hasInterest = INTEREST_RETURN_TYPES.includes(returnType);
  if (!feeRule && !hasInterest) return null;

  return (
    <Section title="If it is late">
      <RowCard>
        {feeRule && (
          <ListRow
            leading={<IconTile icon="currency-inr" tone="neutral" />}
            title="Late fee"
            subtitle={formatFeeRate(feeRule.standardRate, party.turnoverBand)}
          />
        )}
        {hasInterest && <InterestRow returnType={returnType} />}
      </RowCard>
    </Section>
  );
}
