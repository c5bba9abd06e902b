import dayjs from 'dayjs';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { showToast } from '../../../components/overlays/toast';
import type { IsoDate } from '../../../domain/calendar/dates';
import type { Deadline, MonthSummary } from '../../../domain/dashboard/month-summary';
import { formatShortDate } from '../../../domain/formatting/date-formats';
import { formatNumber } from '../../../domain/formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../../../domain/returns/return-types';
import { spacing } from '../../../theme/tokens';
import { DeadlineTile, type TileStatus } from './deadline-tile';

/** The part of the following tile that stays visible, to show that the strip scrolls. */
const TRAILING_VISIBLE_WIDTH = 46;

function getOverdueStatus(taskCount: number): TileStatus {
  return { label: `${formatNumber(taskCount)} overdue`, color: 'overdue' };
}

function getDeadlineStatus({ dueDate, pendingCount }: Deadline, today: IsoDate): TileStatus {
  if (pendingCount === 0) return { label: 'All filed', color: 'done' };
  if (dueDate < today) return getOverdueStatus(pendingCount);
  const color = dueDate === today ? 'dueToday' : 'secondaryText';
  return { label: `${formatNumber(pendingCount)} left`, color };
}

/** "GSTR-1" or "GSTR-1 +2" */
function formatReturnTypes({ returnTypes }: Deadline): string {
  const [firstLabel = '', ...otherLabels] = returnTypes.map((type) => RETURN_TYPE_LABELS[type]);
  return otherLabels.length === 0 ? firstLabel : `${firstLabel} +${otherLabels.length}`;
}

type Props = {
  summary: MonthSummary;
  today: IsoDate;
  /** `dueDate` is omitted for the tile of earlier months. */
  onShowTasks: (dueDate?: IsoDate) => void;
};

export function DeadlineStrip({ summary, today, onShowTasks }: Props): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const windowWidth = useWindowDimensions().width;
  const { deadlines, earlierOverdueCount } = summary;
  const hasEarlierTile = earlierOverdueCount > 0;
  const nextDeadline = deadlines.find(
    ({ dueDate, pendingCount }) => dueDate >= today && pendingCount > 0,
  );
  if (deadlines.length === 0 && !hasEarlierTile) return null;

  function scrollTileIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflowWidth = layout.x + layout.width + TRAILING_VISIBLE_WIDTH - windowWidth;
    scrollRef.current?.scrollTo({ x: Math.max(0, overflowWidth), animated: false });
  }

  function openDeadline({ dueDate, pendingCount }: Deadline): void {
    if (pendingCount > 0) onShowTasks(dueDate);
    else showToast(`Everything due on ${formatShortDate(dueDate, today)} is filed`);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {hasEarlierTile && (
        <DeadlineTile
          title="Earlier"
          caption={`Before ${dayjs(today).format('MMM')}`}
          status={getOverdueStatus(earlierOverdueCount)}
          onPress={onShowTasks}
        />
      )}
      {deadlines.map((deadline) => (
        <DeadlineTile
          key={deadline.dueDate}
          title={dayjs(deadline.dueDate).format('D')}
          titleSuffix={dayjs(deadline.dueDate).format('ddd')}
          caption={formatReturnTypes(deadline)}
          status={getDeadlineStatus(deadline, today)}
          isHighlighted={deadline === nextDeadline}
          onLayout={deadline === nextDeadline && !hasEarlierTile ? scrollTileIntoView : undefined}
          onPress={() => openDeadline(deadline)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
