import { screen } from '@testing-library/react-native';
import type { TripSwitches } from '../../dev/feed-server/switches';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton } from '../../dev/testing/screenQueries';

const feed = buildFeed({ trips: [T1] });

function listRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Route R1 to / })
    .map(row => row.props.accessibilityLabel);
}

/** Opens stop B, where T1 is scheduled at 11:00. */
function openStop(time: string, switches: TripSwitches) {
  return renderApp({
    feed,
    path: 'stops/B',
    now: `2027-01-15T${time}Z`,
    prepare: ({ server }) => server.setTripSwitches('T1', switches),
  });
}

function openStopWithResponse(scheduled: string, expected: string) {
  const rawBody = JSON.stringify([{ tripId: 'T1', scheduled, expected }]);
  return renderApp({
    feed,
    path: 'stops/B',
    prepare: ({ server }) => server.setSwitches({ departures: { rawBody } }),
  });
}

test.each([
  [120, 'On time'],
  [121, 'Late · 2 min'],
  [-60, 'On time'],
  [-61, 'Early · 2 min'],
])('a delay of %i s reads "%s"', async (delaySeconds, badge) => {
  await openStop('10:50', { delaySeconds });

  expect(screen.getByText(badge)).toBeOnTheScreen();
});

test('ignores a prediction for the day before', async () => {
  await openStopWithResponse('2027-01-15T11:00Z', '2027-01-14T11:00Z');

  expect(screen.getByText('Scheduled only')).toBeOnTheScreen();
});

test('merges a live departure whose scheduled time has seconds', async () => {
  await openStopWithResponse('2027-01-15T11:00:30Z', '2027-01-15T11:05:30Z');

  expect(listRowLabels()).toEqual([
    'Route R1 to C, scheduled 11:00, expected 11:05, 5 minutes late, last coach',
  ]);
});

test('lists a coach expected at 14:30 at 14:30:59, and not at 14:31:01', async () => {
  const app = await openStop('14:30:59', { delaySeconds: 12_600 });
  expect(screen.getByText('Late · 3 h 30 min')).toBeOnTheScreen();

  await app.advanceTime(2000);

  expect(screen.getByText('No more departures today')).toBeOnTheScreen();
});

test("at 11:02 replaces a cancelled 11:00 coach with tomorrow's", async () => {
  const app = await openStop('10:50', { isCancelled: true });

  await app.skipTime(12 * 60_000);
  await app.advanceTime(1000);

  expect(listRowLabels()).toEqual([
    'Route R1 to C, Tomorrow, scheduled 11:00, scheduled only',
  ]);
});

test("lists no departure at a trip's last stop", async () => {
  await renderApp({ feed, path: 'stops/C', now: '2027-01-15T11:30:00Z' });

  expect(listRowLabels()).toEqual([]);
});

test('shows a 12:10 trip at 11:10Z on the day that the clocks go forward', async () => {
  await renderApp({
    feed: buildFeed({ trips: [buildTrip({ calls: ['B 12:10', 'C 13:00'] })] }),
    path: 'stops/B',
    now: '2027-03-28T11:00:00Z',
  });

  expect(getButton(/scheduled 12:10/)).toHaveTextContent(/10 min/);
});
