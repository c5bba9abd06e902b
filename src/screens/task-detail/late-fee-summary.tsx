import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { ProgressBar } from '../../components/display/progress-bar';
import { formatAmountRange, formatFeeCalculation } from '../../domain/formatting/fee-formats';
import type { LateFeeEstimate } from '../../domain/returns/late-fees';
import { spacing } from '../../theme/tokens';

type Props = { estimate: LateFeeEstimate; isPending: boolean };

export function LateFeeSummary({ estimate, isPending }: Props): ReactNode {
  const { fee, nilFee, limit } = estimate;
  return (
    <View style={styles.content}>
      <View>
        <AppText variant="caption" color="secondaryText">
          {isPending ? 'Estimated late fee so far' : 'Estimated late fee'}
        </AppText>
        <View style={styles.amounts}>
          <AppText variant="headline">{formatAmountRange(fee)}</AppText>
          {isPending && (
            <AppText variant="caption" color="secondaryText">
              {formatAmountRange(nilFee)} if nil
            </AppText>
          )}
        </View>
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
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: 14 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
