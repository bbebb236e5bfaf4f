import { getDisplayedTime, type CallTime } from '../live/callTime';
import {
  getDelayExtremesMs,
  type LastKnownDelay,
  type LastKnownTrips,
} from '../live/lastKnown';
import { MAX_LIVE_AGE_MS } from '../live/liveResponse';
import type { Instant } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { TimeRange } from '../time/serviceDay';
import {
  getTripInstanceId,
  getTripInstanceKey,
  type TripInstance,
} from '../timetable/tripInstance';

export const BOARD_WINDOW_MS = 3 * HOUR_MS;
export const GRACE_PERIOD_MS = MINUTE_MS;

/** The schedule and the live data for one departure or arrival. A cancelled trip has no `expected`. */
export interface CallTiming extends CallTime {
  isCancelled: boolean;
  /** Null when `expected` is set or the trip is cancelled. */
  lastKnownDelay: LastKnownDelay | null;
}

export function createCallTiming(timing: CallTiming): CallTiming {
  const { scheduled, expected, isCancelled, lastKnownDelay } = timing;
  return {
    scheduled,
    isCancelled,
    expected: isCancelled ? null : expected,
    lastKnownDelay: isCancelled || expected !== null ? null : lastKnownDelay,
  };
}

export function findLastKnownTrip(
  trips: LastKnownTrips,
  instance: TripInstance,
) {
  return trips[getTripInstanceKey(getTripInstanceId(instance))];
}

/** Returns the scheduled times that a known delay or the grace period can move into `range`. */
export function widenRangeByDelays(
  range: TimeRange,
  lastKnownTrips: LastKnownTrips,
  otherDelaysMs: number[] = [],
): TimeRange {
  const delaysMs = getDelayExtremesMs(lastKnownTrips).concat(otherDelaysMs);
  return {
    from: range.from - GRACE_PERIOD_MS - Math.max(0, ...delaysMs),
    to: range.to - Math.min(0, ...delaysMs),
  };
}

export function hasEnteredWindow(timing: CallTiming, now: Instant): boolean {
  const earlierTime = Math.min(timing.scheduled, getDisplayedTime(timing));
  return earlierTime <= now + BOARD_WINDOW_MS;
}

/** True when a prediction exists that was at most 5 minutes old at its expected time. */
export function isTimeConfirmed(timing: CallTiming): boolean {
  const { scheduled, expected, lastKnownDelay } = timing;
  return (
    expected !== null ||
    (lastKnownDelay !== null &&
      scheduled + lastKnownDelay.delayMs - lastKnownDelay.observedAt <=
        MAX_LIVE_AGE_MS)
  );
}

/** True from 60 s after the expected time, else the scheduled time plus the last known delay. */
export function hasTimePassed(timing: CallTiming, now: Instant): boolean {
  const delayMs = timing.lastKnownDelay?.delayMs ?? 0;
  // An early coach can wait for its scheduled time, so an unconfirmed negative delay is ignored.
  const appliedDelayMs = delayMs > 0 || isTimeConfirmed(timing) ? delayMs : 0;
  return now >= getDisplayedTime(timing) + appliedDelayMs + GRACE_PERIOD_MS;
}
