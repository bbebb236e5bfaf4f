import { screen } from '@testing-library/react-native';
import { trackRenders } from '../../dev/testing/trackRenders';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import {
  getDepartureTime,
  NEW_FEED,
  openStopA,
  readStore,
  restartAtStopA,
  resumeAfter,
  STALE_AGE_MS,
  takeStaticRequests,
} from './staticDataApp';

const ALL_NOT_MODIFIED = ['routes 304', 'stops 304', 'trips 304'];

async function openWithCache() {
  const app = await openStopA();
  takeStaticRequests(app);
  app.phone.storage.writes.length = 0;
  return app;
}

describe('when it runs', () => {
  test('requests nothing at a launch within 24 hours', async () => {
    const app = await openWithCache();
    await app.skipTime(24 * HOUR_MS);

    await restartAtStopA(app);

    expect(takeStaticRequests(app)).toEqual([]);
  });

  test('revalidates at a launch after 24 hours', async () => {
    const app = await openWithCache();
    await app.skipTime(STALE_AGE_MS);

    await restartAtStopA(app);

    expect(takeStaticRequests(app)).toEqual(ALL_NOT_MODIFIED);
  });

  test('revalidates on return to the foreground after 24 hours', async () => {
    const app = await openWithCache();

    await resumeAfter(app, STALE_AGE_MS);

    expect(takeStaticRequests(app)).toEqual(ALL_NOT_MODIFIED);
  });

  test('revalidates when the clock has gone backwards', async () => {
    const app = await openWithCache();

    await resumeAfter(app, -HOUR_MS);

    expect(takeStaticRequests(app)).toEqual(ALL_NOT_MODIFIED);
  });

  test('waits for Retry-After before the next automatic attempt', async () => {
    const app = await openWithCache();
    app.server.setSwitches({
      trips: { errorStatus: 429, retryAfterSeconds: 120 },
    });
    await resumeAfter(app, STALE_AGE_MS);
    app.server.setSwitches({ trips: {} });
    takeStaticRequests(app);

    await resumeAfter(app, MINUTE_MS);
    expect(takeStaticRequests(app)).toEqual([]);

    await resumeAfter(app, MINUTE_MS);
    expect(takeStaticRequests(app)).toEqual(ALL_NOT_MODIFIED);
  });

  test('shows the cached timetable while the refresh hangs', async () => {
    const app = await openWithCache();
    app.server.setSwitches({ trips: { isHanging: true } });
    await app.skipTime(STALE_AGE_MS);

    await restartAtStopA(app);

    expect(getDepartureTime()).toBe('10:00');
  });
});

describe('unchanged feed', () => {
  test('writes only the manifest', async () => {
    const app = await openWithCache();

    await resumeAfter(app, STALE_AGE_MS);

    const { writes } = app.phone.storage;
    expect(writes.filter(write => write.storeName === 'timetable')).toEqual([
      expect.objectContaining({ key: 'manifest' }),
    ]);
  });

  test('counts as fresh for another 24 hours', async () => {
    const app = await openWithCache();
    await resumeAfter(app, STALE_AGE_MS);
    takeStaticRequests(app);

    await restartAtStopA(app);

    expect(takeStaticRequests(app)).toEqual([]);
  });

  test('re-renders no consumer of the timetable', async () => {
    const app = await openStopA({ path: 'stops' });
    app.server.setSwitches({ trips: { latencyMs: 1000 } });
    await resumeAfter(app, STALE_AGE_MS);
    const renders = trackRenders('StopList');

    await app.advanceTime(1000);

    expect(takeStaticRequests(app)).toContain('trips 304');
    expect(renders.countRendered()).toBe(0);
  });
});

describe('changed feed', () => {
  async function refreshToNewFeed() {
    const app = await openWithCache();
    app.server.setFeed(NEW_FEED);
    await resumeAfter(app, STALE_AGE_MS);
    return app;
  }

  test('requests the unchanged collections again without their ETags', async () => {
    const app = await refreshToNewFeed();

    expect(takeStaticRequests(app)).toEqual([
      'routes 200',
      'routes 304',
      'stops 200',
      'stops 304',
      'trips 200',
    ]);
  });

  test('removes the old generation', async () => {
    const app = await refreshToNewFeed();

    const keys = Object.keys(readStore(app, 'timetable'));
    expect(keys.filter(key => !key.startsWith('generation/2/'))).toEqual([
      'manifest',
    ]);
  });
});

describe('changed configuration', () => {
  test('reads the cached times in the new time zone', async () => {
    const app = await openWithCache();
    app.phone.adapters.configuration.timeZone = 'Atlantic/Azores';

    await app.restartApp({ path: 'routes/R1/0/timetable' });

    expect(screen.getByText(/Azores time/)).toBeOnTheScreen();
    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  test("downloads from a new feed URL at once, without the old URL's ETags", async () => {
    const app = await openWithCache();
    app.phone.adapters.configuration.operatorFeedUrl += '/';

    await restartAtStopA(app);

    expect(takeStaticRequests(app)).toEqual([
      'routes 200',
      'stops 200',
      'trips 200',
    ]);
  });
});
