import { buildFeed } from '../fixtures/buildFeed';
import type { FeedDeparture, FeedLiveTrip } from '../fixtures/feedTypes';
import { T1 } from '../fixtures/sampleTrips';
import { startFeedServer, type FeedServerOptions } from './startFeedServer';

export interface TestServerOptions extends Partial<FeedServerOptions> {
  /** An ISO timestamp at which the server's clock stands still. */
  now?: string;
}

const closeFunctions: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(closeFunctions.splice(0).map(close => close())));

/** Starts a server that closes after the test; by default with T1, on 2027-01-15 at 10:30. */
export async function startTestServer({
  now = '2027-01-15T10:30:00Z',
  ...options
}: TestServerOptions = {}) {
  const server = await startFeedServer({
    feed: buildFeed({ trips: [T1] }),
    getNow: () => Date.parse(now),
    ...options,
  });
  closeFunctions.push(server.close);

  const fetchPath = (path: string, headers?: Record<string, string>) =>
    fetch(server.operatorFeedUrl + path, { headers });
  const fetchJson = async <Body>(path: string) =>
    (await (await fetchPath(path)).json()) as Body;

  return {
    ...server,
    fetchPath,
    fetchJson,
    fetchLiveTrip: (tripId = 'T1', date = '2027-01-15') =>
      fetchJson<FeedLiveTrip>(
        `/trips/${encodeURIComponent(tripId)}/live?date=${date}`,
      ),
    fetchDepartures: (stopId: string) =>
      fetchJson<FeedDeparture[]>(
        `/stops/${encodeURIComponent(stopId)}/departures`,
      ),
    async sendControl(method: string, path: string, body?: unknown) {
      const response = await fetch(`${server.url}/control${path}`, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    },
  };
}
