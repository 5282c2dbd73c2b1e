import type {Clock} from '@interfaces/services';

/** The day after the last sample close, in every time zone from UTC-10 to UTC+13. */
export const SAMPLE_NOW = '2027-01-08T10:00:00Z';

export interface FakeClock extends Clock {
  /** Fixes the time. A date and time without an offset is local. */
  setNow(now: Date | string): void;
  advanceBy(durationMs: number): void;
}

/** Follows the system time until it is given one. */
export function createFakeClock(initialNow?: Date | string): FakeClock {
  let fixedNow = initialNow;

  function getNow(): Date {
    return new Date(fixedNow ?? Date.now());
  }

  return {
    getNow,
    setNow: now => {
      fixedNow = now;
    },
    advanceBy: durationMs => {
      fixedNow = new Date(getNow().getTime() + durationMs);
    },
  };
}
