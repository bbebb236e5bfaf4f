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
  const predictionsByStopId = groupBy(predictions, 'stopId');
  const indexesByStopId = groupBy([...stopIds.keys()], index => stopIds[index]);
  return stopIds.map((stopId, stopIndex) => {
    const visitIndexes = getGroup(indexesByStopId, stopId);
    const candidates = getGroup(predictionsByStopId, stopId);
    const prediction =
      candidates.length === visitIndexes.length
        ? candidates[visitIndexes.indexOf(stopIndex)]
        : findNearestPrediction(instance, stopIndex, visitIndexes, candidates);
    return getExpectedTimes(instance, stopIndex, prediction);
  });
}

function getGroup<Item>(groups: Record<string, Item[]>, key: string): Item[] {
  const group = groups[key];
  // A feed id such as "constructor" would otherwise read an inherited property.
  return Array.isArray(group) ? group : [];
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
