import {
  formatSpokenTime,
  getDatedTime,
  type DatedTime,
} from '../days/datedTime';
import { getTimingFields } from '../departures/boardEntry';
import { getItem } from '../getItem';
import { formatLastKnownDelay } from '../live/formatLastKnownDelay';
import { formatSpokenPunctuality } from '../live/formatPunctuality';
import type { Punctuality } from '../live/punctuality';
import { formatCount } from '../text/formatCount';
import { joinMetadata, joinSpokenParts } from '../text/joinText';
import type { Instant, IsoDate } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { formatClockTime, formatDuration } from '../time/formatTime';
import type { Timetable } from '../timetable/model';
import type { RouteLabel } from '../timetable/routeCodes';
import {
  getScheduledArrival,
  getTripInstanceId,
  getTripInstanceKey,
  type TripInstanceId,
} from '../timetable/tripInstance';
import type { DirectCoach } from './directCoaches';

/** The part of a trip instance between the passenger's two stops. */
export interface Ride extends TripInstanceId {
  fromSequence: number;
  toSequence: number;
}

/** One direct coach, as a card shows it. Holds plain values, so that cards compare cheaply. */
export interface DirectCoachResult {
  key: string;
  ride: Ride;
  route: RouteLabel;
  departure: DatedTime;
  arrival: DatedTime;
  durationMinutes: number;
  intermediateStopCount: number;
  isLastCoach: boolean;
  /** At the From stop. */
  punctuality: Punctuality;
  /** "Expected to leave 09:55" for a late or early coach, or the last known delay. */
  liveNote: string | null;
}

export function createDirectCoachResult(
  { timeZone }: Timetable,
  coach: DirectCoach,
  date: IsoDate,
  isLastCoach: boolean,
  now: Instant,
): DirectCoachResult {
  const { call, toStopIndex, scheduled } = coach;
  const arrival = getScheduledArrival(call, toStopIndex);
  const ride = {
    ...getTripInstanceId(call),
    fromSequence: getItem(call.pattern.sequences, call.stopIndex),
    toSequence: getItem(call.pattern.sequences, toStopIndex),
  };
  const timing = getTimingFields(coach, now, timeZone);
  return {
    key: `${ride.fromSequence}/${getTripInstanceKey(ride)}`,
    ride,
    route: { id: call.route.id, code: call.route.code },
    departure: getDatedTime(scheduled, date, timeZone),
    arrival: getDatedTime(arrival, date, timeZone),
    durationMinutes: (arrival - scheduled) / MINUTE_MS,
    intermediateStopCount: toStopIndex - call.stopIndex - 1,
    isLastCoach,
    punctuality: timing.punctuality,
    liveNote: formatLiveNote(timing, timeZone),
  };
}

function formatLiveNote(
  { expected, lastKnownDelay, punctuality }: ReturnType<typeof getTimingFields>,
  timeZone: string,
): string | null {
  if (expected !== null && punctuality.kind !== 'onTime') {
    return `Expected to leave ${formatClockTime(expected, timeZone)}`;
  }
  return lastKnownDelay && formatLastKnownDelay(lastKnownDelay, timeZone);
}

/** Returns "2 stops between" or "Non-stop · Last coach". */
export function formatResultDetails(result: DirectCoachResult): string {
  const count = result.intermediateStopCount;
  return joinMetadata(
    count === 0 ? 'Non-stop' : `${formatCount(count, 'stop')} between`,
    result.isLastCoach && 'Last coach',
  );
}

/** Returns "Route 10, leaves 11:00, arrives 12:20, 1 h 20 min, 3 stops between". */
export function formatSpokenResult(
  result: DirectCoachResult,
  date: IsoDate,
): string {
  const { route, punctuality } = result;
  return joinSpokenParts(
    route.code && `Route ${route.code}`,
    `leaves ${result.departure.clockTime}`,
    `arrives ${formatSpokenTime(result.arrival, date)}`,
    formatDuration(result.durationMinutes),
    formatResultDetails(result),
    punctuality.kind !== 'scheduledOnly' &&
      formatSpokenPunctuality(punctuality),
    result.liveNote,
  );
}
