import sum from 'lodash/sum';
import { FeedError } from '../domain/feed/feedError';
import { COLLECTION_NAMES, type CollectionName } from '../domain/feed/model';
import type { CollectionResponse, FeedClient } from './createFeedClient';
import { feedPaths } from './feedPaths';
import type { FeedBodies } from './parseStaticFeed';

export type FeedEtags = Record<CollectionName, string | null>;

export const NO_ETAGS: FeedEtags = { stops: null, routes: null, trips: null };

export interface StaticFeedDownload {
  bodies: FeedBodies;
  etags: FeedEtags;
}

interface DownloadOptions {
  etags: FeedEtags;
  /** The caller aborts it after a rejection, to end the remaining requests. */
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Downloads all three collections, or returns null when none has changed since `etags`. */
export async function downloadStaticFeed(
  client: FeedClient,
  { etags, signal, onProgress }: DownloadOptions,
): Promise<StaticFeedDownload | null> {
  const receivedBytes = { stops: 0, routes: 0, trips: 0 };

  function requestCollection(name: CollectionName, etag: string | null) {
    return client.getCollection(feedPaths[name], {
      etag,
      signal,
      onProgress(byteCount) {
        receivedBytes[name] = byteCount;
        onProgress(sum(Object.values(receivedBytes)));
      },
    });
  }

  const responses = await mapCollections(name =>
    requestCollection(name, etags[name]),
  );
  // iOS may report a 304 as a 200 with the same ETag.
  const isUnchanged = COLLECTION_NAMES.every(
    name => etags[name] !== null && responses[name].etag === etags[name],
  );
  if (isUnchanged) {
    return null;
  }

  // Only converted data is stored, so the unchanged collections are needed again.
  const { stops, routes, trips } = await mapCollections(async name => {
    const response = responses[name];
    return requireBody(
      name,
      response.body === null ? await requestCollection(name, null) : response,
    );
  });
  return {
    bodies: { stops: stops.body, routes: routes.body, trips: trips.body },
    etags: { stops: stops.etag, routes: routes.etag, trips: trips.etag },
  };
}

async function mapCollections<Result>(
  request: (name: CollectionName) => Promise<Result>,
): Promise<Record<CollectionName, Result>> {
  const [stops, routes, trips] = await Promise.all([
    request('stops'),
    request('routes'),
    request('trips'),
  ]);
  return { stops, routes, trips };
}

function requireBody(name: CollectionName, { body, etag }: CollectionResponse) {
  if (body === null) {
    throw new FeedError(
      'invalidResponse',
      `${feedPaths[name]} returned status 304 to a request without an ETag`,
    );
  }
  return { body, etag };
}
