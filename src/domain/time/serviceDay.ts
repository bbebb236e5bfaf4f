import memoize from 'lodash/memoize';
import {
  addDays,
  getIsoWeekday,
  getLocalDate,
  type Instant,
  type IsoDate,
} from './calendar';
import { HOUR_MS, MINUTE_MS } from './durations';
import { moment } from './zonedMoment';

export interface ServiceDay {
  date: IsoDate;
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  /** Local noon minus 12 hours, from which scheduled times count, as in GTFS. */
  origin: Instant;
}

export interface TimeRange {
  from: Instant;
  to: Instant;
}

/** Memoized because moment takes about 0.1 ms per call on Hermes. */
export const getServiceDay = memoize(
  (date: IsoDate, timeZone: string): ServiceDay => ({
    date,
    weekday: getIsoWeekday(date),
    origin: moment.tz(`${date}T12:00`, timeZone).valueOf() - 12 * HOUR_MS,
  }),
  (date, timeZone) => `${date} ${timeZone}`,
);

export function getScheduledInstant(day: ServiceDay, minutes: number): Instant {
  return day.origin + minutes * MINUTE_MS;
}

/** Lists, in date order, the service days that can have a stop time in `range`. */
export function listServiceDays(
  range: TimeRange,
  maxScheduledMinutes: number,
  timeZone: string,
): ServiceDay[] {
  // A clock change puts a day's origin up to one hour from its midnight.
  const earliestOrigin = range.from - maxScheduledMinutes * MINUTE_MS;
  const lastDate = getLocalDate(range.to + HOUR_MS, timeZone);
  const days: ServiceDay[] = [];
  for (
    let date = getLocalDate(earliestOrigin - HOUR_MS, timeZone);
    date <= lastDate;
    date = addDays(date, 1)
  ) {
    days.push(getServiceDay(date, timeZone));
  }
  return days;
}
