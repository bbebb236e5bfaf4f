import type { LastKnownDelay, LastKnownTrip } from '../live/lastKnown';
import { MAX_LIVE_AGE_MS, type LiveResponse } from '../live/liveResponse';
import { matchPredictions } from '../live/matchPredictions';
import type { LiveTrip, TripStatus, Vehicle } from '../live/model';
import type { Instant } from '../time/calendar';
import type { Service } from './service';
import { listStopTimes, type StopTimes } from './stopTimes';
import {
  findPositionOnPath,
  getPositionByTime,
  type TripPosition,
} from './tripPosition';

/** Everything that the live feed has reported about one trip instance. */
export interface TripLiveData {
  response: LiveResponse<LiveTrip | null> | undefined;
  isCurrent: boolean;
  lastKnown: LastKnownTrip | undefined;
}

export interface TrackedVehicle extends Vehicle {
  isStale: boolean;
}

export interface TripProgress {
  /** Null without live data. */
  status: TripStatus | null;
  /** Has expected times only from a current response. */
  stopTimes: StopTimes[];
  vehicle: TrackedVehicle | null;
  /** The last position that live data supports; null unless the trip is running. */
  position: TripPosition | null;
  passedStopCount: number;
  /** `position` while live data is current; otherwise advanced by the estimated times. */
  estimatedPosition: TripPosition;
  /** True when `estimatedPosition` does not come from current live data. */
  isEstimate: boolean;
  /** Null while there are expected times. */
  lastKnownDelay: LastKnownDelay | null;
  /** When the current response was observed; null without one. */
  updatedAt: Instant | null;
}

export function getTripProgress(
  { instance, path, stops }: Service,
  live: TripLiveData,
  now: Instant,
): TripProgress {
  const { response, isCurrent, lastKnown } = live;
  const liveTrip = response?.data ?? null;
  const status = getTripStatus(live);
  const isCancelled = status === 'cancelled';
  const hasCurrentTrip = isCurrent && liveTrip !== null;
  const predictions =
    hasCurrentTrip && !isCancelled
      ? matchPredictions(instance, liveTrip.expected)
      : [];
  const hasPrediction = predictions.some(({ arrival }) => arrival !== null);
  const delay = isCancelled ? null : (lastKnown?.delay ?? null);
  const stopTimes = listStopTimes(instance, predictions, delay?.delayMs ?? 0);
  const vehicle = isCancelled ? null : getTrackedVehicle(liveTrip, now);

  const vehiclePosition =
    status === 'running' && vehicle
      ? findPositionOnPath(
          path,
          vehicle,
          getPositionByTime(stopTimes, vehicle.recordedAt),
        )
      : null;
  const positionByTime = getPositionByTime(stopTimes, now);
  const position =
    vehiclePosition ??
    (status === 'running' && hasPrediction ? positionByTime : null);

  const lastIndex = stops.length - 1;
  const currentPositions = {
    scheduled: hasCurrentTrip ? 0 : null,
    running: hasCurrentTrip && !vehicle?.isStale ? position : null,
    completed: lastIndex,
    cancelled: 0,
  };
  const currentPosition = status && currentPositions[status];
  const lastReachedIndex = (lastKnown?.reachedStopCount ?? 0) - 1;
  return {
    status,
    stopTimes,
    vehicle,
    position,
    passedStopCount:
      status === 'completed' ? stops.length : Math.ceil(position ?? 0),
    estimatedPosition:
      currentPosition ??
      Math.min(
        Math.max(position ?? 0, positionByTime, lastReachedIndex),
        lastIndex,
      ),
    isEstimate: currentPosition === null && !hasPrediction,
    lastKnownDelay: hasPrediction || status === 'completed' ? null : delay,
    updatedAt: hasCurrentTrip ? (response?.observedAt ?? null) : null,
  };
}

/** `lastKnown` merges every response, so it decides whether the trip is cancelled. */
export function getTripStatus({
  response,
  lastKnown,
}: TripLiveData): TripStatus | null {
  const status = response?.data?.status ?? null;
  if (lastKnown?.isCancelled) {
    return 'cancelled';
  }
  return lastKnown && status === 'cancelled' ? null : status;
}

function getTrackedVehicle(
  liveTrip: LiveTrip | null,
  now: Instant,
): TrackedVehicle | null {
  if (!liveTrip?.vehicle || liveTrip.status === 'completed') {
    return null;
  }
  const { vehicle } = liveTrip;
  return { ...vehicle, isStale: now - vehicle.recordedAt > MAX_LIVE_AGE_MS };
}
