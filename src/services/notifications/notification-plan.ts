import { selectDueTaskGroups } from '../../database/briefing-queries';
import { selectLinkedReminders } from '../../database/reminder-queries';
import { selectSettings } from '../../database/settings-queries';
import { toIsoDate, type IsoInstant } from '../../domain/calendar/dates';
import { getEarliestBriefedDueDate } from '../../domain/notifications/briefings';
import {
  REQUEST_CAPACITIES,
  type NotificationRequest,
} from '../../domain/notifications/notification';
import { buildNotificationPlan } from '../../domain/notifications/notification-plan';
import { getCurrentInstant, type ServiceContext } from '../service-context';

/** Returns the requests that the stored data requires after `now`, ordered by time. */
export function getNotificationPlan(
  context: ServiceContext,
  now: IsoInstant = getCurrentInstant(context),
): NotificationRequest[] {
  const { database, notificationSettings } = context;
  const settings = selectSettings(database);
  return buildNotificationPlan({
    now,
    capacity: REQUEST_CAPACITIES[notificationSettings.platform],
    settings,
    dueTaskGroups: selectDueTaskGroups(
      database,
      getEarliestBriefedDueDate(settings, toIsoDate(now)),
    ),
    reminders: selectLinkedReminders(database),
  });
}
