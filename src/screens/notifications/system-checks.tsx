import type { ReactNode } from 'react';

import { AppText } from '../../components/display/app-text';
import type { IconName } from '../../components/display/icon';
import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { getBatteryGuidance } from '../../domain/notifications/android-vendors';
import { NOTIFICATION_CHANNEL_LABELS } from '../../domain/notifications/notification';
import type { NotificationStatus } from '../../domain/notifications/notification-status';
import type { SystemSettingsPage } from '../../ports/notification-settings';
import { useAppContext } from '../../query-hooks/app-context';
import {
  useOpenSystemSettings,
  useRequestExactAlarmPermission,
  useRequestNotificationPermission,
} from '../../query-hooks/notifications';

type RowText = { title: string; subtitle: string };

type ActionRowProps = RowText & { leading: ReactNode; actionLabel: string; onPress: () => void };

function ActionRow({ actionLabel, onPress, ...rowProps }: ActionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppText variant="rowTitle" color="primary">
          {actionLabel}
        </AppText>
      }
      onPress={() => onPress()}
    />
  );
}

type CheckRowProps = RowText & { isPassing: boolean; onFix: () => void };

function CheckRow({ isPassing, onFix, ...text }: CheckRowProps): ReactNode {
  if (isPassing) return <ListRow {...text} leading={<IconTile icon="check" tone="done" />} />;
  return (
    <ActionRow
      {...text}
      leading={<IconTile icon="exclamation-thick" tone="dueToday" />}
      actionLabel="Turn on"
      onPress={onFix}
    />
  );
}

type GuidanceRowProps = RowText & { icon: IconName; page: SystemSettingsPage };

/** A system setting whose value the app cannot read. */
function GuidanceRow({ icon, page, ...text }: GuidanceRowProps): ReactNode {
  const openSettings = useOpenSystemSettings();
  return (
    <ActionRow
      {...text}
      leading={<IconTile icon={icon} />}
      actionLabel="Open"
      onPress={() => openSettings.mutate(page)}
    />
  );
}

export function SystemChecks({ status }: { status: NotificationStatus }): ReactNode {
  const { permission, blockedChannels, isExactAlarmAllowed } = status;
  const { platform, androidVendor } = useAppContext().notificationSettings;
  const requestPermission = useRequestNotificationPermission();
  const requestExactAlarms = useRequestExactAlarmPermission();
  const openSettings = useOpenSystemSettings();
  const isAndroid = platform === 'android';

  function enableNotifications(): void {
    if (permission === 'REQUESTABLE') requestPermission.mutate();
    else openSettings.mutate('NOTIFICATIONS');
  }

  return (
    <RowCard>
      <CheckRow
        title="Notifications"
        subtitle={permission === 'GRANTED' ? 'Allowed' : 'Off: no alert can reach you'}
        isPassing={permission === 'GRANTED'}
        onFix={enableNotifications}
      />
      {blockedChannels.map((channel) => (
        <CheckRow
          key={channel}
          title={NOTIFICATION_CHANNEL_LABELS[channel]}
          subtitle="Off in your phone’s settings"
          isPassing={false}
          onFix={() => openSettings.mutate(channel)}
        />
      ))}
      {isAndroid && (
        <CheckRow
          title="Exact timing"
          subtitle={isExactAlarmAllowed ? 'On' : 'Off: alerts can be an hour late'}
          isPassing={isExactAlarmAllowed}
          onFix={requestExactAlarms.mutate}
        />
      )}
      {isAndroid && (
        <GuidanceRow icon="battery-outline" page="BATTERY" {...getBatteryGuidance(androidVendor)} />
      )}
      {isAndroid && (
        <GuidanceRow
          icon="pause-circle-outline"
          page="APP_DETAILS"
          title="Pausing of unused apps"
          subtitle="Turn off “Pause app activity if unused” to keep alerts coming"
        />
      )}
    </RowCard>
  );
}
