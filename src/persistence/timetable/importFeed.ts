import { parseStaticFeed, type FeedBodies } from '../../api/parseStaticFeed';
import { runSubtask, type Task } from '../../domain/feed/task';
import type { KeyValueStore } from '../keyValueStore';
import type { Manifest } from './manifest';
import { writeGeneration, type FeedSource } from './writeGeneration';

interface ImportOptions extends FeedSource {
  /** True when the feed would replace a readable timetable. */
  isReplacement: boolean;
}

/** Parses, validates, converts and stores the static feed. */
export function* importFeed(
  store: KeyValueStore,
  bodies: FeedBodies,
  { isReplacement, ...source }: ImportOptions,
): Task<Manifest> {
  const feed = yield* runSubtask(
    0,
    0.9,
    parseStaticFeed(bodies, isReplacement),
  );
  return yield* runSubtask(0.9, 1, writeGeneration(store, feed, source));
}
