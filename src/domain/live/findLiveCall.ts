import { getItem } from '../getItem';
import { getLocalDate } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getScheduledInstant, getServiceDay } from '../time/serviceDay';
import type { Timetable } from '../timetable/model';
import {
  listCallIndexes,
  type CallKind,
  type StopCall,
} from '../timetable/stopCalls';
import { isTripOperating } from '../timetable/tripInstance';
import type { LiveDeparture } from './model';

/**
 * Returns the cached call with the departure's `tripId` and scheduled instant.
 * The feed names no service date, so this derives it from that instant.
 */
export function findLiveCall(
  timetable: Timetable,
  stopId: string,
  kind: CallKind,
  departure: LiveDeparture,
): StopCall | undefined {
  const scheduledTrip = timetable.findTrip(departure.tripId);
  if (!scheduledTrip) {
    return undefined;
  }
  const { pattern, trip } = scheduledTrip;
  const { timeZone } = timetable;
  const { scheduled } = departure;
  for (const stopIndex of listCallIndexes(pattern, stopId, kind)) {
    const minutes = getItem(trip.departureMinutes, stopIndex);
    const noon = scheduled - minutes * MINUTE_MS + 12 * HOUR_MS;
    const serviceDay = getServiceDay(getLocalDate(noon, timeZone), timeZone);
    if (
      getScheduledInstant(serviceDay, minutes) === scheduled &&
      isTripOperating(trip, serviceDay)
    ) {
      return { ...scheduledTrip, serviceDay, stopIndex, scheduled };
    }
  }
  return undefined;
}
