import clamp from 'lodash/clamp';
import isNil from 'lodash/isNil';
import type { Instant } from '../../src/domain/time/calendar';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import {
  getScheduledInstant,
  type ServiceDay,
} from '../../src/domain/time/serviceDay';
import type { FeedTripStatus } from '../fixtures/feedTypes';
import type { IndexedTrip } from './feedIndex';
import type { ServerState } from './ServerState';
import {
  ON_TIME_OUTCOME,
  simulateTrip,
  type TripOutcome,
} from './simulateTrip';
import type { TripSwitches } from './switches';

/** A simulated vehicle reaches its first stop this long before the scheduled start. */
const BOARDING_DURATION_MS = 30 * MINUTE_MS;

export interface TripPrediction {
  isTracked: boolean;
  status: FeedTripStatus;
  hasVehicle: boolean;
  /** Maps minutes of the trip's schedule to the expected instant. */
  getExpectedInstant(scheduledMinutes: number): Instant;
}

export function isOperatingOn(trip: IndexedTrip, day: ServiceDay): boolean {
  return (
    trip.daysOfWeek.includes(day.weekday) &&
    trip.validFrom <= day.date &&
    day.date <= trip.validTo
  );
}

/** The single source of live data, so a trip and its departures always agree. */
export function predictTrip(
  state: ServerState,
  trip: IndexedTrip,
  day: ServiceDay,
): TripPrediction {
  const now = state.getNow();
  const switches = state.getTripSwitches(trip.id);
  const timeUntilStartMs = getScheduledInstant(day, trip.startMinutes) - now;
  const outcome = applySwitches(
    state.isSimulated
      ? simulateTrip(trip.id, day.date, timeUntilStartMs)
      : ON_TIME_OUTCOME,
    switches,
  );
  const getExpectedInstant = (minutes: number) =>
    getScheduledInstant(day, minutes) +
    getDelaySeconds(trip, outcome, minutes) * SECOND_MS;

  const hasStarted =
    now >= getExpectedInstant(trip.startMinutes) ||
    Boolean(switches.vehicleProgress);
  const hasEnded = now >= getExpectedInstant(trip.endMinutes);
  const status = switches.status ?? getStatus(outcome, hasStarted, hasEnded);
  const isBoarding =
    state.isSimulated &&
    status === 'scheduled' &&
    timeUntilStartMs <= BOARDING_DURATION_MS;
  return {
    isTracked: !outcome.isUntracked,
    status,
    hasVehicle: status === 'running' || isBoarding,
    getExpectedInstant,
  };
}

function getStatus(
  { isCancelled }: TripOutcome,
  hasStarted: boolean,
  hasEnded: boolean,
): FeedTripStatus {
  if (isCancelled) {
    return 'cancelled';
  }
  if (!hasStarted) {
    return 'scheduled';
  }
  return hasEnded ? 'completed' : 'running';
}

/** Any switch ends a simulated cancellation or loss of tracking, which would hide its effect. */
function applySwitches(
  outcome: TripOutcome,
  switches: TripSwitches,
): TripOutcome {
  if (Object.values(switches).every(isNil)) {
    return outcome;
  }
  return {
    isCancelled: switches.isCancelled ?? false,
    isUntracked: switches.isUntracked ?? false,
    startDelaySeconds: switches.delaySeconds ?? outcome.startDelaySeconds,
    endDelaySeconds: switches.delaySeconds ?? outcome.endDelaySeconds,
  };
}

function getDelaySeconds(
  trip: IndexedTrip,
  { startDelaySeconds, endDelaySeconds }: TripOutcome,
  scheduledMinutes: number,
): number {
  // The lower bound keeps the expected times of a short early trip in order.
  const durationMinutes = Math.max(trip.endMinutes - trip.startMinutes, 30);
  const fraction = clamp(
    (scheduledMinutes - trip.startMinutes) / durationMinutes,
    0,
    1,
  );
  return Math.round(
    startDelaySeconds + (endDelaySeconds - startDelaySeconds) * fraction,
  );
}
