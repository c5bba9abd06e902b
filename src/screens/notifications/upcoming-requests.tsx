import type { ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { FieldMessage } from '../../components/inputs/field-frame';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Section } from '../../components/layout/section-header';
import { formatDate } from '../../domain/formatting/date-formats';
import { formatCount } from '../../domain/formatting/text-formats';
import { formatFireTime } from '../../domain/reminders/reminder-formats';
import { useNotificationSchedule } from '../../query-hooks/notifications';
import { useToday } from '../../query-hooks/today';

const MAX_ROW_COUNT = 5;

export function UpcomingRequests({
  isPermissionGranted,
}: {
  isPermissionGranted: boolean;
}): ReactNode {
  const today = useToday();
  const schedule = useNotificationSchedule();
  if (!schedule) return null;

  const { requests, endDate } = schedule;
  const hiddenRowCount = requests.length - MAX_ROW_COUNT;
  return (
    <Section title="Coming up" trailing={endDate && `Set until ${formatDate(endDate)}`}>
      <RowCard>
        {requests.slice(0, MAX_ROW_COUNT).map((request) => (
          <ListRow
            key={request.id}
            title={request.kind === 'BRIEFING' ? request.summary : request.title}
            subtitle={formatFireTime(request.fireAt, today)}
            leading={
              <IconTile icon={request.kind === 'BRIEFING' ? 'weather-sunset-up' : 'bell-outline'} />
            }
          />
        ))}
        {requests.length === 0 && (
          <ListRow
            title="No alerts are set"
            subtitle={
              isPermissionGranted
                ? 'Add a party with the morning briefing on, or set a reminder'
                : 'Turn on notifications to set them'
            }
            leading={<IconTile icon="bell-sleep-outline" tone="neutral" />}
          />
        )}
      </RowCard>
      {hiddenRowCount > 0 && (
        <FieldMessage helperText={`And ${formatCount(hiddenRowCount, 'later alert')}`} />
      )}
    </Section>
  );
}
