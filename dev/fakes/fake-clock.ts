import dayjs from 'dayjs';

import type { Clock } from '../../src/ports/clock';

export type FakeClock = Clock & {
  /** A value without a UTC offset, such as `2027-01-08T08:00`, is local time. */
  setNow: (now: string) => void;
};

/** The time changes only through `setNow`. */
export function createFakeClock(initialNow: string): FakeClock {
  let currentTime = dayjs(initialNow);
  return {
    getNow: () => currentTime.toDate(),
    setNow(now) {
      currentTime = dayjs(now);
    },
  };
}
