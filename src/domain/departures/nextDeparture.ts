import type { Instant } from '../time/calendar';
import { DAY_MS } from '../time/durations';
import type { Stop, Timetable } from '../timetable/model';
import type { BoardEntry } from './boardEntry';
import { hasTimePassed, MAX_DELAY_MS } from './callTiming';
import {
  listDepartureCandidates,
  type LiveDepartureState,
} from './departureCandidates';
import { createDepartureEntry } from './departureEntry';

const LOOKAHEAD_DAY_COUNT = 7;

/** Returns the first departure within 7 days that is not cancelled. */
export function findNextDeparture(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  now: Instant,
): BoardEntry | null {
  if (stop.routeIds.length === 0 && !live.response) {
    return null;
  }
  // Most stops have a departure in the first range, which avoids scanning a week.
  const ranges = [
    { from: now - MAX_DELAY_MS, to: now + MAX_DELAY_MS },
    { from: now + MAX_DELAY_MS, to: now + 2 * DAY_MS },
    { from: now + 2 * DAY_MS, to: now + LOOKAHEAD_DAY_COUNT * DAY_MS },
  ];
  for (const range of ranges) {
    const next = listDepartureCandidates(
      timetable,
      stop,
      live,
      range,
      now,
    ).find(
      candidate => !candidate.isCancelled && !hasTimePassed(candidate, now),
    );
    if (next) {
      return createDepartureEntry(timetable, next, now);
    }
  }
  return null;
}
