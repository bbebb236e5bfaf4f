import { getDisplayedTime } from '../live/callTime';
import type { Instant } from '../time/calendar';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { Stop, Timetable } from '../timetable/model';
import type { BoardEntry } from './boardEntry';
import { hasTimePassed } from './callTiming';
import {
  listDueDepartures,
  type LiveDepartureState,
} from './departureCandidates';
import { createDepartureEntry } from './departureEntry';

/** Most stops have a departure within the first or the second, which avoids scanning a week. */
const LOOKAHEADS_MS = [12 * HOUR_MS, 2 * DAY_MS, 7 * DAY_MS];

/** Returns the first departure within 7 days that is not cancelled. */
export function findNextDeparture(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  now: Instant,
): BoardEntry | null {
  for (const lookaheadMs of LOOKAHEADS_MS) {
    const range = { from: now, to: now + lookaheadMs };
    const next = listDueDepartures(timetable, stop, live, range, now).find(
      candidate => !candidate.isCancelled && !hasTimePassed(candidate, now),
    );
    if (next && getDisplayedTime(next) <= range.to) {
      return createDepartureEntry(timetable, next, now);
    }
  }
  return null;
}
