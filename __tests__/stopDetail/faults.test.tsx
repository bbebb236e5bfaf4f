import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';

const POLL_MS = 30_000;
const ERROR_TEXT = "Couldn't load live times";
const OFFLINE_TEXT = 'Offline – scheduled times';

const openStop = (tripSwitches: {
  delaySeconds?: number;
  isCancelled?: boolean;
}) =>
  renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: 'stops/B',
    now: '2027-01-15T10:30:00Z',
    prepare: ({ server }) => server.setTripSwitches('T1', tripSwitches),
  });

test('acceptance 11: in airplane mode Stop Detail shows the Offline banner and scheduled times', async () => {
  const app = await openStop({ delaySeconds: 300 });

  await app.updatePhone({ isOnline: false });

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('11:00')).toBeOnTheScreen();
  expect(screen.getByText('Last known: 5 min late at 10:30')).toBeOnTheScreen();
});

test.each([
  ['status 500', { errorStatus: 500 }],
  ['status 429', { errorStatus: 429 }],
  ['a timeout', { isHanging: true }],
  ['truncated JSON', { isTruncated: true }],
  ["a captive portal's HTML", { isCaptivePortal: true }],
  ['a body over 2 MB', { rawBody: `[${' '.repeat(2_000_001)}]` }],
])(
  'keeps the last response and shows the error after %s',
  async (_, departures) => {
    const app = await openStop({ delaySeconds: 300 });
    app.server.setSwitches({ departures });

    await app.advanceTime(POLL_MS + 10_000, 10_000);

    expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Late · 5 min')).toBeOnTheScreen();
  },
);

test('keeps the error on screen while a request without earlier data repeats', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: 'stops/B',
    prepare: ({ server }) =>
      server.setSwitches({ departures: { errorStatus: 500 } }),
  });
  app.server.setSwitches({ departures: { isHanging: true } });

  await app.advanceTime(POLL_MS, POLL_MS);

  expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
});

test('reverts to scheduled times after 5 minutes of errors', async () => {
  const app = await openStop({ delaySeconds: 300 });
  app.server.setSwitches({ departures: { errorStatus: 500 } });

  await app.advanceTime(301_000, POLL_MS);

  expect(screen.getByText('Scheduled only')).toBeOnTheScreen();
  expect(screen.getByText('Last known: 5 min late at 10:30')).toBeOnTheScreen();
});

test('keeps a cancellation offline and after a restart', async () => {
  const app = await openStop({ isCancelled: true });
  await app.updatePhone({ isOnline: false });

  await app.restartApp({ path: 'stops/B' });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('keeps a late coach listed past its scheduled time after an offline restart', async () => {
  const app = await openStop({ delaySeconds: 1200 });
  await app.updatePhone({ isOnline: false });
  await app.skipTime(45 * 60_000);

  await app.restartApp({ path: 'stops/B' });

  expect(screen.getByText('Next 3 hours')).toBeOnTheScreen();
  expect(
    screen.getByText('Last known: 20 min late at 10:30'),
  ).toBeOnTheScreen();
});

test('dates the last known delay at the last poll before the app left the foreground', async () => {
  const app = await openStop({ delaySeconds: 300 });
  await app.advanceTime(4 * POLL_MS, POLL_MS);
  await app.updatePhone({ isForeground: false, isOnline: false });

  await app.restartApp({ path: 'stops/B' });

  expect(screen.getByText('Last known: 5 min late at 10:32')).toBeOnTheScreen();
});

test('shows a cancellation that only the Service page received', async () => {
  const app = await openStop({});
  await app.press(screen.getByText('11:00'));
  app.server.setTripSwitches('T1', { isCancelled: true });
  await app.advanceTime(15_000, 15_000);
  await app.updatePhone({ isOnline: false });

  await app.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    screen.getByRole('button', { name: /^Route R1 to C.*cancelled/ }),
  ).toBeOnTheScreen();
});

test('clears a cancellation that a newer response contradicts', async () => {
  const app = await openStop({ isCancelled: true });
  app.server.resetSwitches();

  await app.advanceTime(POLL_MS, POLL_MS);

  expect(screen.getByText('On time')).toBeOnTheScreen();
});

test('recovers without a banner after connectivity flaps during slow requests', async () => {
  const app = await openStop({ delaySeconds: 300 });
  app.server.setSwitches({ departures: { latencyMs: 2000 } });

  for (const isOnline of [false, true, false, true, false, true]) {
    await app.updatePhone({ isOnline });
  }
  await app.advanceTime(2000);

  expect(screen.queryByText(ERROR_TEXT)).toBeNull();
  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  expect(screen.getByText('Late · 5 min')).toBeOnTheScreen();
});

test('follows a timetable that changes while the screen is open', async () => {
  const app = await openStop({});
  const retimedTrip = buildTrip({ calls: ['A 10:15', 'B 11:15', 'C 12:15'] });
  app.server.setFeed(buildFeed({ trips: [retimedTrip] }));

  await app.advanceTime(POLL_MS, POLL_MS);

  expect(screen.getByText('11:15')).toBeOnTheScreen();
  expect(screen.queryByText('11:00')).toBeNull();
});
