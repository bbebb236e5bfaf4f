import { MAX_SUPPORTED_DATE } from '../time/calendar';
import type { StopPattern } from '../timetable/model';
import { convertStopTimes } from './convertStopTimes';
import type { FeedRecords, StopsById } from './model';
import { visitItems, type Task } from './task';

interface GroupedTrips {
  patternsByRouteId: Map<string, StopPattern[]>;
  tripCount: number;
  /** The stop times of the trips that were kept, before and after validation. */
  receivedStopTimeCount: number;
  validStopTimeCount: number;
}

/** Groups the trips by route and stop pattern, without the invalid ones. */
export function* groupTrips(
  records: FeedRecords,
  stopsById: StopsById,
): Task<GroupedTrips> {
  const routesById = new Map(records.routes.map(route => [route.id, route]));
  const patternsByKey = new Map<string, StopPattern>();
  const result: GroupedTrips = {
    patternsByRouteId: new Map(records.routes.map(route => [route.id, []])),
    tripCount: 0,
    receivedStopTimeCount: 0,
    validStopTimeCount: 0,
  };

  yield* visitItems(records.trips, record => {
    const { id, routeId, directionId, daysOfWeek, validFrom, validTo } = record;
    const hasDirection = routesById
      .get(routeId)
      ?.directions.some(direction => direction?.id === directionId);
    const hasValidPeriod =
      validFrom <= validTo && validFrom <= MAX_SUPPORTED_DATE;
    const stopTimes =
      hasDirection && hasValidPeriod && convertStopTimes(record, stopsById);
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
    result.receivedStopTimeCount += record.stopTimes.length;
    result.validStopTimeCount += stopIds.length;
  });
  return result;
}
