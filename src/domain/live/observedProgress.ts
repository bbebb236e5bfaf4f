import findLastIndex from 'lodash/findLastIndex';
import { createTripPath } from '../service/tripPath';
import { findPositionOnPath } from '../service/tripPosition';
import type { Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { getStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/model';
import {
  getScheduledArrival,
  type TripInstance,
} from '../timetable/tripInstance';
import { isVehicleStale } from './liveResponse';
import { matchPredictions } from './matchPredictions';
import type { LiveTrip } from './model';

interface ObservedProgress {
  /** The delay at the next predicted stop. */
  delayMs: number;
  reachedStopCount: number;
}

/**
 * Returns null without a prediction. A stop is reached 60 s after its expected
 * arrival, unless a current vehicle is still short of it: predictions can lag.
 */
export function getObservedProgress(
  timetable: Timetable,
  instance: TripInstance,
  liveTrip: LiveTrip,
  observedAt: Instant,
): ObservedProgress | null {
  const progress = getPredictedProgress(instance, liveTrip);
  const { vehicle } = liveTrip;
  if (!progress || !vehicle || isVehicleStale(vehicle, observedAt)) {
    return progress;
  }
  const { delayMs, reachedStopCount } = progress;
  const stops = instance.pattern.stopIds.map(id => getStop(timetable, id));
  // Straight legs are exact at the stops, and spare Arrivals from loading 12 shapes.
  const path = createTripPath(stops, []);
  const position =
    findPositionOnPath(path, vehicle, reachedStopCount - 0.5) ?? Infinity;
  return {
    delayMs,
    reachedStopCount: Math.min(reachedStopCount, Math.floor(position) + 1),
  };
}

function getPredictedProgress(
  instance: TripInstance,
  liveTrip: LiveTrip,
): ObservedProgress | null {
  const reachedBefore = liveTrip.fetchedAt - MINUTE_MS;
  const arrivals = matchPredictions(instance, liveTrip.expected).map(
    ({ arrival }) => arrival,
  );
  const nextIndex = arrivals.findIndex(
    arrival => arrival !== null && arrival > reachedBefore,
  );
  const referenceIndex =
    nextIndex === -1
      ? findLastIndex(arrivals, arrival => arrival !== null)
      : nextIndex;
  const referenceArrival = arrivals[referenceIndex] ?? null;
  if (referenceArrival === null) {
    return null;
  }
  const delayMs =
    referenceArrival - getScheduledArrival(instance, referenceIndex);
  // Feeds omit passed stops, so an earlier stop without a prediction takes this delay.
  const lastReachedIndex = findLastIndex(
    arrivals,
    (arrival, stopIndex) =>
      (arrival ?? getScheduledArrival(instance, stopIndex) + delayMs) <=
      reachedBefore,
    referenceIndex,
  );
  return { delayMs, reachedStopCount: lastReachedIndex + 1 };
}
