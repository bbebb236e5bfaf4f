import { getItem } from '../getItem';
import { getCallPunctuality, getDisplayedTime } from '../live/callTime';
import type { LastKnownDelay } from '../live/lastKnown';
import { classifyDelay, type Punctuality } from '../live/punctuality';
import type { Instant, IsoDate } from '../time/calendar';
import { formatRelativeDay } from '../time/formatTime';
import { getStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/model';
import type { CallKind, StopCall } from '../timetable/stopCalls';
import { getDirectionLabel } from '../timetable/tripInstance';
import { type CallTiming } from './callTiming';

/** One departure or arrival, as a row shows it. Holds plain values, so that rows compare cheaply. */
export interface BoardEntry {
  key: string;
  tripId: string;
  /** Null, like `routeId`, for a live departure whose trip the cache lacks. */
  call: { serviceDate: IsoDate; sequence: number } | null;
  routeId: string | null;
  routeCode: string;
  /** The trip's last stop for a departure, and its first stop for an arrival. */
  terminusName: string;
  directionLabel: string;
  scheduled: Instant;
  /** From a current response only. */
  expected: Instant | null;
  punctuality: Punctuality;
  /** Null for a coach that was on time, whose note would add nothing to `scheduled`. */
  lastKnownDelay: LastKnownDelay | null;
  /** "Tomorrow" or a weekday; null today. */
  relativeDay: string | null;
  isLastCoach: boolean;
}

export function getTerminusId({ pattern }: StopCall, kind: CallKind): string {
  const { stopIds } = pattern;
  return getItem(stopIds, kind === 'arrival' ? 0 : stopIds.length - 1);
}

export function getCallFields(
  timetable: Timetable,
  call: StopCall,
  kind: CallKind,
) {
  const { route, pattern, trip, serviceDay, stopIndex } = call;
  const sequence = getItem(pattern.sequences, stopIndex);
  return {
    key: `${kind}/${serviceDay.date}/${sequence}/${trip.id}`,
    tripId: trip.id,
    call: { serviceDate: serviceDay.date, sequence },
    routeId: route.id,
    routeCode: route.code,
    terminusName: getStop(timetable, getTerminusId(call, kind)).name,
    directionLabel: getDirectionLabel(call),
  };
}

export function getTimingFields(
  timing: CallTiming,
  now: Instant,
  timeZone: string,
) {
  const { scheduled, expected, isCancelled, lastKnownDelay } = timing;
  const wasOnTime =
    classifyDelay(lastKnownDelay?.delayMs ?? null).kind === 'onTime';
  return {
    scheduled,
    expected,
    punctuality: getCallPunctuality(timing, isCancelled),
    lastKnownDelay: wasOnTime ? null : lastKnownDelay,
    relativeDay: formatRelativeDay(getDisplayedTime(timing), now, timeZone),
  };
}
