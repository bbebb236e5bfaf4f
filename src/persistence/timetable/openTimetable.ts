import memoize from 'lodash/memoize';
import once from 'lodash/once';
import type { FlatShape } from '../../domain/feed/model';
import type { Coordinates } from '../../domain/geo/coordinates';
import type {
  DirectionId,
  ScheduledTrip,
  Stop,
  Timetable,
} from '../../domain/timetable/model';
import type { KeyValueStore } from '../keyValueStore';
import { readVersionedValue } from '../versionedValue';
import { getGenerationValues, type StoredValue } from './generationValues';
import type { Manifest } from './manifest';
import {
  decodeSchedule,
  listTripIds,
  type StoredSchedule,
} from './scheduleEncoding';

const EMPTY_SCHEDULE: StoredSchedule = { directions: [], patterns: [] };

/**
 * Without a `shape`, a lookup returns no points; without `tripIds`, it reads
 * every route. Without a `schedule`, it returns no trips, which is false.
 */
export type LazyValueName = 'schedule' | 'shape' | 'tripIds';

interface OpenOptions {
  timeZone: string;
  /** Called during a lookup. For a `schedule`, the caller must stop using `timetable`. */
  onUnreadable(timetable: Timetable, valueName: LazyValueName): void;
}

/** Reads the stops and routes of the manifest's generation; null when they are unreadable. */
export function openTimetable(
  store: KeyValueStore,
  manifest: Manifest,
  { timeZone, onUnreadable }: OpenOptions,
): Timetable | null {
  const values = getGenerationValues(manifest.generation);
  const stops = readStops(store, manifest);
  const routes = readValue(store, values.routes);
  if (!stops || !routes) {
    return null;
  }

  function readLazyValue<Value>(
    name: LazyValueName,
    stored: StoredValue<Value>,
  ) {
    const value = readValue(store, stored);
    if (!value) {
      onUnreadable(timetable, name);
    }
    return value;
  }

  const stopsById = indexById(stops);
  const routesById = indexById(routes);

  const getRouteSchedule = memoize((routeId: string) => {
    const schedule = routesById.has(routeId)
      ? readLazyValue('schedule', values.schedule(routeId))
      : null;
    return decodeSchedule(schedule ?? EMPTY_SCHEDULE);
  });

  const getTripIds = once(
    () =>
      readLazyValue('tripIds', values.tripIds) ??
      routes.map(route => listTripIds(getRouteSchedule(route.id))),
  );

  const getShape = memoize(
    (routeId: string, directionId: DirectionId) => {
      const directions = routesById.get(routeId)?.directions ?? [];
      const shape = directions.some(({ id }) => id === directionId)
        ? readLazyValue('shape', values.shape(routeId, directionId))
        : null;
      return decodeShape(shape ?? []);
    },
    (routeId, directionId) => `${directionId}/${routeId}`,
  );

  const findTrip = memoize((tripId: string): ScheduledTrip | undefined => {
    const route = routes[getTripIds().findIndex(ids => ids.includes(tripId))];
    if (!route) {
      return undefined;
    }
    for (const pattern of getRouteSchedule(route.id).patterns) {
      const trip = pattern.trips.find(({ id }) => id === tripId);
      if (trip) {
        return { route, pattern, trip };
      }
    }
    return undefined;
  });

  const timetable: Timetable = {
    ...manifest.summary,
    timeZone,
    stops,
    routes,
    findStop: stopId => stopsById.get(stopId),
    findRoute: routeId => routesById.get(routeId),
    findTrip,
    getRouteSchedule,
    getShape,
  };
  return timetable;
}

function readStops(store: KeyValueStore, manifest: Manifest): Stop[] | null {
  const values = getGenerationValues(manifest.generation);
  const stops: Stop[] = [];
  for (let pageIndex = 0; pageIndex < manifest.stopPageCount; pageIndex++) {
    const page = readValue(store, values.stopPage(pageIndex));
    if (!page) {
      return null;
    }
    stops.push(...page);
  }
  return stops;
}

function readValue<Value>(
  store: KeyValueStore,
  { key, format }: StoredValue<Value>,
): Value | null {
  const result = readVersionedValue(store, key, format);
  return result.status === 'readable' ? result.value : null;
}

function decodeShape(shape: FlatShape): Coordinates[] {
  const points: Coordinates[] = [];
  for (let index = 0; index < shape.length; index += 2) {
    points.push({ lat: shape[index] ?? 0, lon: shape[index + 1] ?? 0 });
  }
  return points;
}

function indexById<Item extends { id: string }>(items: Item[]) {
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
}
