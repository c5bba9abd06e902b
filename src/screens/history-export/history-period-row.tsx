import type { ReactNode } from 'react';

import { Icon } from '../../components/display/icon';
import { ListRow } from '../../components/layout/list-row';
import type { Period } from '../../domain/calendar/periods';
import { formatMonth, formatPeriod } from '../../domain/formatting/date-formats';
import { formatCount, formatNumber } from '../../domain/formatting/text-formats';
import { MAX_EXPORT_ROW_COUNT, type HistoryPeriod } from '../../domain/tasks/history-export';

type Props = HistoryPeriod & { onSelect: (period: Period) => void };

export function HistoryPeriodRow({ period, recordCount, onSelect }: Props): ReactNode {
  const isMonth = period.kind === 'MONTH';
  const title = isMonth ? formatMonth(period.startMonth) : `All of ${formatPeriod(period.label)}`;
  const countText = formatCount(recordCount, 'return');

  if (recordCount > MAX_EXPORT_ROW_COUNT) {
    const nextStep = isMonth ? 'Export the filing register instead.' : 'Choose a month.';
    return (
      <ListRow
        title={title}
        titleColor="secondaryText"
        subtitle={`${countText}, over the limit of ${formatNumber(MAX_EXPORT_ROW_COUNT)} a file. ${nextStep}`}
        trailing={<Icon name="alert-circle-outline" color="dueToday" size={20} />}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={countText}
      trailing={<Icon name="share-variant-outline" color="primary" size={20} />}
      onPress={() => onSelect(period)}
    />
  );
}
