import { convertRoute } from './convertRoute';
import { convertStops } from './convertStops';
import { FeedError } from './feedError';
import { groupTrips } from './groupTrips';
import type {
  CollectionName,
  ConvertedFeed,
  ConvertedRoute,
  FeedRecords,
} from './model';
import { sortRoutes } from './sortOrder';
import { summarizeFeed } from './summarizeFeed';
import { runSubtask, visitItems, type Task } from './task';

type RecordCount = [name: string, validCount: number, receivedCount: number];

interface ConversionOptions {
  /** The length of each collection before validation. */
  receivedCounts: Record<CollectionName, number>;
  /** True when the result would replace a readable timetable. */
  isReplacement: boolean;
}

/** Converts validated records to the stored form. Throws a `FeedError` for an unusable feed. */
export function* convertFeed(
  validatedRecords: FeedRecords,
  { receivedCounts, isReplacement }: ConversionOptions,
): Task<ConvertedFeed> {
  const records = normalizeRecords(validatedRecords);
  const stopsById = new Map(records.stops.map(stop => [stop.id, stop]));
  yield 0;
  const trips = yield* runSubtask(0, 0.7, groupTrips(records, stopsById));
  const recordCounts: RecordCount[] = [
    ['stops', records.stops.length, receivedCounts.stops],
    ['routes', records.routes.length, receivedCounts.routes],
    ['trips', trips.tripCount, receivedCounts.trips],
    ['stopTimes', trips.validStopTimeCount, trips.receivedStopTimeCount],
  ];
  let skippedRecordCount = 0;
  for (const [name, validCount, receivedCount] of recordCounts) {
    if (validCount < getMinValidCount(receivedCount, isReplacement)) {
      throw new FeedError(
        'invalidResponse',
        `${name} has ${validCount} valid records out of ${receivedCount}`,
      );
    }
    skippedRecordCount += receivedCount - validCount;
  }

  const routes: ConvertedRoute[] = [];
  yield 0.7;
  const routeTask = visitItems(sortRoutes(records.routes), record => {
    const patterns = trips.patternsByRouteId.get(record.id) ?? [];
    const { skippedCount, ...route } = convertRoute(
      record,
      patterns,
      stopsById,
    );
    routes.push(route);
    skippedRecordCount += skippedCount;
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

/** Names the stops that have no name, and drops the routes that have no valid direction. */
function normalizeRecords({ stops, routes, trips }: FeedRecords): FeedRecords {
  return {
    stops: stops.map(stop =>
      stop.name ? stop : { ...stop, name: stop.code || stop.id },
    ),
    routes: routes.filter(route => route.directions.some(Boolean)),
    trips,
  };
}

/** A first timetable needs one valid record; a replacement needs at least half to be valid. */
function getMinValidCount(receivedCount: number, isReplacement: boolean) {
  return isReplacement
    ? Math.max(1, receivedCount / 2)
    : Math.min(1, receivedCount);
}
