import type { FeedPost, FeedTripStatus } from '../fixtures/feedTypes';

export const RESOURCES = [
  'stops',
  'routes',
  'trips',
  'liveTrip',
  'departures',
  'posts',
] as const;

export type Resource = (typeof RESOURCES)[number];

/** Faults of one resource's responses. */
export interface ResponseSwitches {
  errorStatus?: number;
  /** Sent as `Retry-After` with `errorStatus`. */
  retryAfterSeconds?: number;
  /** The body is computed when the request arrives and sent after this delay. */
  latencyMs?: number;
  /** The request is never answered. */
  isHanging?: boolean;
  /** Sends the first half of the body. */
  isTruncated?: boolean;
  /** Sends an HTML page with status 200. */
  isCaptivePortal?: boolean;
  /** Replaces the body, with status 200. */
  rawBody?: string;
  /** Sends 304 whatever the request's `If-None-Match` is. */
  isNotModified?: boolean;
}

/** Overrides of a trip's live data on every service date. Null means no override. */
export interface TripSwitches {
  /** Negative for an early trip. */
  delaySeconds?: number | null;
  isCancelled?: boolean | null;
  /** The live trip is 404, and its departures have no expected time. */
  isUntracked?: boolean | null;
  /** Replaces the status that follows from the clock. */
  status?: FeedTripStatus | null;
  vehiclePosition?: {
    lat: number;
    lon: number;
    heading?: number | null;
  } | null;
  /** Positions the vehicle at this fraction of the trip's duration, from 0 to 1. */
  vehicleProgress?: number | null;
  /** The age of the vehicle's `recordedAt`. */
  vehicleAgeSeconds?: number | null;
  /** Sends predictions without a vehicle. */
  isVehicleHidden?: boolean | null;
}

export interface Switches extends Record<Resource, ResponseSwitches> {
  /** Defaults for every resource. */
  allResources: ResponseSwitches;
  /** Defaults for every trip. */
  allTrips: TripSwitches;
  removedStopIds: string[];
  addedPosts: FeedPost[];
}

export const DEFAULT_SWITCHES: Switches = {
  stops: {},
  routes: {},
  trips: {},
  liveTrip: {},
  departures: {},
  posts: {},
  allResources: {},
  allTrips: {},
  removedStopIds: [],
  addedPosts: [],
};
