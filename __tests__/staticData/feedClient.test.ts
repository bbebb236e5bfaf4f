import type { FeedClient } from '../../src/api/createFeedClient';
import { getItem } from '../../src/domain/getItem';
import { nativeRequests } from './nativeNetworking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./nativeNetworking').nativeNetworking,
}));

const NOW = Date.parse('2027-01-15T10:00:00Z');
const MEGABYTE_OF_TEXT = ' '.repeat(1_000_000);

let client: FeedClient;

// axios selects its adapter at import; the phone has React Native's XMLHttpRequest.
beforeAll(() => {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  const { createFeedClient } = require('../../src/api/createFeedClient');
  client = createFeedClient('https://feed.example/v1/', () => NOW);
});

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

/** `outcome` resolves to the result or to the error. */
async function startRequest(promise: Promise<unknown>) {
  const outcome = promise.catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ...getLastRequest(), outcome };
}

function getLastRequest() {
  return getItem(nativeRequests, nativeRequests.length - 1);
}

async function respondWith(
  promise: Promise<unknown>,
  { status = 200, body = '', headers = {} },
) {
  const request = await startRequest(promise);
  request.sendHeaders(status, headers);
  request.sendChunk(body);
  request.finish();
  return request.outcome;
}

const getPosts = (signal?: AbortSignal) => client.getJson('/posts', signal);
const getTrips = (etag: string | null = null) =>
  client.getCollection('/trips', { etag });

describe('request', () => {
  test('appends the path to a base URL that has a path', async () => {
    expect((await startRequest(getTrips())).url).toBe(
      'https://feed.example/v1/trips',
    );
  });

  test('sends no cookies', async () => {
    expect((await startRequest(getPosts())).withCredentials).toBe(false);
  });

  test('uses a new URL for each live request', async () => {
    const first = await startRequest(getPosts());
    const second = await startRequest(getPosts());

    expect(second.url).not.toBe(first.url);
  });

  test('sends the ETag as If-None-Match', async () => {
    const { headers } = await startRequest(getTrips('"v1"'));

    expect(headers['if-none-match']).toBe('"v1"');
  });

  test("ends with the caller's signal", async () => {
    const controller = new AbortController();
    const { outcome } = await startRequest(getPosts(controller.signal));

    controller.abort();

    expect(await outcome).toMatchObject({ kind: 'aborted' });
    expect(getLastRequest().isAborted).toBe(true);
  });
});

describe('response', () => {
  test('ignores a byte order mark', async () => {
    expect(await respondWith(getPosts(), { body: '\uFEFF[1]' })).toEqual([1]);
  });

  test.each(['<!doctype html>', '[{"id":', ''])(
    'rejects the body %j',
    async body => {
      expect(await respondWith(getPosts(), { body })).toMatchObject({
        kind: 'invalidResponse',
      });
    },
  );

  test('returns the body and the ETag of a collection', async () => {
    const response = { body: '[]', headers: { ETag: '"v2"' } };

    expect(await respondWith(getTrips('"v1"'), response)).toEqual({
      body: '[]',
      etag: '"v2"',
    });
  });

  test('returns no body for status 304', async () => {
    expect(await respondWith(getTrips('"v1"'), { status: 304 })).toEqual({
      body: null,
      etag: '"v1"',
    });
  });

  test.each([
    ['120', 120_000],
    ['Fri, 15 Jan 2027 10:01:00 GMT', 60_000],
    ['Fri, 15 Jan 2027 09:00:00 GMT', 0],
    ['soon', null],
  ])('reports Retry-After "%s" as %s ms', async (header, retryAfterMs) => {
    const response = { status: 429, headers: { 'Retry-After': header } };

    expect(await respondWith(getPosts(), response)).toMatchObject({
      kind: 'httpStatus',
      status: 429,
      retryAfterMs,
    });
  });

  test('reports a connection that breaks during the body', async () => {
    const request = await startRequest(getTrips());

    request.sendHeaders(200);
    request.sendChunk('[');
    request.finish('Connection reset');

    expect(await request.outcome).toMatchObject({ kind: 'network' });
  });
});

describe('timeout', () => {
  test('ends a live request after 10 s even while data arrives', async () => {
    const request = await startRequest(getPosts());
    request.sendHeaders(200);
    await jest.advanceTimersByTimeAsync(9_999);
    request.sendChunk('[');
    expect(getLastRequest().isAborted).toBe(false);

    await jest.advanceTimersByTimeAsync(1);

    expect(await request.outcome).toMatchObject({ kind: 'timeout' });
  });

  test('lets a static download continue while data arrives', async () => {
    const request = await startRequest(getTrips());

    request.sendHeaders(200);
    for (const chunk of ['[', '1', ']']) {
      await jest.advanceTimersByTimeAsync(9_000);
      request.sendChunk(chunk);
    }
    request.finish();

    expect(await request.outcome).toEqual({ body: '[1]', etag: null });
  });

  test('ends a static download after 10 s without data', async () => {
    const request = await startRequest(getTrips());
    request.sendHeaders(200);
    request.sendChunk('[');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await request.outcome).toMatchObject({ kind: 'timeout' });
  });

  test('leaves no timer after a response', async () => {
    jest.clearAllTimers();

    await respondWith(getTrips(), { body: '[]' });

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('size limit', () => {
  test('refuses a declared length over 100 MB at the first chunk', async () => {
    const request = await startRequest(getTrips());

    request.sendHeaders(200);
    request.sendChunk('[', 100_000_001);

    expect(await request.outcome).toMatchObject({
      kind: 'limitExceeded',
      message: '/trips exceeds the size limit of 100 MB',
    });
  });

  test('aborts a live response of unknown length that passes 2 MB', async () => {
    const request = await startRequest(getPosts());

    request.sendHeaders(200);
    [1, 2, 3].forEach(() => request.sendChunk(MEGABYTE_OF_TEXT));
    await jest.advanceTimersByTimeAsync(500);

    expect(getLastRequest().isAborted).toBe(true);
    expect(await request.outcome).toMatchObject({
      message: '/posts exceeds the size limit of 2 MB',
    });
  });

  test('accepts a live response of exactly 2 MB', async () => {
    const body = '[]'.padEnd(2_000_000);

    expect(await respondWith(getPosts(), { body })).toEqual([]);
  });
});
