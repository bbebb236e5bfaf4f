import { convertRoute } from './convertRoute';
import { convertStops } from './convertStops';
import { FeedError } from './feedError';
import { groupTrips } from './groupTrips';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type ConvertedFeed,
  type ConvertedRoute,
  type FeedRecords,
} from './model';
import { sortRoutes } from './sortOrder';
import { summarizeFeed } from './summarizeFeed';
import { runSubtask, visitItems, type Task } from './task';

export type RecordCounts = Record<CollectionName, number>;

interface ConversionOptions {
  /** The length of each collection before validation. */
  receivedCounts: RecordCounts;
  /** True when the result would replace a readable timetable. */
  isReplacement: boolean;
}

/** Converts validated records to the stored form. Throws a `FeedError` for an unusable feed. */
export function* convertFeed(
  validatedRecords: FeedRecords,
  options: ConversionOptions,
): Task<ConvertedFeed> {
  const records = normalizeRecords(validatedRecords);
  yield 0;
  const trips = yield* runSubtask(0, 0.7, groupTrips(records));
  const validCounts = {
    stops: records.stops.length,
    routes: records.routes.length,
    trips: trips.tripCount,
  };
  let skippedRecordCount = trips.skippedStopTimeCount;
  for (const name of COLLECTION_NAMES) {
    assertUsableCollection(name, validCounts[name], options);
    skippedRecordCount += options.receivedCounts[name] - validCounts[name];
  }

  const stopsById = new Map(records.stops.map(stop => [stop.id, stop]));
  const routes: ConvertedRoute[] = [];
  yield 0.7;
  const routeTask = visitItems(sortRoutes(records.routes), record => {
    const patterns = trips.patternsByRouteId.get(record.id) ?? [];
    const route = convertRoute(record, patterns, stopsById);
    routes.push(route);
    skippedRecordCount += route.skippedCount;
  });
  yield* runSubtask(0.7, 0.9, routeTask);

  const stops = yield* runSubtask(
    0.9,
    0.99,
    convertStops(records.stops, routes),
  );
  const summaryTask = summarizeFeed(stops, routes, skippedRecordCount);
  const summary = yield* runSubtask(0.99, 1, summaryTask);
  return { stops, routes, summary };
}

/** Names the stops that have no name, and drops the routes that have no direction. */
function normalizeRecords({ stops, routes, trips }: FeedRecords): FeedRecords {
  return {
    stops: stops.map(stop =>
      stop.name ? stop : { ...stop, name: stop.code || stop.id },
    ),
    routes: routes.filter(route => route.directions.length > 0),
    trips,
  };
}

/** A first timetable needs one valid record; a replacement needs at least half to be valid. */
function assertUsableCollection(
  name: CollectionName,
  validCount: number,
  { receivedCounts, isReplacement }: ConversionOptions,
): void {
  const receivedCount = receivedCounts[name];
  const minimumCount = isReplacement
    ? Math.max(1, receivedCount / 2)
    : Math.min(1, receivedCount);
  if (validCount < minimumCount) {
    throw new FeedError(
      'invalidResponse',
      `${name} has ${validCount} valid records out of ${receivedCount}`,
    );
  }
}
