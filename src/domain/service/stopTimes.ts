import type { ExpectedTimes } from '../live/matchPredictions';
import { classifyDelay, type Punctuality } from '../live/punctuality';
import type { Instant } from '../time/calendar';
import {
  getScheduledArrival,
  getScheduledDeparture,
  type TripInstance,
} from '../timetable/tripInstance';

/** The times of one arrival or one departure. */
export interface CallTimes {
  scheduled: Instant;
  expected: Instant | null;
  /** `expected`, else `scheduled` plus the nearest known delay. */
  estimated: Instant;
}

export interface StopTimes {
  arrival: CallTimes;
  departure: CallTimes;
}

/**
 * Returns the times at each stop. A call without a prediction is estimated from the
 * previous prediction, else the first one, else `fallbackDelayMs`.
 */
export function listStopTimes(
  instance: TripInstance,
  predictions: ExpectedTimes[],
  fallbackDelayMs: number,
): StopTimes[] {
  let delayMs = findFirstDelayMs(instance, predictions) ?? fallbackDelayMs;

  function getCallTimes(scheduled: Instant, expected: Instant | null) {
    delayMs = expected === null ? delayMs : expected - scheduled;
    return { scheduled, expected, estimated: scheduled + delayMs };
  }

  return instance.pattern.stopIds.map((_, stopIndex) => ({
    arrival: getCallTimes(
      getScheduledArrival(instance, stopIndex),
      predictions[stopIndex]?.arrival ?? null,
    ),
    departure: getCallTimes(
      getScheduledDeparture(instance, stopIndex),
      predictions[stopIndex]?.departure ?? null,
    ),
  }));
}

function findFirstDelayMs(
  instance: TripInstance,
  predictions: ExpectedTimes[],
): number | null {
  const stopIndex = predictions.findIndex(({ arrival }) => arrival !== null);
  const arrival = predictions[stopIndex]?.arrival ?? null;
  return arrival === null
    ? null
    : arrival - getScheduledArrival(instance, stopIndex);
}

/** The time that a list shows: never an estimate. */
export function getDisplayedTime({ scheduled, expected }: CallTimes): Instant {
  return expected ?? scheduled;
}

export function getCallPunctuality(
  { scheduled, expected }: CallTimes,
  isCancelled: boolean,
): Punctuality {
  return isCancelled
    ? { kind: 'cancelled' }
    : classifyDelay(expected === null ? null : expected - scheduled);
}
