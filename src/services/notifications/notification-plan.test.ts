import dayjs from 'dayjs';
import { range } from 'es-toolkit';

import {
  addParty,
  buildPartyValues,
  COMPOSITION,
  createTestContext,
} from '../../../test/factories';
import {
  addReminder,
  deliverUntil,
  getFireTimes,
  listPendingRequests,
} from '../../../test/notification-factories';
import { createParties } from '../parties/save-party';
import { saveSettings } from '../settings';
import { getNotificationSchedule } from './notification-diagnostics';
import { getNotificationPlan } from './notification-plan';
import { reconcileNotifications } from './reconcile-notifications';

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
const REGULAR_BRIEFING_TIMES = MONTHS.flatMap((month) => [
  `2027-${month}-11T09:00`,
  `2027-${month}-20T09:00`,
]);

let context;

beforeEach(async () => {
  context = await createTestContext('2027-01-08T10:00');
});

describe('a year without reopening the app', () => {
  it('delivers 24 briefings at 09:00 for a Regular party', async () => {
    addParty(context);

    await reconcileNotifications(context);

    expect(getFireTimes(deliverUntil(context, '2028-01-08', 'BRIEFING'))).toEqual(
      REGULAR_BRIEFING_TIMES,
    );
  });

  it('delivers 4 briefings for a Composition party', async () => {
    addParty(context, COMPOSITION);

    await reconcileNotifications(context);

    expect(getFireTimes(deliverUntil(context, '2028-01-08', 'BRIEFING'))).toEqual([
      '2027-01-18T09:00',
      '2027-04-18T09:00',
      '2027-07-18T09:00',
      '2027-10-18T09:00',
    ]);
  });

  it.each(['ios', 'android'])('loses no briefing to a daily reminder on %s', async (platform) => {
    context.notificationSettings.platform = platform;
    addParty(context);
    addReminder(context, '2027-01-08T18:00', { repeat: 'DAILY' });

    await reconcileNotifications(context);

    expect(deliverUntil(context, '2028-01-08', 'BRIEFING')).toHaveLength(24);
  });

  it('delivers the expiry notice on the day after the last briefing', async () => {
    addParty(context);

    await reconcileNotifications(context);

    expect(getFireTimes(deliverUntil(context, '2028-01-08', 'SCHEDULE_EXPIRY'))).toEqual([
      '2027-12-21T09:00',
    ]);
  });

  it('delivers the expiry notice on time when a monthly reminder outlasts the briefings', async () => {
    addParty(context);
    addReminder(context, '2027-01-14T11:00', { repeat: 'MONTHLY' });

    await reconcileNotifications(context);

    expect(getFireTimes(deliverUntil(context, '2028-01-08', 'SCHEDULE_EXPIRY'))).toEqual([
      '2027-12-21T09:00',
    ]);
  });
});

describe('300 reminders, one a day from 1 February', () => {
  beforeEach(async () => {
    addParty(context);
    for (const index of range(300))
      addReminder(context, dayjs('2027-02-01T12:00').add(index, 'day'));
    await reconcileNotifications(context);
  });

  it.each([
    ['ios', 60],
    ['android', 200],
  ])('fills the capacity of %s with %i requests', async (platform, expectedCount) => {
    context.notificationSettings.platform = platform;

    await reconcileNotifications(context);

    expect(await context.notificationScheduler.listRequests()).toHaveLength(expectedCount);
  });

  it('keeps the nearest 24 briefings', async () => {
    expect(getFireTimes(await listPendingRequests(context, 'BRIEFING'))).toEqual(
      REGULAR_BRIEFING_TIMES,
    );
  });

  it('omits early warnings before due-day briefings', async () => {
    saveSettings(context, { leadTimeDays: 1 });

    await reconcileNotifications(context);

    expect(getFireTimes(await listPendingRequests(context, 'BRIEFING'))).toEqual(
      REGULAR_BRIEFING_TIMES,
    );
  });

  it('keeps the reminders through 7 March', async () => {
    expect(getFireTimes(await listPendingRequests(context, 'REMINDER')).at(-1)).toBe(
      '2027-03-07T12:00',
    );
  });

  it('schedules the expiry notice before the omitted reminder of 8 March', async () => {
    expect(getFireTimes(await listPendingRequests(context, 'SCHEDULE_EXPIRY'))).toEqual([
      '2027-03-07T12:00',
    ]);
  });

  it('reports the schedule as ending before the first omitted reminder', async () => {
    expect((await getNotificationSchedule(context)).endDate).toBe('2027-03-07');
  });
});

describe('getNotificationPlan', () => {
  it('is empty without data', () => {
    expect(getNotificationPlan(context)).toEqual([]);
  });

  it('prefers a distant reminder to the repeats of a daily one', () => {
    addReminder(context, '2027-01-08T18:00', { repeat: 'DAILY' });
    addReminder(context, '2027-11-01T10:00', { title: 'Renew DSC' });

    expect(getNotificationPlan(context).at(-1).title).toBe('Renew DSC');
  });

  it('follows up on a task that is already overdue', () => {
    addParty(context);
    saveSettings(context, { isOverdueFollowUpEnabled: true });
    context.clock.setNow('2027-01-18T08:00');

    expect(getNotificationPlan(context)[0].body).toBe(
      '1 return overdue by 7 days: GSTR-1 – Ajanta Hardware',
    );
  });

  it.each([
    [1, '6 returns due today: GSTR-1 – a, GSTR-1 – B, GSTR-1 – c, GSTR-1 – D, GSTR-1 – E, +1 more'],
    [
      200,
      '205 returns due today: GSTR-1 – a, GSTR-1 – B, GSTR-1 – c, GSTR-1 – D, GSTR-1 – E, +200 more',
    ],
  ])('names the first five parties alphabetically before %i others', (otherCount, expected) => {
    const names = [...range(otherCount).map((index) => `Z${index}`), 'E', 'D', 'c', 'B', 'a'];
    createParties(
      context,
      names.map((name) => buildPartyValues({ name })),
    );

    expect(getNotificationPlan(context)[0].body).toBe(expected);
  });
});
