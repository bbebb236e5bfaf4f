import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { getItem } from '../getItem';
import type { LastKnownTrips } from '../live/lastKnown';
import { isResponseCurrent, type LiveResponse } from '../live/liveResponse';
import { matchPredictions } from '../live/matchPredictions';
import type { LiveTrip } from '../live/model';
import { getLocalDate, type Instant } from '../time/calendar';
import { DAY_MS } from '../time/durations';
import type { Stop, Timetable } from '../timetable/model';
import { listStopCalls, type StopCall } from '../timetable/stopCalls';
import {
  getTripInstanceId,
  getTripInstanceKey,
  type TripInstanceId,
} from '../timetable/tripInstance';
import { getCallFields, getTimingFields, type BoardEntry } from './boardEntry';
import {
  BOARD_WINDOW_MS,
  createCallTiming,
  findLastKnownTrip,
  getDisplayedTime,
  hasEnteredWindow,
  hasTimePassed,
  widenRangeByDelays,
  type CallTiming,
} from './callTiming';

const MAX_TRACKED_ARRIVAL_COUNT = 12;

export interface LiveArrivalState {
  responses: LiveResponse<LiveTrip | null>[];
  isOnline: boolean;
  lastKnownTrips: LastKnownTrips;
}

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

interface ArrivalCandidate {
  call: StopCall;
  timing: CallTiming;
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
    ({ timing }) => hasTimePassed(timing, now),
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

function listAwaitedArrivals(
  timetable: Timetable,
  stop: Stop,
  live: LiveArrivalState,
  now: Instant,
): ArrivalCandidate[] {
  const range = widenRangeByDelays(
    { from: now - BOARD_WINDOW_MS, to: now + BOARD_WINDOW_MS },
    live.lastKnownTrips,
  );
  const awaited = listStopCalls(timetable, stop, 'arrival', range)
    .filter(call => !hasArrived(call, live.lastKnownTrips))
    .map(call => createCandidate(call, live, now))
    .filter(({ timing }) =>
      hasTimePassed(timing, now)
        ? timing.scheduled >= now - BOARD_WINDOW_MS && timing.expected === null
        : hasEnteredWindow(timing, now),
    );
  return sortBy(awaited, ({ timing }) => getDisplayedTime(timing));
}

function findNextArrival(
  timetable: Timetable,
  stop: Stop,
  live: LiveArrivalState,
  now: Instant,
): ArrivalCandidate | undefined {
  const range = { from: now + BOARD_WINDOW_MS, to: now + 7 * DAY_MS };
  const call = listStopCalls(timetable, stop, 'arrival', range).find(
    laterCall =>
      !findLastKnownTrip(live.lastKnownTrips, laterCall)?.isCancelled,
  );
  return call && createCandidate(call, live, now);
}

function hasArrived(call: StopCall, lastKnownTrips: LastKnownTrips): boolean {
  const lastKnown = findLastKnownTrip(lastKnownTrips, call);
  return (lastKnown?.reachedStopCount ?? 0) > call.stopIndex;
}

function createCandidate(
  call: StopCall,
  { responses, isOnline, lastKnownTrips }: LiveArrivalState,
  now: Instant,
): ArrivalCandidate {
  const lastKnown = findLastKnownTrip(lastKnownTrips, call);
  const liveTrip = responses.find(
    response =>
      response.data?.tripId === call.trip.id &&
      response.data.serviceDate === call.serviceDay.date &&
      isResponseCurrent(response, now, isOnline),
  )?.data;
  const timing = createCallTiming({
    scheduled: call.scheduled,
    expected: liveTrip
      ? getItem(matchPredictions(call, liveTrip.expected), call.stopIndex)
          .arrival
      : null,
    isCancelled: lastKnown?.isCancelled ?? false,
    lastKnownDelay: lastKnown?.delay ?? null,
  });
  return { call, timing };
}
