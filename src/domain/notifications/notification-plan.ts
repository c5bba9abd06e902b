import dayjs from 'dayjs';
import { compact, difference, sortBy } from 'es-toolkit';

import { getLastDate, toIsoDate, type IsoInstant } from '../calendar/dates';
import { isReminderActive, type LinkedReminder } from '../reminders/reminder';
import { getRollingYearEndMonth } from '../tasks/expected-tasks';
import {
  buildBriefings,
  getBriefingTime,
  type BriefingSettings,
  type DueTaskGroup,
} from './briefings';
import type { NotificationRequest } from './notification';
import { buildReminderRequests } from './reminder-requests';

const PRIORITY_BRIEFING_COUNT = 24;
/** The expiry notice uses the first of these that puts it in the future. */
const EXPIRY_LEAD_TIMES_MINUTES = [24 * 60, 60, 1];

export type NotificationPlanInput = {
  now: IsoInstant;
  capacity: number;
  settings: BriefingSettings;
  dueTaskGroups: DueTaskGroup[];
  reminders: LinkedReminder[];
};

export function sortByFireTime<Request extends NotificationRequest>(
  requests: Request[],
): Request[] {
  return sortBy(requests, ['fireAt', 'id']);
}

function getAdvanceNoticeTime(fireAt: IsoInstant, now: IsoInstant): IsoInstant {
  const times = EXPIRY_LEAD_TIMES_MINUTES.map((minuteCount) =>
    dayjs(fireAt).subtract(minuteCount, 'minute').toISOString(),
  );
  return times.find((time) => time > now) ?? fireAt;
}

function buildExpiryNotice(fireAt: IsoInstant): NotificationRequest {
  return {
    id: 'schedule-expiry',
    kind: 'SCHEDULE_EXPIRY',
    fireAt,
    title: 'Open the app to keep alerts coming',
    body: 'The alerts set on this phone are running out. Opening the app sets the next ones.',
  };
}

/** Returns the requests that should be pending after `now`: at most `capacity`, ordered by time. */
export function buildNotificationPlan({
  now,
  capacity,
  settings,
  dueTaskGroups,
  reminders,
}: NotificationPlanInput): NotificationRequest[] {
  const briefings = sortByFireTime(
    buildBriefings(dueTaskGroups, settings).filter(({ fireAt }) => fireAt > now),
  );
  const priorityBriefings = briefings
    .filter(({ isDueDay }) => isDueDay)
    .slice(0, PRIORITY_BRIEFING_COUNT);
  const horizonTime = getBriefingTime(getLastDate(getRollingYearEndMonth(toIsoDate(now))), 1);
  const { nextRequests, laterRequests } = buildReminderRequests(reminders, now, {
    maxCount: capacity - priorityBriefings.length,
    endTime: horizonTime,
  });
  const requestsByPriority: NotificationRequest[] = [
    ...priorityBriefings,
    ...nextRequests,
    ...sortByFireTime([...difference(briefings, priorityBriefings), ...laterRequests]),
  ];

  // One request is reserved for the expiry notice.
  const plan = requestsByPriority.slice(0, capacity - 1);
  const [firstOmittedRequest] = sortByFireTime(requestsByPriority.slice(plan.length));
  const lastBriefing = briefings.at(-1);
  // Past the horizon, tasks are not generated yet and repeats are not calculated.
  const hasRecurringAlerts =
    lastBriefing !== undefined ||
    reminders.some((reminder) => isReminderActive(reminder) && reminder.repeat !== 'NONE');
  const [expiryTime] = compact([
    firstOmittedRequest && getAdvanceNoticeTime(firstOmittedRequest.fireAt, now),
    lastBriefing && dayjs(lastBriefing.fireAt).add(1, 'day').toISOString(),
    hasRecurringAlerts && horizonTime,
  ]).sort();
  if (expiryTime) plan.push(buildExpiryNotice(expiryTime));
  return sortByFireTime(plan);
}
