import type { Coordinates } from '../geo/coordinates';
import type { Instant, IsoDate } from '../time/calendar';

export type TripStatus = 'scheduled' | 'running' | 'completed' | 'cancelled';

export interface Vehicle extends Coordinates {
  /** Degrees clockwise from north. */
  heading: number | null;
  /** By the phone's clock; see `dateLiveTrip`. */
  recordedAt: Instant;
}

export interface StopPrediction {
  stopId: string;
  expectedArrival: Instant | null;
  expectedDeparture: Instant | null;
}

export interface LiveTrip {
  tripId: string;
  serviceDate: IsoDate;
  status: TripStatus;
  vehicle: Vehicle | null;
  expected: StopPrediction[];
  /** By the feed's clock, like the expected times. */
  fetchedAt: Instant;
}

export interface LiveDeparture {
  tripId: string;
  routeCode: string;
  destination: string;
  scheduled: Instant;
  expected: Instant | null;
  isCancelled: boolean;
}
