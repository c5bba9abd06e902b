import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { ProgressBar } from '../../components/display/progress-bar';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import type { IsoDate } from '../../domain/calendar/dates';
import type { Party } from '../../domain/parties/party';
import {
  estimateLateFee,
  formatAmountRange,
  formatFeeCalculation,
} from '../../domain/returns/late-fees';
import type { Task } from '../../domain/tasks/task';
import { spacing } from '../../theme/tokens';

type Props = { task: Task; party: Party; today: IsoDate };

export function LateFeeCard({ task, party, today }: Props): ReactNode {
  const estimate = estimateLateFee(task, party.turnoverBand, today);
  if (!estimate) return null;

  const { fee, limit } = estimate;
  const isPending = task.status === 'PENDING';
  const nilEstimate = estimateLateFee({ ...task, isNil: true }, party.turnoverBand, today);
  return (
    <RowCard>
      <View style={styles.content}>
        <View>
          <View style={styles.labels}>
            <AppText variant="caption" color="secondaryText">
              {isPending ? 'Estimated late fee so far' : 'Estimated late fee'}
            </AppText>
            {isPending && nilEstimate && (
              <AppText variant="caption" color="secondaryText">
                {formatAmountRange(nilEstimate.fee)} if nil
              </AppText>
            )}
          </View>
          <AppText variant="headline">{formatAmountRange(fee)}</AppText>
        </View>
        {limit.maximum > 0 && (
          <ProgressBar
            label="Share of the maximum late fee"
            color="overdue"
            progress={fee.maximum / limit.maximum}
          />
        )}
        <AppText variant="caption" color="secondaryText">
          {formatFeeCalculation(estimate)}
        </AppText>
      </View>
      {fee.minimum !== fee.maximum && (
        <ListRow
          title="Add last year’s turnover"
          titleColor="primary"
          subtitle="It narrows this range to one amount"
          hasChevron
          onPress={() => router.push(`/party/${party.id}/edit`)}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
