import sortBy from 'lodash/sortBy';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import {
  getScheduledInstant,
  type TimeRange,
} from '../../src/domain/time/serviceDay';
import type { FeedDeparture, FeedDepartureStatus } from '../fixtures/feedTypes';
import { getFeedIndex } from './feedIndex';
import { listTripInstances, type TripInstance } from './listTripInstances';
import { predictTrip } from './predictTrip';
import type { ServerState } from './ServerState';

// Slightly wider than the app's window, so that the app's own limits decide what it shows.
const LOOKBACK_MS = 2 * MINUTE_MS;
const LOOKAHEAD_MS = 3 * HOUR_MS + 2 * MINUTE_MS;

/** Lists departures in scheduled order; null when `stopId` is unknown. */
export function listDepartures(
  state: ServerState,
  stopId: string,
): FeedDeparture[] | null {
  const trips = getFeedIndex(state.feed).tripsByStopId.get(stopId);
  if (!trips) {
    return null;
  }
  const now = state.getNow();
  const range = { from: now - LOOKBACK_MS, to: now + LOOKAHEAD_MS };
  const departures = listTripInstances(state, trips, range)
    .flatMap(instance => listTripDepartures(state, instance, stopId))
    .filter(departure => isInRange(departure, range));
  return sortBy(departures, 'scheduled');
}

function listTripDepartures(
  state: ServerState,
  { trip, day }: TripInstance,
  stopId: string,
): FeedDeparture[] {
  const prediction = predictTrip(state, trip, day);
  const isCancelled = prediction.isTracked && prediction.status === 'cancelled';
  const hasExpectedTimes = prediction.isTracked && !isCancelled;
  return trip.stopTimes
    .slice(0, -1)
    .filter(({ stop }) => stop.id === stopId)
    .map(({ departureMinutes }) => {
      const scheduled = getScheduledInstant(day, departureMinutes);
      const expected = prediction.getExpectedInstant(departureMinutes);
      const delayMs = hasExpectedTimes ? expected - scheduled : null;
      return {
        tripId: trip.id,
        stopId,
        routeCode: trip.route.code,
        destination: trip.destination,
        scheduled: new Date(scheduled).toISOString(),
        expected: hasExpectedTimes ? new Date(expected).toISOString() : null,
        status: isCancelled ? 'cancelled' : classifyDelay(delayMs),
      };
    });
}

function classifyDelay(delayMs: number | null): FeedDepartureStatus {
  if (delayMs === null) {
    return 'scheduled only';
  }
  if (delayMs > 2 * MINUTE_MS) {
    return 'late';
  }
  return delayMs < -MINUTE_MS ? 'early' : 'on time';
}

/** True while the span between the scheduled and the expected time overlaps `range`. */
function isInRange(
  { scheduled, expected }: FeedDeparture,
  range: TimeRange,
): boolean {
  const instants = [Date.parse(scheduled), Date.parse(expected ?? scheduled)];
  return (
    Math.min(...instants) <= range.to && Math.max(...instants) >= range.from
  );
}
