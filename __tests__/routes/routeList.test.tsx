import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { countMountedComponents } from '../../dev/testing/trackRenders';

const RETURN_TRIP = buildTrip({
  id: 'T2',
  directionId: 1,
  calls: ['C 13:00', 'A 15:00'],
});
const LONG_LIST_FEED = buildFeed({
  trips: [T1],
  routes: times(300, index => ({
    id: `R${index}`,
    name: index === 250 ? 'Saint-Étienne' : 'Town',
  })),
});

test('lists a route with its code, name, stop count and days', async () => {
  const routes = [{ code: '10', name: 'Coast line' }];
  await renderApp({ feed: buildFeed({ trips: [T1], routes }), path: 'routes' });

  expect(
    screen.getByRole('button', {
      name: 'Route 10, Coast line, 3 stops · Every day',
    }),
  ).toBeOnTheScreen();
});

test('offers both directions with their next start', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1, RETURN_TRIP] }),
    path: 'routes',
  });

  await app.press(screen.getByRole('button', { name: /^Route R1/ }));

  expect(
    screen.getByRole('button', { name: 'To C, From A · next 10:00' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'To A, From C · next 13:00' }),
  ).toBeOnTheScreen();
});

test('skips the direction sheet for a route with one direction', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: 'routes',
  });

  await app.press(screen.getByRole('button', { name: /^Route R1/ }));

  expect(screen.getByRole('button', { name: 'Timetable' })).toBeOnTheScreen();
});

test('has no filter field on a short list', async () => {
  await renderApp({ feed: buildFeed({ trips: [T1] }), path: 'routes' });

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('filters a long list', async () => {
  const app = await renderApp({ feed: LONG_LIST_FEED, path: 'routes' });

  await app.changeText(screen.getByRole('searchbox'), 'etienne');

  expect(screen.getByRole('button', { name: /^Route / })).toHaveAccessibleName(
    /^Route R250/,
  );
});

test('clears a filter that matches nothing', async () => {
  const app = await renderApp({ feed: LONG_LIST_FEED, path: 'routes' });
  await app.changeText(screen.getByRole('searchbox'), 'nowhere');

  await app.press(screen.getByRole('button', { name: 'Show all routes' }));

  expect(screen.getByRole('heading', { name: 'All routes' })).toBeOnTheScreen();
});

test('mounts about a screenful of 300 routes', async () => {
  await renderApp({ feed: LONG_LIST_FEED, path: 'routes' });

  expect(countMountedComponents('RouteRow')).toBeLessThan(25);
});
