import { compact, isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons/text-button';
import { Icon } from '../../components/display/icon';
import { CardSegment } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { SectionHeader } from '../../components/layout/section-header';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatPeriod, formatRelativeDate, formatTime } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import { formatNumber } from '../../domain/formatting/text-formats';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import type { HistoryDay, HistoryEntry } from '../../domain/tasks/history';
import type { TaskId } from '../../domain/tasks/task';
import { spacing } from '../../theme/tokens';
import type { HistoryItem } from './history-items';

function formatDayCounts({ countsByStatus }: HistoryDay): string {
  const { DONE: doneCount = 0, NOT_APPLICABLE: notApplicableCount = 0 } = countsByStatus;
  return compact([
    doneCount > 0 && `${formatNumber(doneCount)} filed`,
    notApplicableCount > 0 && `${formatNumber(notApplicableCount)} not applicable`,
  ]).join(' · ');
}

function formatCaption({ status, returnType, periodLabel, completedAt }: HistoryEntry): string {
  const returnText = `${RETURN_TYPE_LABELS[returnType]} · ${formatPeriod(periodLabel)}`;
  const statusText = status === 'DONE' ? '' : '\nNot applicable';
  return `${returnText}${statusText} · ${formatTime(completedAt)}`;
}

type Props = { item: HistoryItem; today: IsoDate; onReopen: (taskIds: TaskId[]) => void };

export const HistoryRow = memo(function HistoryRow({ item, today, onReopen }: Props): ReactNode {
  if (item.kind === 'DAY') {
    const title = formatRelativeDate(item.day.date, today);
    return <SectionHeader title={title} trailing={formatDayCounts(item.day)} />;
  }

  const { entry, isFirst, isLast } = item;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.lastSegment}>
      <ListRow
        title={entry.partyName}
        subtitle={formatCaption(entry)}
        leading={
          entry.status === 'DONE' ? (
            <Icon name="check-circle" color="done" size={24} />
          ) : (
            <Icon name="minus-circle" color="outline" size={24} />
          )
        }
        trailingControl={
          <TextButton
            label="Undo"
            accessibilityLabel={`Undo ${formatReturn(entry)}, ${entry.partyName}`}
            onPress={() => onReopen([entry.id])}
          />
        }
        onPress={() => router.push(`/task/${entry.id}`)}
      />
    </CardSegment>
  );
}, isEqual);

const styles = StyleSheet.create({
  lastSegment: { marginBottom: spacing.sm },
});
