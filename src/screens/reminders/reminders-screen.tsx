import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { FloatingActionButton } from '../../components/buttons/floating-action-button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';
import { useReminders } from '../../query-hooks/reminders';
import { AlertsOffBanner } from '../notifications/alerts-off-banner';
import { ReminderList } from './reminder-list';

function openReminderForm(): void {
  router.navigate('/reminder/new');
}

export function RemindersScreen(): ReactNode {
  const reminders = useReminders();
  return (
    <Screen>
      <TabHeader title="Reminders" />
      {reminders?.length === 0 && (
        <ScrollContent>
          <AlertsOffBanner channel="REMINDERS" />
          <EmptyState
            illustration={<IconIllustration icon="bell-ring-outline" />}
            title="No reminders yet"
            message="Get a nudge at a time you choose, to collect bills or check a challan."
          >
            <Button icon="plus" label="New reminder" onPress={openReminderForm} />
          </EmptyState>
        </ScrollContent>
      )}
      {reminders && reminders.length > 0 && (
        <>
          <ReminderList reminders={reminders} />
          <FloatingActionButton label="New reminder" onPress={openReminderForm} />
        </>
      )}
    </Screen>
  );
}
