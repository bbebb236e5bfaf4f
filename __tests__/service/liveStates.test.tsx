import { screen } from '@testing-library/react-native';
import { countRequests } from '../../dev/testing/countRequests';
import { getButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  getStopRow,
  openService,
  POLL_MS,
  showMap,
  TRIP_PATH,
} from './serviceScreen';

describe('banners', () => {
  test('says that the live position is unavailable after a 404', async () => {
    await openService({ switches: { isUntracked: true } });
    expect(
      screen.getByText('Live position unavailable – scheduled times shown'),
    ).toBeOnTheScreen();
  });

  test('Retry loads the live times', async () => {
    const app = await openService({
      prepare: ({ server }) =>
        server.setSwitches({ liveTrip: { errorStatus: 500 } }),
    });
    app.server.resetSwitches();
    await app.press(getButton('Retry'));
    expect(getStopRow('B')).toHaveAccessibleName(/on time/);
  });

  test('offline, shows scheduled times and the last known delay', async () => {
    const app = await openService({ switches: { delaySeconds: 300 } });
    await app.updatePhone({ isOnline: false });
    expect(screen.getByText('Offline – scheduled times')).toBeOnTheScreen();
    expect(getStopRow('B')).toHaveAccessibleName('B, scheduled 11:00');
    expect(screen.getByRole('summary')).toHaveAccessibleName(
      /Last known: 5 min late at 10:30$/,
    );
  });

  test('a cancellation stands offline after a restart', async () => {
    const app = await openService({ switches: { isCancelled: true } });
    await app.updatePhone({ isOnline: false });
    await app.restartApp({ path: TRIP_PATH });
    expect(getStopRow('B')).toHaveAccessibleName(
      'B, scheduled 11:00, cancelled',
    );
  });
});

describe('polling', () => {
  test('requests every 15 s', async () => {
    const app = await openService();
    await app.advanceTime(MINUTE_MS, POLL_MS);
    expect(countRequests(app, 'liveTrip')).toBe(5);
  });

  test.each(['completed', 'cancelled'] as const)(
    'ends once the trip is %s',
    async status => {
      const app = await openService({ switches: { status } });
      await app.advanceTime(MINUTE_MS, POLL_MS);
      expect(countRequests(app, 'liveTrip')).toBe(1);
    },
  );

  test('sends no request in 10 background minutes, and one on return', async () => {
    const app = await openService();
    await app.updatePhone({ isForeground: false });
    await app.advanceTime(10 * MINUTE_MS, MINUTE_MS);
    await app.updatePhone({ isForeground: true });
    expect(countRequests(app, 'liveTrip')).toBe(2);
  });
});

test('requests no position for the map, in the background or on return', async () => {
  const app = await openService({ phone: { locationPermission: 'granted' } });
  await showMap(app);
  await app.updatePhone({ isForeground: false });
  await app.advanceTime(10 * MINUTE_MS, MINUTE_MS);
  await app.updatePhone({ isForeground: true });
  expect(app.phone.calls.positionRequestCount).toBe(0);
});

describe('keep-awake', () => {
  test('is on while the trip is running', async () => {
    const app = await openService();
    expect(app.phone.calls.isKeptAwake).toBe(true);
  });

  test('is off without live data', async () => {
    const app = await openService({ switches: { isUntracked: true } });
    expect(app.phone.calls.isKeptAwake).toBe(false);
  });

  test('ends when the trip completes', async () => {
    const app = await openService({ now: '2027-01-15T11:59:50Z' });
    await app.advanceTime(POLL_MS);
    expect(app.phone.calls.isKeptAwake).toBe(false);
  });

  test('ends when another screen covers the page', async () => {
    const app = await openService();
    await app.openLink('stops/A');
    expect(app.phone.calls.isKeptAwake).toBe(false);
  });
});
