import { getItem } from '../getItem';
import { getCallPunctuality, getDisplayedTime } from '../live/callTime';
import { formatLastKnownDelay } from '../live/formatLastKnownDelay';
import type { Punctuality } from '../live/punctuality';
import { isFinalStatus } from '../live/tripStatus';
import { formatCount } from '../text/formatCount';
import { joinMetadata } from '../text/joinText';
import type { Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import {
  formatClockTime,
  formatDuration,
  formatRelativeDay,
} from '../time/formatTime';
import type { RouteLabel } from '../timetable/routeCodes';
import {
  getDirectionLabel,
  getScheduledArrival,
  getScheduledDeparture,
} from '../timetable/tripInstance';
import { formatTripStart } from './formatService';
import { getFraction } from './interpolate';
import {
  hasPassengerStop,
  NO_PASSENGER_STOPS,
  type PassengerStops,
} from './passengerStops';
import type { Service } from './service';
import { formatSummaryCountdown } from './summaryCountdown';
import { getSummaryTarget, type SummaryTarget } from './summaryTarget';
import { getMetersAtPosition } from './tripPosition';
import type { TripProgress } from './tripProgress';

/** The content of the summary card. */
export interface TripSummary {
  route: RouteLabel;
  directionLabel: string;
  /** "Starts 09:00 · Running" */
  startText: string;
  /** `estimate` when `clockTime` is the schedule plus a delay that is not current. */
  badge: Punctuality | { kind: 'estimate' };
  targetLabel: string;
  targetName: string;
  clockTime: string;
  relativeDay: string | null;
  progressPercent: number;
  /** "in 44 min · 3 stops to go" */
  countdown: string | null;
  note: string | null;
  /** A change to the timetable that breaks the passenger's plan. */
  warning?: string;
  /** Null without a current response, and once polling has ended. */
  updatedAt: Instant | null;
}

export const TARGET_LABELS: Record<SummaryTarget['kind'], string> = {
  boarding: 'You board at',
  alighting: 'Your stop',
  markedDeparture: 'Leaves from',
  markedArrival: 'Arrives at',
  first: 'Leaves from',
  current: 'Now at',
  next: 'Next stop',
  last: 'Last stop',
};

export function getTripSummary(
  service: Service,
  progress: TripProgress,
  savedStops: PassengerStops,
  now: Instant,
  markedStops = NO_PASSENGER_STOPS,
): TripSummary {
  const { instance, stops, timeZone } = service;
  const { status, lastKnownDelay } = progress;
  const target = getSummaryTarget(progress, savedStops, markedStops);
  const times = getItem(progress.stopTimes, target.stopIndex)[target.callKind];
  // Only a saved trip shows estimates; any other reverts to scheduled times.
  const isSaved = hasPassengerStop(savedStops);
  const time = isSaved ? times.estimated : getDisplayedTime(times);
  const note = formatSummaryNote(
    progress,
    isSaved && progress.isEstimate,
    timeZone,
  );
  const countdown = formatSummaryCountdown(
    target,
    progress,
    { time, isSaved },
    now,
  );
  return {
    route: { id: instance.route.id, code: instance.route.code },
    directionLabel: getDirectionLabel(instance),
    startText: formatTripStart(
      getScheduledDeparture(instance, 0),
      isStatusStillTrue(progress) ? status : null,
      now,
      timeZone,
    ),
    badge:
      time !== getDisplayedTime(times) || (isSaved && lastKnownDelay)
        ? { kind: 'estimate' }
        : getCallPunctuality(times, status === 'cancelled'),
    targetLabel: TARGET_LABELS[target.kind],
    targetName: getItem(stops, target.stopIndex).name,
    clockTime: formatClockTime(time, timeZone),
    relativeDay: formatRelativeDay(time, now, timeZone),
    progressPercent: getProgressPercent(service, target),
    countdown,
    note: note ?? (countdown ? null : formatTripLength(service)),
    updatedAt: isFinalStatus(status) ? null : progress.updatedAt,
  };
}

export function formatSummaryNote(
  { status, lastKnownDelay }: Pick<TripProgress, 'status' | 'lastKnownDelay'>,
  isEstimate: boolean,
  timeZone: string,
): string | null {
  if (status === 'cancelled') {
    return 'This coach is cancelled';
  }
  if (lastKnownDelay) {
    return formatLastKnownDelay(lastKnownDelay, timeZone);
  }
  return isEstimate ? 'Estimate from the timetable' : null;
}

/** Returns "8 stops · 2 h 10 min". */
function formatTripLength({ instance, stops }: Service): string {
  const durationMs =
    getScheduledArrival(instance, stops.length - 1) -
    getScheduledDeparture(instance, 0);
  return joinMetadata(
    formatCount(stops.length, 'stop'),
    formatDuration(durationMs / MINUTE_MS),
  );
}

function getProgressPercent({ path }: Service, target: SummaryTarget): number {
  const fraction = getFraction(
    getMetersAtPosition(path, target.fromIndex),
    getMetersAtPosition(path, target.toIndex),
    getMetersAtPosition(path, target.position),
  );
  return Math.round(fraction * 100);
}

/** Without a current response, "Not started" is in doubt, and "Running" once the trip is due to end. */
function isStatusStillTrue(progress: TripProgress): boolean {
  const { status, updatedAt, estimatedPosition, stopTimes } = progress;
  const isEnRoute =
    status === 'running' && estimatedPosition < stopTimes.length - 1;
  return updatedAt !== null || isFinalStatus(status) || isEnRoute;
}
