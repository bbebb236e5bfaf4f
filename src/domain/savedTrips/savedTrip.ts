import sortBy from 'lodash/sortBy';
import type { LastKnownTrips } from '../live/lastKnown';
import type { StopRole } from '../service/passengerStops';
import type { Instant } from '../time/calendar';
import { HOUR_MS } from '../time/durations';
import {
  getTripInstanceKey,
  type TripInstanceId,
} from '../timetable/tripInstance';

export const MAX_SAVED_TRIP_COUNT = 5;
const RETENTION_AFTER_ARRIVAL_MS = 3 * HOUR_MS;

export interface Reminder {
  leadMinutes: number;
  /** Distinguishes this choice from an earlier one that was already delivered. */
  createdAt: Instant;
}

/** One call of a trip. It has no index or `sequence`, since a refresh can change both. */
export interface SavedCall {
  stopId: string;
  name: string;
  scheduled: Instant;
}

export interface SavedStop extends SavedCall {
  reminder: Reminder | null;
}

/** Has at least one stop, and enough text to display without a timetable. */
export interface SavedTrip extends TripInstanceId {
  routeId: string;
  routeCode: string;
  directionLabel: string;
  startsAt: Instant;
  lastCall: SavedCall;
  boarding: SavedStop | null;
  alighting: SavedStop | null;
}

export function findSavedTrip(
  trips: SavedTrip[],
  id: TripInstanceId,
): SavedTrip | undefined {
  return trips.find(trip => isSameTrip(trip, id));
}

export function removeSavedTrip(
  trips: SavedTrip[],
  id: TripInstanceId,
): SavedTrip[] {
  return trips.filter(trip => !isSameTrip(trip, id));
}

/** Adds or replaces `trip`, in travel order. Returns null when that exceeds the limit. */
export function upsertSavedTrip(
  trips: SavedTrip[],
  trip: SavedTrip,
): SavedTrip[] | null {
  const otherTrips = removeSavedTrip(trips, trip);
  return otherTrips.length < MAX_SAVED_TRIP_COUNT
    ? sortBy(
        [...otherTrips, trip],
        ({ boarding, startsAt }) => boarding?.scheduled ?? startsAt,
      )
    : null;
}

export function setReminder(
  trip: SavedTrip,
  role: StopRole,
  reminder: Reminder | null,
): SavedTrip {
  const stop = trip[role];
  return { ...trip, [role]: stop && { ...stop, reminder } };
}

export function getDestination(trip: SavedTrip): SavedCall {
  return trip.alighting ?? trip.lastCall;
}

export function isRetentionOver(arrival: Instant, now: Instant): boolean {
  return now > arrival + RETENTION_AFTER_ARRIVAL_MS;
}

/** Keeps each trip until 3 hours after its scheduled or last known late arrival. */
export function removeExpiredTrips(
  trips: SavedTrip[],
  lastKnownTrips: LastKnownTrips,
  now: Instant,
): SavedTrip[] {
  return trips.filter(trip => {
    const delay = lastKnownTrips[getTripInstanceKey(trip)]?.delay;
    const arrival =
      getDestination(trip).scheduled + Math.max(0, delay?.delayMs ?? 0);
    return !isRetentionOver(arrival, now);
  });
}

function isSameTrip(first: TripInstanceId, second: TripInstanceId): boolean {
  return getTripInstanceKey(first) === getTripInstanceKey(second);
}
