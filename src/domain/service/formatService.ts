import type { TripStatus } from '../live/model';
import { formatCount } from '../text/formatCount';
import { joinMetadata } from '../text/joinText';
import { getLocalDate, type Instant } from '../time/calendar';
import { DAY_MS } from '../time/durations';
import {
  formatClockTime,
  formatDuration,
  formatShortDate,
  getMinutesUntil,
} from '../time/formatTime';

const STATUS_WORDS = {
  scheduled: 'Not started',
  running: 'Running',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** Returns "Starts 09:00 · Running", with the date when the start is not today. */
export function formatTripStart(
  startsAt: Instant,
  status: TripStatus | null,
  now: Instant,
  timeZone: string,
): string {
  const date = getLocalDate(startsAt, timeZone);
  const datePrefix =
    date === getLocalDate(now, timeZone) ? '' : `${formatShortDate(date)}, `;
  return joinMetadata(
    `Starts ${datePrefix}${formatClockTime(startsAt, timeZone)}`,
    status ? STATUS_WORDS[status] : 'Scheduled',
  );
}

/** Returns "in 44 min", "in 3 h 20 min" or "in 5 days"; `dueText` within the last minute. */
export function formatTimeUntil(
  instant: Instant,
  now: Instant,
  dueText = 'due now',
): string {
  const dayCount = Math.floor((instant - now) / DAY_MS);
  if (dayCount >= 2) {
    return `in ${formatCount(dayCount, 'day')}`;
  }
  const minutes = getMinutesUntil(instant, now);
  return minutes === 0 ? dueText : `in ${formatDuration(minutes)}`;
}

/** Returns a sentence's subject: "Coach 10", or "The CityLink Express coach" for a long code. */
export function formatCoachName(routeCode: string): string {
  if (routeCode === '') {
    return 'The coach';
  }
  return routeCode.includes(' ')
    ? `The ${routeCode} coach`
    : `Coach ${routeCode}`;
}

export function formatLastSeen(recordedAt: Instant, timeZone: string): string {
  return `last seen ${formatClockTime(recordedAt, timeZone)}`;
}
