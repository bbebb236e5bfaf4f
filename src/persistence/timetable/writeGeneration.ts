import chunk from 'lodash/chunk';
import type { ConvertedFeed, ConvertedRoute } from '../../domain/feed/model';
import { runSubtask, visitItems, type Task } from '../../domain/feed/task';
import type { Stop } from '../../domain/timetable/model';
import type { KeyValueStore } from '../keyValueStore';
import { writeVersionedValue } from '../versionedValue';
import {
  getGenerationPrefix,
  getGenerationValues,
  type StoredValue,
} from './generationValues';
import {
  MANIFEST_KEY,
  readManifest,
  writeManifest,
  type Manifest,
} from './manifest';
import { encodeSchedule, listTripIds } from './scheduleEncoding';

/** Serializing all stops of a large feed at once would block the UI for several frames. */
const STOPS_PER_PAGE = 2000;

export type FeedSource = Pick<Manifest, 'feedUrl' | 'cacheMeta'>;

/**
 * Stores `feed` as a new generation and then switches the manifest to it. The
 * previous generation stays, because a mounted screen may still read from it.
 */
export function* writeGeneration(
  store: KeyValueStore,
  feed: ConvertedFeed,
  source: FeedSource,
): Task<Manifest> {
  const previousManifest = readManifest(store);
  const generation = (previousManifest?.generation ?? 0) + 1;
  const values = getGenerationValues(generation);

  function writeValue<Value>({ key, format }: StoredValue<Value>, data: Value) {
    writeVersionedValue(store, key, format, data);
  }

  function writeStopPage(stops: Stop[], pageIndex: number) {
    writeValue(values.stopPage(pageIndex), stops);
  }

  function writeRoute({ route, schedule, shapes }: ConvertedRoute) {
    writeValue(values.schedule(route.id), encodeSchedule(schedule));
    for (const { directionId, shape } of shapes) {
      writeValue(values.shape(route.id, directionId), shape);
    }
  }

  removeUnusedValues(store, previousManifest);
  try {
    const stopPages = chunk(feed.stops, STOPS_PER_PAGE);
    yield* runSubtask(0, 0.1, visitItems(stopPages, writeStopPage));
    yield 0.1;
    writeValue(
      values.routes,
      feed.routes.map(({ route }) => route),
    );
    writeValue(
      values.tripIds,
      feed.routes.map(({ schedule }) => listTripIds(schedule)),
    );
    yield* runSubtask(0.1, 1, visitItems(feed.routes, writeRoute));
    const manifest = {
      generation,
      stopPageCount: stopPages.length,
      ...source,
      summary: feed.summary,
    };
    writeManifest(store, manifest);
    return manifest;
  } catch (error) {
    // On a full disk, the partial generation would block the writes of user data.
    removeUnusedValues(store, previousManifest);
    throw error;
  }
}

/** Removes every value but `manifest` and its generation; with null, every value. */
export function removeUnusedValues(
  store: KeyValueStore,
  manifest: Manifest | null,
): void {
  const prefix = manifest && getGenerationPrefix(manifest.generation);
  const unusedKeys = store
    .getAllKeys()
    .filter(
      key => !prefix || !(key === MANIFEST_KEY || key.startsWith(prefix)),
    );
  if (unusedKeys.length > 0) {
    unusedKeys.forEach(key => store.remove(key));
    store.trim();
  }
}
