import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { renderApp } from '../../dev/testing/renderApp';
import {
  buildServedFeed,
  listRowLabels,
  listRowNames,
  searchStops,
} from './stopsScreen';

const feed = buildServedFeed([
  { id: 'Perth', code: 'PER' },
  { id: 'Killin', code: 'KAB' },
  { id: 'Aberdeen', code: 'ADN' },
]);

test('lists stops A–Z under letter headers', async () => {
  await renderApp({ feed });

  expect(listRowNames()).toEqual(['Aberdeen', 'Killin', 'Perth']);
  expect(screen.getByRole('heading', { name: 'K' })).toBeVisible();
});

test('acceptance 3: "ab" lists only stops whose name or code contains it', async () => {
  const app = await renderApp({ feed });

  await searchStops(app, 'ab');

  expect(listRowNames()).toEqual(['Aberdeen', 'Killin']);
});

test('marks the match in the name and in the code', async () => {
  const app = await renderApp({ feed });

  await searchStops(app, 'ab');

  expect(screen.getByText('Ab')).toHaveStyle({ backgroundColor: '#FEF3C7' });
  expect(screen.getByText('AB')).toHaveStyle({ backgroundColor: '#FEF3C7' });
});

test.each([
  ['glowny', 'Rzeszów Główny'],
  ['tromso', 'Tromsø'],
  ["john's", 'St John’s'],
  ['paris bercy', 'Paris - Bercy-Seine'],
  ['bercy ', 'Paris - Bercy-Seine'],
  ['saint etienne', 'Saint-Étienne'],
])('the query "%s" finds %s', async (query, name) => {
  const app = await renderApp({
    feed: buildServedFeed([{ id: 'A', name }, { id: 'Other' }]),
  });

  await searchStops(app, query);

  expect(listRowNames()).toEqual([name]);
});

test('treats a regular expression as text', async () => {
  const app = await renderApp({ feed });

  await searchStops(app, '.*');

  expect(screen.getByText('No stops found')).toBeVisible();
});

test('"Show all stops" clears a search without matches', async () => {
  const app = await renderApp({ feed });
  await searchStops(app, 'zzz');

  await app.press(screen.getByRole('button', { name: 'Show all stops' }));

  expect(listRowNames()).toEqual(['Aberdeen', 'Killin', 'Perth']);
});

test('distinguishes stops with one name by code and bearing', async () => {
  await renderApp({
    feed: buildServedFeed([
      { id: 'A', name: 'Haymarket', code: 'HAY', bearing: 'W' },
      { id: 'B', name: 'Haymarket', code: 'HAZ', bearing: 'E' },
    ]),
  });

  expect(listRowLabels()).toEqual([
    'Haymarket, HAY · Westbound, route R1',
    'Haymarket, HAZ · Eastbound, route R1',
  ]);
});

test('marks a stop without trips "No scheduled coaches"', async () => {
  await renderApp({
    feed: buildFeed({
      stops: [{ id: 'Closed' }],
      trips: [buildTrip({ calls: ['A 10:00', 'B 11:00'] })],
    }),
  });

  expect(
    screen.getByRole('button', { name: 'Closed, No scheduled coaches' }),
  ).toHaveTextContent(/No scheduled coaches/);
});

test('a row opens Stop Detail', async () => {
  const app = await renderApp({ feed });

  await app.press(screen.getByRole('button', { name: /^Killin/ }));

  expect(screen.getByRole('heading', { name: 'Killin' })).toBeVisible();
});

test('searches the cached stops after an offline restart', async () => {
  const app = await renderApp({ feed });
  await app.updatePhone({ isOnline: false });
  await app.restartApp();

  await searchStops(app, 'perth');

  expect(listRowNames()).toEqual(['Perth']);
});

test('shows a skeleton until the first timetable arrives', async () => {
  await renderApp({
    feed,
    prepare: ({ server }) => server.setSwitches({ stops: { isHanging: true } }),
  });

  expect(
    screen.getByRole('progressbar', { name: 'Loading stops' }),
  ).toBeOnTheScreen();
});

test('hides the search field while no timetable can be downloaded', async () => {
  await renderApp({
    feed: buildServedFeed([{ id: 'Ayr' }, { id: 'Bath' }]),
    phone: { isOnline: false },
  });

  expect(screen.queryByRole('searchbox')).toBeNull();
});
