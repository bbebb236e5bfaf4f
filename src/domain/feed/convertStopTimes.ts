import { FeedError } from './feedError';
import type { StopsById, TripRecord } from './model';
import { parseId, parseNumber, parseScheduledMinutes } from './parseFields';
import { repairStopTimes, type StopTime } from './repairStopTimes';

const MAX_TRIP_HOURS = 240;

interface ConvertedStopTimes {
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
  stopsById: StopsById,
): ConvertedStopTimes | null {
  const parsed = trip.stopTimes
    .map(value => parseStopTime(value, stopsById))
    .filter(stopTime => stopTime !== null)
    .sort((first, second) => first.sequence - second.sequence)
    .filter((item, index, all) => item.sequence !== all[index - 1]?.sequence);
  const isClean = isChronological(parsed);
  const stopTimes = isClean ? parsed : repairStopTimes(parsed);
  if (stopTimes.some(({ departure }) => departure > MAX_TRIP_HOURS * 60)) {
    throw new FeedError(
      'limitExceeded',
      `trip "${trip.id}" exceeds the limit of ${MAX_TRIP_HOURS} hours`,
      { limit: `${MAX_TRIP_HOURS} hours per trip` },
    );
  }
  if (stopTimes.length < 2 || !(isClean || isChronological(stopTimes))) {
    return null;
  }
  return {
    stopIds: stopTimes.map(({ stop }) => stop.id),
    sequences: stopTimes.map(({ sequence }) => sequence),
    arrivalMinutes: stopTimes.map(({ arrival }) => arrival),
    departureMinutes: stopTimes.map(({ departure }) => departure),
  };
}

/** False also when a time is NaN. */
function isChronological(stopTimes: StopTime[]): boolean {
  return stopTimes.every(
    ({ arrival, departure }, index) =>
      arrival <= departure && arrival >= (stopTimes[index - 1]?.departure ?? 0),
  );
}

function parseStopTime(value: unknown, stopsById: StopsById): StopTime | null {
  const fields = (value ?? {}) as Record<string, unknown>;
  const stop = stopsById.get(parseId(fields.stopId) ?? '');
  const sequence = parseNumber(fields.sequence);
  const arrivalTime = fields.scheduledArrival || fields.scheduledDeparture;
  const departureTime = fields.scheduledDeparture || arrivalTime;
  const arrival = parseScheduledMinutes(arrivalTime);
  const departure =
    departureTime === arrivalTime
      ? arrival
      : parseScheduledMinutes(departureTime);
  const hasMalformedTime = arrivalTime && Number.isNaN(arrival + departure);
  return stop && Number.isInteger(sequence) && !hasMalformedTime
    ? { stop, sequence, arrival, departure }
    : null;
}
