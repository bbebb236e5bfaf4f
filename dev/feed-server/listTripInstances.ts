import { SECOND_MS } from '../../src/domain/time/durations';
import {
  getScheduledInstant,
  listServiceDays,
  type ServiceDay,
  type TimeRange,
} from '../../src/domain/time/serviceDay';
import { getFeedIndex, type IndexedTrip } from './feedIndex';
import { isOperatingOn } from './predictTrip';
import type { ServerState } from './ServerState';
import { MAX_SIMULATED_DELAY_SECONDS } from './simulateTrip';
import { MAX_DELAY_SECONDS } from './switchSchemas';

export interface TripInstance {
  trip: IndexedTrip;
  day: ServiceDay;
}

/** Lists the instances of `trips` whose scheduled or expected times can be in `range`. */
export function listTripInstances(
  state: ServerState,
  trips: Iterable<IndexedTrip>,
  range: TimeRange,
): TripInstance[] {
  const { maxScheduledMinutes, timeZone } = getFeedIndex(state.feed);
  const days = listServiceDays(
    widenRange(range, MAX_DELAY_SECONDS * SECOND_MS),
    maxScheduledMinutes,
    timeZone,
  );
  return [...trips].flatMap(trip => {
    const delaySeconds = state.getTripSwitches(trip.id).delaySeconds ?? 0;
    const { from, to } = widenRange(
      range,
      Math.max(Math.abs(delaySeconds), MAX_SIMULATED_DELAY_SECONDS) * SECOND_MS,
    );
    return days
      .filter(
        day =>
          getScheduledInstant(day, trip.startMinutes) <= to &&
          getScheduledInstant(day, trip.endMinutes) >= from &&
          isOperatingOn(trip, day),
      )
      .map(day => ({ trip, day }));
  });
}

function widenRange({ from, to }: TimeRange, marginMs: number): TimeRange {
  return { from: from - marginMs, to: to + marginMs };
}
