import { noop, range } from 'es-toolkit';

import { addParty, buildPartyValues, createTestContext, findTask } from '../../../test/factories';
import {
  addReminder,
  deliverUntil,
  getBodies,
  getFireTimes,
  listPendingRequests,
} from '../../../test/notification-factories';
import { deleteParty } from '../parties/delete-party';
import { saveParty } from '../parties/save-party';
import { deleteReminder } from '../reminders';
import { completeTasks } from '../tasks/edit-tasks';
import { scheduleTestNotification } from './notification-diagnostics';
import {
  clearNotifications,
  NotificationSchedulingError,
  reconcileNotifications,
} from './reconcile-notifications';

const FORCED = { isRescheduleForced: true };

let context;
let party;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  party = addParty(context, { name: 'A' });
});

function completeAprilGstr1(taskParty) {
  completeTasks(context, [findTask(context, taskParty, 'GSTR1 2027-04').id]);
}

describe('reconcileNotifications', () => {
  it('schedules only the request that a write changed', async () => {
    addParty(context, { name: 'B' });
    await reconcileNotifications(context);
    const scheduleRequest = jest.spyOn(context.notificationScheduler, 'scheduleRequest');
    completeAprilGstr1(party);

    await reconcileNotifications(context);

    expect(getBodies(scheduleRequest.mock.calls.flat())).toEqual([
      '1 return due today: GSTR-1 – B',
    ]);
  });

  it('leaves one correct briefing a day after 50 overlapping completions', async () => {
    const otherParties = range(50).map((index) => addParty(context, { name: `B${index}` }));

    await Promise.all(
      otherParties.map((otherParty) => {
        completeAprilGstr1(otherParty);
        return reconcileNotifications(context);
      }),
    );

    expect(getBodies(deliverUntil(context, '2027-05-31', 'BRIEFING'))).toEqual([
      '1 return due today: GSTR-1 – A',
      '51 returns due today: GSTR-3B – A, GSTR-3B – B0, GSTR-3B – B1, GSTR-3B – B10, GSTR-3B – B11, +46 more',
    ]);
  });

  it('applies a write that commits during an earlier reconciliation', async () => {
    const { scheduleRequest } = context.notificationScheduler;
    let secondReconciliation;
    jest
      .spyOn(context.notificationScheduler, 'scheduleRequest')
      .mockImplementationOnce((request) => {
        saveParty(context, { partyId: party.id, values: buildPartyValues({ active: false }) });
        secondReconciliation = reconcileNotifications(context);
        return scheduleRequest(request);
      });

    await reconcileNotifications(context);
    await secondReconciliation;

    expect(await context.notificationScheduler.listRequests()).toEqual([]);
  });

  it('omits an inactive party from a briefing', async () => {
    addParty(context, { name: 'B' });
    saveParty(context, { partyId: party.id, values: buildPartyValues({ active: false }) });

    await reconcileNotifications(context);

    expect(getBodies(deliverUntil(context, '2027-05-12', 'BRIEFING'))).toEqual([
      '1 return due today: GSTR-1 – B',
    ]);
  });

  it('schedules nothing without the permission', async () => {
    context.notificationSettings.permission = 'DENIED';

    await reconcileNotifications(context);

    expect(await context.notificationScheduler.listRequests()).toEqual([]);
  });

  it('keeps the test notification', async () => {
    await scheduleTestNotification(context);

    await reconcileNotifications(context, FORCED);

    expect(deliverUntil(context, '2027-05-05T10:01', 'TEST')).toHaveLength(1);
  });

  it('does not send a delivered briefing again at 09:05', async () => {
    await reconcileNotifications(context);
    context.clock.setNow('2027-05-11T09:05');

    await reconcileNotifications(context, FORCED);

    expect(getFireTimes(deliverUntil(context, '2027-05-12', 'BRIEFING'))).toEqual([
      '2027-05-11T09:00',
    ]);
  });

  it('skips a request whose time passes during reconciliation', async () => {
    addReminder(context, '2027-05-05T10:01');
    addReminder(context, '2027-05-05T10:01');
    jest
      .spyOn(context.notificationScheduler, 'scheduleRequest')
      .mockImplementationOnce(async () => context.clock.setNow('2027-05-05T10:01'));

    await reconcileNotifications(context);

    expect(await listPendingRequests(context, 'BRIEFING')).toHaveLength(24);
  });

  it('schedules the remaining requests after one is rejected', async () => {
    jest.spyOn(context.notificationScheduler, 'scheduleRequest').mockRejectedValueOnce(new Error());

    await reconcileNotifications(context).catch(noop);

    expect(await listPendingRequests(context, 'BRIEFING')).toHaveLength(23);
  });

  it('schedules a new request after a cancellation is rejected', async () => {
    await reconcileNotifications(context);
    completeAprilGstr1(party);
    addReminder(context, '2027-05-06T10:00');
    jest.spyOn(context.notificationScheduler, 'cancelRequest').mockRejectedValueOnce(new Error());

    await reconcileNotifications(context).catch(noop);

    expect(await listPendingRequests(context, 'REMINDER')).toHaveLength(1);
  });

  it('rejects with NotificationSchedulingError when the scheduler fails', async () => {
    context.notificationScheduler.isFailing = true;

    await expect(reconcileNotifications(context)).rejects.toThrow(NotificationSchedulingError);
  });
});

describe('reconcileNotifications at 09:05 while Android delays the 09:00 alarms', () => {
  let otherParty;
  let reminder;

  beforeEach(async () => {
    context.notificationSettings.platform = 'android';
    context.notificationSettings.isExactAlarmAllowed = false;
    otherParty = addParty(context, { name: 'B' });
    reminder = addReminder(context, '2027-05-11T09:00');
    await reconcileNotifications(context);
    context.clock.setNow('2027-05-11T09:05');
  });

  it.each(['BRIEFING', 'REMINDER'])('keeps the delayed %s request', async (kind) => {
    await reconcileNotifications(context, FORCED);

    expect(deliverUntil(context, '2027-05-11T10:00', kind)).toHaveLength(1);
  });

  it('keeps the briefing while one of its tasks is pending', async () => {
    completeAprilGstr1(party);

    await reconcileNotifications(context);

    expect(deliverUntil(context, '2027-05-11T10:00', 'BRIEFING')).toHaveLength(1);
  });

  it('cancels the briefing when all of its tasks are done', async () => {
    completeAprilGstr1(party);
    completeAprilGstr1(otherParty);

    await reconcileNotifications(context);

    expect(deliverUntil(context, '2027-05-11T10:00', 'BRIEFING')).toEqual([]);
  });

  it('cancels a briefing that names a deleted party', async () => {
    await deleteParty(context, party.id);

    await reconcileNotifications(context);

    expect(deliverUntil(context, '2027-05-11T10:00', 'BRIEFING')).toEqual([]);
  });

  it('cancels a deleted reminder', async () => {
    deleteReminder(context, reminder.id);

    await reconcileNotifications(context);

    expect(deliverUntil(context, '2027-05-11T10:00', 'REMINDER')).toEqual([]);
  });

  it('cancels a briefing that is still undelivered at midnight', async () => {
    context.notificationScheduler.removeAlarms();
    context.clock.setNow('2027-05-12T00:00');

    await reconcileNotifications(context);

    expect(getFireTimes(await listPendingRequests(context, 'BRIEFING'))[0]).toBe(
      '2027-05-20T09:00',
    );
  });
});

describe('clearNotifications', () => {
  it('also cancels the requests of a running reconciliation', async () => {
    await Promise.all([reconcileNotifications(context), clearNotifications(context)]);

    expect(await context.notificationScheduler.listRequests()).toEqual([]);
  });
});
