import sortBy from 'lodash/sortBy';
import { getItem } from '../getItem';
import {
  listDirectionStops,
  type DirectionStop,
} from '../routes/directionStops';
import {
  listDirectionPatterns,
  type RouteDirection,
} from '../routes/routeDirection';
import type { IsoDate } from '../time/calendar';
import { getServiceDay } from '../time/serviceDay';
import { LONG_STOP_MINUTES } from '../timetable/longStop';
import type { Timetable } from '../timetable/model';
import { isTripOperating, type TripInstance } from '../timetable/tripInstance';

export interface GridRow extends DirectionStop {
  /** A long stop has an `arrival` row and a `departure` row; any other has one `call` row. */
  kind: 'call' | 'arrival' | 'departure';
  /** Index into the direction's merged stops; both rows of a long stop share it. */
  directionStopIndex: number;
}

export interface TimetableGrid {
  date: IsoDate;
  timeZone: string;
  rows: GridRow[];
  /** The trips of the service date, in time order. */
  columns: TripInstance[];
}

/** Builds the rows and columns of a service date. `getGridCell` computes a cell on demand. */
export function buildTimetableGrid(
  timetable: Timetable,
  routeDirection: RouteDirection,
  date: IsoDate,
): TimetableGrid {
  const { timeZone } = timetable;
  const { route } = routeDirection;
  const serviceDay = getServiceDay(date, timeZone);
  const stops = listDirectionStops(timetable, routeDirection);
  const trips = listDirectionPatterns(timetable, routeDirection).flatMap(
    pattern =>
      pattern.trips
        .filter(trip => isTripOperating(trip, serviceDay))
        .map(trip => ({ route, pattern, trip, serviceDay })),
  );
  return {
    date,
    timeZone,
    rows: stops.flatMap((stop, index) => listStopRows(stop, index, trips)),
    columns: sortColumns(trips, stops),
  };
}

function listStopRows(
  stop: DirectionStop,
  directionStopIndex: number,
  trips: TripInstance[],
): GridRow[] {
  const kinds: GridRow['kind'][] = trips.some(trip => isLongStop(stop, trip))
    ? ['arrival', 'departure']
    : ['call'];
  return kinds.map(kind => ({
    ...stop,
    kind,
    directionStopIndex,
    key: `${stop.key}/${kind}`,
  }));
}

/** The wait before a trip starts or after it ends is not a stop on the way. */
function isLongStop(
  { stopIndexByPattern }: DirectionStop,
  { pattern, trip }: TripInstance,
): boolean {
  const stopIndex = stopIndexByPattern.get(pattern);
  return (
    stopIndex !== undefined &&
    stopIndex > 0 &&
    stopIndex < pattern.stopIds.length - 1 &&
    getItem(trip.departureMinutes, stopIndex) -
      getItem(trip.arrivalMinutes, stopIndex) >=
      LONG_STOP_MINUTES
  );
}

/** Sorts by the time at the first stop that all `trips` share, else by start time. */
function sortColumns(
  trips: TripInstance[],
  stops: DirectionStop[],
): TripInstance[] {
  const sharedStop = stops.find(({ stopIndexByPattern }) =>
    trips.every(({ pattern }) => stopIndexByPattern.has(pattern)),
  );
  return sortBy(trips, ({ pattern, trip }) =>
    getItem(
      trip.departureMinutes,
      sharedStop?.stopIndexByPattern.get(pattern) ?? 0,
    ),
  );
}
