import dayjs from 'dayjs';

import { buildNotificationPlan } from './notification-plan';

function toInstant(localTime) {
  return dayjs(localTime).toISOString();
}

function listPlannedRequests(overrides) {
  const plan = buildNotificationPlan({
    now: toInstant('2027-01-08T10:00'),
    capacity: 200,
    settings: { briefingEnabled: true, leadTimeDays: null, isOverdueFollowUpEnabled: false },
    dueTaskGroups: [],
    reminders: [],
    ...overrides,
  });
  return plan.map(({ kind, fireAt }) => `${dayjs(fireAt).format('YYYY-MM-DD HH:mm')} ${kind}`);
}

describe('buildNotificationPlan', () => {
  it('puts the expiry notice before a briefing that is beyond the rolling year', () => {
    const firstParties = [{ id: 'party-1', name: 'Ajanta Hardware' }];
    const dueTaskGroups = [
      { dueDate: '2028-02-28', returnType: 'GSTR9', taskCount: 1, firstParties },
    ];

    expect(listPlannedRequests({ dueTaskGroups })).toEqual([
      '2028-01-01 09:00 SCHEDULE_EXPIRY',
      '2028-02-28 09:00 BRIEFING',
    ]);
  });

  it('ends a repeating reminder with the expiry notice after the rolling year', () => {
    const reminder = {
      id: 'reminder-1',
      title: 'Collect bills',
      partyId: null,
      partyName: null,
      taskId: null,
      task: null,
      fireAt: toInstant('2027-01-14T11:00'),
      repeat: 'MONTHLY',
      enabled: true,
      snoozedUntil: null,
    };

    expect(listPlannedRequests({ reminders: [reminder] }).slice(-2)).toEqual([
      '2027-12-14 11:00 REMINDER',
      '2028-01-01 09:00 SCHEDULE_EXPIRY',
    ]);
  });
});
