import type { AppConfiguration } from '../../src/contexts/platformAdapters';
import type { FeedServer } from '../feed-server/startFeedServer';
import type { Feed } from '../fixtures/feedTypes';

/** Returns the configuration that connects the app to `server`, which serves `feed`. */
export function createConfiguration(
  server: FeedServer,
  feed: Feed,
  appVersion: string,
): AppConfiguration {
  return {
    operatorFeedUrl: server.operatorFeedUrl,
    socialFeedUrl: server.socialFeedUrl,
    operatorName: feed.operatorName ?? 'Test Coaches',
    timeZone: feed.timeZone,
    appVersion,
  };
}
