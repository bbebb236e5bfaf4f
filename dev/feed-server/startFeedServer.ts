import type { Instant } from '../../src/domain/time/calendar';
import type { Feed } from '../fixtures/feedTypes';
import { OPERATOR_FEED_PATH, SOCIAL_FEED_PATH } from './createFeedRouter';
import { createServerApp } from './createServerApp';
import { startLoopbackServer, type LoopbackServer } from './loopback';
import type { LoggedRequest } from './requestLog';
import { ServerState } from './ServerState';
import type { Switches, TripSwitches } from './switches';

export interface FeedServerOptions {
  feed: Feed;
  getNow: () => Instant;
  /** Defaults to 0, which selects a free port. */
  port?: number;
  /** Adds delays, cancellations and untracked trips. By default every trip is on time. */
  isSimulated?: boolean;
}

export interface FeedServer extends LoopbackServer {
  operatorFeedUrl: string;
  socialFeedUrl: string;
  /** The latest feed requests, oldest first. Control requests are not logged. */
  requests: LoggedRequest[];
  /** Replaces the value of each key in `changes`; `{ stops: {} }` clears the faults of `/stops`. */
  setSwitches(changes: Partial<Switches>): void;
  /** Merges `changes` into the switches of `tripId`; null clears one. */
  setTripSwitches(tripId: string, changes: TripSwitches): void;
  setFeed(feed: Feed): void;
  resetSwitches(): void;
}

/** Starts the stand-in for the operator feed and the social feed on loopback. */
export async function startFeedServer({
  feed,
  getNow,
  port,
  isSimulated = false,
}: FeedServerOptions): Promise<FeedServer> {
  const state = new ServerState(feed, getNow, isSimulated);
  const requests: LoggedRequest[] = [];
  const { url, close } = await startLoopbackServer(
    createServerApp(state, requests),
    port,
  );
  return {
    url,
    operatorFeedUrl: url + OPERATOR_FEED_PATH,
    socialFeedUrl: url + SOCIAL_FEED_PATH,
    requests,
    setSwitches: changes => state.setSwitches(changes),
    setTripSwitches: (tripId, changes) =>
      state.setTripSwitches(tripId, changes),
    setFeed: nextFeed => state.setFeed(nextFeed),
    resetSwitches: () => state.resetSwitches(),
    close,
  };
}
