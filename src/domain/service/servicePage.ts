import { getItem } from '../getItem';
import { isFinalStatus } from '../live/tripStatus';
import type { ReminderRecords } from '../savedTrips/reminderChanges';
import { listRolesWithPendingReminder } from '../savedTrips/reminderStatus';
import { findSavedStopIndexes } from '../savedTrips/savedStops';
import { isRetentionOver, type SavedTrip } from '../savedTrips/savedTrip';
import { getSavedTripSummary } from '../savedTrips/savedTripSummary';
import type { Instant } from '../time/calendar';
import { NO_PASSENGER_STOPS, type PassengerStops } from './passengerStops';
import type { Service } from './service';
import type { StopMarks } from './stopRow';
import {
  findOpeningIndex,
  listTimelineItems,
  type TimelineItem,
} from './timeline';
import type { TripPosition } from './tripPosition';
import {
  getTripProgress,
  type TrackedVehicle,
  type TripLiveData,
} from './tripProgress';
import { getTripSummary, type TripSummary } from './tripSummary';

export interface ServicePageInput {
  service: Service;
  live: TripLiveData;
  savedTrip: SavedTrip | undefined;
  /** The stops that the navigation parameters name. A saved trip replaces them. */
  markedStops: PassengerStops;
  reminderRecords: ReminderRecords;
}

export interface MapProgress {
  vehicle: TrackedVehicle | null;
  /** The vehicle's position along the path; null without a vehicle on the route. */
  vehiclePosition: TripPosition | null;
  passedStopCount: number;
  /** The last stop that the coach has reached, which it may not have left yet. */
  reachedStopIndex: number;
}

/** Holds nothing that changes every second, so an idle page does not re-render. */
export interface ServicePage {
  summary: TripSummary;
  timelineItems: TimelineItem[];
  /** The index in `timelineItems` at which the list opens. */
  openingIndex: number;
  mapProgress: MapProgress;
  passengerStops: PassengerStops;
  isTripLive: boolean;
  /** False once the trip is cancelled, completed, or so long over that it would be cleared at once. */
  canSave: boolean;
}

export function getServicePage(
  { service, live, savedTrip, markedStops, reminderRecords }: ServicePageInput,
  now: Instant,
): ServicePage {
  const progress = getTripProgress(service, live, now);
  const { status, vehicle, position, passedStopCount } = progress;
  const marks: StopMarks = savedTrip
    ? {
        stops: findSavedStopIndexes(service.instance, savedTrip),
        isSaved: true,
        rolesWithReminder: listRolesWithPendingReminder(
          savedTrip,
          reminderRecords,
          now,
        ),
      }
    : { stops: markedStops, isSaved: false, rolesWithReminder: [] };
  const destination = getItem(
    progress.stopTimes,
    marks.stops.alighting ?? service.stops.length - 1,
  );
  const timelineItems = listTimelineItems(service, progress, marks, now);
  // Only a saved trip advances by an estimate.
  const minStopIndex = savedTrip ? Math.ceil(progress.estimatedPosition) : 0;
  return {
    summary: savedTrip
      ? getSavedTripSummary(service, progress, savedTrip, now)
      : getTripSummary(service, progress, NO_PASSENGER_STOPS, now, markedStops),
    timelineItems,
    openingIndex: findOpeningIndex(timelineItems, minStopIndex),
    mapProgress: {
      vehicle,
      vehiclePosition: progress.vehiclePosition,
      passedStopCount,
      reachedStopIndex: Math.max(
        passedStopCount - 1,
        Math.floor(position ?? 0),
      ),
    },
    passengerStops: marks.stops,
    isTripLive: status === 'running' && live.isCurrent,
    canSave:
      !isFinalStatus(status) &&
      !isRetentionOver(destination.arrival.estimated, now),
  };
}
