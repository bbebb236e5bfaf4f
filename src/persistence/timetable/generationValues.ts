import type { FlatShape } from '../../domain/feed/model';
import type { DirectionId, Route, Stop } from '../../domain/timetable/model';
import type { StorageFormat } from '../versionedValue';
import type { StoredSchedule } from './scheduleEncoding';

export interface StoredValue<Value> {
  key: string;
  format: StorageFormat<Value>;
}

export function getGenerationPrefix(generation: number): string {
  return `generation/${generation}/`;
}

/** Returns the key and the format of each value of `generation`. */
export function getGenerationValues(generation: number) {
  function describeValue<Value>(
    name: string,
    format: StorageFormat<Value>,
  ): StoredValue<Value> {
    return { key: getGenerationPrefix(generation) + name, format };
  }

  return {
    stopPage: (pageIndex: number) =>
      describeValue(`stops/${pageIndex}`, stopsFormat),
    routes: describeValue('routes', routesFormat),
    /** The trip ids of each route, in the order of `routes`. */
    tripIds: describeValue('tripIds', tripIdsFormat),
    schedule: (routeId: string) =>
      describeValue(`schedule/${routeId}`, scheduleFormat),
    shape: (routeId: string, directionId: DirectionId) =>
      describeValue(`shape/${directionId}/${routeId}`, shapeFormat),
  };
}

/**
 * These values are too large for yup, and MMKV's checksum covers their bytes,
 * so `hasStructure` checks the structure only. It may throw for other data.
 */
function createFormat<Value>(
  hasStructure: (value: Value) => boolean,
): StorageFormat<Value> {
  return {
    version: 1,
    parse(data) {
      const value = data as Value;
      if (!hasStructure(value)) {
        throw new TypeError('The stored value has an unexpected structure');
      }
      return value;
    },
  };
}

const stopsFormat = createFormat<Stop[]>(
  stops =>
    stops.length > 0 &&
    stops.every(
      stop =>
        typeof stop.searchKey === 'string' && Array.isArray(stop.routeIds),
    ),
);

const routesFormat = createFormat<Route[]>(routes =>
  routes.every(
    route => typeof route.id === 'string' && route.directions.length > 0,
  ),
);

const tripIdsFormat = createFormat<string[][]>(idLists =>
  idLists.every(Array.isArray),
);

const scheduleFormat = createFormat<StoredSchedule>(
  ({ directions, patterns }) =>
    directions.every(direction => Array.isArray(direction.stopIds)) &&
    patterns.every(({ stopIds, trips }) =>
      trips.every(trip => trip[4].length === stopIds.length),
    ),
);

const shapeFormat = createFormat<FlatShape>(
  shape => shape.length % 2 === 0 && shape.every(Number.isFinite),
);
