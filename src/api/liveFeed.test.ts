import times from 'lodash/times';
import { FeedError } from '../domain/feed/feedError';
import { createLiveFeed } from './liveFeed';

const NOW = Date.parse('2027-01-15T10:30:00Z');
const id = { tripId: 'T1', serviceDate: '2027-01-15' };
const { signal } = new AbortController();

function createFeed(getJson: () => Promise<unknown>) {
  const getDatedJson = async () => ({
    json: await getJson(),
    serverTime: null,
  });
  return createLiveFeed({ getDatedJson }, 'Europe/London', () => NOW);
}

function createHttpError(status: number, retryAfterMs: number | null = null) {
  return new FeedError('httpStatus', `status ${status}`, {
    status,
    retryAfterMs,
  });
}

test('resolves a 404 for a live trip with null data', async () => {
  const feed = createFeed(() => Promise.reject(createHttpError(404)));

  await expect(feed.fetchLiveTrip(id, signal)).resolves.toMatchObject({
    data: null,
  });
});

test.each([
  ['2027-01-15T10:20:00Z', '2027-01-15T10:20:00Z'],
  ['2027-01-15T10:40:00Z', '2027-01-15T10:30:00Z'],
])('dates a trip with fetchedAt %s at %s', async (fetchedAt, observedAt) => {
  const feed = createFeed(async () => ({
    ...id,
    status: 'running',
    fetchedAt,
  }));

  const response = await feed.fetchLiveTrip(id, signal);

  expect(response.observedAt).toBe(Date.parse(observedAt));
});

test('has at most 4 requests in flight', async () => {
  const getJson = jest.fn(() => new Promise(() => {}));
  const feed = createFeed(getJson);

  times(5, index => feed.fetchDepartures(`S${index}`, signal));
  feed.fetchLiveTrip(id, signal);
  await new Promise(setImmediate);

  expect(getJson).toHaveBeenCalledTimes(4);
});

test("applies one request's Retry-After to other requests", async () => {
  const getJson = jest.fn().mockRejectedValue(createHttpError(429, 60_000));
  const feed = createFeed(getJson);
  await expect(feed.fetchDepartures('A', signal)).rejects.toThrow('status 429');

  await expect(feed.fetchLiveTrip(id, signal)).rejects.toThrow('status 429');

  expect(getJson).toHaveBeenCalledTimes(1);
});
