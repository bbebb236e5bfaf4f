import { getItem } from '../getItem';
import { isSupportedDate, type Instant, type IsoDate } from '../time/calendar';
import {
  getScheduledInstant,
  getServiceDay,
  type ServiceDay,
} from '../time/serviceDay';
import type { ScheduledTrip, Timetable, Trip } from './model';

export interface TripInstanceId {
  tripId: string;
  serviceDate: IsoDate;
}

/** A trip on one service date. */
export interface TripInstance extends ScheduledTrip {
  serviceDay: ServiceDay;
}

export function isTripOperating(trip: Trip, day: ServiceDay): boolean {
  return (
    trip.validFrom <= day.date &&
    day.date <= trip.validTo &&
    trip.daysOfWeek.includes(day.weekday)
  );
}

/** Returns undefined for an unknown trip, a malformed date or a date without the trip. */
export function findTripInstance(
  timetable: Timetable,
  { tripId, serviceDate }: TripInstanceId,
): TripInstance | undefined {
  const scheduledTrip = timetable.findTrip(tripId);
  if (!scheduledTrip || !isSupportedDate(serviceDate)) {
    return undefined;
  }
  const serviceDay = getServiceDay(serviceDate, timetable.timeZone);
  return isTripOperating(scheduledTrip.trip, serviceDay)
    ? { ...scheduledTrip, serviceDay }
    : undefined;
}

export function getTripInstanceId(instance: TripInstance): TripInstanceId {
  return { tripId: instance.trip.id, serviceDate: instance.serviceDay.date };
}

/** Returns a string that is unique to the trip instance, for maps and list keys. */
export function getTripInstanceKey(id: TripInstanceId): string {
  return `${id.serviceDate}/${id.tripId}`;
}

export function getScheduledArrival(
  { trip, serviceDay }: TripInstance,
  stopIndex: number,
): Instant {
  return getScheduledInstant(
    serviceDay,
    getItem(trip.arrivalMinutes, stopIndex),
  );
}

export function getScheduledDeparture(
  { trip, serviceDay }: TripInstance,
  stopIndex: number,
): Instant {
  return getScheduledInstant(
    serviceDay,
    getItem(trip.departureMinutes, stopIndex),
  );
}

export function getDirectionLabel({ route, pattern }: ScheduledTrip): string {
  const direction = route.directions.find(
    ({ id }) => id === pattern.directionId,
  );
  return direction?.label ?? '';
}
