import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { getYear, type IsoMonth } from '../../../domain/calendar/dates';
import { formatMonth } from '../../../domain/formatting/date-formats';
import { spacing, typography } from '../../../theme/tokens';

type Props = {
  month: IsoMonth;
  /** The actions at the trailing edge. */
  children: ReactNode;
};

/** A year that does not fit wraps to a second line, which the title clips. */
export function MonthHeader({ month, children }: Props): ReactNode {
  const lineHeight = typography.title.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        aria-label={formatMonth(month)}
        style={[styles.title, { maxHeight: lineHeight, rowGap: lineHeight }]}
      >
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {dayjs(month).format('MMMM')}
        </AppText>
        <AppText variant="title">{getYear(month)}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, overflow: 'hidden' },
});
