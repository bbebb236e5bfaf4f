import min from 'lodash/min';
import { findNextTripDeparture, getDateRange } from '../days/operatingDates';
import { getItem } from '../getItem';
import {
  listDirectionPatterns,
  type RouteDirection,
} from '../routes/routeDirection';
import {
  addDays,
  getLocalDate,
  getStartOfDate,
  type Instant,
  type IsoDate,
} from '../time/calendar';
import { getScheduledInstant, listServiceDays } from '../time/serviceDay';
import type { Timetable, Trip } from '../timetable/model';
import { isTripOperating } from '../timetable/tripInstance';
import { buildTimetableGrid, type TimetableGrid } from './timetableGrid';

/** The trips of an earlier service date that start on the selected date. */
export interface EarlierService {
  serviceDate: IsoDate;
  /** Ascending; at least one. */
  startTimes: Instant[];
}

export type TimetableDay = { earlierServices: EarlierService[] } & (
  | { kind: 'grid'; grid: TimetableGrid }
  | { kind: 'earlierServicesOnly' }
  | { kind: 'outOfDate' }
  | { kind: 'noServices'; nextDate: IsoDate | null }
);

/** Decides what the Timetable screen shows for `date`. */
export function getTimetableDay(
  timetable: Timetable,
  routeDirection: RouteDirection,
  date: IsoDate,
): TimetableDay {
  const trips = listDirectionPatterns(timetable, routeDirection).flatMap(
    pattern => pattern.trips,
  );
  const earlierServices = listEarlierServices(timetable, trips, date);
  const grid = buildTimetableGrid(timetable, routeDirection, date);
  if (grid.columns.length > 0) {
    return { kind: 'grid', grid, earlierServices };
  }
  if (earlierServices.length > 0) {
    return { kind: 'earlierServicesOnly', earlierServices };
  }
  if (date > timetable.lastValidDate) {
    return { kind: 'outOfDate', earlierServices };
  }
  const nextDate = findNextStartDate(trips, date, timetable.timeZone);
  return { kind: 'noServices', nextDate, earlierServices };
}

/** Returns the next calendar date on which a trip starts, which may follow its service date. */
function findNextStartDate(
  trips: Trip[],
  date: IsoDate,
  timeZone: string,
): IsoDate | null {
  const from = getStartOfDate(date, timeZone);
  const start = min(
    trips.map(trip => findNextTripDeparture(trip, 0, from, timeZone)),
  );
  if (start === undefined) {
    return null;
  }
  const startDate = getLocalDate(start, timeZone);
  // A clock change can move a trip of the next service date to `date` itself.
  return startDate > date ? startDate : addDays(date, 1);
}

function listEarlierServices(
  { maxScheduledMinutes, timeZone }: Timetable,
  trips: Trip[],
  date: IsoDate,
): EarlierService[] {
  const range = getDateRange(date, timeZone);
  return listServiceDays(range, maxScheduledMinutes, timeZone)
    .filter(day => day.date < date)
    .map(day => ({
      serviceDate: day.date,
      startTimes: trips
        .filter(trip => isTripOperating(trip, day))
        .map(trip =>
          getScheduledInstant(day, getItem(trip.departureMinutes, 0)),
        )
        .filter(start => start >= range.from && start <= range.to)
        .sort((first, second) => first - second),
    }))
    .filter(({ startTimes }) => startTimes.length > 0);
}
