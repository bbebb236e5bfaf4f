import type { Instant } from '../time/calendar';
import { classifyDelay, type Punctuality } from './punctuality';

/** The scheduled time of one arrival or departure, and its current prediction. */
export interface CallTime {
  scheduled: Instant;
  expected: Instant | null;
}

/** The time that a list shows: never an estimate. */
export function getDisplayedTime({ scheduled, expected }: CallTime): Instant {
  return expected ?? scheduled;
}

export function getCallPunctuality(
  { scheduled, expected }: CallTime,
  isCancelled: boolean,
): Punctuality {
  return isCancelled
    ? { kind: 'cancelled' }
    : classifyDelay(expected === null ? null : expected - scheduled);
}
