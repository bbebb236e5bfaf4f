import { FeedError } from './feedError';
import type { TripRecord } from './model';
import { parseId, parseNumber, parseScheduledMinutes } from './parseFields';

const MAX_TRIP_HOURS = 240;

interface StopTime {
  stopId: string;
  sequence: number;
  arrival: number;
  departure: number;
}

export interface ConvertedStopTimes {
  stopIds: string[];
  sequences: number[];
  arrivalMinutes: number[];
  departureMinutes: number[];
}

/**
 * Returns the trip's valid stop times in `sequence` order; null when fewer than
 * two remain or the times decrease. Throws a `FeedError` above the time limit.
 */
export function convertStopTimes(
  trip: TripRecord,
  knownStopIds: ReadonlySet<string>,
): ConvertedStopTimes | null {
  const stopTimes = trip.stopTimes
    .map(value => parseStopTime(value, knownStopIds))
    .filter(stopTime => stopTime !== null)
    .sort((first, second) => first.sequence - second.sequence)
    .filter((item, index, all) => item.sequence !== all[index - 1]?.sequence);
  if (stopTimes.some(({ departure }) => departure > MAX_TRIP_HOURS * 60)) {
    throw new FeedError(
      'limitExceeded',
      `trip "${trip.id}" exceeds the limit of ${MAX_TRIP_HOURS} hours`,
      { limit: `${MAX_TRIP_HOURS} hours per trip` },
    );
  }
  const isChronological = stopTimes.every(
    ({ arrival, departure }, index) =>
      arrival <= departure && arrival >= (stopTimes[index - 1]?.departure ?? 0),
  );
  if (stopTimes.length < 2 || !isChronological) {
    return null;
  }
  return {
    stopIds: stopTimes.map(({ stopId }) => stopId),
    sequences: stopTimes.map(({ sequence }) => sequence),
    arrivalMinutes: stopTimes.map(({ arrival }) => arrival),
    departureMinutes: stopTimes.map(({ departure }) => departure),
  };
}

function parseStopTime(
  value: unknown,
  knownStopIds: ReadonlySet<string>,
): StopTime | null {
  const fields = (value ?? {}) as Record<string, unknown>;
  const stopId = parseId(fields.stopId);
  const sequence = parseNumber(fields.sequence);
  const arrivalTime = fields.scheduledArrival || fields.scheduledDeparture;
  const departureTime = fields.scheduledDeparture || arrivalTime;
  const arrival = parseScheduledMinutes(arrivalTime);
  const departure =
    departureTime === arrivalTime
      ? arrival
      : parseScheduledMinutes(departureTime);
  return stopId !== undefined &&
    knownStopIds.has(stopId) &&
    Number.isInteger(sequence) &&
    !Number.isNaN(arrival + departure)
    ? { stopId, sequence, arrival, departure }
    : null;
}
