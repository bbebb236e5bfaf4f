import type { Schema } from 'yup';
import { convertFeed } from '../domain/feed/convertFeed';
import type { CollectionName, ConvertedFeed } from '../domain/feed/model';
import { runSubtask, visitItems, type Task } from '../domain/feed/task';
import { feedPaths } from './feedPaths';
import { requireArray } from './fieldSchemas';
import { parseFeedJson } from './parseFeedJson';
import {
  castRecord,
  routeSchema,
  stopSchema,
  tripSchema,
} from './staticFeedSchemas';

export type FeedBodies = Record<CollectionName, string>;

/** Parses, validates and converts the three response bodies. Throws only `FeedError`. */
export function* parseStaticFeed(
  bodies: FeedBodies,
  isReplacement: boolean,
): Task<ConvertedFeed> {
  function* parseCollection<Value extends { id: string }>(
    name: CollectionName,
    schema: Schema<Value>,
  ): Task<{ records: Value[]; receivedCount: number }> {
    const path = feedPaths[name];
    yield 0;
    const values = requireArray(parseFeedJson(bodies[name], path), path);
    const recordsById = new Map<string, Value>();
    yield* visitItems(values, value => {
      const record = castRecord(schema, value);
      if (record && !recordsById.has(record.id)) {
        recordsById.set(record.id, record);
      }
    });
    return { records: [...recordsById.values()], receivedCount: values.length };
  }

  const stops = yield* runSubtask(
    0,
    0.15,
    parseCollection('stops', stopSchema),
  );
  const routes = yield* runSubtask(
    0.15,
    0.2,
    parseCollection('routes', routeSchema),
  );
  const trips = yield* runSubtask(
    0.2,
    0.5,
    parseCollection('trips', tripSchema),
  );

  const conversion = convertFeed(
    { stops: stops.records, routes: routes.records, trips: trips.records },
    {
      receivedCounts: {
        stops: stops.receivedCount,
        routes: routes.receivedCount,
        trips: trips.receivedCount,
      },
      isReplacement,
    },
  );
  return yield* runSubtask(0.5, 1, conversion);
}
