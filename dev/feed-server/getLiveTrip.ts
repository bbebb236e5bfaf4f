import type { IsoDate } from '../../src/domain/time/calendar';
import { getServiceDay } from '../../src/domain/time/serviceDay';
import type { FeedLiveTrip } from '../fixtures/feedTypes';
import { getFeedIndex } from './feedIndex';
import { locateVehicle } from './locateVehicle';
import { isOperatingOn, predictTrip } from './predictTrip';
import type { ServerState } from './ServerState';

/** Returns null when the trip is unknown, untracked or not operating on `serviceDate`. */
export function getLiveTrip(
  state: ServerState,
  tripId: string,
  serviceDate: IsoDate,
): FeedLiveTrip | null {
  const trip = getFeedIndex(state.feed).tripsById.get(tripId);
  const day = getServiceDay(serviceDate, state.feed.timeZone);
  if (!trip || !isOperatingOn(trip, day)) {
    return null;
  }
  const prediction = predictTrip(state, trip, day);
  if (!prediction.isTracked) {
    return null;
  }
  const now = state.getNow();
  const formatExpected = (minutes: number) =>
    new Date(prediction.getExpectedInstant(minutes)).toISOString();
  const stopTimes = prediction.status === 'cancelled' ? [] : trip.stopTimes;
  return {
    tripId,
    serviceDate,
    status: prediction.status,
    vehicle: locateVehicle(
      trip,
      prediction,
      state.getTripSwitches(tripId),
      now,
    ),
    expected: stopTimes.map(stopTime => ({
      stopId: stopTime.stop.id,
      expectedArrival: formatExpected(stopTime.arrivalMinutes),
      expectedDeparture: formatExpected(stopTime.departureMinutes),
    })),
    fetchedAt: new Date(now).toISOString(),
  };
}
