import { screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { countRequests } from '../../dev/testing/countRequests';
import { renderApp, type RenderAppOptions } from '../../dev/testing/renderApp';

const getRow = () => screen.getByRole('button', { name: /^Route R1 from A/ });

async function openArrivals(options: Partial<RenderAppOptions>) {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: 'stops/C',
    ...options,
  });
  await app.press(screen.getByRole('tab', { name: 'Arrivals' }));
  return app;
}

test('shows a late coach at the terminus with its origin and both times', async () => {
  await openArrivals({
    now: '2027-01-15T12:30:00Z',
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 2700 }),
  });

  expect(getRow()).toHaveAccessibleName(
    'Route R1 from A, scheduled 12:00, expected 12:45, 45 minutes late',
  );
});

test('keeps an untracked coach after its scheduled time', async () => {
  await openArrivals({
    now: '2027-01-15T12:30:00Z',
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { isUntracked: true }),
  });

  expect(screen.getByText('Due earlier, not confirmed')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Route R1 from A, scheduled 12:00/ }),
  ).toBeOnTheScreen();
});

test('keeps a coach whose expected time has passed while its vehicle is short of the stop', async () => {
  const app = await openArrivals({
    path: 'stops/B',
    now: '2027-01-15T11:05:00Z',
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { vehicleProgress: 0.4 }),
  });
  app.server.setTripSwitches('T1', { delaySeconds: 900 });

  await app.advanceTime(30_000, 30_000);

  expect(within(getRow()).getByText('Late · 15 min')).toBeOnTheScreen();
});

test('stops requesting a coach that has arrived', async () => {
  const app = await openArrivals({ now: '2027-01-15T12:30:00Z' });

  await app.advanceTime(60_000, 30_000);

  expect(screen.getByText('No arrivals in the next 3 hours')).toBeOnTheScreen();
  expect(countRequests(app, 'liveTrip')).toBe(1);
});

test('requests 12 live trips at a stop with 40 arrivals', async () => {
  const trips = times(40, index =>
    buildTrip({ id: `T${index}`, calls: ['A 10:00', `C 12:${10 + index}`] }),
  );

  const app = await openArrivals({ feed: buildFeed({ trips }) });

  expect(countRequests(app, 'liveTrip')).toBe(12);
});

test('keeps a live trip when the feed then serves an older one', async () => {
  const app = await openArrivals({
    prepare: ({ server }) =>
      server.setTripSwitches('T1', { delaySeconds: 300 }),
  });
  const olderTrip = {
    tripId: 'T1',
    serviceDate: '2027-01-15',
    status: 'scheduled',
    expected: [{ stopId: 'C', expectedArrival: '2027-01-15T12:00:00Z' }],
    fetchedAt: '2027-01-15T09:49:00Z',
  };
  app.server.setSwitches({ liveTrip: { rawBody: JSON.stringify(olderTrip) } });

  await app.advanceTime(30_000, 30_000);

  expect(within(getRow()).getByText('Late · 5 min')).toBeOnTheScreen();
});

test('shows scheduled arrivals offline', async () => {
  const app = await openArrivals({});

  await app.updatePhone({ isOnline: false });

  expect(screen.getByText('Offline – scheduled times')).toBeOnTheScreen();
  expect(within(getRow()).getByText('Scheduled only')).toBeOnTheScreen();
});

test('says that the timetable is out of date after its last valid date', async () => {
  await openArrivals({ now: '2028-01-05T10:00:00Z' });

  expect(screen.getByText('This timetable is out of date')).toBeOnTheScreen();
});

test('opens the Service page with this stop in its summary', async () => {
  const app = await openArrivals({});

  await app.press(getRow());

  expect(screen.getByRole('summary')).toHaveAccessibleName(
    /Arrives at C, 12:00/,
  );
});
