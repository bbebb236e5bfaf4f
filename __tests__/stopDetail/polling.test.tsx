import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { RefreshControl } from 'react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { countRequests } from '../../dev/testing/countRequests';
import { renderApp } from '../../dev/testing/renderApp';
import {
  countMountedComponents,
  trackRenders,
} from '../../dev/testing/trackRenders';

const POLL_MS = 30_000;
const ROW_COMPONENT = 'BoardEntryRow';

const openStop = (trips = [T1]) =>
  renderApp({
    feed: buildFeed({ trips }),
    path: 'stops/B',
    now: '2027-01-15T10:30:00Z',
  });

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

test('shows a new delay after 30 s', async () => {
  const app = await openStop();
  app.server.setTripSwitches('T1', { delaySeconds: 300 });

  await app.advanceTime(POLL_MS - 1, POLL_MS);
  expect(screen.getByText('On time')).toBeOnTheScreen();
  await app.advanceTime(1);
  expect(screen.getByText('Late · 5 min')).toBeOnTheScreen();
});

test('requests at once on a pull', async () => {
  const app = await openStop();
  app.server.setTripSwitches('T1', { delaySeconds: 300 });

  await app.perform(() => getRefreshControl().props.onRefresh());

  expect(screen.getByText('Late · 5 min')).toBeOnTheScreen();
  expect(getRefreshControl().props.refreshing).toBe(false);
});

test.each([
  ['in the background', { isForeground: false }],
  ['offline', { isOnline: false }],
])('sends no request %s, and one afterwards', async (_, phoneState) => {
  const app = await openStop();
  await app.updatePhone(phoneState);
  await app.advanceTime(600_000, POLL_MS);
  expect(
    app.requests.filter(({ url }) => url.includes('/departures')),
  ).toHaveLength(1);

  await app.updatePhone({ isForeground: true, isOnline: true });

  expect(countRequests(app, 'departures')).toBe(2);
});

test('sends no request under another screen', async () => {
  const app = await openStop();
  await app.openLink('help');

  await app.advanceTime(2 * POLL_MS, POLL_MS);

  expect(countRequests(app, 'departures')).toBe(1);
});

test('honors Retry-After when polling and on return', async () => {
  const app = await openStop();
  app.server.setSwitches({
    departures: { errorStatus: 429, retryAfterSeconds: 100 },
  });
  await app.advanceTime(4 * POLL_MS, POLL_MS);
  await app.updatePhone({ isForeground: false });
  await app.updatePhone({ isForeground: true });
  expect(countRequests(app, 'departures')).toBe(2);

  await app.advanceTime(POLL_MS, POLL_MS);

  expect(countRequests(app, 'departures')).toBe(3);
});

test('sends the request of Retry during a Retry-After period', async () => {
  const app = await openStop();
  app.server.setSwitches({
    departures: { errorStatus: 503, retryAfterSeconds: 100 },
  });
  await app.advanceTime(POLL_MS, POLL_MS);
  app.server.resetSwitches();

  await app.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText("Couldn't load live times")).toBeNull();
});

test('ignores a slow response that arrives after a newer one', async () => {
  const app = await openStop();
  app.server.setSwitches({ departures: { latencyMs: 5000 } });
  await app.advanceTime(POLL_MS, POLL_MS);
  app.server.resetSwitches();
  app.server.setTripSwitches('T1', { delaySeconds: 300 });
  await app.perform(() => getRefreshControl().props.onRefresh());

  await app.advanceTime(6000);

  expect(screen.getByText('Late · 5 min')).toBeOnTheScreen();
});

test('writes nothing for a poll with unchanged data', async () => {
  const app = await openStop();
  const writeCount = app.phone.storage.writes.length;

  await app.advanceTime(3 * POLL_MS, POLL_MS);

  expect(app.phone.storage.writes).toHaveLength(writeCount);
});

test('re-renders no row for a poll with unchanged data or for the countdown', async () => {
  const app = await openStop();
  const rows = trackRenders(ROW_COMPONENT);

  await app.advanceTime(2 * POLL_MS, POLL_MS);

  expect(screen.getByText('29 min')).toBeOnTheScreen();
  expect(rows.countRendered()).toBe(0);
});

test('re-renders the update time, and not the board, each second', async () => {
  const app = await openStop();
  const board = trackRenders('StopBoard');

  await app.advanceTime(3000);

  expect(screen.getByText('Updated 3 s ago')).toBeOnTheScreen();
  expect(board.countRendered()).toBe(0);
});

test('mounts about a screenful of 200 departures', async () => {
  await openStop(
    times(200, index =>
      buildTrip({ id: `T${index}`, calls: ['B 11:00', 'C 12:00'] }),
    ),
  );

  expect(countMountedComponents(ROW_COMPONENT)).toBeGreaterThan(3);
  expect(countMountedComponents(ROW_COMPONENT)).toBeLessThan(25);
});
