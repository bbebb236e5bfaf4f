import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import type { Instant } from '../time/calendar';
import {
  getScheduledArrival,
  getScheduledDeparture,
  type TripInstance,
} from '../timetable/tripInstance';
import type { StopPrediction } from './model';
import { getPlausiblePrediction } from './punctuality';

export interface ExpectedTimes {
  arrival: Instant | null;
  departure: Instant | null;
}

/**
 * Returns the expected times at each stop of the pattern. Entries for a repeated
 * `stopId` match its stop times in order; when the counts differ, each entry
 * matches the nearest scheduled time.
 */
export function matchPredictions(
  instance: TripInstance,
  predictions: StopPrediction[],
): ExpectedTimes[] {
  const { stopIds } = instance.pattern;
  const matches = new Map<number, StopPrediction | undefined>();
  for (const [stopId, stopPredictions] of Object.entries(
    groupBy(predictions, 'stopId'),
  )) {
    const stopIndexes = stopIds.flatMap((id, index) =>
      id === stopId ? [index] : [],
    );
    stopIndexes.forEach((stopIndex, visitIndex) =>
      matches.set(
        stopIndex,
        stopIndexes.length === stopPredictions.length
          ? stopPredictions[visitIndex]
          : findNearestPrediction(
              instance,
              stopIndex,
              stopIndexes,
              stopPredictions,
            ),
      ),
    );
  }
  return stopIds.map((_, stopIndex) =>
    getExpectedTimes(instance, stopIndex, matches.get(stopIndex)),
  );
}

/** Returns the closest of the predictions that are nearer to `stopIndex` than to another visit. */
function findNearestPrediction(
  instance: TripInstance,
  stopIndex: number,
  visitIndexes: number[],
  predictions: StopPrediction[],
): StopPrediction | undefined {
  const getOffsetMs = (prediction: StopPrediction, index: number) =>
    Math.abs(
      (prediction.expectedArrival ?? prediction.expectedDeparture ?? Infinity) -
        getScheduledArrival(instance, index),
    );
  const candidates = predictions.filter(
    prediction =>
      minBy(visitIndexes, index => getOffsetMs(prediction, index)) ===
      stopIndex,
  );
  return minBy(candidates, prediction => getOffsetMs(prediction, stopIndex));
}

function getExpectedTimes(
  instance: TripInstance,
  stopIndex: number,
  prediction: StopPrediction | undefined,
): ExpectedTimes {
  const scheduledArrival = getScheduledArrival(instance, stopIndex);
  const scheduledDeparture = getScheduledDeparture(instance, stopIndex);
  const arrival = getPlausiblePrediction(
    scheduledArrival,
    prediction?.expectedArrival ?? null,
  );
  const departure = getPlausiblePrediction(
    scheduledDeparture,
    prediction?.expectedDeparture ?? null,
  );
  const dwellMs = scheduledDeparture - scheduledArrival;
  return {
    arrival: arrival ?? (departure === null ? null : departure - dwellMs),
    // A late coach can shorten its stop, so the earliest departure is the safe estimate.
    departure:
      departure ??
      (arrival === null ? null : Math.max(arrival, scheduledDeparture)),
  };
}
