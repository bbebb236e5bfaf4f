import { HttpStatusCode } from 'axios';
import pLimit from 'p-limit';
import { FeedError } from '../domain/feed/feedError';
import { dateLiveTrip } from '../domain/live/dateLiveTrip';
import type { LiveResponse } from '../domain/live/liveResponse';
import type { LiveDeparture, LiveTrip } from '../domain/live/model';
import type { Instant } from '../domain/time/calendar';
import type { TripInstanceId } from '../domain/timetable/tripInstance';
import type { FeedClient } from './createFeedClient';
import { feedPaths } from './feedPaths';
import { createLiveFeedParser } from './liveFeedSchemas';

const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** The live half of the operator feed. Requests reject with a `FeedError`. */
export interface LiveFeed {
  /** Resolves with null data for a 404, which means that the trip has no live data. */
  fetchLiveTrip(
    id: TripInstanceId,
    signal: AbortSignal,
  ): Promise<LiveResponse<LiveTrip | null>>;
  fetchDepartures(
    stopId: string,
    signal: AbortSignal,
  ): Promise<LiveResponse<LiveDeparture[]>>;
  /** Ends a Retry-After period, during which requests reject without being sent. */
  clearRetryAfter(): void;
}

/** The app has one instance, so that the concurrency limit and Retry-After cover all screens. */
export function createLiveFeed(
  client: Pick<FeedClient, 'getDatedJson'>,
  timeZone: string,
  getNow: () => Instant,
): LiveFeed {
  const { parseLiveTrip, parseDepartures } = createLiveFeedParser(timeZone);
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  let backoff: { error: FeedError; endsAt: Instant } | null = null;

  async function sendUnlessBackingOff<Data>(
    requestData: () => Promise<Data>,
  ): Promise<LiveResponse<Data>> {
    const observedAt = getNow();
    if (backoff && observedAt < backoff.endsAt) {
      throw backoff.error;
    }
    try {
      const data = await requestData();
      return { data, observedAt, receivedAt: getNow() };
    } catch (error) {
      if (error instanceof FeedError && error.retryAfterMs) {
        backoff = { error, endsAt: getNow() + error.retryAfterMs };
      }
      throw error;
    }
  }

  async function requestLiveTrip(id: TripInstanceId, signal: AbortSignal) {
    try {
      const path = feedPaths.liveTrip(id);
      const { json, serverTime } = await client.getDatedJson(path, signal);
      return { liveTrip: parseLiveTrip(json, id), serverTime };
    } catch (error) {
      if (
        error instanceof FeedError &&
        error.status === HttpStatusCode.NotFound
      ) {
        return null;
      }
      throw error;
    }
  }

  async function requestDepartures(stopId: string, signal: AbortSignal) {
    const path = feedPaths.departures(stopId);
    const { json } = await client.getDatedJson(path, signal);
    return parseDepartures(json, stopId);
  }

  return {
    async fetchLiveTrip(id, signal) {
      const { data, ...times } = await limitConcurrency(() =>
        sendUnlessBackingOff(() => requestLiveTrip(id, signal)),
      );
      return data
        ? dateLiveTrip({ ...times, data: data.liveTrip }, data.serverTime)
        : { ...times, data: null };
    },
    fetchDepartures: (stopId, signal) =>
      limitConcurrency(() =>
        sendUnlessBackingOff(() => requestDepartures(stopId, signal)),
      ),
    clearRetryAfter() {
      backoff = null;
    },
  };
}
