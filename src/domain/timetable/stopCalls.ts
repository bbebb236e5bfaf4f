import { getItem } from '../getItem';
import type { Instant } from '../time/calendar';
import {
  getScheduledInstant,
  listServiceDays,
  type TimeRange,
} from '../time/serviceDay';
import { listStopRoutes } from './lookup';
import type { Stop, StopPattern, Timetable } from './model';
import { isTripOperating, type TripInstance } from './tripInstance';

export type CallKind = 'arrival' | 'departure';

/** One scheduled arrival or departure of a trip instance at a stop. */
export interface StopCall extends TripInstance {
  /** Index into the pattern's `stopIds`. */
  stopIndex: number;
  scheduled: Instant;
}

/** Lists the calls at `stop` that are scheduled in the inclusive `range`, in time order. */
export function listStopCalls(
  timetable: Timetable,
  stop: Stop,
  kind: CallKind,
  range: TimeRange,
): StopCall[] {
  const { maxScheduledMinutes, timeZone } = timetable;
  const serviceDays = listServiceDays(range, maxScheduledMinutes, timeZone);
  const firstDate = serviceDays[0]?.date;
  const lastDate = serviceDays.at(-1)?.date;
  if (!firstDate || !lastDate) {
    return [];
  }
  const calls: StopCall[] = [];
  for (const route of listStopRoutes(timetable, stop)) {
    for (const pattern of timetable.getRouteSchedule(route.id).patterns) {
      for (const stopIndex of listCallIndexes(pattern, stop.id, kind)) {
        for (const trip of pattern.trips) {
          if (trip.validTo < firstDate || trip.validFrom > lastDate) {
            continue;
          }
          const minutes = getItem(
            kind === 'arrival' ? trip.arrivalMinutes : trip.departureMinutes,
            stopIndex,
          );
          for (const serviceDay of serviceDays) {
            const scheduled = getScheduledInstant(serviceDay, minutes);
            if (
              scheduled >= range.from &&
              scheduled <= range.to &&
              isTripOperating(trip, serviceDay)
            ) {
              calls.push({
                route,
                pattern,
                trip,
                serviceDay,
                stopIndex,
                scheduled,
              });
            }
          }
        }
      }
    }
  }
  return calls.sort((first, second) => first.scheduled - second.scheduled);
}

/** A trip's first stop is never an arrival, and its last stop is never a departure. */
export function listCallIndexes(
  { stopIds }: StopPattern,
  stopId: string,
  kind: CallKind,
): number[] {
  const excludedIndex = kind === 'arrival' ? 0 : stopIds.length - 1;
  const indexes: number[] = [];
  let index = stopIds.indexOf(stopId);
  while (index !== -1) {
    if (index !== excludedIndex) {
      indexes.push(index);
    }
    index = stopIds.indexOf(stopId, index + 1);
  }
  return indexes;
}
