import type { StopPattern } from '../timetable/model';
import { convertStopTimes } from './convertStopTimes';
import type { FeedRecords } from './model';
import { visitItems, type Task } from './task';

export interface GroupedTrips {
  patternsByRouteId: Map<string, StopPattern[]>;
  tripCount: number;
  /** Stop times left out of the trips that were kept. */
  skippedStopTimeCount: number;
}

/** Groups the trips by route and stop pattern, without those of an unknown route or direction. */
export function* groupTrips(records: FeedRecords): Task<GroupedTrips> {
  const knownStopIds = new Set(records.stops.map(stop => stop.id));
  const routesById = new Map(records.routes.map(route => [route.id, route]));
  const patternsByKey = new Map<string, StopPattern>();
  const result: GroupedTrips = {
    patternsByRouteId: new Map(records.routes.map(route => [route.id, []])),
    tripCount: 0,
    skippedStopTimeCount: 0,
  };

  yield* visitItems(records.trips, record => {
    const { id, routeId, directionId, daysOfWeek, validFrom, validTo } = record;
    const hasDirection = routesById
      .get(routeId)
      ?.directions.some(direction => direction.id === directionId);
    const stopTimes = hasDirection && convertStopTimes(record, knownStopIds);
    if (!stopTimes) {
      return;
    }
    const { stopIds, sequences, arrivalMinutes, departureMinutes } = stopTimes;
    const key = JSON.stringify([routeId, directionId, stopIds, sequences]);
    let pattern = patternsByKey.get(key);
    if (!pattern) {
      pattern = { directionId, stopIds, sequences, trips: [] };
      patternsByKey.set(key, pattern);
      result.patternsByRouteId.get(routeId)?.push(pattern);
    }
    pattern.trips.push({
      id,
      daysOfWeek,
      validFrom,
      validTo,
      arrivalMinutes,
      departureMinutes,
    });
    result.tripCount += 1;
    result.skippedStopTimeCount += record.stopTimes.length - stopIds.length;
  });
  return result;
}
