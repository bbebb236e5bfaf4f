import min from 'lodash/min';
import { findNextServiceDate, getDateRange } from '../days/operatingDates';
import { getItem } from '../getItem';
import {
  listDirectionPatterns,
  type RouteDirection,
} from '../routes/routeDirection';
import type { Instant, IsoDate } from '../time/calendar';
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
  const nextDate = min(trips.map(trip => findNextServiceDate(trip, date)));
  return { kind: 'noServices', nextDate: nextDate ?? null, earlierServices };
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
