import clamp from 'lodash/clamp';
import isNil from 'lodash/isNil';
import round from 'lodash/round';
import type { Instant } from '../../src/domain/time/calendar';
import { SECOND_MS } from '../../src/domain/time/durations';
import type { FeedVehicle } from '../fixtures/feedTypes';
import type { IndexedTrip } from './feedIndex';
import { locateOnLeg } from './geometry';
import type { TripPrediction } from './predictTrip';
import type { TripSwitches } from './switches';
import { getTripLegs } from './tripLegs';

/** The minimum time at a stop, where the schedule has one time for arrival and departure. */
const MIN_DWELL_MS = 20 * SECOND_MS;
const COORDINATE_PRECISION = 6;

/** Returns the vehicle of a boarding or running trip, or of any trip whose switches position it. */
export function locateVehicle(
  trip: IndexedTrip,
  prediction: TripPrediction,
  switches: TripSwitches,
  now: Instant,
): FeedVehicle | null {
  const { vehiclePosition, vehicleProgress, vehicleAgeSeconds } = switches;
  const isPositioned = !isNil(vehiclePosition ?? vehicleProgress);
  if (switches.isVehicleHidden || (!prediction.hasVehicle && !isPositioned)) {
    return null;
  }
  const recordedAt = now - (vehicleAgeSeconds ?? 0) * SECOND_MS;
  const positionInstant = isNil(vehicleProgress)
    ? recordedAt
    : prediction.getExpectedInstant(
        trip.startMinutes +
          (trip.endMinutes - trip.startMinutes) * vehicleProgress,
      );
  const position =
    vehiclePosition ?? getPositionAt(trip, prediction, positionInstant);
  return {
    lat: round(position.lat, COORDINATE_PRECISION),
    lon: round(position.lon, COORDINATE_PRECISION),
    heading: position.heading ?? null,
    recordedAt: new Date(recordedAt).toISOString(),
  };
}

/** The vehicle waits at each stop and has a constant speed between two stops. */
function getPositionAt(
  trip: IndexedTrip,
  { getExpectedInstant }: TripPrediction,
  instant: Instant,
) {
  const legs = getTripLegs(trip);
  const legIndex = clamp(
    trip.stopTimes.findLastIndex(
      ({ arrivalMinutes }) => getExpectedInstant(arrivalMinutes) <= instant,
    ),
    0,
    legs.length - 1,
  );
  const from = trip.stopTimes[legIndex]!;
  const to = trip.stopTimes[legIndex + 1]!;
  const dwellMs = legIndex === 0 ? 0 : MIN_DWELL_MS;
  const departure = Math.max(
    getExpectedInstant(from.departureMinutes),
    getExpectedInstant(from.arrivalMinutes) + dwellMs,
  );
  const durationMs = Math.max(
    getExpectedInstant(to.arrivalMinutes) - departure,
    1,
  );
  return locateOnLeg(
    legs[legIndex]!,
    clamp((instant - departure) / durationMs, 0, 1),
  );
}
