import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { listMarkers } from '../../dev/testing/mapQueries';
import { getButton, queryButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  OLD_FEED,
  openStopA,
  readStore,
  resumeAfter,
  STALE_AGE_MS,
} from './staticDataApp';

const TIMETABLE_PATH = 'routes/R1/0/timetable';
const DIRECT_COACHES_PATH = 'direct-coaches?fromStopId=A&toStopId=C';

describe('a timetable change under an open screen', () => {
  /** T1 leaves A at 10:15, and calls at X in place of B. */
  const changedFeed = buildFeed({
    trips: [
      buildTrip({ calls: ['A 10:15', 'X 11:00', 'C 12:00'] }),
      ...OLD_FEED.trips.slice(1),
    ],
  });
  const unrelatedFeed = buildFeed({
    trips: [
      buildTrip({ id: 'T2', routeId: 'R2', calls: ['X 10:00', 'Y 11:00'] }),
    ],
  });

  async function changeFeedAt(path: string, feed: typeof OLD_FEED) {
    const app = await openStopA({ path });
    const userData = readStore(app, 'userData');
    app.server.setFeed(feed);
    await resumeAfter(app, STALE_AGE_MS);
    return { app, userData };
  }

  test.each([
    ['stops', /^X, route R1/],
    ['routes', /4 stops/],
    ['favorites', /^A, .*scheduled 10:15/],
    ['stops/A', /scheduled 10:15/],
    ['routes/R1/0', /^X/],
    [TIMETABLE_PATH, /^A, leaves 10:15/],
    [DIRECT_COACHES_PATH, /leaves 10:15/],
    ['trips/T1/2027-01-16', /^X, scheduled 11:00/],
  ])('updates %s', async (path, expectedName) => {
    const { app, userData } = await changeFeedAt(path, changedFeed);

    expect(getButton(expectedName)).toBeOnTheScreen();
    expect(readStore(app, 'userData')).toEqual(userData);
  });

  test('updates the pins of the Map tab', async () => {
    const app = await openStopA({
      path: 'map',
      phone: { locationPromptAnswer: 'denied' },
    });
    app.server.setFeed(changedFeed);

    await resumeAfter(app, STALE_AGE_MS);

    expect(JSON.stringify(listMarkers())).toContain('"X"');
  });

  test('updates the list of To stops', async () => {
    const app = await openStopA({ path: 'direct-coaches?fromStopId=A' });
    await app.press(getButton('To, Choose a stop'));
    app.server.setFeed(changedFeed);

    await resumeAfter(app, STALE_AGE_MS);

    expect(getButton(/^X, route R1/)).toBeOnTheScreen();
  });

  test.each([
    'stops/A',
    'routes/R1/0',
    TIMETABLE_PATH,
    DIRECT_COACHES_PATH,
    'trips/T1/2027-01-16',
  ])('shows "not found" on %s once the feed lacks its subject', async path => {
    const { app, userData } = await changeFeedAt(path, unrelatedFeed);

    expect(screen.getByText(/not found$/)).toBeOnTheScreen();
    expect(readStore(app, 'userData')).toEqual(userData);
  });
});

describe.each([
  ['Timetable', TIMETABLE_PATH],
  ['Direct coaches', DIRECT_COACHES_PATH],
])('on %s', (_, path) => {
  const sundayTrip = buildTrip({
    daysOfWeek: [7],
    calls: ['A 08:00', 'C 09:00'],
  });
  const feed = buildFeed({ trips: [sundayTrip] });

  async function passMinuteAt(now: string, timeZone = 'Europe/London') {
    const app = await openStopA({ feed: { ...feed, timeZone }, path, now });
    await app.advanceTime(MINUTE_MS, MINUTE_MS);
  }

  test("midnight selects the new day's coaches", async () => {
    await passMinuteAt('2027-01-16T23:59:30Z');

    expect(getButton(/leaves 08:00/)).toBeOnTheScreen();
  });

  test("a clock change that skips midnight selects the new day's coaches", async () => {
    await passMinuteAt('2027-09-05T03:59:30Z', 'America/Santiago');

    expect(getButton(/leaves 08:00/)).toBeOnTheScreen();
  });

  test('a clock change from 24:00 to 23:00 keeps the day', async () => {
    await passMinuteAt('2027-04-04T02:59:30Z', 'America/Santiago');

    expect(queryButton(/leaves 08:00/)).toBeNull();
    expect(getButton('Show Sun 4 Apr')).toBeOnTheScreen();
  });

  test.each([
    ['start', '2027-03-28T00:59:30Z'],
    ['end', '2027-10-31T00:59:30Z'],
  ])('the %s of summer time keeps the clock times', async (_change, now) => {
    await passMinuteAt(now);

    expect(getButton(/leaves 08:00/)).toBeOnTheScreen();
  });
});
