import { getDisplayedTime } from '../live/callTime';
import { formatLastKnownDelay } from '../live/formatLastKnownDelay';
import { formatSpokenPunctuality } from '../live/formatPunctuality';
import { joinSpokenParts } from '../text/joinText';
import type { Instant } from '../time/calendar';
import { formatClockTime, formatCountdown } from '../time/formatTime';
import { MINUTE_MS } from '../time/durations';
import type { CallKind } from '../timetable/stopCalls';
import type { BoardEntry } from './boardEntry';

/** Returns "7 min" or "Due"; null for a cancelled, overdue or distant coach. */
export function formatEntryCountdown(
  entry: BoardEntry,
  now: Instant,
): string | null {
  const time = getDisplayedTime(entry);
  return entry.punctuality.kind === 'cancelled' || now >= time + MINUTE_MS
    ? null
    : formatCountdown(time, now);
}

/** Returns "Route 10 to Dundee, scheduled 11:00, expected 11:05, 5 minutes late". */
export function formatSpokenEntry(
  entry: BoardEntry,
  kind: CallKind,
  timeZone: string,
): string {
  const { routeCode, scheduled, expected, lastKnownDelay } = entry;
  const subject = routeCode ? `Route ${routeCode}` : 'Coach';
  return joinSpokenParts(
    `${subject} ${kind === 'arrival' ? 'from' : 'to'} ${entry.terminusName}`,
    entry.relativeDay,
    `scheduled ${formatClockTime(scheduled, timeZone)}`,
    expected !== null && `expected ${formatClockTime(expected, timeZone)}`,
    formatSpokenPunctuality(entry.punctuality),
    lastKnownDelay && formatLastKnownDelay(lastKnownDelay, timeZone),
    entry.isLastCoach && 'last coach',
  );
}
