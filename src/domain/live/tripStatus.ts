import { getTripInstanceKey } from '../timetable/tripInstance';
import type { LastKnownTrip, LastKnownTrips } from './lastKnown';
import type { LiveTrip, TripStatus } from './model';

/** `lastKnown` merges every response, so it decides whether the trip is cancelled. */
export function getTripStatus(
  liveTrip: LiveTrip | null | undefined,
  lastKnown: LastKnownTrip | undefined,
): TripStatus | null {
  if (lastKnown?.isCancelled) {
    return 'cancelled';
  }
  const status = liveTrip?.status ?? null;
  return lastKnown && status === 'cancelled' ? null : status;
}

export function isFinalStatus(status: TripStatus | null): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** True when `liveTrip` is completed, or cancelled and no newer response contradicts that. */
export function hasTripEnded(
  liveTrip: LiveTrip | null,
  lastKnownTrips: LastKnownTrips,
): boolean {
  return (
    liveTrip !== null &&
    isFinalStatus(liveTrip.status) &&
    getTripStatus(liveTrip, lastKnownTrips[getTripInstanceKey(liveTrip)]) !==
      null
  );
}
