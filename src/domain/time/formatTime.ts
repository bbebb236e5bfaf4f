import {
  countDaysBetween,
  getLocalDate,
  getUtcOffsetMinutes,
  type Instant,
  type IsoDate,
} from './calendar';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import { moment } from './zonedMoment';

/** Returns "09:05". Avoids moment's formatter, since lists call it per cell. */
export function formatClockTime(instant: Instant, timeZone: string): string {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS;
  const wallClock = new Date(instant + offsetMs);
  return `${padDigits(wallClock.getUTCHours())}:${padDigits(wallClock.getUTCMinutes())}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "Fri 15 Jan". */
export function formatShortDate(date: IsoDate): string {
  return moment.utc(date).format('ddd D MMM');
}

/** Returns "Friday 15 January". */
export function formatLongDate(date: IsoDate): string {
  return moment.utc(date).format('dddd D MMMM');
}

/** Returns "Friday". */
export function formatWeekday(date: IsoDate): string {
  return moment.utc(date).format('dddd');
}

/** Returns "Yesterday", "Tomorrow", a weekday or a date; null on the day of `now`. */
export function formatRelativeDay(
  instant: Instant,
  now: Instant,
  timeZone: string,
): string | null {
  const date = getLocalDate(instant, timeZone);
  const dayCount = countDaysBetween(getLocalDate(now, timeZone), date);
  if (dayCount === 0) {
    return null;
  }
  if (Math.abs(dayCount) === 1) {
    return dayCount === 1 ? 'Tomorrow' : 'Yesterday';
  }
  return dayCount > 1 && dayCount < 7
    ? formatWeekday(date)
    : formatShortDate(date);
}

/** Returns "44 min", "2 h" or "1 h 12 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the whole minutes until `instant`, rounded down so that it never overstates. */
export function getMinutesUntil(instant: Instant, now: Instant): number {
  return Math.max(0, Math.floor((instant - now) / MINUTE_MS));
}

/** Returns "7 min" or "Due"; null when `instant` is more than 60 minutes away. */
export function formatCountdown(instant: Instant, now: Instant): string | null {
  if (instant - now > HOUR_MS) {
    return null;
  }
  const minutes = getMinutesUntil(instant, now);
  return minutes === 0 ? 'Due' : `${minutes} min`;
}

/** Returns "12 s ago" or "25 min ago". */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = Math.max(0, now - instant);
  return ageMs < MINUTE_MS
    ? `${Math.floor(ageMs / SECOND_MS)} s ago`
    : `${formatDuration(Math.floor(ageMs / MINUTE_MS))} ago`;
}

/** Returns "London time" for "Europe/London". */
export function formatTimeZoneName(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return `${city.replaceAll('_', ' ')} time`;
}
