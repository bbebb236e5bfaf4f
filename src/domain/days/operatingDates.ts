import { getItem } from '../getItem';
import {
  addDays,
  getIsoWeekday,
  getLocalDate,
  getStartOfDate,
  type Instant,
  type IsoDate,
} from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  getScheduledInstant,
  getServiceDay,
  type TimeRange,
} from '../time/serviceDay';
import type { Trip } from '../timetable/model';

/** Returns the first and the last instant of `date` in `timeZone`. */
export function getDateRange(date: IsoDate, timeZone: string): TimeRange {
  return {
    from: getStartOfDate(date, timeZone),
    to: getStartOfDate(addDays(date, 1), timeZone) - 1,
  };
}

/** Returns the first service date of `trip` on or after `fromDate`. */
export function findNextServiceDate(
  trip: Trip,
  fromDate: IsoDate,
): IsoDate | undefined {
  if (fromDate > trip.validTo || trip.daysOfWeek.length === 0) {
    return undefined;
  }
  const startDate = fromDate > trip.validFrom ? fromDate : trip.validFrom;
  const startWeekday = getIsoWeekday(startDate);
  const dayCount = Math.min(
    ...trip.daysOfWeek.map(weekday => (weekday - startWeekday + 7) % 7),
  );
  const date = addDays(startDate, dayCount);
  return date <= trip.validTo ? date : undefined;
}

/** Returns when `trip` first leaves its stop at `stopIndex`, at or after `from`. */
export function findNextTripDeparture(
  trip: Trip,
  stopIndex: number,
  from: Instant,
  timeZone: string,
): Instant | undefined {
  const minutes = getItem(trip.departureMinutes, stopIndex);
  // A clock change puts a day's origin up to one hour from its midnight.
  const earliestOrigin = from - minutes * MINUTE_MS - HOUR_MS;
  let date = findNextServiceDate(trip, getLocalDate(earliestOrigin, timeZone));
  while (date) {
    const departure = getScheduledInstant(
      getServiceDay(date, timeZone),
      minutes,
    );
    if (departure >= from) {
      return departure;
    }
    date = findNextServiceDate(trip, addDays(date, 1));
  }
  return undefined;
}
