import type { Bounds, Coordinates } from '../geo/coordinates';
import type { IsoDate } from '../time/calendar';
import type {
  DirectionId,
  Route,
  RouteSchedule,
  Stop,
} from '../timetable/model';

export const BYTES_PER_MEGABYTE = 1_000_000;

export const COLLECTION_NAMES = ['stops', 'routes', 'trips'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface StopRecord extends Coordinates {
  id: string;
  code: string;
  name: string;
  bearing: string;
}

export type StopsById = ReadonlyMap<string, StopRecord>;

export interface DirectionRecord {
  id: DirectionId;
  label: string;
  stopIds: unknown[];
  shape: unknown[];
}

export interface RouteRecord {
  id: string;
  code: string;
  name: string;
  /** An invalid direction is null. */
  directions: (DirectionRecord | null)[];
}

export interface TripRecord {
  id: string;
  routeId: string;
  directionId: DirectionId;
  daysOfWeek: number[];
  validFrom: IsoDate;
  validTo: IsoDate;
  stopTimes: unknown[];
}

/**
 * The records that passed their schemas. Their `unknown[]` lists are too long
 * for schema validation, so the conversion checks those elements.
 */
export interface FeedRecords {
  stops: StopRecord[];
  routes: RouteRecord[];
  trips: TripRecord[];
}

/** A direction's shape as `[lat, lon, lat, lon, ...]`. */
export type FlatShape = number[];

export interface ConvertedRoute {
  route: Route;
  schedule: RouteSchedule;
  shapes: { directionId: DirectionId; shape: FlatShape }[];
}

export interface FeedSummary {
  bounds: Bounds;
  firstValidDate: IsoDate;
  lastValidDate: IsoDate;
  maxScheduledMinutes: number;
  skippedRecordCount: number;
}

/** The static feed in the form and the order in which it is stored. */
export interface ConvertedFeed {
  stops: Stop[];
  routes: ConvertedRoute[];
  summary: FeedSummary;
}
