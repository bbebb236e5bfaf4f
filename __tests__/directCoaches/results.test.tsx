import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import type { FeedTrip } from '../../dev/fixtures/feedTypes';
import { N1, T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp, type RenderAppOptions } from '../../dev/testing/renderApp';
import { getButton, getTab } from '../../dev/testing/screenQueries';
import { trackRenders } from '../../dev/testing/trackRenders';
import { STOP_POLL_INTERVAL_MS } from '../../src/hooks/useLiveDepartures';

/** Opens the direct coaches from B to C. */
function renderResults(trips: FeedTrip[], options?: Partial<RenderAppOptions>) {
  return renderApp({
    feed: buildFeed({ trips }),
    path: 'direct-coaches?fromStopId=B&toStopId=C',
    ...options,
  });
}

test('offers the next day that has a coach', async () => {
  const app = await renderResults([N1]);

  await app.press(getButton('Show Sat 16 Jan'));

  expect(getButton(/leaves 00:30, arrives 06:00/)).toBeOnTheScreen();
});

test('opens an overnight coach on its own service date', async () => {
  const app = await renderResults([N1], { now: '2027-01-16T00:10:00Z' });

  await app.press(getButton(/leaves 00:30/));

  expect(app.server.requests.at(-1)).toMatchObject({
    path: '/trips/N1/live',
    query: { date: '2027-01-15' },
  });
});

test('marks both stops on the Service page', async () => {
  const app = await renderResults([T1]);

  await app.press(getButton(/leaves 11:00/));

  expect(getButton(/^B, .*From here/i)).toBeOnTheScreen();
  expect(getButton(/^C, .*To here/i)).toBeOnTheScreen();
});

test('has no day chips for stops that no coach connects', async () => {
  await renderResults([T1], { path: 'direct-coaches?fromStopId=C&toStopId=A' });

  expect(screen.queryByRole('tab')).toBeNull();
});

test('steps a week forward', async () => {
  const app = await renderResults([{ ...T1, validFrom: '2027-01-22' }]);

  await app.press(getButton('Next week'));

  expect(getButton(/leaves 11:00/)).toBeOnTheScreen();
});

test('reveals the coaches that have left today', async () => {
  const app = await renderResults([T1], { now: '2027-01-15T13:00:00Z' });

  await app.press(getButton('1 earlier coach'));

  expect(getButton(/leaves 11:00/)).toBeOnTheScreen();
});

test("shows the delay of today's coach", async () => {
  await renderResults([T1], {
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 300 }),
  });

  expect(
    getButton(/5 minutes late, Expected to leave 11:05$/),
  ).toBeOnTheScreen();
});

test('keeps the schedule under the error banner when live times fail', async () => {
  await renderResults([T1], {
    prepare: ({ server }) =>
      server.setSwitches({ departures: { errorStatus: 500 } }),
  });

  expect(screen.getByText("Couldn't load live times")).toBeOnTheScreen();
  expect(getButton(/leaves 11:00/)).toBeOnTheScreen();
});

test('stops polling while another day is selected', async () => {
  const app = await renderResults([T1]);
  await app.press(getTab('Monday 18 January'));
  const requestCount = app.server.requests.length;

  await app.advanceTime(STOP_POLL_INTERVAL_MS, STOP_POLL_INTERVAL_MS);

  expect(app.server.requests).toHaveLength(requestCount);
});

test('re-renders no card for a poll with unchanged data', async () => {
  const app = await renderResults([T1]);
  const cardRenders = trackRenders('DirectCoachCard');

  await app.advanceTime(STOP_POLL_INTERVAL_MS, STOP_POLL_INTERVAL_MS);

  expect(cardRenders.countRendered()).toBe(0);
});

test('omits the last known note of a coach that was on time', async () => {
  const app = await renderResults([T1]);

  await app.updatePhone({ isOnline: false });

  expect(screen.queryByText(/Last known/)).toBeNull();
});
