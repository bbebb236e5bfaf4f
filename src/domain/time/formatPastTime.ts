import { getLocalDate, type Instant } from './calendar';
import { HOUR_MS, MINUTE_MS } from './durations';
import { formatAge, formatClockTime, formatRelativeDay } from './formatTime';

/** Returns "25 min ago", "Yesterday, 17:05" or "Tue 12 Jan, 08:30". */
export function formatPastTime(
  instant: Instant,
  now: Instant,
  timeZone: string,
): string {
  const ageMs = now - instant;
  if (Math.abs(ageMs) < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs > 0 && ageMs < HOUR_MS) {
    return formatAge(instant, now);
  }
  const day = formatRelativeDay(instant, now, timeZone) ?? 'Today';
  const year = getLocalDate(instant, timeZone).slice(0, 4);
  const isCurrentYear = getLocalDate(now, timeZone).startsWith(year);
  const date = isCurrentYear || day === 'Yesterday' ? day : `${day} ${year}`;
  return `${date}, ${formatClockTime(instant, timeZone)}`;
}
