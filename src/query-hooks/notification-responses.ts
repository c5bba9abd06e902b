import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../components/overlays/toast';
import { formatTime } from '../domain/formatting/date-formats';
import type {
  NotificationAction,
  NotificationResponse,
  ReminderRequest,
} from '../domain/notifications/notification';
import { isReminderPaused, type Reminder } from '../domain/reminders/reminder';
import { listReminders, snoozeReminder } from '../services/reminders';
import { useAppContext } from './app-context';
import { useForceCheck } from './maintenance';
import { useCompleteTasks } from './task-edits';
import { useServiceMutation } from './use-service-mutation';

/** A new `notificationId` makes the Dashboard reset its search, filter and scroll position. */
function openDueTasks(notificationId: string): void {
  const href = { pathname: '/', params: { view: 'date', notificationId } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

function getTargetPath({ id, partyId, taskId }: Reminder): string {
  if (taskId !== null) return `/task/${taskId}`;
  return partyId === null ? `/reminder/${id}` : `/party/${partyId}`;
}

/** Acts on each press of a notification or of one of its buttons. */
export function useNotificationResponses(): void {
  const context = useAppContext();
  const completeTasks = useCompleteTasks();
  const forceCheck = useForceCheck();
  const snooze = useServiceMutation(snoozeReminder, {
    onSuccess: (snoozedUntil) => showToast(`Snoozed until ${formatTime(snoozedUntil)}`),
  });

  function applyReminderAction(request: ReminderRequest, action: NotificationAction): void {
    const reminder = listReminders(context).find(({ id }) => id === request.reminderId);
    if (!reminder) return router.navigate(`/reminder/${request.reminderId}`);
    if (action === 'SNOOZE' && !isReminderPaused(reminder)) return snooze.mutate(reminder.id);

    // The reminder may have been linked to another task since the notification was shown.
    if (
      action === 'COMPLETE_TASK' &&
      request.taskId !== null &&
      request.taskId === reminder.taskId
    ) {
      completeTasks.mutate([request.taskId]);
    }
    router.navigate(getTargetPath(reminder));
  }

  const applyResponse = useEffectEvent(({ request, action }: NotificationResponse): void => {
    if (request.kind === 'BRIEFING') openDueTasks(request.id);
    if (request.kind === 'REMINDER') applyReminderAction(request, action);
    if (request.kind === 'SCHEDULE_EXPIRY') {
      openDueTasks(request.id);
      forceCheck.mutate();
    }
  });

  useEffect(
    () => context.notificationScheduler.subscribeToResponses((response) => applyResponse(response)),
    [context],
  );
}
