import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { getButton } from '../../dev/testing/screenQueries';
import {
  getDepartureTime,
  NEW_FEED,
  OLD_FEED,
  openStopA,
  readStore,
  restartAtStopA,
  resumeAfter,
  STALE_AGE_MS,
  takeStaticRequests,
} from './staticDataApp';

/** Stops, routes, trip ids, one schedule, one shape and the manifest. */
const SET_COUNT = 6;
/** The old generation has the same values, without the manifest. */
const REMOVAL_COUNT = 5;
const SCHEDULE_KEY = 'generation/1/schedule/R1';
const ALL_DOWNLOADED = ['routes 200', 'stops 200', 'trips 200'];

async function openWithChangedFeed() {
  const app = await openStopA();
  app.server.setFeed(NEW_FEED);
  return app;
}

describe('interrupted refresh', () => {
  test.each(times(SET_COUNT + REMOVAL_COUNT))(
    'leaves one whole timetable when the process stops after %i writes',
    async writeCount => {
      const app = await openWithChangedFeed();
      const userData = readStore(app, 'userData');
      app.phone.storage.interruptWritesAfter(writeCount);
      await resumeAfter(app, STALE_AGE_MS);
      await app.updatePhone({ isOnline: false });
      app.phone.storage.restoreWrites();

      await restartAtStopA(app);

      expect(getDepartureTime()).toBe(
        writeCount < SET_COUNT ? '10:00' : '10:15',
      );
      expect(Object.keys(readStore(app, 'timetable'))).toHaveLength(SET_COUNT);
      expect(readStore(app, 'userData')).toEqual(userData);
    },
  );
});

describe('full disk', () => {
  test('keeps the old timetable and frees the partial new one', async () => {
    const app = await openWithChangedFeed();
    const timetableValues = readStore(app, 'timetable');
    const userData = readStore(app, 'userData');
    app.phone.storage.failWritesAfter(3);

    await resumeAfter(app, STALE_AGE_MS);

    expect(getDepartureTime()).toBe('10:00');
    expect(readStore(app, 'timetable')).toEqual(timetableValues);
    expect(readStore(app, 'userData')).toEqual(userData);
  });

  test('keeps the timetable when the write after a 304 fails', async () => {
    const app = await openStopA();
    const timetableValues = readStore(app, 'timetable');
    app.phone.storage.failWritesAfter(0);

    await resumeAfter(app, STALE_AGE_MS);

    expect(getDepartureTime()).toBe('10:00');
    expect(readStore(app, 'timetable')).toEqual(timetableValues);
  });

  test('completes the refresh once space is free', async () => {
    const app = await openWithChangedFeed();
    app.phone.storage.failWritesAfter(3);
    await resumeAfter(app, STALE_AGE_MS);
    app.phone.storage.restoreWrites();

    await resumeAfter(app, 0);

    expect(getDepartureTime()).toBe('10:15');
  });
});

describe('unreadable value', () => {
  async function openWithStoredText(key: string, text: string) {
    const app = await openStopA();
    app.phone.storage.stores.timetable.set(key, text);
    takeStaticRequests(app);
    return app;
  }

  describe.each([
    ['truncated', '{"version":1,"da'],
    ['of another structure', '{"version":1,"data":[null]}'],
    ['of a newer version', '{"version":2,"data":[]}'],
  ])('%s', (_, text) => {
    test.each([
      ['manifest', 'stops/A'],
      ['generation/1/stops/0', 'stops/A'],
      ['generation/1/routes', 'stops/A'],
      [SCHEDULE_KEY, 'stops/A'],
      ['generation/1/tripIds', 'trips/T1/2027-01-15'],
      ['generation/1/shape/0/R1', 'trips/T1/2027-01-15'],
    ])('downloads everything again for %s', async (key, path) => {
      const app = await openWithStoredText(key, text);
      const userData = readStore(app, 'userData');

      await app.restartApp({ path });

      expect(takeStaticRequests(app)).toEqual(ALL_DOWNLOADED);
      expect(screen.getAllByText('10:00').length).toBeGreaterThan(0);
      expect(readStore(app, 'userData')).toEqual(userData);
    });
  });

  test('asks for a connection instead of claiming that no coach runs', async () => {
    const app = await openWithStoredText(SCHEDULE_KEY, 'corrupt');
    await app.updatePhone({ isOnline: false });

    await restartAtStopA(app);

    expect(screen.getByText('Connect to get the timetable')).toBeOnTheScreen();
    expect(screen.queryByText('No more departures today')).toBeNull();
  });

  test.each(['generation/1/tripIds', 'generation/1/shape/0/R1'])(
    'shows a trip offline without %s',
    async key => {
      const app = await openWithStoredText(key, 'corrupt');
      await app.updatePhone({ isOnline: false });

      await app.restartApp({ path: 'trips/T1/2027-01-15' });

      expect(getButton(/^B, scheduled 11:00/)).toBeOnTheScreen();
    },
  );

  test('downloads a corrupt shape again when the network returns', async () => {
    const app = await openWithStoredText('generation/1/shape/0/R1', 'corrupt');
    await app.updatePhone({ isOnline: false });
    await app.restartApp({ path: 'trips/T1/2027-01-15' });

    await app.updatePhone({ isOnline: true });

    expect(takeStaticRequests(app)).toEqual(ALL_DOWNLOADED);
  });

  test("shows another route offline after a screen needed a corrupt route's trips", async () => {
    const otherTrip = buildTrip({
      id: 'T2',
      routeId: 'R2',
      calls: ['X 10:15', 'Y 11:00'],
    });
    const feed = buildFeed({ trips: [...OLD_FEED.trips, otherTrip] });
    const app = await openStopA({ feed });
    app.phone.storage.stores.timetable.set('generation/1/schedule/R2', '');
    await app.updatePhone({ isOnline: false });
    await app.restartApp({ path: 'stops/X' });

    await app.press(getButton('Back'));
    await app.press(getButton(/^A, route R1/));

    expect(getDepartureTime()).toBe('10:00');
  });

  test('does not replace the readable values by an empty feed', async () => {
    const app = await openWithStoredText(SCHEDULE_KEY, 'corrupt');
    const timetableValues = readStore(app, 'timetable');
    app.server.setSwitches({ trips: { rawBody: '[]' } });

    await restartAtStopA(app);

    expect(readStore(app, 'timetable')).toEqual(timetableValues);
  });

  test('recovers when a 304 arrives for a cache that has proved unreadable', async () => {
    const app = await openWithStoredText(SCHEDULE_KEY, 'corrupt');
    const userData = readStore(app, 'userData');
    app.server.setSwitches({ trips: { latencyMs: 1000 } });
    await app.skipTime(STALE_AGE_MS);

    await restartAtStopA(app);
    await app.advanceTime(2000);

    expect(takeStaticRequests(app)).toContain('trips 304');
    expect(getDepartureTime()).toBe('10:00');
    expect(readStore(app, 'userData')).toEqual(userData);
  });

  test('stops downloading when every write is corrupted', async () => {
    const app = await openStopA({
      prepare({ phone }) {
        const store = phone.storage.stores.timetable;
        const { set } = store;
        store.set = (key, text) =>
          set(key, key.includes('schedule') ? '' : text);
      },
    });

    expect(takeStaticRequests(app)).toHaveLength(6);
    expect(screen.getByText("Couldn't save the timetable")).toBeOnTheScreen();
  });
});
