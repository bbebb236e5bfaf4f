import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import type { ResponseSwitches } from '../../dev/feed-server/switches';
import { getButton } from '../../dev/testing/screenQueries';
import {
  getDepartureTime,
  OLD_FEED,
  openStopA,
  takeStaticRequests,
} from './staticDataApp';

const LOAD_ERROR = "Couldn't load the timetable";

const openWithFault = (trips: ResponseSwitches) =>
  openStopA({ prepare: ({ server }) => server.setSwitches({ trips }) });

test('shows progress while the timetable downloads', async () => {
  await openWithFault({ isHanging: true });

  expect(
    screen.getByRole('progressbar', { name: /^Downloading the timetable/ }),
  ).toBeOnTheScreen();
});

test('explains a launch without a network and offers Retry', async () => {
  await openStopA({ phone: { isOnline: false } });

  expect(screen.getByText('Connect to get the timetable')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('answers a Retry without a network', async () => {
  const app = await openStopA({ phone: { isOnline: false } });

  await app.press(getButton('Retry'));

  expect(screen.getByText("You're still offline")).toBeOnTheScreen();
});

test('loads the timetable when the network returns', async () => {
  const app = await openStopA({ phone: { isOnline: false } });

  await app.updatePhone({ isOnline: true });

  expect(getDepartureTime()).toBe('10:00');
});

test.each<[string, ResponseSwitches]>([
  ['status 500', { errorStatus: 500 }],
  ['an unrequested 304', { isNotModified: true }],
  ['truncated JSON', { isTruncated: true }],
  ["a captive portal's HTML", { isCaptivePortal: true }],
])('explains a failure by %s', async (_, fault) => {
  await openWithFault(fault);

  expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
});

test('fails after 10 s without a response', async () => {
  const app = await openWithFault({ isHanging: true });
  await app.advanceTime(9_000, 9_000);
  expect(screen.queryByText(LOAD_ERROR)).toBeNull();

  await app.advanceTime(1_000);

  expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
});

test('loads the timetable on Retry', async () => {
  const app = await openWithFault({ errorStatus: 500 });
  app.server.setSwitches({ trips: {} });

  await app.press(getButton('Retry'));

  expect(getDepartureTime()).toBe('10:00');
});

test('repeats a request that fails after the connection has flapped', async () => {
  const app = await openWithFault({ isHanging: true });
  app.server.setSwitches({ trips: {} });
  for (const isOnline of [false, true, false, true]) {
    await app.updatePhone({ isOnline });
  }
  expect(takeStaticRequests(app)).toHaveLength(3);

  await app.advanceTime(10_000, 10_000);

  expect(takeStaticRequests(app)).toHaveLength(3);
  expect(getDepartureTime()).toBe('10:00');
});

test('names the limit that a trip exceeds', async () => {
  const trips = [buildTrip({ calls: ['A 10:00', 'B 241:00'] })];

  await openStopA({ feed: { ...OLD_FEED, trips } });

  expect(screen.getByText(/limit of 240 hours per trip/)).toBeOnTheScreen();
});

test('explains a full disk', async () => {
  await openStopA({ prepare: ({ phone }) => phone.storage.failWritesAfter(2) });

  expect(screen.getByText("Couldn't save the timetable")).toBeOnTheScreen();
});
