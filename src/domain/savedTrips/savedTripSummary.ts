import type { LastKnownTrip } from '../live/lastKnown';
import { formatTimeUntil, formatTripStart } from '../service/formatService';
import { getFraction } from '../service/interpolate';
import type { Service } from '../service/service';
import type { TripProgress } from '../service/tripProgress';
import {
  formatSummaryNote,
  getTripSummary,
  TARGET_LABELS,
  type TripSummary,
} from '../service/tripSummary';
import { joinMetadata } from '../text/joinText';
import { getLocalDate, type Instant } from '../time/calendar';
import {
  formatClockTime,
  formatRelativeDay,
  formatShortDate,
} from '../time/formatTime';
import { findRemovedStop, findSavedStopIndexes } from './savedStops';
import { getDestination, type SavedTrip } from './savedTrip';

/** Returns the summary of a saved trip that is in the timetable. */
export function getSavedTripSummary(
  service: Service,
  progress: TripProgress,
  trip: SavedTrip,
  now: Instant,
): TripSummary {
  const stops = findSavedStopIndexes(service.instance, trip);
  const summary = getTripSummary(service, progress, stops, now);
  const removedStop = findRemovedStop(service.instance, trip);
  return removedStop
    ? {
        ...summary,
        warning: `This coach no longer calls at ${removedStop.name}`,
      }
    : summary;
}

/** Returns an estimate from the saved text alone, for use while no timetable is cached. */
export function getStoredSummary(
  trip: SavedTrip,
  lastKnown: LastKnownTrip | undefined,
  now: Instant,
  timeZone: string,
): TripSummary {
  const status = lastKnown?.isCancelled ? 'cancelled' : null;
  const lastKnownDelay = status ? null : (lastKnown?.delay ?? null);
  const delayMs = lastKnownDelay?.delayMs ?? 0;
  const { label, call, from } = getStoredTarget(trip, now - delayMs);
  const time = call.scheduled + delayMs;
  const countdown =
    now > time ? 'Should have arrived' : formatTimeUntil(time, now);
  const fraction = status ? 0 : getFraction(from + delayMs, time, now);
  return {
    route: { id: trip.routeId, code: trip.routeCode },
    directionLabel: trip.directionLabel,
    startText: formatTripStart(trip.startsAt, status, now, timeZone),
    badge: { kind: status ?? (lastKnownDelay ? 'estimate' : 'scheduledOnly') },
    targetLabel: label,
    targetName: call.name,
    clockTime: formatClockTime(time, timeZone),
    relativeDay: formatRelativeDay(time, now, timeZone),
    progressPercent: Math.round(fraction * 100),
    countdown: status ? null : countdown,
    note: formatSummaryNote({ status, lastKnownDelay }, true, timeZone),
    updatedAt: null,
  };
}

/** `scheduleTime` is the point of the schedule that the coach has reached. */
function getStoredTarget(trip: SavedTrip, scheduleTime: Instant) {
  const { boarding, alighting, startsAt } = trip;
  if (boarding && scheduleTime <= boarding.scheduled) {
    return { label: TARGET_LABELS.boarding, call: boarding, from: startsAt };
  }
  return {
    label: TARGET_LABELS[alighting ? 'alighting' : 'last'],
    call: getDestination(trip),
    from: boarding?.scheduled ?? startsAt,
  };
}

/** Returns the passenger's first call, such as "Fri 15 Jan, 09:55 · Kinross Park & Ride". */
export function formatSavedCall(trip: SavedTrip, timeZone: string): string {
  const { name, scheduled } = trip.boarding ?? getDestination(trip);
  const date = formatShortDate(getLocalDate(scheduled, timeZone));
  return joinMetadata(`${date}, ${formatClockTime(scheduled, timeZone)}`, name);
}
