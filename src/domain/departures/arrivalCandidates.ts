import sortBy from 'lodash/sortBy';
import { getItem } from '../getItem';
import { getDisplayedTime } from '../live/callTime';
import type { LastKnownTrips } from '../live/lastKnown';
import { isResponseCurrent, type LiveResponse } from '../live/liveResponse';
import { matchPredictions } from '../live/matchPredictions';
import type { LiveTrip } from '../live/model';
import type { Instant } from '../time/calendar';
import { DAY_MS } from '../time/durations';
import type { Stop, Timetable } from '../timetable/model';
import { listStopCalls, type StopCall } from '../timetable/stopCalls';
import {
  BOARD_WINDOW_MS,
  createCallTiming,
  findLastKnownTrip,
  GRACE_PERIOD_MS,
  hasEnteredWindow,
  hasTimePassed,
  widenRangeByDelays,
  type CallTiming,
} from './callTiming';

export interface LiveArrivalState {
  responses: LiveResponse<LiveTrip | null>[];
  isOnline: boolean;
  lastKnownTrips: LastKnownTrips;
}

export interface ArrivalCandidate {
  call: StopCall;
  timing: CallTiming;
}

/** Lists the arrivals within 3 hours of `now` that are not known to have happened, by displayed time. */
export function listAwaitedArrivals(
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
      isOverdue(timing, now)
        ? timing.scheduled >= now - BOARD_WINDOW_MS
        : hasEnteredWindow(timing, now),
    );
  return sortBy(awaited, ({ timing }) => getDisplayedTime(timing));
}

export function findNextArrival(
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

/** An arrival with a prediction stays in the window until a response confirms or refutes it. */
export function isOverdue(timing: CallTiming, now: Instant): boolean {
  return timing.expected === null && hasTimePassed(timing, now);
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
    expected: liveTrip ? findExpectedArrival(call, liveTrip) : null,
    isCancelled: lastKnown?.isCancelled ?? false,
    lastKnownDelay: lastKnown?.delay ?? null,
  });
  return { call, timing };
}

/** Ignores a prediction that had already passed when the feed reported it. */
function findExpectedArrival(
  call: StopCall,
  { expected, fetchedAt }: LiveTrip,
): Instant | null {
  const { arrival } = getItem(matchPredictions(call, expected), call.stopIndex);
  return arrival !== null && arrival + GRACE_PERIOD_MS > fetchedAt
    ? arrival
    : null;
}
