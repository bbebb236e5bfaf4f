import { getDistanceMeters } from '../geo/coordinates';
import { getItem } from '../getItem';
import type { StopRecord } from './model';

const MINUTES_PER_DAY = 24 * 60;
/** A time that decreases by more than this has wrapped at midnight. */
const WRAP_THRESHOLD_MINUTES = 12 * 60;

export interface StopTime {
  stop: StopRecord;
  sequence: number;
  /** Minutes from the service day's origin. Both are NaN when the feed gives neither. */
  arrival: number;
  departure: number;
}

/**
 * Continues times that wrap at midnight past 24:00, and interpolates absent
 * ones. Omits the stop times that precede the first time or follow the last.
 */
export function repairStopTimes(stopTimes: StopTime[]): StopTime[] {
  const repaired: StopTime[] = [];
  let untimed: StopTime[] = [];
  for (const stopTime of stopTimes) {
    if (Number.isNaN(stopTime.arrival)) {
      untimed.push(stopTime);
      continue;
    }
    const previous = repaired.at(-1);
    const arrival = unwrapMinutes(stopTime.arrival, previous?.departure ?? 0);
    const departure = unwrapMinutes(stopTime.departure, arrival);
    const next = { ...stopTime, arrival, departure };
    if (previous && untimed.length > 0) {
      repaired.push(...interpolateTimes(previous, untimed, next));
    }
    repaired.push(next);
    untimed = [];
  }
  return repaired;
}

function unwrapMinutes(minutes: number, previousMinutes: number): number {
  const excessMinutes = previousMinutes - minutes - WRAP_THRESHOLD_MINUTES;
  const dayCount = Math.max(0, Math.ceil(excessMinutes / MINUTES_PER_DAY));
  return minutes + dayCount * MINUTES_PER_DAY;
}

/** Divides the time from `previous` to `next` by the straight-line distances between the stops. */
function interpolateTimes(
  previous: StopTime,
  untimed: StopTime[],
  next: StopTime,
): StopTime[] {
  let lastStop = previous.stop;
  let totalMeters = 0;
  const cumulativeMeters = [...untimed, next].map(({ stop }) => {
    totalMeters += getDistanceMeters(lastStop, stop);
    lastStop = stop;
    return totalMeters;
  });
  const totalMinutes = next.arrival - previous.departure;
  return untimed.map((stopTime, index) => {
    const fraction =
      totalMeters > 0 ? getItem(cumulativeMeters, index) / totalMeters : 0;
    // Rounding down errs toward an early passenger.
    const minutes = previous.departure + Math.floor(fraction * totalMinutes);
    return { ...stopTime, arrival: minutes, departure: minutes };
  });
}
