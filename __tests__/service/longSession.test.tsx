import { QueryClientProvider, type QueryCache } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { countRequests } from '../../dev/testing/countRequests';
import type { RenderedApp } from '../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { buildHourlyTrip, openService, POLL_MS } from './serviceScreen';

const TEST_TIMEOUT_MS = 180_000;
const POLLING_MS = 3 * MINUTE_MS;

/** Polls every 15 s in 3 minutes of each hour. All 2,880 polls would take over 3 minutes to render. */
async function passHours(app: RenderedApp, hourCount: number) {
  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
    await app.skipTime(HOUR_MS - POLLING_MS);
    await app.advanceTime(POLLING_MS, POLL_MS);
  }
}

function countResources(app: RenderedApp) {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const queryCache: QueryCache = client.getQueryCache();
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: app.phone.state.getListenerCount(),
    observerCounts: queryCache.getAll().map(query => query.getObserversCount()),
    storedKeyCount: app.phone.storage.stores.cache.getAllKeys().length,
  };
}

test(
  '12 hours leave no more timers, listeners or cached queries than the first',
  async () => {
    const app = await openService({
      trips: [buildHourlyTrip(15)],
      now: '2027-01-15T00:30:00Z',
    });
    await passHours(app, 1);
    const { timerCount: firstTimerCount, ...firstCounts } = countResources(app);

    await passHours(app, 11);

    const { timerCount, ...counts } = countResources(app);
    expect(countRequests(app, 'liveTrip')).toBe(145);
    expect(counts).toEqual(firstCounts);
    expect(timerCount).toBeLessThanOrEqual(firstTimerCount);
  },
  TEST_TIMEOUT_MS,
);
