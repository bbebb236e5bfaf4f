import { randomUUID } from 'node:crypto';
import path from 'node:path';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { version } from '../../../package.json';
import type { Instant } from '../../../src/domain/time/calendar';
import { createConfiguration } from '../../fakes/createConfiguration';
import { createPosition, type PhoneState } from '../../fakes/phoneState';
import { startFeedServer } from '../../feed-server/startFeedServer';
import { createDemoFeed } from '../../fixtures/demo/createDemoFeed';
import type { Feed } from '../../fixtures/feedTypes';
import { readFeedDirectory } from '../../fixtures/readFeedDirectory';
import { startBasemapServer } from '../basemap/startBasemapServer';
import type { PreviewSettings } from '../previewSettings';

/** About 220 m. */
const POSITION_OFFSET_DEGREES = 0.002;

export interface BackendOptions {
  /** A feed, or the directory of one. Defaults to the demo network. */
  feed?: Feed | string;
  /** The instant at which the clock starts. Defaults to the current time. */
  startTime?: Instant;
  feedPort?: number;
  isSimulated: boolean;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the feed and basemap servers, and returns the settings that connect a page to them. */
export async function startBackend(options: BackendOptions) {
  const { feed: source, startTime, feedPort, isSimulated } = options;
  const feed =
    typeof source === 'string'
      ? readFeedDirectory(source)
      : (source ?? createDemoFeed(startTime ?? Date.now()));
  const clockOffsetMs = startTime === undefined ? 0 : startTime - Date.now();
  let skippedMs = 0;

  const feedServer = await startFeedServer({
    feed,
    getNow: () => Date.now() + clockOffsetMs + skippedMs,
    port: feedPort,
    isSimulated,
  });
  const basemapServer = await startBasemapServer(feed);
  const feedName = typeof source === 'string' ? path.resolve(source) : 'demo';
  const settings: PreviewSettings = {
    configuration: createConfiguration(feedServer, feed, version),
    feedServerUrl: feedServer.url,
    basemapUrl: basemapServer.url,
    clockOffsetMs,
    userDataId: `${feedName}@${startTime ?? 'now'}`,
    cacheId: randomUUID(),
    insets: { top: 0, bottom: 0 },
    phone: source ? getStateNearBusiestStop(feed) : {},
  };

  return {
    feedServer,
    settings,
    /** Moves the feed server's clock only. */
    skipTime(durationMs: number) {
      skippedMs += durationMs;
    },
    async close() {
      await Promise.all([basemapServer.close(), feedServer.close()]);
    },
  };
}

function getStateNearBusiestStop({ stops, trips }: Feed): Partial<PhoneState> {
  // A directory may hold invalid records on purpose, hence the optional access.
  const callCounts = countBy(
    trips.flatMap(trip => trip?.stopTimes),
    'stopId',
  );
  const stop = maxBy(stops, candidate => callCounts[candidate?.id]);
  if (!stop) {
    return {};
  }
  const lat = Number(stop.lat) + POSITION_OFFSET_DEGREES;
  return { position: createPosition({ lat, lon: Number(stop.lon) }) };
}
