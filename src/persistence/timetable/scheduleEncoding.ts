import type { IsoDate } from '../../domain/time/calendar';
import type {
  RouteSchedule,
  StopPattern,
  Trip,
} from '../../domain/timetable/model';

/** Property names would be a third of a coach feed's stored size, so a trip is a tuple. */
type StoredTrip = [
  id: string,
  daysOfWeek: number[],
  validFrom: IsoDate,
  validTo: IsoDate,
  arrivalMinutes: number[],
  /** Absent when equal to `arrivalMinutes`. */
  departureMinutes?: number[],
];

export interface StoredSchedule extends Omit<RouteSchedule, 'patterns'> {
  patterns: (Omit<StopPattern, 'trips'> & { trips: StoredTrip[] })[];
}

export function encodeSchedule(schedule: RouteSchedule): StoredSchedule {
  return {
    directions: schedule.directions,
    patterns: schedule.patterns.map(pattern => ({
      ...pattern,
      trips: pattern.trips.map(encodeTrip),
    })),
  };
}

export function decodeSchedule(schedule: StoredSchedule): RouteSchedule {
  return {
    directions: schedule.directions,
    patterns: schedule.patterns.map(pattern => ({
      ...pattern,
      trips: pattern.trips.map(decodeTrip),
    })),
  };
}

export function listTripIds({ patterns }: RouteSchedule): string[] {
  return patterns.flatMap(({ trips }) => trips.map(trip => trip.id));
}

function encodeTrip(trip: Trip): StoredTrip {
  const { id, daysOfWeek, validFrom, validTo } = trip;
  const { arrivalMinutes, departureMinutes } = trip;
  const hasDwellTime = arrivalMinutes.some(
    (minutes, index) => minutes !== departureMinutes[index],
  );
  return hasDwellTime
    ? [id, daysOfWeek, validFrom, validTo, arrivalMinutes, departureMinutes]
    : [id, daysOfWeek, validFrom, validTo, arrivalMinutes];
}

/** Indexes the tuple, because destructuring an array creates an iterator without a JIT. */
function decodeTrip(trip: StoredTrip): Trip {
  return {
    id: trip[0],
    daysOfWeek: trip[1],
    validFrom: trip[2],
    validTo: trip[3],
    arrivalMinutes: trip[4],
    departureMinutes: trip[5] ?? trip[4],
  };
}
