import type { FeedClient } from '../../api/createFeedClient';
import {
  downloadStaticFeed,
  NO_ETAGS,
  type FeedEtags,
} from '../../api/staticFeedRequests';
import { COLLECTION_NAMES } from '../../domain/feed/model';
import type { Instant } from '../../domain/time/calendar';
import type { KeyValueStore } from '../keyValueStore';
import { importFeed } from './importFeed';
import { writeManifest, type CacheMeta, type Manifest } from './manifest';
import { runInSlices } from './runInSlices';
import type { RefreshProgress } from './timetableState';

export interface FeedDependencies {
  store: KeyValueStore;
  client: FeedClient;
  feedUrl: string;
  getNow(): Instant;
}

interface RefreshOptions {
  /** Null when no stored timetable can be opened. */
  current: Manifest | null;
  /** True when a value of `current` is unreadable, which a 304 would not repair. */
  hasUnreadableValue: boolean;
  signal: AbortSignal;
  onProgress(progress: RefreshProgress): void;
}

/** Brings the store up to date. The result has the current generation when nothing changed. */
export async function refreshStoredFeed(
  { store, client, feedUrl, getNow }: FeedDependencies,
  { current, hasUnreadableValue, signal, onProgress }: RefreshOptions,
): Promise<Manifest> {
  const etags =
    current?.feedUrl === feedUrl && !hasUnreadableValue
      ? getEtags(current)
      : NO_ETAGS;
  const download = await downloadStaticFeed(client, {
    etags,
    signal,
    onProgress: receivedBytes =>
      onProgress({ phase: 'downloading', receivedBytes }),
  });
  const cacheMeta = createCacheMeta(download?.etags ?? etags, getNow());
  if (download) {
    onProgress({ phase: 'converting', fraction: 0 });
    const task = importFeed(store, download.bodies, {
      feedUrl,
      cacheMeta,
      isReplacement: current !== null,
    });
    return runInSlices(task, signal, fraction =>
      onProgress({ phase: 'converting', fraction }),
    );
  }
  if (!current) {
    throw new Error('The feed cannot be unchanged without a current manifest');
  }
  const manifest = { ...current, cacheMeta };
  writeManifest(store, manifest);
  return manifest;
}

export function createCacheMeta(
  etags: FeedEtags,
  fetchedAt: Instant,
): CacheMeta[] {
  return COLLECTION_NAMES.map(key => ({ key, fetchedAt, etag: etags[key] }));
}

function getEtags({ cacheMeta }: Manifest): FeedEtags {
  const findEtag = (key: string) =>
    cacheMeta.find(meta => meta.key === key)?.etag ?? null;
  return {
    stops: findEtag('stops'),
    routes: findEtag('routes'),
    trips: findEtag('trips'),
  };
}
