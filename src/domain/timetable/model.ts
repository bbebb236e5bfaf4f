import type { Bounds, Coordinates } from '../geo/coordinates';
import type { IsoDate } from '../time/calendar';

export type DirectionId = 0 | 1;

export interface Stop extends Coordinates {
  id: string;
  /** Empty when the operator publishes no code. */
  code: string;
  name: string;
  bearing: string | null;
  /** `createSearchKey` of the name and the code. */
  searchKey: string;
  /** Routes with a trip that calls here, in the order of `Timetable.routes`. */
  routeIds: string[];
}

export interface Direction {
  id: DirectionId;
  label: string;
}

export interface Route {
  id: string;
  code: string;
  name: string;
  /** At least one. */
  directions: Direction[];
  /** Number of distinct stops in the direction that has the most. */
  stopCount: number;
  /** Union of the `daysOfWeek` of the route's trips, ascending. */
  daysOfWeek: number[];
}

export interface Trip {
  id: string;
  /** 1 for Monday to 7 for Sunday. */
  daysOfWeek: number[];
  validFrom: IsoDate;
  validTo: IsoDate;
  /** Minutes from the service day's origin, one per stop of the pattern. */
  arrivalMinutes: number[];
  departureMinutes: number[];
}

/** The trips of one direction that call at the same stops in the same order. */
export interface StopPattern {
  directionId: DirectionId;
  /** At least two. A loop repeats an id. */
  stopIds: string[];
  /** The feed's `sequence` of each stop. */
  sequences: number[];
  trips: Trip[];
}

export interface RouteSchedule {
  /** The stop order that the feed publishes; trips may call at other stops. */
  directions: { id: DirectionId; stopIds: string[] }[];
  patterns: StopPattern[];
}

/** A trip with the route and the pattern that contain it. */
export interface ScheduledTrip {
  route: Route;
  pattern: StopPattern;
  trip: Trip;
}

/** One immutable version of the static data. Schedules and shapes load on first use. */
export interface Timetable {
  timeZone: string;
  /** Sorted A–Z by `searchKey`. */
  stops: Stop[];
  /** Sorted by code in natural order, then by name. */
  routes: Route[];
  /** Bounds of the stops that have trips. */
  bounds: Bounds;
  firstValidDate: IsoDate;
  lastValidDate: IsoDate;
  /** The largest scheduled time of any trip; it determines the look-back. */
  maxScheduledMinutes: number;
  skippedRecordCount: number;
  findStop(stopId: string): Stop | undefined;
  findRoute(routeId: string): Route | undefined;
  findTrip(tripId: string): ScheduledTrip | undefined;
  getRouteSchedule(routeId: string): RouteSchedule;
  /** Empty when the feed has no shape for the direction. */
  getShape(routeId: string, directionId: DirectionId): Coordinates[];
}
