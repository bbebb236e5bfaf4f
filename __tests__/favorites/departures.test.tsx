import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Platform, RefreshControl } from 'react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import {
  countMountedComponents,
  trackRenders,
} from '../../dev/testing/trackRenders';
import { countRequests } from '../../dev/testing/countRequests';
import { getButton } from '../../dev/testing/screenQueries';
import { renderFavorites } from './renderFavorites';

const DAY_MS = 86_400_000;

const buildFeedWithX = (name = 'X') =>
  buildFeed({
    stops: [{ id: 'X', name }],
    trips: [T1, buildTrip({ id: 'T2', calls: ['X 10:00', 'C 11:00'] })],
  });

async function refreshTimetable(app, feed) {
  app.server.setFeed(feed);
  await app.skipTime(DAY_MS + 1000);
  await app.restartApp({ path: 'favorites' });
}

test('shows the live next departure of a favorite', async () => {
  await renderFavorites(['B'], {
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 300 }),
  });
  expect(
    getButton(
      'B, Route R1 to C, scheduled 11:00, expected 11:05, 5 minutes late',
    ),
  ).toBeOnTheScreen();
});

test('skips a cancelled trip as the next departure', async () => {
  await renderFavorites(['B'], {
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { isCancelled: true }),
  });
  expect(
    getButton(/^B, Route R1 to C, Tomorrow, scheduled 11:00/),
  ).toBeOnTheScreen();
});

test('shows scheduled times and the banner when offline', async () => {
  const app = await renderFavorites(['B']);
  await app.updatePhone({ isOnline: false });
  await app.restartApp({ path: 'favorites' });
  expect(screen.getByText('Offline – scheduled times')).toBeOnTheScreen();
  expect(screen.getByText('11:00')).toBeOnTheScreen();
});

test('lists favorites by name when no timetable is cached', async () => {
  await renderFavorites(['B'], { phone: { isOnline: false } });
  expect(
    getButton('B, Times appear once the timetable is downloaded'),
  ).toBeOnTheScreen();
});

test('shows a skeleton in a row while the timetable downloads', async () => {
  await renderFavorites(['B'], {
    prepare: ({ server }) => server.setSwitches({ trips: { isHanging: true } }),
  });
  expect(screen.getByLabelText('Loading the next departure')).toBeOnTheScreen();
});

test('says that the timetable is out of date after its last valid date', async () => {
  await renderFavorites(['B'], { now: '2028-02-01T09:50:00Z' });
  expect(getButton('B, Timetable out of date')).toBeOnTheScreen();
});

test('notes a last known delay when offline', async () => {
  const app = await renderFavorites(['B'], {
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 300 }),
  });
  await app.updatePhone({ isOnline: false });
  expect(screen.getByText('Last known: 5 min late at 09:50')).toBeOnTheScreen();
});

test('omits the last known note for a coach that was on time', async () => {
  const app = await renderFavorites(['B']);
  await app.updatePhone({ isOnline: false });
  expect(screen.queryByText(/^Last known/)).toBeNull();
});

test('requests live times on a pull, which only iOS offers', async () => {
  const app = await renderFavorites(['B']);
  await app.perform(() =>
    screen.UNSAFE_queryByType(RefreshControl)?.props.onRefresh(),
  );
  expect(countRequests(app, 'departures')).toBe(Platform.OS === 'ios' ? 2 : 1);
});

test('clears the one error banner on Retry', async () => {
  const app = await renderFavorites(['A', 'B'], {
    prepare: ({ server }) =>
      server.setSwitches({ departures: { errorStatus: 500 } }),
  });
  expect(screen.getByText("Couldn't load live times")).toBeOnTheScreen();
  app.server.resetSwitches();
  await app.press(getButton('Retry'));
  expect(screen.queryByText("Couldn't load live times")).toBeNull();
});

test('marks only the favorite that the refreshed feed lacks', async () => {
  const app = await renderFavorites(['A', 'X'], { feed: buildFeedWithX() });
  await refreshTimetable(app, buildFeed({ trips: [T1] }));
  expect(getButton(/^A, Route R1 to C/)).toBeOnTheScreen();
  expect(getButton('X, Stop no longer served')).toBeOnTheScreen();
});

test('keeps the last known name of a removed stop', async () => {
  const app = await renderFavorites(['X'], { feed: buildFeedWithX('Cross') });
  await refreshTimetable(app, buildFeed({ trips: [T1] }));
  expect(getButton('Cross, Stop no longer served')).toBeOnTheScreen();
});

test('recovers a favorite whose stop returns to the feed', async () => {
  const app = await renderFavorites(['X']);
  await refreshTimetable(app, buildFeedWithX());
  expect(getButton(/^X, Route R1 to C/)).toBeOnTheScreen();
});

test('removes a stop that is no longer served through its button', async () => {
  const app = await renderFavorites(['X']);
  await app.press(getButton('Remove'));
  expect(screen.getByText('Star a stop to keep it here')).toBeOnTheScreen();
});

test('explains a stop that is no longer served when it is pressed', async () => {
  const app = await renderFavorites(['X']);
  await app.press(getButton('X, Stop no longer served'));
  expect(
    screen.getByText('This stop has left the timetable'),
  ).toBeOnTheScreen();
});

test('mounts 10 of 30 rows at first', async () => {
  await renderFavorites(times(30, String));
  expect(countMountedComponents('FavoriteRow')).toBe(10);
});

test('has at most 4 requests in flight', async () => {
  const stopIds = times(10, index => `S${index}`);
  const calls = [...stopIds, 'End'].map(
    (id, index) => `${id} ${10 + index}:00`,
  );
  const app = await renderFavorites(stopIds, {
    feed: buildFeed({ trips: [buildTrip({ calls })] }),
    prepare: ({ server }) =>
      server.setSwitches({ departures: { isHanging: true } }),
  });
  expect(countRequests(app, 'departures')).toBe(4);
});

test('requests each stop once per 30 seconds', async () => {
  const app = await renderFavorites(['A', 'B']);
  await app.advanceTime(61_000);
  expect(countRequests(app, 'departures')).toBe(6);
});

test('sends no request while another tab is visible', async () => {
  const app = await renderFavorites(['A']);
  await app.press(screen.getByRole('tab', { name: 'More' }));
  await app.advanceTime(120_000);
  expect(countRequests(app, 'departures')).toBe(1);
});

test('re-renders no row for a poll with unchanged data', async () => {
  const app = await renderFavorites(['A', 'B']);
  const renders = trackRenders('FavoriteSummary');
  await app.advanceTime(31_000);
  expect(renders.countRendered()).toBe(0);
});
