import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { SwitchRow } from '../../components/inputs/switch';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Section } from '../../components/layout/section-header';
import { OptionSheet } from '../../components/overlays/option-sheet';
import { formatCount } from '../../domain/formatting/text-formats';
import { LEAD_TIME_DAY_OPTIONS, type LeadTimeDays } from '../../domain/settings';
import { useSaveSettings, useSettings } from '../../query-hooks/settings';
import { NotificationStatusRow } from './notification-status-row';

function formatLeadTime(leadTimeDays: LeadTimeDays | null): string {
  return leadTimeDays === null ? 'Off' : `${formatCount(leadTimeDays, 'day')} before`;
}

const LEAD_TIME_OPTIONS = [null, ...LEAD_TIME_DAY_OPTIONS].map((value) => ({
  value,
  label: formatLeadTime(value),
}));

export function AlertSettingsSection(): ReactNode {
  const { briefingEnabled, leadTimeDays, isOverdueFollowUpEnabled } = useSettings();
  const saveSettings = useSaveSettings();
  const [isLeadTimeSheetOpen, setIsLeadTimeSheetOpen] = useState(false);

  return (
    <Section title="Alerts">
      <RowCard>
        <NotificationStatusRow />
        <SwitchRow
          title="Morning briefing"
          subtitle={briefingEnabled ? '9:00 am on due days' : 'Off: no alerts for due dates'}
          leading={<IconTile icon="weather-sunset-up" />}
          isOn={briefingEnabled}
          onChange={(isOn) => saveSettings.mutate({ briefingEnabled: isOn })}
        />
        {briefingEnabled && (
          <ListRow
            title="Early warning"
            subtitle={formatLeadTime(leadTimeDays)}
            leading={<IconTile icon="calendar-clock-outline" />}
            hasChevron
            onPress={() => setIsLeadTimeSheetOpen(true)}
          />
        )}
        {briefingEnabled && (
          <SwitchRow
            title="Overdue follow-up"
            subtitle="1, 3 and 7 days after"
            leading={<IconTile icon="alarm-light-outline" />}
            isOn={isOverdueFollowUpEnabled}
            onChange={(isOn) => saveSettings.mutate({ isOverdueFollowUpEnabled: isOn })}
          />
        )}
        <ListRow
          title="Alert check"
          subtitle="Alerts not arriving? Test them here"
          leading={<IconTile icon="cellphone-check" />}
          hasChevron
          onPress={() => router.navigate('/notification-diagnostics')}
        />
      </RowCard>
      {isLeadTimeSheetOpen && (
        <OptionSheet
          label="Early warning"
          options={LEAD_TIME_OPTIONS}
          value={leadTimeDays}
          onChange={(value) => saveSettings.mutate({ leadTimeDays: value })}
          onDismiss={() => setIsLeadTimeSheetOpen(false)}
        />
      )}
    </Section>
  );
}
