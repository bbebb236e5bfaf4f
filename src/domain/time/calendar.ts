import memoize from 'lodash/memoize';
import { DAY_MS, MINUTE_MS } from './durations';
import { moment } from './zonedMoment';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

export function isIsoDate(text: string): boolean {
  return moment.utc(text, 'YYYY-MM-DD', true).isValid();
}

// Date arithmetic must stay within four-digit years, or dates no longer sort.
const MIN_SUPPORTED_DATE = '1970-01-01';
export const MAX_SUPPORTED_DATE = '2999-12-31';

/** True for an ISO date that a screen can show and count days from. */
export function isSupportedDate(text: string): boolean {
  return (
    isIsoDate(text) && text >= MIN_SUPPORTED_DATE && text <= MAX_SUPPORTED_DATE
  );
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the offset of `timeZone` at `instant`, positive east of Greenwich. */
export function getUtcOffsetMinutes(
  instant: Instant,
  timeZone: string,
): number {
  return 0 - getZone(timeZone).utcOffset(instant);
}

/** Returns the calendar date in `timeZone` at `instant`. */
export function getLocalDate(instant: Instant, timeZone: string): IsoDate {
  return getUtcDate(
    instant + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS,
  );
}

/** Returns the first instant of `date` in `timeZone`. */
export function getStartOfDate(date: IsoDate, timeZone: string): Instant {
  return moment.tz(date, 'YYYY-MM-DD', timeZone).valueOf();
}

function getUtcDate(instant: Instant): IsoDate {
  return formatEpochDay(Math.floor(instant / DAY_MS));
}

// Both are memoized because every row calls them on each clock tick.

const formatEpochDay = memoize((epochDay: number): IsoDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

const getZone = memoize((timeZone: string) => {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`timeZone "${timeZone}" is not an IANA time zone`);
  }
  return zone;
});
