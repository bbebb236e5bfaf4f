import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { buildFeed } from '../fixtures/buildFeed';
import { buildTrip } from '../fixtures/buildRecords';
import { createDemoFeed } from '../fixtures/demo/createDemoFeed';
import { T1 } from '../fixtures/sampleTrips';
import type { FeedServer } from './startFeedServer';
import { startTestServer } from './testServer';

async function waitUntilRequested(server: FeedServer) {
  while (server.requests.length === 0) {
    await waitForNextTurn();
  }
}

const getEtag = (response: Response) => response.headers.get('ETag') ?? '';

afterEach(() => jest.useRealTimers());

describe('static collections', () => {
  test('serves the records of the feed', async () => {
    const server = await startTestServer();
    expect(await server.fetchJson('/trips')).toEqual([T1]);
  });

  test('answers 304 to the current ETag', async () => {
    const server = await startTestServer();
    const etag = getEtag(await server.fetchPath('/stops'));
    const response = await server.fetchPath('/stops', {
      'If-None-Match': etag,
    });
    expect(response.status).toBe(304);
  });

  test('changes the ETag of the changed collection only', async () => {
    const server = await startTestServer();
    const stopsEtag = getEtag(await server.fetchPath('/stops'));
    const tripsEtag = getEtag(await server.fetchPath('/trips'));
    server.setFeed(buildFeed({ trips: [{ ...T1, daysOfWeek: [1] }] }));
    const stops = await server.fetchPath('/stops', {
      'If-None-Match': stopsEtag,
    });
    const trips = await server.fetchPath('/trips', {
      'If-None-Match': tripsEtag,
    });
    expect([stops.status, trips.status]).toEqual([304, 200]);
  });

  test('compresses with gzip', async () => {
    const server = await startTestServer({ feed: createDemoFeed(0) });
    const response = await server.fetchPath('/stops', {
      'Accept-Encoding': 'gzip',
    });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  test('removes a stop from the stops, the directions and the trips', async () => {
    const server = await startTestServer();
    server.setSwitches({ removedStopIds: ['B'] });
    expect(await server.fetchJson('/stops')).toMatchObject([
      { id: 'A' },
      { id: 'C' },
    ]);
    expect(await server.fetchJson('/routes')).toMatchObject([
      { directions: [{ stopIds: ['A', 'C'] }] },
    ]);
    expect(await server.fetchJson('/trips')).toMatchObject([
      { stopTimes: [{ stopId: 'A' }, { stopId: 'C' }] },
    ]);
  });

  test('keeps the live data of valid trips beside an invalid trip', async () => {
    const invalidTrip = buildTrip({ id: 'X', calls: ['A 10', 'B 11:00'] });
    const server = await startTestServer({
      feed: buildFeed({ trips: [invalidTrip, T1] }),
    });
    expect(await server.fetchDepartures('B')).toMatchObject([{ tripId: 'T1' }]);
  });

  test('keeps the live data of valid trips beside a trip without daysOfWeek', async () => {
    const invalidTrip = { ...T1, id: 'X', daysOfWeek: null as never };
    const server = await startTestServer({
      feed: buildFeed({ trips: [invalidTrip, T1] }),
    });
    expect(await server.fetchDepartures('B')).toMatchObject([{ tripId: 'T1' }]);
  });

  test('keeps the live data of valid trips beside a null record', async () => {
    const feed = { ...buildFeed({ trips: [T1] }), trips: [null as never, T1] };
    const server = await startTestServer({ feed });
    expect(await server.fetchDepartures('B')).toMatchObject([{ tripId: 'T1' }]);
  });
});

describe('CORS', () => {
  const Origin = 'http://127.0.0.1:5173';

  test('exposes ETag and Retry-After to a loopback page', async () => {
    const server = await startTestServer();
    const { headers } = await server.fetchPath('/stops', { Origin });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(Origin);
    expect(headers.get('Access-Control-Expose-Headers')).toBe(
      'ETag,Retry-After',
    );
  });

  test('allows If-None-Match in a preflight', async () => {
    const server = await startTestServer();
    const { headers } = await fetch(`${server.operatorFeedUrl}/stops`, {
      method: 'OPTIONS',
      headers: { Origin, 'Access-Control-Request-Headers': 'if-none-match' },
    });
    expect(headers.get('Access-Control-Allow-Headers')).toBe('if-none-match');
  });

  test('does not allow a page of another host', async () => {
    const server = await startTestServer();
    const { headers } = await server.fetchPath('/stops', {
      Origin: 'https://example.org',
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });
});

describe('response switches', () => {
  test('fails the selected resource only', async () => {
    const server = await startTestServer();
    server.setSwitches({ posts: { errorStatus: 503 } });
    const posts = await fetch(`${server.socialFeedUrl}/posts`);
    const stops = await server.fetchPath('/stops');
    expect([posts.status, stops.status]).toEqual([503, 200]);
  });

  test('sends Retry-After with the error', async () => {
    const server = await startTestServer();
    server.setSwitches({
      allResources: { errorStatus: 429, retryAfterSeconds: 90 },
    });
    const response = await server.fetchPath('/stops/A/departures');
    expect(response.headers.get('Retry-After')).toBe('90');
  });

  test('replaces the body with rawBody', async () => {
    const server = await startTestServer();
    server.setSwitches({ stops: { rawBody: '[1]' } });
    expect(await server.fetchJson('/stops')).toEqual([1]);
  });

  test('sends a truncated body with status 200, even to the ETag of the whole body', async () => {
    const server = await startTestServer();
    const etag = getEtag(await server.fetchPath('/stops'));
    server.setSwitches({ stops: { isTruncated: true } });
    const response = await server.fetchPath('/stops', {
      'If-None-Match': etag,
    });
    expect(response.status).toBe(200);
    await expect(response.json()).rejects.toMatchObject({
      name: 'SyntaxError',
    });
  });

  test('sends the captive portal with status 200', async () => {
    const server = await startTestServer();
    server.setSwitches({ stops: { isCaptivePortal: true } });
    const response = await server.fetchPath('/stops');
    expect(response.status).toBe(200);
    expect(await response.text()).toMatch(/^<!doctype html>/);
  });

  test('forces 304 on a request without an ETag', async () => {
    const server = await startTestServer();
    server.setSwitches({ stops: { isNotModified: true } });
    expect((await server.fetchPath('/stops')).status).toBe(304);
  });

  test('responds after latencyMs of the fake clock', async () => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    const server = await startTestServer();
    server.setSwitches({ stops: { latencyMs: 8000 } });
    const response = server.fetchPath('/stops');
    await waitUntilRequested(server);
    jest.advanceTimersByTime(7999);
    expect(server.requests).toMatchObject([{ status: null }]);
    jest.advanceTimersByTime(1);
    expect((await response).status).toBe(200);
  });

  test('ends a hanging request on close', async () => {
    const server = await startTestServer();
    server.setSwitches({ stops: { isHanging: true } });
    const error = server.fetchPath('/stops').catch(reason => reason);
    await waitUntilRequested(server);
    await server.close();
    expect(await error).toMatchObject({ message: 'fetch failed' });
  });

  test('keeps the switches of two servers on one feed separate', async () => {
    const feed = buildFeed({ trips: [T1] });
    const first = await startTestServer({ feed });
    const second = await startTestServer({ feed });
    first.setSwitches({ removedStopIds: ['B'] });
    expect(await second.fetchJson('/stops')).toHaveLength(3);
  });
});

test('logs a request with its query, headers and status', async () => {
  const server = await startTestServer();
  await server.fetchPath('/trips/T1/live?date=2027-01-15&_=1', {
    Accept: 'application/json',
  });
  expect(server.requests).toMatchObject([
    {
      resource: 'liveTrip',
      method: 'GET',
      path: '/trips/T1/live',
      query: { date: '2027-01-15', _: '1' },
      headers: { accept: 'application/json' },
      status: 200,
    },
  ]);
});

test('logs a request to an unknown path', async () => {
  const server = await startTestServer();
  await server.fetchPath('/vehicles');
  expect(server.requests).toMatchObject([{ resource: null, status: 404 }]);
});
