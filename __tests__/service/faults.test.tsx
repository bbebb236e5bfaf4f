import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { countRequests } from '../../dev/testing/countRequests';
import type { RenderedApp } from '../../dev/testing/renderApp';
import { getButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { getStopRow, openService, POLL_MS } from './serviceScreen';

const ERROR_TEXT = "Couldn't load live times";
const LATE = { delaySeconds: 300 };

function serveLiveTrip(app: Pick<RenderedApp, 'server'>, fields: object) {
  const liveTrip = { tripId: 'T1', serviceDate: '2027-01-15', ...fields };
  app.server.setSwitches({ liveTrip: { rawBody: JSON.stringify(liveTrip) } });
}

test.each([
  ['status 500', { errorStatus: 500 }],
  ['status 429', { errorStatus: 429 }],
  ['a timeout', { isHanging: true }],
  ['truncated JSON', { isTruncated: true }],
  ["a captive portal's HTML", { isCaptivePortal: true }],
])(
  'keeps the expected times and shows the error after %s',
  async (_, liveTrip) => {
    const app = await openService({ switches: LATE });
    app.server.setSwitches({ liveTrip });

    await app.advanceTime(POLL_MS + 10_000, 5000);

    expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
    expect(getStopRow('B')).toHaveAccessibleName(/expected 11:05/);
  },
);

test('refuses a valid response over 2 MB', async () => {
  const app = await openService({ switches: LATE });
  serveLiveTrip(app, {
    status: 'cancelled',
    fetchedAt: '2027-01-15T10:30:15Z',
    padding: ' '.repeat(2_000_000),
  });

  await app.advanceTime(POLL_MS, POLL_MS);

  expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
  expect(getStopRow('B')).toHaveAccessibleName(/expected 11:05/);
});

test.each([429, 503])(
  'sends no request during the Retry-After period of status %i',
  async errorStatus => {
    const app = await openService();
    app.server.setSwitches({
      liveTrip: { errorStatus, retryAfterSeconds: 50 },
    });
    await app.advanceTime(4 * POLL_MS, POLL_MS);
    expect(countRequests(app, 'liveTrip')).toBe(2);

    await app.advanceTime(POLL_MS, POLL_MS);

    expect(countRequests(app, 'liveTrip')).toBe(3);
  },
);

test('ignores a response that is older than the one on screen', async () => {
  const app = await openService({ switches: LATE });
  serveLiveTrip(app, { status: 'cancelled', fetchedAt: '2027-01-15T10:29Z' });

  await app.advanceTime(POLL_MS, POLL_MS);

  expect(getStopRow('B')).toHaveAccessibleName(/expected 11:05/);
});

test('recovers without a banner after connectivity flaps during slow requests', async () => {
  const app = await openService();
  app.server.setSwitches({ liveTrip: { latencyMs: 2000 } });
  app.server.setTripSwitches('T1', LATE);

  for (const isOnline of [false, true, false, true, false, true]) {
    await app.updatePhone({ isOnline });
  }
  await app.advanceTime(2000);

  expect(screen.queryByText(/^(Offline|Couldn't load)/)).toBeNull();
  expect(getStopRow('B')).toHaveAccessibleName(/expected 11:05/);
});

test('keeps counting down while the clocks go forward', async () => {
  const app = await openService({
    trips: [buildTrip({ calls: ['A 24:30', 'B 26:10'] })],
    path: 'trips/T1/2027-03-27',
    now: '2027-03-28T00:59:30Z',
  });

  await app.advanceTime(MINUTE_MS, POLL_MS);

  expect(screen.getByRole('summary')).toHaveAccessibleName(
    /Next stop B, 03:10, on time, in 1 h 9 min/,
  );
});

test('shows live times and a current vehicle on a phone whose clock is 6 minutes fast', async () => {
  await openService({
    switches: LATE,
    prepare: ({ phone }) =>
      jest
        .spyOn(phone.adapters.clock, 'getNow')
        .mockImplementation(() => Date.now() + 6 * MINUTE_MS),
  });

  expect(getStopRow('B')).toHaveAccessibleName(/expected 11:05/);
  expect(screen.getByLabelText(/^Coach is here/)).toBeOnTheScreen();
});

describe('a cancellation', () => {
  test('ends when the response on return to the app contradicts it', async () => {
    const app = await openService({ switches: { isCancelled: true } });
    app.server.resetSwitches();
    await app.updatePhone({ isForeground: false });
    await app.skipTime(MINUTE_MS);

    await app.updatePhone({ isForeground: true });

    expect(getStopRow('B')).toHaveAccessibleName(/on time/);
  });

  test('that newer departures have contradicted does not end the polling', async () => {
    const app = await openService({
      path: 'stops/B',
      prepare: context =>
        serveLiveTrip(context, {
          status: 'cancelled',
          fetchedAt: '2027-01-15T10:29Z',
        }),
    });
    await app.press(getButton(/^Route R1 to C/));
    app.server.resetSwitches();

    await app.advanceTime(POLL_MS, POLL_MS);

    expect(getStopRow('B')).toHaveAccessibleName(/on time/);
  });
});
