import { findLiveCall } from '../live/findLiveCall';
import type { LastKnownTrip, LastKnownTrips } from '../live/lastKnown';
import { isResponseCurrent, type LiveResponse } from '../live/liveResponse';
import type { LiveDeparture } from '../live/model';
import { getPlausiblePrediction } from '../live/punctuality';
import type { Instant } from '../time/calendar';
import type { TimeRange } from '../time/serviceDay';
import type { Stop, Timetable } from '../timetable/model';
import { listStopCalls, type StopCall } from '../timetable/stopCalls';
import {
  compareDisplayedTimes,
  createCallTiming,
  findLastKnownTrip,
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

/** Merges the departures scheduled in `range` with the live data, sorted by displayed time. */
export function listDepartureCandidates(
  timetable: Timetable,
  stop: Stop,
  live: LiveDepartureState,
  range: TimeRange,
  now: Instant,
): DepartureCandidate[] {
  const liveDepartures = new Map(
    live.response?.data
      .filter(
        ({ scheduled }) => scheduled >= range.from && scheduled <= range.to,
      )
      .map(departure => [
        `${departure.scheduled}/${departure.tripId}`,
        departure,
      ]),
  );
  const uncachedDepartures = new Set(liveDepartures.values());
  const candidates: DepartureCandidate[] = [];
  for (const call of listStopCalls(timetable, stop, 'departure', range)) {
    const departure = liveDepartures.get(`${call.scheduled}/${call.trip.id}`);
    const lastKnown = findLastKnownTrip(live.lastKnownTrips, call);
    const hasLeft = (lastKnown?.reachedStopCount ?? 0) > call.stopIndex + 1;
    const timing = mergeTiming(call.scheduled, departure, lastKnown, live, now);
    const lastKnownDelay = hasLeft ? null : timing.lastKnownDelay;
    candidates.push({ ...timing, lastKnownDelay, hasLeft, call });
    if (departure) {
      uncachedDepartures.delete(departure);
    }
  }
  for (const uncached of uncachedDepartures) {
    if (!isTerminalCall(timetable, stop, uncached)) {
      const { scheduled } = uncached;
      const timing = mergeTiming(scheduled, uncached, undefined, live, now);
      candidates.push({ ...timing, hasLeft: false, call: null, uncached });
    }
  }
  return candidates.sort(compareDisplayedTimes);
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
  const predicted = getPlausiblePrediction(scheduled, departure.expected);
  const responseDelay =
    predicted === null ? null : { delayMs: predicted - scheduled, observedAt };
  const newerRecord =
    lastKnown && lastKnown.observedAt > observedAt ? lastKnown : undefined;
  return createCallTiming({
    scheduled,
    expected: isResponseCurrent(response, now, isOnline) ? predicted : null,
    isCancelled: (newerRecord ?? departure).isCancelled,
    lastKnownDelay:
      newerRecord?.delay ?? responseDelay ?? lastKnown?.delay ?? null,
  });
}
