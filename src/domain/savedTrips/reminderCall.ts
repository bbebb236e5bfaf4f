import { getItem } from '../getItem';
import { matchPredictions } from '../live/matchPredictions';
import { CALL_KINDS_BY_ROLE, type StopRole } from '../service/passengerStops';
import { listStopTimes, type EstimatedCall } from '../service/stopTimes';
import type { TripLiveData } from '../service/tripProgress';
import type { Timetable } from '../timetable/model';
import { findTripInstance } from '../timetable/tripInstance';
import { findSavedStopIndexes } from './savedStops';
import type { SavedStop, SavedTrip } from './savedTrip';

/** The arrival or departure that a reminder announces. */
export interface ReminderCall extends EstimatedCall {
  role: StopRole;
  routeCode: string;
  stopName: string;
  /** The timetable no longer has this call. */
  isRemoved: boolean;
}

/**
 * Uses the last response even when it is not current, else `earlyDelayMs` from a
 * previous launch: an early prediction stays the safer time.
 */
export function getReminderCall(
  trip: SavedTrip,
  role: StopRole,
  { name, scheduled }: SavedStop,
  { timetable, live }: { timetable: Timetable | null; live: TripLiveData },
  earlyDelayMs: number | undefined,
): ReminderCall {
  const labels = { role, routeCode: trip.routeCode, stopName: name };
  const lastKnownDelayMs = live.lastKnown?.delay?.delayMs ?? 0;
  const delayMs = Math.min(lastKnownDelayMs, earlyDelayMs ?? Infinity);
  const instance = timetable && findTripInstance(timetable, trip);
  const stopIndex = instance
    ? findSavedStopIndexes(instance, trip)[role]
    : null;
  if (!instance || stopIndex === null) {
    return {
      ...labels,
      scheduled,
      expected: null,
      estimated: scheduled + delayMs,
      isRemoved: timetable !== null,
    };
  }
  const expected = live.response?.data?.expected ?? [];
  const predictions = matchPredictions(instance, expected);
  const stopTimes = listStopTimes(instance, predictions, delayMs);
  return {
    ...labels,
    ...getItem(stopTimes, stopIndex)[CALL_KINDS_BY_ROLE[role]],
    isRemoved: false,
  };
}
