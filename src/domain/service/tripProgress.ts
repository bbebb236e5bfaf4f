import type { LastKnownDelay, LastKnownTrip } from '../live/lastKnown';
import { isVehicleStale, type LiveResponse } from '../live/liveResponse';
import { matchPredictions } from '../live/matchPredictions';
import type { LiveTrip, TripStatus, Vehicle } from '../live/model';
import { getTripStatus, isFinalStatus } from '../live/tripStatus';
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

/** What the live data says about the trip, apart from its position. */
interface TripReport {
  /** Null without live data. */
  status: TripStatus | null;
  /** Has expected times only from a current response. */
  stopTimes: StopTimes[];
  hasPrediction: boolean;
  vehicle: TrackedVehicle | null;
  /** Null while there are expected times. */
  lastKnownDelay: LastKnownDelay | null;
  /** When the current response was observed; null without one. */
  updatedAt: Instant | null;
}

interface Positions {
  /** Null unless the trip is running with a vehicle near its route. */
  vehiclePosition: TripPosition | null;
  /** `vehiclePosition`, else the position of a running trip by its expected times. */
  position: TripPosition | null;
  passedStopCount: number;
  /** `position` while that is current; otherwise advanced by the estimated times. */
  estimatedPosition: TripPosition;
  /** True when no current live data supports `estimatedPosition`. */
  isEstimate: boolean;
}

export type TripProgress = TripReport & Positions;

export function getTripProgress(
  service: Service,
  live: TripLiveData,
  now: Instant,
): TripProgress {
  const report = getTripReport(service, live, now);
  const reachedStopCount = live.lastKnown?.reachedStopCount ?? 0;
  return { ...report, ...getPositions(service, report, reachedStopCount, now) };
}

function getTripReport(
  { instance }: Service,
  live: TripLiveData,
  now: Instant,
): TripReport {
  const { response, isCurrent, lastKnown } = live;
  const status = getTripStatus(response?.data, lastKnown);
  const isCancelled = status === 'cancelled';
  const currentTrip = isCurrent ? response?.data : null;
  const predictions =
    currentTrip && !isCancelled
      ? matchPredictions(instance, currentTrip.expected)
      : [];
  const hasPrediction = predictions.some(({ arrival }) => arrival !== null);
  const delay = isCancelled ? null : (lastKnown?.delay ?? null);
  const vehicle = isFinalStatus(status) ? null : response?.data?.vehicle;
  return {
    status,
    stopTimes: listStopTimes(instance, predictions, delay?.delayMs ?? 0),
    hasPrediction,
    vehicle: vehicle
      ? { ...vehicle, isStale: isVehicleStale(vehicle, now) }
      : null,
    lastKnownDelay: hasPrediction || status === 'completed' ? null : delay,
    updatedAt: response && currentTrip ? response.observedAt : null,
  };
}

function getPositions(
  { path, stops }: Service,
  report: TripReport,
  reachedStopCount: number,
  now: Instant,
): Positions {
  const { status, stopTimes, hasPrediction, vehicle, updatedAt } = report;
  const isRunning = status === 'running';
  const positionByTime = getPositionByTime(stopTimes, now);
  const vehiclePosition =
    isRunning && vehicle
      ? findPositionOnPath(
          path,
          vehicle,
          getPositionByTime(stopTimes, vehicle.recordedAt),
        )
      : null;
  const position =
    vehiclePosition ?? (isRunning && hasPrediction ? positionByTime : null);

  const lastIndex = stops.length - 1;
  const isCurrent = updatedAt !== null;
  const currentPositionsByStatus = {
    scheduled: isCurrent ? 0 : null,
    running: isCurrent && !vehicle?.isStale ? position : null,
    completed: lastIndex,
    cancelled: 0,
  };
  const currentPosition = status && currentPositionsByStatus[status];
  // An estimate never moves the coach back from where it is known to have been.
  const estimate = Math.max(
    positionByTime,
    position ?? 0,
    reachedStopCount - 1,
  );
  return {
    vehiclePosition,
    position,
    passedStopCount:
      status === 'completed' ? stops.length : Math.ceil(position ?? 0),
    estimatedPosition: currentPosition ?? Math.min(estimate, lastIndex),
    isEstimate: currentPosition === null && !hasPrediction,
  };
}
