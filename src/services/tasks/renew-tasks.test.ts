import { addParty, createTestContext, listFormattedTasks } from '../../../test/factories';
import { isRenewalDue, renewTasks } from './renew-tasks';

describe('isRenewalDue', () => {
  it.each([
    ['false late on the last day of the month', '2027-05-31T23:59+05:30', false],
    ['true at 02:00 IST on the 1st', '2027-06-01T02:00+05:30', true],
    ['true after the clock is set back to an earlier month', '2027-04-10T10:00+05:30', true],
  ])('returns %s', async (_description, now, isDue) => {
    const context = await createTestContext('2027-05-05T10:00');
    renewTasks(context);

    context.clock.setNow(now);

    expect(isRenewalDue(context)).toBe(isDue);
  });
});

describe('renewTasks', () => {
  it('fills the months that were skipped', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context);
    renewTasks(context);
    context.clock.setNow('2028-08-01T10:00');

    renewTasks(context);

    // Two returns a month, due from May 2027 through July 2029.
    expect(listFormattedTasks(context, party)).toHaveLength(54);
  });

  it('extends the rolling year after a renewal under a clock that was set ahead', async () => {
    const context = await createTestContext('2030-01-05T10:00');
    renewTasks(context);
    context.clock.setNow('2027-05-05T10:00');
    const party = addParty(context);
    context.clock.setNow('2027-06-01T10:00');

    renewTasks(context);

    expect(listFormattedTasks(context, party).at(-1)).toBe('2028-05-20 GSTR3B 2028-04');
  });

  it('removes no task after the clock is set back', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context);
    context.clock.setNow('2026-05-05T10:00');

    renewTasks(context);

    expect(listFormattedTasks(context, party)).toHaveLength(24);
  });
});
