import sortBy from 'lodash/sortBy';
import { getDisplayedTime } from '../live/callTime';
import { findLiveCall } from '../live/findLiveCall';
import type { LastKnownTrip, LastKnownTrips } from '../live/lastKnown';
import { isResponseCurrent, type LiveResponse } from '../live/liveResponse';
import type { LiveDeparture } from '../live/model';
import { getDelayMs } from '../live/departureDelay';
import type { Instant } from '../time/calendar';
import type { TimeRange } from '../time/serviceDay';
import type { Stop, Timetable } from '../timetable/model';
import { listStopCalls, type StopCall } from '../timetable/stopCalls';
import {
  createCallTiming,
  findLastKnownTrip,
  widenRangeByDelays,
  type CallTiming,
} from './callTiming';

export interface LiveDepartureState {
  response: LiveResponse<LiveDeparture[]> | undefined;
  isOnline: boolean;
  lastKnownTrips: LastKnownTrips;
}

export const NO_LIVE_DEPARTURES: LiveDepartureState = {
  response: undefined,
  isOnline: true,
  lastKnownTrips: {},
};

/** A cached call, or a live departure that the cache lacks, with its merged times. */
export type DepartureCandidate = CallTiming & {
  /** Live data has placed the coach at a later stop. */
  hasLeft: boolean;
} & ({ call: StopCall } | { call: null; uncached: LiveDeparture });

/** Lists every departure that is due in `range` once delays apply, and may list others near it. */
export function listDueDepartures(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  range: TimeRange,
  now: Instant,
): DepartureCandidate[] {
  const scheduledRange = widenRangeByDelays(
    range,
    live.lastKnownTrips,
    live.response?.data.map(departure => getDelayMs(departure) ?? 0),
  );
  return listDepartureCandidates(timetable, stop, live, scheduledRange, now);
}

/** Merges the departures scheduled in `range` with the live data, sorted by displayed time. */
export function listDepartureCandidates(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  range: TimeRange,
  now: Instant,
): DepartureCandidate[] {
  const unmatched = new Map(
    live.response?.data
      .filter(
        ({ scheduled }) => scheduled >= range.from && scheduled <= range.to,
      )
      .map(departure => [
        `${departure.scheduled}/${departure.tripId}`,
        departure,
      ]),
  );
  const candidates: DepartureCandidate[] = [];
  for (const call of listStopCalls(timetable, stop, 'departure', range)) {
    const key = `${call.scheduled}/${call.trip.id}`;
    const lastKnown = findLastKnownTrip(live.lastKnownTrips, call);
    const hasLeft = (lastKnown?.reachedStopCount ?? 0) > call.stopIndex + 1;
    const timing = mergeTiming(
      call.scheduled,
      unmatched.get(key),
      lastKnown,
      live,
      now,
    );
    unmatched.delete(key);
    // Without a JIT, a spread of `timing` would be the slowest step of this loop.
    candidates.push({
      scheduled: timing.scheduled,
      expected: timing.expected,
      isCancelled: timing.isCancelled,
      lastKnownDelay: hasLeft ? null : timing.lastKnownDelay,
      hasLeft,
      call,
    });
  }
  for (const uncached of unmatched.values()) {
    if (!isTerminalCall(timetable, stop, uncached)) {
      const timing = mergeTiming(
        uncached.scheduled,
        uncached,
        undefined,
        live,
        now,
      );
      candidates.push({ ...timing, hasLeft: false, call: null, uncached });
    }
  }
  return sortBy(candidates, getDisplayedTime);
}

/** Lists the live departures that show the cached timetable to be out of date. */
export function listUncachedDepartures(
  timetable: Timetable,
  stop: Stop,
  departures: LiveDeparture[],
): LiveDeparture[] {
  return departures.filter(
    departure =>
      !findLiveCall(timetable, stop.id, 'departure', departure) &&
      !isTerminalCall(timetable, stop, departure),
  );
}

/** A feed may list a trip at its last stop, which is never a departure. */
function isTerminalCall(
  timetable: Timetable,
  stop: Stop,
  departure: LiveDeparture,
): boolean {
  return findLiveCall(timetable, stop.id, 'arrival', departure) !== undefined;
}

function mergeTiming(
  scheduled: Instant,
  departure: LiveDeparture | undefined,
  lastKnown: LastKnownTrip | undefined,
  { response, isOnline }: LiveDepartureState,
  now: Instant,
): CallTiming {
  if (!departure || !response) {
    return createCallTiming({
      scheduled,
      expected: null,
      isCancelled: lastKnown?.isCancelled ?? false,
      lastKnownDelay: lastKnown?.delay ?? null,
    });
  }
  const { observedAt } = response;
  const delayMs = getDelayMs(departure);
  const responseDelay = delayMs === null ? null : { delayMs, observedAt };
  const hasCurrentPrediction =
    delayMs !== null && isResponseCurrent(response, now, isOnline);
  const newerRecord =
    lastKnown && lastKnown.observedAt > observedAt ? lastKnown : undefined;
  return createCallTiming({
    scheduled,
    expected: hasCurrentPrediction ? departure.expected : null,
    isCancelled: (newerRecord ?? departure).isCancelled,
    lastKnownDelay:
      newerRecord?.delay ?? responseDelay ?? lastKnown?.delay ?? null,
  });
}
