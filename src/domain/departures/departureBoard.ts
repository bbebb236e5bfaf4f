import partition from 'lodash/partition';
import { getLocalDate, type Instant } from '../time/calendar';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { Stop, Timetable } from '../timetable/model';
import type { BoardEntry } from './boardEntry';
import {
  BOARD_WINDOW_MS,
  getDisplayedTime,
  hasEnteredWindow,
  hasTimePassed,
  isTimeConfirmed,
  MAX_DELAY_MS,
} from './callTiming';
import {
  listDepartureCandidates,
  type DepartureCandidate,
  type LiveDepartureState,
} from './departureCandidates';
import { createDepartureEntry, isLastCoachOfDay } from './departureEntry';
import { findNextDeparture } from './nextDeparture';

/** "Last coach" needs the rest of the date on which the window ends, which can last 25 hours. */
const LOOKAHEAD_MS = BOARD_WINDOW_MS + DAY_MS + HOUR_MS;

/** What the board shows when its 3-hour window is empty. */
export type EmptyWindow =
  | { kind: 'laterToday'; entries: BoardEntry[] }
  | { kind: 'noMoreToday'; nextDeparture: BoardEntry | null }
  | { kind: 'outOfDate' | 'unserved' };

export interface DepartureBoard {
  /** The 3-hour window, in order of displayed time. */
  upcoming: BoardEntry[];
  /** Null unless `upcoming` is empty. */
  emptyWindow: EmptyWindow | null;
  /** The past 3 hours' departures that no live data confirmed, latest first. */
  unconfirmed: BoardEntry[];
}

export function getDepartureBoard(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  now: Instant,
): DepartureBoard {
  const { timeZone } = timetable;
  const range = { from: now - MAX_DELAY_MS, to: now + LOOKAHEAD_MS };
  const [passed, pending] = partition(
    listDepartureCandidates(timetable, stop, live, range, now),
    candidate => hasTimePassed(candidate, now),
  );
  const createPendingEntry = (candidate: DepartureCandidate) =>
    createDepartureEntry(
      timetable,
      candidate,
      now,
      isLastCoachOfDay(candidate, pending, timeZone),
    );

  function getEmptyWindow(): EmptyWindow {
    const today = getLocalDate(now, timeZone);
    const laterToday = pending.filter(
      candidate =>
        getLocalDate(getDisplayedTime(candidate), timeZone) === today,
    );
    if (laterToday.length > 0) {
      // Cancelled coaches before the first running one are listed too.
      const runningIndex = laterToday.findIndex(
        ({ isCancelled }) => !isCancelled,
      );
      const listed =
        runningIndex === -1
          ? laterToday
          : laterToday.slice(0, runningIndex + 1);
      return { kind: 'laterToday', entries: listed.map(createPendingEntry) };
    }
    if (stop.routeIds.length === 0) {
      return { kind: 'unserved' };
    }
    const nextDeparture = findNextDeparture(timetable, stop, live, now);
    return nextDeparture === null && today > timetable.lastValidDate
      ? { kind: 'outOfDate' }
      : { kind: 'noMoreToday', nextDeparture };
  }

  const upcoming = pending
    .filter(candidate => hasEnteredWindow(candidate, now))
    .map(createPendingEntry);
  return {
    upcoming,
    emptyWindow: upcoming.length === 0 ? getEmptyWindow() : null,
    unconfirmed: passed
      .filter(candidate => isUnconfirmed(candidate, now))
      .reverse()
      .map(candidate => createDepartureEntry(timetable, candidate, now)),
  };
}

function isUnconfirmed(candidate: DepartureCandidate, now: Instant): boolean {
  return (
    candidate.scheduled >= now - BOARD_WINDOW_MS &&
    !candidate.isCancelled &&
    !candidate.hasLeft &&
    !isTimeConfirmed(candidate)
  );
}
