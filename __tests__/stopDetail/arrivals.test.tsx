import { screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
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

test('stops requesting a coach that has arrived', async () => {
  const app = await openArrivals({ now: '2027-01-15T12:30:00Z' });

  await app.advanceTime(60_000, 30_000);

  expect(screen.getByText('No arrivals in the next 3 hours')).toBeOnTheScreen();
  expect(
    app.server.requests.filter(({ resource }) => resource === 'liveTrip'),
  ).toHaveLength(1);
});

test('requests 12 live trips at a stop with 40 arrivals', async () => {
  const trips = times(40, index =>
    buildTrip({ id: `T${index}`, calls: ['A 10:00', `C 12:${10 + index}`] }),
  );

  const app = await openArrivals({ feed: buildFeed({ trips }) });

  expect(
    app.server.requests.filter(({ resource }) => resource === 'liveTrip'),
  ).toHaveLength(12);
});

test('shows scheduled arrivals offline', async () => {
  const app = await openArrivals({});

  await app.updatePhone({ isOnline: false });

  expect(screen.getByText('Offline – scheduled times')).toBeOnTheScreen();
  expect(within(getRow()).getByText('Scheduled only')).toBeOnTheScreen();
});

test('opens the Service page of an arrival', async () => {
  const app = await openArrivals({});

  await app.press(getRow());

  expect(screen.getByRole('heading', { name: 'Service' })).toBeOnTheScreen();
});
