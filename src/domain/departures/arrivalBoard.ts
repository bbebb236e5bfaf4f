import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { LastKnownTrips } from '../live/lastKnown';
import { getLocalDate, type Instant } from '../time/calendar';
import type { Stop, Timetable } from '../timetable/model';
import {
  getTripInstanceId,
  getTripInstanceKey,
  type TripInstanceId,
} from '../timetable/tripInstance';
import {
  findNextArrival,
  isOverdue,
  listAwaitedArrivals,
  type ArrivalCandidate,
  type LiveArrivalState,
} from './arrivalCandidates';
import { getCallFields, getTimingFields, type BoardEntry } from './boardEntry';

const MAX_TRACKED_ARRIVAL_COUNT = 12;

export interface ArrivalBoard {
  /** The 3-hour window, in order of displayed time. */
  upcoming: BoardEntry[];
  /** The first arrival after an empty window, within 7 days. */
  nextArrival: BoardEntry | null;
  /** Trips scheduled in the past 3 hours that are not known to have arrived, latest first. */
  unconfirmed: BoardEntry[];
  /** Today is after every cached validity period. */
  isOutOfDate: boolean;
}

export function getArrivalBoard(
  timetable: Timetable,
  stop: Stop,
  live: LiveArrivalState,
  now: Instant,
): ArrivalBoard {
  const createEntry = (candidate: ArrivalCandidate): BoardEntry => ({
    ...getCallFields(timetable, candidate.call, 'arrival'),
    ...getTimingFields(candidate.timing, now, timetable.timeZone),
    isLastCoach: false,
  });
  const [unconfirmed, upcoming] = partition(
    listAwaitedArrivals(timetable, stop, live, now),
    ({ timing }) => isOverdue(timing, now),
  );
  const nextArrival =
    upcoming.length === 0 ? findNextArrival(timetable, stop, live, now) : null;
  return {
    upcoming: upcoming.map(createEntry),
    nextArrival: nextArrival ? createEntry(nextArrival) : null,
    unconfirmed: unconfirmed.reverse().map(createEntry),
    isOutOfDate:
      getLocalDate(now, timetable.timeZone) > timetable.lastValidDate,
  };
}

/**
 * Selects the awaited trips nearest to `now`, whose live data the board requests.
 * It reads no response, so that a response cannot deselect and reselect its own trip.
 */
export function selectTrackedArrivals(
  timetable: Timetable,
  stop: Stop,
  lastKnownTrips: LastKnownTrips,
  now: Instant,
): TripInstanceId[] {
  const live = { responses: [], isOnline: true, lastKnownTrips };
  const nearestFirst = sortBy(
    listAwaitedArrivals(timetable, stop, live, now),
    ({ timing: { scheduled, lastKnownDelay } }) =>
      Math.abs(scheduled + (lastKnownDelay?.delayMs ?? 0) - now),
  ).map(({ call }) => getTripInstanceId(call));
  const selected = uniqBy(nearestFirst, getTripInstanceKey).slice(
    0,
    MAX_TRACKED_ARRIVAL_COUNT,
  );
  return sortBy(selected, getTripInstanceKey);
}
