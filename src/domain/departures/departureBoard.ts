import partition from 'lodash/partition';
import { getDisplayedTime } from '../live/callTime';
import { isStopServed } from '../stops/nearestStops';
import { getLocalDate, type Instant } from '../time/calendar';
import { HOUR_MS } from '../time/durations';
import type { Stop, Timetable } from '../timetable/model';
import { listStopCalls } from '../timetable/stopCalls';
import { getTerminusId, type BoardEntry } from './boardEntry';
import {
  BOARD_WINDOW_MS,
  hasEnteredWindow,
  hasTimePassed,
  isTimeConfirmed,
} from './callTiming';
import {
  listDueDepartures,
  type DepartureCandidate,
  type LiveDepartureState,
} from './departureCandidates';
import { createDepartureEntry } from './departureEntry';
import { isLastCoachOfDay } from './lastCoach';
import { findNextDeparture } from './nextDeparture';

/** The length of the date on which the clocks go back. */
const LONGEST_DATE_MS = 25 * HOUR_MS;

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

interface BoardQuery {
  timetable: Timetable;
  stop: Stop;
  live: LiveDepartureState;
  now: Instant;
}

export function getDepartureBoard(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  now: Instant,
): DepartureBoard {
  const query = { timetable, stop, live, now };
  const range = { from: now - BOARD_WINDOW_MS, to: now + BOARD_WINDOW_MS };
  const [passed, pending] = partition(
    listDueDepartures(timetable, stop, live, range, now),
    candidate => hasTimePassed(candidate, now),
  );
  const upcoming = pending.filter(candidate =>
    hasEnteredWindow(candidate, now),
  );
  return {
    upcoming: createPendingEntries(query, upcoming),
    emptyWindow: upcoming.length === 0 ? getEmptyWindow(query) : null,
    unconfirmed: passed
      .filter(candidate => isUnconfirmed(candidate, now))
      .reverse()
      .map(candidate => createDepartureEntry(timetable, candidate, now)),
  };
}

function getEmptyWindow(query: BoardQuery): EmptyWindow {
  const { timetable, stop, live, now } = query;
  const today = getLocalDate(now, timetable.timeZone);
  const range = { from: now, to: now + LONGEST_DATE_MS };
  const laterToday = listDueDepartures(
    timetable,
    stop,
    live,
    range,
    now,
  ).filter(
    candidate =>
      !hasTimePassed(candidate, now) &&
      getLocalDate(getDisplayedTime(candidate), timetable.timeZone) === today,
  );
  if (laterToday.length > 0) {
    const listed = selectFirstPerDestination(laterToday);
    return { kind: 'laterToday', entries: createPendingEntries(query, listed) };
  }
  if (!isStopServed(stop)) {
    return { kind: 'unserved' };
  }
  const nextDeparture = findNextDeparture(timetable, stop, live, now);
  return nextDeparture === null && today > timetable.lastValidDate
    ? { kind: 'outOfDate' }
    : { kind: 'noMoreToday', nextDeparture };
}

/** Selects each destination's first running coach, and the cancelled ones before it. */
function selectFirstPerDestination(
  candidates: DepartureCandidate[],
): DepartureCandidate[] {
  const servedDestinations = new Set<string>();
  return candidates.filter(candidate => {
    const destination = candidate.call
      ? getTerminusId(candidate.call, 'departure')
      : candidate.uncached.destination;
    const isSelected = !servedDestinations.has(destination);
    if (!candidate.isCancelled) {
      servedDestinations.add(destination);
    }
    return isSelected;
  });
}

/** Creates the entries of departures that are still to come, with their "Last coach" marks. */
function createPendingEntries(
  { timetable, stop, live, now }: BoardQuery,
  candidates: DepartureCandidate[],
): BoardEntry[] {
  if (candidates.length === 0) {
    return [];
  }
  const scheduledTimes = candidates.map(candidate => candidate.scheduled);
  const laterCalls = listStopCalls(timetable, stop, 'departure', {
    from: Math.min(...scheduledTimes),
    to: Math.max(...scheduledTimes) + LONGEST_DATE_MS,
  });
  return candidates.map(candidate => {
    const { call } = candidate;
    const isLastCoach =
      call !== null &&
      !candidate.isCancelled &&
      isLastCoachOfDay(
        call,
        laterCalls,
        live.lastKnownTrips,
        timetable.timeZone,
      );
    return createDepartureEntry(timetable, candidate, now, isLastCoach);
  });
}

function isUnconfirmed(candidate: DepartureCandidate, now: Instant): boolean {
  return (
    candidate.scheduled >= now - BOARD_WINDOW_MS &&
    !candidate.isCancelled &&
    !candidate.hasLeft &&
    !isTimeConfirmed(candidate)
  );
}
