import {
  emitUrl,
  environmentValues,
  nativeModules,
  resetNativeModules,
} from '../../dev/testing/nativeModules';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Linking, Platform } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import {
  startFeedServer,
  type FeedServer,
} from '../../dev/feed-server/startFeedServer';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import {
  installFakeTimers,
  type FakeTimers,
} from '../../dev/testing/fakeTimers';
import {
  installNetworkMonitor,
  type NetworkMonitor,
} from '../../dev/testing/networkMonitor';
import { waitUntilIdle } from '../../dev/testing/waitUntilIdle';
import { loadEntryPoint } from './loadEntryPoint';

const feed = buildFeed({
  trips: [T1],
  stops: [
    { id: 'A', name: 'Aviemore' },
    { id: 'B', name: 'Blair Atholl' },
    { id: 'C', name: 'Crieff' },
  ],
});
const alwaysOnline = { getValue: () => true, subscribe: () => () => {} };

let server: FeedServer;
let timers: FakeTimers;
let network: NetworkMonitor;
let Root: ComponentType;

beforeAll(async () => {
  timers = installFakeTimers(Date.parse('2027-01-15T09:50:00Z'));
  server = await startFeedServer({ feed, getNow: () => Date.now() });
  network = installNetworkMonitor(server, alwaysOnline);
  resetNativeModules();
  environmentValues.OPERATOR_FEED_URL = server.operatorFeedUrl;
  environmentValues.SOCIAL_FEED_URL = server.socialFeedUrl;
  Root = loadEntryPoint();
});

afterEach(cleanupAsync);

afterAll(async () => {
  await server.close();
  network.uninstall();
  jest.useRealTimers();
});

async function launchApp() {
  render(<Root />);
  await waitUntilIdle(timers, network);
}

test('lists the stops of the configured feed', async () => {
  await launchApp();
  expect(screen.getByText('Blair Atholl')).toBeOnTheScreen();
});

test('hides the launch screen without waiting for the feed', async () => {
  const launch = launchApp();
  const hideCallCount = nativeModules.RNBootSplash.hide.mock.calls.length;
  await launch;
  expect(hideCallCount).toBe(1);
});

test('sets the style of the system bars on Android only', async () => {
  await launchApp();
  expect(screen.UNSAFE_queryAllByType(SystemBars)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('requests no permission at launch', async () => {
  await launchApp();
  const { RNPermissions, NotifeeApiModule } = nativeModules;
  expect(RNPermissions.request).not.toHaveBeenCalled();
  expect(RNPermissions.requestMultiple).not.toHaveBeenCalled();
  expect(NotifeeApiModule.requestPermission).not.toHaveBeenCalled();
});

test('sends requests to the configured feeds only', async () => {
  await launchApp();
  const origins = network.requests.map(({ url }) => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([server.url]));
});

test('returns to the stop list from a link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('waypost://stops/A');
  await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitUntilIdle(timers, network);
  expect(screen.getByText('Blair Atholl')).toBeOnTheScreen();
});

test('opens a link that arrives while the app runs', async () => {
  await launchApp();
  act(() => emitUrl('waypost://help'));
  await waitUntilIdle(timers, network);
  expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});

test('opens the link of the notification that launched the app', async () => {
  nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { url: 'waypost://help' } },
  });
  await launchApp();
  expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});
