import type { CallTime } from '../live/callTime';
import type { ExpectedTimes } from '../live/matchPredictions';
import type { Instant } from '../time/calendar';
import {
  getScheduledArrival,
  getScheduledDeparture,
  type TripInstance,
} from '../timetable/tripInstance';

export interface EstimatedCall extends CallTime {
  /** `expected`, else `scheduled` plus the nearest known delay. */
  estimated: Instant;
}

export interface StopTimes {
  arrival: EstimatedCall;
  departure: EstimatedCall;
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

  function createCall(scheduled: Instant, expected: Instant | null) {
    delayMs = expected === null ? delayMs : expected - scheduled;
    return { scheduled, expected, estimated: scheduled + delayMs };
  }

  return instance.pattern.stopIds.map((_, stopIndex) => ({
    arrival: createCall(
      getScheduledArrival(instance, stopIndex),
      predictions[stopIndex]?.arrival ?? null,
    ),
    departure: createCall(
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
