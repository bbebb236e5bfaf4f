import sortBy from 'lodash/sortBy';
import type { Instant, IsoDate } from '../../src/domain/time/calendar';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { formatClockTime } from '../../src/domain/time/formatTime';
import { getScheduledInstant } from '../../src/domain/time/serviceDay';
import type { FeedTripStatus } from '../fixtures/feedTypes';
import { getFeedIndex } from './feedIndex';
import { listTripInstances } from './listTripInstances';
import { predictTrip } from './predictTrip';
import type { ServerState } from './ServerState';
import type { Switches, TripSwitches } from './switches';

const ACTIVE_TRIP_LOOKAHEAD_MS = 60 * MINUTE_MS;

export interface ActiveTrip {
  tripId: string;
  serviceDate: IsoDate;
  /** For example "10 · 09:00 to Dundee Seagate". */
  label: string;
  status: FeedTripStatus;
}

/** The response of every `/control` endpoint. */
export interface ControlState {
  now: Instant;
  timeZone: string;
  switches: Switches;
  tripSwitches: Record<string, TripSwitches>;
  /** Trips that are running or start within an hour, in start order. */
  activeTrips: ActiveTrip[];
}

export function getControlState(state: ServerState): ControlState {
  return {
    now: state.getNow(),
    timeZone: state.feed.timeZone,
    switches: state.switches,
    tripSwitches: Object.fromEntries(state.switchesByTripId),
    activeTrips: listActiveTrips(state),
  };
}

function listActiveTrips(state: ServerState): ActiveTrip[] {
  const { tripsById, timeZone } = getFeedIndex(state.feed);
  const now = state.getNow();
  const range = { from: now, to: now + ACTIVE_TRIP_LOOKAHEAD_MS };
  const instances = listTripInstances(state, tripsById.values(), range)
    .map(({ trip, day }) => ({
      trip,
      day,
      start: getScheduledInstant(day, trip.startMinutes),
      prediction: predictTrip(state, trip, day),
    }))
    .filter(
      ({ trip, start, prediction }) =>
        start <= range.to &&
        prediction.getExpectedInstant(trip.endMinutes) > now,
    );
  return sortBy(instances, 'start').map(({ trip, day, start, prediction }) => ({
    tripId: trip.id,
    serviceDate: day.date,
    label: `${trip.route.code} · ${formatClockTime(start, timeZone)} to ${trip.destination}`,
    status: prediction.status,
  }));
}
