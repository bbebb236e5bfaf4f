import { HOUR_MS } from '../time/durations';
import type { Timetable } from '../timetable/model';
import {
  findTripInstance,
  getScheduledArrival,
  getTripInstanceId,
  getTripInstanceKey,
  type TripInstance,
} from '../timetable/tripInstance';
import { getDelayMs } from './departureDelay';
import { findLiveCall } from './findLiveCall';
import type { TripObservation } from './lastKnown';
import type { LiveResponse } from './liveResponse';
import type { LiveDeparture, LiveTrip } from './model';
import { getObservedProgress } from './observedProgress';

/** Covers the largest accepted delay (12 hours) and the 3 hours of past arrivals. */
const RETENTION_MS = 15 * HOUR_MS;

export function listTripObservations(
  timetable: Timetable,
  { data: liveTrip, observedAt }: LiveResponse<LiveTrip | null>,
): TripObservation[] {
  const instance = liveTrip && findTripInstance(timetable, liveTrip);
  if (!liveTrip || !instance) {
    return [];
  }
  const progress = getObservedProgress(
    timetable,
    instance,
    liveTrip,
    observedAt,
  );
  const reachedStopCounts = {
    scheduled: 0,
    running: progress?.reachedStopCount ?? null,
    completed: instance.pattern.stopIds.length,
    cancelled: null,
  };
  return [
    {
      ...getIdentityFields(instance),
      isCancelled: liveTrip.status === 'cancelled',
      delayMs: progress?.delayMs ?? null,
      reachedStopCount: reachedStopCounts[liveTrip.status],
      observedAt,
    },
  ];
}

export function listDepartureObservations(
  timetable: Timetable,
  { data: departures, observedAt }: LiveResponse<LiveDeparture[]>,
  stopId: string,
): TripObservation[] {
  return departures.flatMap(departure => {
    const call = findLiveCall(timetable, stopId, 'departure', departure);
    if (!call) {
      return [];
    }
    return {
      ...getIdentityFields(call),
      isCancelled: departure.isCancelled,
      delayMs: getDelayMs(departure),
      reachedStopCount: null,
      observedAt,
    };
  });
}

function getIdentityFields(instance: TripInstance) {
  const lastIndex = instance.pattern.stopIds.length - 1;
  return {
    tripInstanceKey: getTripInstanceKey(getTripInstanceId(instance)),
    expiresAt: getScheduledArrival(instance, lastIndex) + RETENTION_MS,
  };
}
