import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTimetable } from '../../dev/fixtures/buildTimetable';
import type { Feed } from '../../dev/fixtures/feedTypes';
import { L1, T1 } from '../../dev/fixtures/sampleTrips';
import { FeedError } from '../domain/feed/feedError';
import { getStop, listStopRoutes } from '../domain/timetable/lookup';
import type { Timetable } from '../domain/timetable/model';

const PARAMETERS = { seed: 20270115, numRuns: 400 };

const { stops, routes, trips } = buildFeed({
  trips: [T1, L1],
  routes: [{ directions: [{ shape: [[52, -1]] }] }],
});

const jsonValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('__proto__', 'constructor', 'A', 'R1', '99:00', '', 0, 1, []),
);

function listPaths(value: unknown, path: string[] = []): string[][] {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return entries.flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

/** Throws when the timetable references a stop, a route or a stored value that it lacks. */
function readWholeTimetable(timetable: Timetable) {
  timetable.stops.forEach(stop => listStopRoutes(timetable, stop));
  for (const route of timetable.routes) {
    const { directions, patterns } = timetable.getRouteSchedule(route.id);
    directions.forEach(({ id }) => timetable.getShape(route.id, id));
    [...directions, ...patterns]
      .flatMap(({ stopIds }) => stopIds)
      .forEach(stopId => getStop(timetable, stopId));
  }
}

function loadsOrRefuses(collections: object): boolean {
  try {
    const feed = { ...collections, timeZone: 'Europe/London' } as Feed;
    readWholeTimetable(buildTimetable(feed));
    return true;
  } catch (error) {
    if (error instanceof FeedError) {
      return true;
    }
    throw error;
  }
}

test('loads any three JSON values or refuses them with a FeedError', () => {
  const collection = fc.oneof(jsonValue, fc.array(jsonValue));
  const feeds = fc.record({
    stops: collection,
    routes: collection,
    trips: collection,
  });

  fc.assert(fc.property(feeds, loadsOrRefuses), PARAMETERS);
});

test('loads a feed with any JSON in its fields or refuses it with a FeedError', () => {
  const path = fc.constantFrom(...listPaths({ stops, routes, trips }));
  const feeds = fc
    .array(fc.tuple(path, jsonValue), { minLength: 1, maxLength: 4 })
    .map(changes =>
      changes.reduce(
        (feed, [fieldPath, value]) => set(feed, fieldPath, cloneDeep(value)),
        cloneDeep({ stops, routes, trips }),
      ),
    );

  fc.assert(fc.property(feeds, loadsOrRefuses), PARAMETERS);
});
