import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import {
  getMarkerElement,
  listLines,
  listMarkers,
} from '../../dev/testing/mapQueries';
import { renderApp } from '../../dev/testing/renderApp';

const feed = buildFeed({
  trips: [
    buildTrip({
      id: 'T1',
      calls: ['Stop A 10:00', 'Stop B 11:00', 'Stop C 12:00'],
    }),
    buildTrip({ id: 'X1', calls: ['Stop A 09:00', 'Stop C 10:30'] }),
    buildTrip({
      id: 'T2',
      directionId: 1,
      calls: ['Stop C 13:00', 'Stop D 14:00', 'Stop A 15:00'],
    }),
  ],
});

function listRowLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^Stop / })
    .map(row => row.props.accessibilityLabel);
}

test('acceptance 4: the map of direction 1 has the pins of its list and the route line', async () => {
  const app = await renderApp({ feed, path: 'routes' });
  await app.press(screen.getByRole('button', { name: /^Route R1/ }));
  await app.press(screen.getByRole('button', { name: /^To Stop A/ }));
  expect(listRowLabels()).toEqual(['Stop C', 'Stop D', 'Stop A']);

  await app.press(screen.getByRole('tab', { name: 'Map' }));

  expect(listMarkers().map(({ label }) => label)).toEqual([
    'Stop C',
    'Stop D',
    'Stop A',
  ]);
  expect(listLines()).toMatchObject([
    { points: [{ lat: 52.2 }, { lat: 52.3 }, { lat: 52 }] },
  ]);
});

test('notes a stop that only some trips call at', async () => {
  await renderApp({ feed, path: 'routes/R1/0' });

  expect(listRowLabels()).toEqual([
    'Stop A',
    'Stop B, Some trips only',
    'Stop C',
  ]);
});

test('swaps the direction and stays on the map', async () => {
  const app = await renderApp({ feed, path: 'routes/R1/0' });
  await app.press(screen.getByRole('tab', { name: 'Map' }));

  await app.press(screen.getByRole('button', { name: 'Swap direction' }));

  expect(listMarkers().map(({ label }) => label)).toEqual([
    'Stop C',
    'Stop D',
    'Stop A',
  ]);
});

test('has no swap button for a route with one direction', async () => {
  const trips = [buildTrip({ calls: ['A 10:00', 'B 11:00'] })];
  await renderApp({ feed: buildFeed({ trips }), path: 'routes/R1/0' });

  expect(screen.queryByRole('button', { name: 'Swap direction' })).toBeNull();
});

test('opens Stop Detail from a row', async () => {
  const app = await renderApp({ feed, path: 'routes/R1/0' });

  await app.press(screen.getByRole('button', { name: /^Stop B/ }));

  expect(screen.getByRole('heading', { name: 'Stop B' })).toBeOnTheScreen();
});

test('opens Stop Detail from a pin', async () => {
  const app = await renderApp({ feed, path: 'routes/R1/0' });
  await app.press(screen.getByRole('tab', { name: 'Map' }));

  await app.press(getMarkerElement('Stop B'));

  expect(screen.getByRole('heading', { name: 'Stop B' })).toBeOnTheScreen();
});

test('opens the timetable of the shown direction', async () => {
  const app = await renderApp({ feed, path: 'routes/R1/1' });

  await app.press(screen.getByRole('button', { name: 'Timetable' }));

  expect(
    screen.getByRole('button', { name: /^Stop D, leaves 14:00/ }),
  ).toBeOnTheScreen();
});

test('explains a direction without stops', async () => {
  const trips = [buildTrip({ calls: ['A 10:00', 'B 11:00'] })];
  await renderApp({
    feed: buildFeed({ trips, routes: [{ id: 'R2' }] }),
    path: 'routes/R2/0',
  });

  expect(
    screen.getByRole('heading', { name: 'No scheduled coaches' }),
  ).toBeOnTheScreen();
});

test.each(['routes/R9/0', 'routes/R1/2', 'routes/R1/north'])(
  'shows "Route not found" for the link %s',
  async path => {
    await renderApp({ feed, path });

    expect(screen.getByText('Route not found')).toBeOnTheScreen();
  },
);
