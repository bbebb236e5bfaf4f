import { QueryClientProvider, type QueryCache } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import {
  buildHourlyTrip,
  countLiveRequests,
  getButton,
  getStopRow,
  MINUTE_MS,
  openService,
  POLL_MS,
  TRIP_PATH,
} from './serviceScreen';

describe('banners', () => {
  test('says that the live position is unavailable after a 404', async () => {
    await openService({ switches: { isUntracked: true } });
    expect(
      screen.getByText('Live position unavailable – scheduled times shown'),
    ).toBeOnTheScreen();
  });

  test('keeps the expected times after an error', async () => {
    const app = await openService({ switches: { delaySeconds: 300 } });
    app.server.setSwitches({ liveTrip: { errorStatus: 500 } });
    await app.advanceTime(POLL_MS);
    expect(screen.getByText("Couldn't load live times")).toBeOnTheScreen();
    expect(getStopRow('B')).toHaveAccessibleName(/expected 11:05/);
  });

  test('Retry loads the live times', async () => {
    const app = await openService({
      prepare: ({ server }) =>
        server.setSwitches({ liveTrip: { errorStatus: 500 } }),
    });
    app.server.resetSwitches();
    await app.press(getButton('Retry'));
    expect(getStopRow('B')).toHaveAccessibleName(/on time/);
  });

  test('offline, shows scheduled times and the last known delay', async () => {
    const app = await openService({ switches: { delaySeconds: 300 } });
    await app.updatePhone({ isOnline: false });
    expect(screen.getByText('Offline – scheduled times')).toBeOnTheScreen();
    expect(getStopRow('B')).toHaveAccessibleName('B, scheduled 11:00');
    expect(screen.getByRole('summary')).toHaveAccessibleName(
      /Last known: 5 min late at 10:30$/,
    );
  });

  test('a cancellation stands offline after a restart', async () => {
    const app = await openService({ switches: { isCancelled: true } });
    await app.updatePhone({ isOnline: false });
    await app.restartApp({ path: TRIP_PATH });
    expect(getStopRow('B')).toHaveAccessibleName(
      'B, scheduled 11:00, cancelled',
    );
  });
});

describe('polling', () => {
  test('requests every 15 s', async () => {
    const app = await openService();
    await app.advanceTime(MINUTE_MS, POLL_MS);
    expect(countLiveRequests(app)).toBe(5);
  });

  test.each(['completed', 'cancelled'] as const)(
    'ends once the trip is %s',
    async status => {
      const app = await openService({ switches: { status } });
      await app.advanceTime(MINUTE_MS, POLL_MS);
      expect(countLiveRequests(app)).toBe(1);
    },
  );

  test('sends no request in 10 background minutes, and one on return', async () => {
    const app = await openService();
    await app.updatePhone({ isForeground: false });
    await app.advanceTime(10 * MINUTE_MS, MINUTE_MS);
    await app.updatePhone({ isForeground: true });
    expect(countLiveRequests(app)).toBe(2);
  });

  test('12 hours leave no more timers, listeners or cached queries than the first', async () => {
    const app = await openService({
      trips: [buildHourlyTrip(15)],
      now: '2027-01-15T00:30:00Z',
    });
    const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
    const queryCache: QueryCache = client.getQueryCache();

    /** Polls 4 times in each hour, to keep the test short. */
    async function passHours(hourCount: number) {
      for (let index = 0; index < hourCount * 4; index++) {
        await app.skipTime(15 * MINUTE_MS - POLL_MS);
        await app.advanceTime(POLL_MS, POLL_MS);
      }
    }

    function countResources() {
      return {
        timerCount: jest.getTimerCount(),
        listenerCount: app.phone.state.getListenerCount(),
        observerCounts: queryCache
          .getAll()
          .map(query => query.getObserversCount()),
        storedKeyCount: app.phone.storage.stores.cache.getAllKeys().length,
      };
    }

    await passHours(1);
    const { timerCount: firstTimerCount, ...firstCounts } = countResources();
    await passHours(11);
    const { timerCount, ...counts } = countResources();

    expect(counts).toEqual(firstCounts);
    expect(timerCount).toBeLessThanOrEqual(firstTimerCount);
  });
});

describe('keep-awake', () => {
  test('is on while the trip is running', async () => {
    const app = await openService();
    expect(app.phone.calls.isKeptAwake).toBe(true);
  });

  test('is off without live data', async () => {
    const app = await openService({ switches: { isUntracked: true } });
    expect(app.phone.calls.isKeptAwake).toBe(false);
  });

  test('ends when the trip completes', async () => {
    const app = await openService({ now: '2027-01-15T11:59:50Z' });
    await app.advanceTime(POLL_MS);
    expect(app.phone.calls.isKeptAwake).toBe(false);
  });

  test('ends when another screen covers the page', async () => {
    const app = await openService();
    await app.openLink('stops/A');
    expect(app.phone.calls.isKeptAwake).toBe(false);
  });
});
