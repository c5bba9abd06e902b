import { addParty, createTestContext } from '../../test/factories';
import { getFireTimes, listPendingRequests } from '../../test/notification-factories';
import { runBackgroundMaintenance, runForceCheck, runMaintenance } from './maintenance';

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  addParty(context);
});

afterEach(() => setTimeZone('Asia/Kolkata'));

describe('runMaintenance', () => {
  it('moves the briefings to 09:00 in a changed time zone', async () => {
    await runMaintenance(context);
    setTimeZone('Asia/Dubai');

    await runMaintenance(context);

    const briefings = await listPendingRequests(context, 'BRIEFING');
    expect(briefings.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
      '2027-05-11T05:00:00.000Z',
      '2027-05-20T05:00:00.000Z',
    ]);
  });

  it('schedules the briefings of existing tasks when renewal fails', async () => {
    context.sqlite.failWrites();

    await expect(runMaintenance(context)).rejects.toThrow();

    expect(await listPendingRequests(context, 'BRIEFING')).toHaveLength(24);
  });
});

describe('runForceCheck', () => {
  it('returns the count of tasks due today, without overdue ones', async () => {
    context.clock.setNow('2027-05-20T15:00');

    expect(await runForceCheck(context)).toBe(1);
  });
});

describe('runBackgroundMaintenance', () => {
  it('schedules the briefings of renewed tasks', async () => {
    context.clock.setNow('2027-06-01T03:00');

    await runBackgroundMaintenance(context);

    expect(getFireTimes(await listPendingRequests(context, 'BRIEFING')).at(-1)).toBe(
      '2028-05-20T09:00',
    );
  });
});
