import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton, getHeading } from '../../dev/testing/screenQueries';

const feed = buildFeed({
  trips: [T1],
  stops: [
    { id: 'A', lat: 52, lon: -1 },
    { id: 'B', name: 'Banbury', lat: 53, lon: -1 },
    { id: 'C', lat: 54, lon: -1 },
    { id: 'X', lat: 53.001, lon: -1 },
  ],
});
const EVENING = '2027-01-15T20:00:00Z';

test('the star adds the stop to favorites', async () => {
  const app = await renderApp({ feed, path: 'stops/B' });

  await app.press(getButton('Add Banbury to favorites'));

  expect(getButton('Remove Banbury from favorites')).toBeOnTheScreen();
});

test('"Open in Maps" passes the coordinates of the stop', async () => {
  const app = await renderApp({ feed, path: 'stops/B' });

  await app.press(getButton('Open in Maps'));

  expect(app.phone.calls.openedMaps).toEqual([
    { coordinates: { lat: 53, lon: -1 }, label: 'Banbury' },
  ]);
});

test('"Open in Maps" reports a phone without a maps app', async () => {
  const app = await renderApp({
    feed,
    path: 'stops/B',
    phone: { canOpenExternalApps: false },
  });

  await app.press(getButton('Open in Maps'));

  expect(screen.getByText("Couldn't open a maps app")).toBeOnTheScreen();
});

test('"View timetable" opens the only direction at once', async () => {
  const app = await renderApp({ feed, path: 'stops/B', now: EVENING });

  await app.press(getButton('View timetable'));

  expect(getHeading('Timetable')).toBeOnTheScreen();
});

test('"View timetable" opens the direction chosen among several', async () => {
  const otherTrip = buildTrip({
    id: 'T2',
    routeId: 'R2',
    calls: ['B 12:00', 'D 13:34'],
  });
  const app = await renderApp({
    feed: buildFeed({ trips: [T1, otherTrip] }),
    path: 'stops/B',
    now: EVENING,
  });
  await app.press(getButton('View timetable'));

  await app.press(getButton(/^R2, To D/));

  expect(screen.getByText('13:34')).toBeOnTheScreen();
});

test('"Direct coaches" starts from the stop', async () => {
  const app = await renderApp({ feed, path: 'stops/B' });

  await app.press(getButton(/^Direct coaches/));

  expect(getButton(/^From.*Banbury/)).toBeOnTheScreen();
});

test('an unserved stop links to the nearest served stop', async () => {
  const app = await renderApp({ feed, path: 'stops/X' });
  expect(getHeading('No scheduled coaches')).toBeOnTheScreen();

  await app.press(getButton(/^Banbury, Nearest stop with coaches/));

  expect(getHeading('Banbury')).toBeOnTheScreen();
});

test('a link to an unknown stop shows "Stop not found"', async () => {
  await renderApp({ feed, path: 'stops/unknown' });

  expect(getHeading('Stop not found')).toBeOnTheScreen();
});

test('opens News from the end of the list', async () => {
  const app = await renderApp({ feed, path: 'stops/B' });

  await app.press(getButton(/^News/));

  expect(screen.getByRole('heading', { name: 'News' })).toBeOnTheScreen();
});

test('counts the routes of a stop when all routes share one code', async () => {
  const routeIds = ['R1', 'R2'];
  await renderApp({
    feed: buildFeed({
      routes: routeIds.map(id => ({ id, code: 'Express' })),
      trips: routeIds.map(routeId =>
        buildTrip({ id: routeId, routeId, calls: ['A 10:00', 'B 11:00'] }),
      ),
    }),
    path: 'stops/A',
  });

  expect(screen.getByText('2 routes')).toBeOnTheScreen();
});
