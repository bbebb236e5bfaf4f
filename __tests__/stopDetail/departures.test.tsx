import { screen, within } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { N1, T1 } from '../../dev/fixtures/sampleTrips';
import { getMarker } from '../../dev/testing/mapQueries';
import { renderApp } from '../../dev/testing/renderApp';

const feed = buildFeed({ trips: [T1] });
const getRow = () => screen.getByRole('button', { name: /^Route R1 to C/ });
const queryRow = () => screen.queryByRole('button', { name: /^Route R1 to C/ });

test('acceptance 6: a trip expected 5 min after its scheduled time shows Late with both times', async () => {
  await renderApp({
    feed,
    path: 'stops/B',
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 300 }),
  });

  const row = within(getRow());
  expect(row.getByText('Late · 5 min')).toBeOnTheScreen();
  expect(row.getByText('11:05')).toBeOnTheScreen();
  expect(row.getByText('Sched. 11:00')).toBeOnTheScreen();
});

test('speaks a departure as one phrase', async () => {
  await renderApp({
    feed,
    path: 'stops/B',
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 300 }),
  });

  expect(getRow()).toHaveAccessibleName(
    'Route R1 to C, scheduled 11:00, expected 11:05, 5 minutes late, last coach',
  );
});

test("shows the stop's name, code and position", async () => {
  const stops = [
    {
      id: 'B',
      name: 'Kinross',
      code: 'KIN',
      bearing: 'N',
      lat: 56.2,
      lon: -3.4,
    },
  ];

  await renderApp({ feed: buildFeed({ trips: [T1], stops }), path: 'stops/B' });

  expect(screen.getByRole('heading', { name: 'Kinross' })).toBeOnTheScreen();
  expect(screen.getByText('KIN · Northbound')).toBeOnTheScreen();
  expect(getMarker('Kinross').coordinates).toMatchObject({
    lat: 56.2,
    lon: -3.4,
  });
});

test("shows the operator's time and names its zone on a phone in another zone", async () => {
  await renderApp({ feed, path: 'stops/A', phone: { utcOffsetMinutes: 480 } });

  expect(within(getRow()).getByText('10:00')).toBeOnTheScreen();
  expect(within(getRow()).getByText('10 min')).toBeOnTheScreen();
  expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
});

test('strikes through the time of a cancelled trip', async () => {
  await renderApp({
    feed,
    path: 'stops/B',
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { isCancelled: true }),
  });

  expect(screen.getByText('11:00')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('removes a departure by the clock while requests hang', async () => {
  const app = await renderApp({
    feed,
    path: 'stops/B',
    now: '2027-01-15T11:00:55Z',
  });
  app.server.setSwitches({ departures: { isHanging: true } });

  await app.advanceTime(6000);

  expect(screen.getByText('No more departures today')).toBeOnTheScreen();
});

test('opens a departure after midnight with its service date', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [N1] }),
    path: 'stops/B',
    now: '2027-01-16T00:10:00Z',
  });

  await app.press(screen.getByText('00:30'));

  expect(app.server.requests.at(-1)).toMatchObject({
    path: '/trips/N1/live',
    query: { date: '2027-01-15' },
  });
});

test('removes "Tomorrow" from a departure when midnight passes', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [N1] }),
    path: 'stops/B',
    now: '2027-01-15T23:59:58Z',
  });
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

  await app.advanceTime(3000);

  expect(screen.queryByText('Tomorrow')).toBeNull();
});

test('keeps counting down across a clock change', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [buildTrip({ calls: ['B 26:10', 'C 27:00'] })] }),
    path: 'stops/B',
    now: '2027-03-28T00:59:58Z',
  });

  await app.skipTime(1_200_000);
  await app.advanceTime(2000);

  expect(within(getRow()).getByText('03:10')).toBeOnTheScreen();
  expect(within(getRow()).getByText('50 min')).toBeOnTheScreen();
});

test('lists a coach beyond the window under "Later today"', async () => {
  await renderApp({ feed, path: 'stops/A', now: '2027-01-15T06:00:00Z' });

  expect(
    screen.getByRole('heading', { name: 'Later today' }),
  ).toBeOnTheScreen();
  expect(within(getRow()).getByText('10:00')).toBeOnTheScreen();
});

test('shows the next coach under "No more departures today"', async () => {
  await renderApp({ feed, path: 'stops/A', now: '2027-01-15T20:00:00Z' });

  expect(screen.getByText('No more departures today')).toBeOnTheScreen();
  expect(within(getRow()).getByText('Tomorrow')).toBeOnTheScreen();
});

test('reveals an unconfirmed earlier coach on request', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [{ ...T1, validTo: '2027-01-15' }] }),
    path: 'stops/B',
    now: '2027-01-15T11:20:00Z',
  });
  expect(queryRow()).toBeNull();

  await app.press(
    screen.getByRole('button', { name: /Waiting for an earlier coach\?/ }),
  );

  expect(within(getRow()).getByText('11:00')).toBeOnTheScreen();
});

test('replaces an out-of-date timetable through its refresh action', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [{ ...T1, validTo: '2027-01-10' }] }),
    path: 'stops/B',
  });
  app.server.setFeed(feed);

  await app.press(screen.getByRole('button', { name: /Refresh/ }));

  expect(getRow()).toBeOnTheScreen();
});

test.each([
  [
    { errorStatus: 500 },
    "Couldn't update it. Check your connection and try again.",
  ],
  [{}, 'The operator has not published a newer one yet.'],
])(
  'explains a timetable that is still out of date after a refresh with %j',
  async (trips, text) => {
    const app = await renderApp({
      feed,
      path: 'stops/B',
      now: '2028-01-05T10:00:00Z',
    });
    app.server.setSwitches({ trips });

    await app.press(screen.getByRole('button', { name: /Refresh/ }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

describe('a live departure that the cache lacks', () => {
  const T2 = buildTrip({ id: 'T2', calls: ['B 11:30', 'D 12:30'] });
  const getNewRow = () =>
    screen.getByRole('button', { name: /^Route R1 to D/ });

  test('is listed, and triggers one timetable refresh', async () => {
    const app = await renderApp({ feed, path: 'stops/B' });
    app.server.setFeed(buildFeed({ trips: [T1, T2] }));
    app.server.setSwitches({ trips: { errorStatus: 500 } });

    await app.advanceTime(90_000, 30_000);

    expect(getNewRow()).toBeOnTheScreen();
    expect(
      app.server.requests.filter(({ status }) => status === 500),
    ).toHaveLength(1);
  });

  test('opens once the refresh has loaded its trip', async () => {
    const app = await renderApp({ feed, path: 'stops/B' });
    app.server.setFeed(buildFeed({ trips: [T1, T2] }));
    await app.advanceTime(30_000, 30_000);

    await app.press(getNewRow());

    expect(app.server.requests.at(-1)?.path).toBe('/trips/T2/live');
  });
});
