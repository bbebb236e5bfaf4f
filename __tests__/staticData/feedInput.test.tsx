import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton } from '../../dev/testing/screenQueries';
import { getDepartureTime, OLD_FEED, openStopA } from './staticDataApp';

const toResponse = (records: unknown) => ({
  rawBody: `\uFEFF${JSON.stringify(records)}`,
});

test('shows loosely formatted input as clean input', async () => {
  const stops = [
    { id: 1, name: 'A', lat: '52', lon: '-1', constructor: 'Unknown' },
    { id: 2, name: 'B', lat: '53', lon: '-1' },
  ];
  const routes = [{ id: 3, directions: [{ id: '0' }] }];
  const stopTimes = [
    { stopId: 2, sequence: 2, scheduledArrival: '11:00:00' },
    { stopId: 1, sequence: 1, scheduledDeparture: '9:05' },
  ];

  await renderApp({
    feed: OLD_FEED,
    path: 'routes/3/0/timetable',
    prepare: ({ server }) =>
      server.setSwitches({
        stops: toResponse(stops),
        routes: toResponse(routes),
        trips: toResponse([{ ...T1, routeId: 3, stopTimes }]),
      }),
  });

  expect(getButton(/^A, leaves 09:05/)).toBeOnTheScreen();
  expect(getButton(/^B, arrives 11:00/)).toBeOnTheScreen();
});

test.each(['__proto__', 'constructor'])(
  'follows a coach whose stop, route and trip have the id %s',
  async id => {
    const trip = buildTrip({
      id,
      routeId: id,
      calls: [`${id} 10:00`, 'B 11:00'],
    });
    const app = await renderApp({
      feed: buildFeed({ trips: [trip] }),
      path: `stops/${id}`,
    });

    await app.press(getButton(/scheduled 10:00/));

    expect(getButton(/^B, scheduled 11:00/)).toBeOnTheScreen();
  },
);

test('lists a long name, an empty name and a stop outside stopIds on a route', async () => {
  const longName = 'Llanfair'.repeat(40);
  const feed = buildFeed({
    trips: [T1],
    stops: [
      { id: 'A', name: longName, code: longName },
      { id: 'C', name: '' },
    ],
    routes: [{ code: '', name: '', directions: [{ stopIds: ['A', 'C'] }] }],
  });

  await renderApp({ feed, path: 'routes/R1/0' });

  for (const name of [longName, 'B', 'C']) {
    expect(getButton(new RegExp(`^${name}\\b`))).toBeOnTheScreen();
  }
});

test.each([
  ['is invalid', { id: 'T2' }],
  ['has a duplicate id', { ...T1, daysOfWeek: [1] }],
  ['has an unknown route', { ...T1, id: 'T2', routeId: 'R9' }],
  [
    'calls at an unknown stop',
    buildTrip({ id: 'T2', calls: ['B 15:00', 'X 16:00', 'C 17:00'] }),
  ],
])('loads the rest, and About counts a trip that %s', async (_, trip) => {
  const app = await openStopA({
    prepare: ({ server }) =>
      server.setSwitches({ trips: toResponse([...OLD_FEED.trips, trip]) }),
  });
  expect(getDepartureTime()).toBe('10:00');

  await app.openLink('about');

  expect(screen.getByText('1 record with errors')).toBeOnTheScreen();
});

test('keeps the cached posts when a response exceeds 2 MB', async () => {
  const post = {
    id: 'p1',
    text: 'Road closed',
    createdAt: '2027-01-15T09:00:00Z',
    url: null,
  };
  const app = await openStopA({ feed: { ...OLD_FEED, posts: [post] } });
  app.server.setSwitches({ posts: { rawBody: '[]'.padEnd(2_000_001) } });

  await app.restartApp({ path: 'news' });

  expect(getButton('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Road closed')).toBeOnTheScreen();
});
