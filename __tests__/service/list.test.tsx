import { screen, within } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { L1, N1, T1 } from '../../dev/fixtures/sampleTrips';
import {
  countMountedComponents,
  trackRenders,
} from '../../dev/testing/trackRenders';
import { getButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  buildHourlyTrip,
  getStopRow,
  openService,
  POLL_MS,
  refreshTimetable,
  TRIP_PATH,
} from './serviceScreen';

test('shows the route, the direction, the start time and the status', async () => {
  await openService();
  expect(screen.getByRole('summary')).toHaveAccessibleName(
    /^Coach R1, To C, Starts 10:00, Running/,
  );
});

test('speaks a late stop as one label', async () => {
  await openService({ switches: { delaySeconds: 300 } });
  expect(getStopRow('B')).toHaveAccessibleName(
    'B, scheduled 11:00, expected 11:05, 5 minutes late',
  );
});

test('shows the coach between the last passed stop and the next stop', async () => {
  await openService();
  expect(
    screen.getByLabelText('Coach is here, between A and B'),
  ).toBeOnTheScreen();
});

test('follows the vehicle where the route doubles back', async () => {
  const stops = [
    { id: 'A', lat: 52, lon: -1 },
    { id: 'B', lat: 53, lon: -1 },
    { id: 'C', lat: 52, lon: -0.9 },
  ];
  await openService({
    feed: buildFeed({ trips: [T1], stops }),
    now: '2027-01-15T11:30:00Z',
    switches: { vehiclePosition: { lat: 52.5, lon: -0.95 } },
  });
  expect(
    screen.getByLabelText('Coach is here, between B and C'),
  ).toBeOnTheScreen();
});

test('gives each visit of a loop its own row and prediction', async () => {
  await openService({
    trips: [L1],
    path: 'trips/L1/2027-01-15',
    now: '2027-01-15T09:50:00Z',
  });
  const rows = screen.getAllByRole('button', { name: /^[A-D], scheduled/ });
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'A, scheduled 10:00, expected 10:00, on time',
    'B, scheduled 10:20, expected 10:20, on time',
    'C, scheduled 10:40, expected 10:40, on time',
    'B, scheduled 11:00, expected 11:00, on time',
    'D, scheduled 11:20, expected 11:20, on time',
  ]);
});

test('greys a passed stop', async () => {
  await openService();
  expect(within(getStopRow('A')).getByText('A')).toHaveStyle({
    color: '#666D7A',
  });
});

test('strikes through the times of a cancelled trip', async () => {
  await openService({ switches: { isCancelled: true } });
  expect(within(getStopRow('B')).getByText('11:00')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('names the time zone when the phone is in another', async () => {
  await openService({ phone: { utcOffsetMinutes: 480 } });
  expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
});

test('divides an overnight trip at midnight', async () => {
  await openService({ trips: [N1], path: 'trips/N1/2027-01-15' });
  expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
});

test('adds the date to the start time when midnight passes', async () => {
  const app = await openService({
    trips: [N1],
    path: 'trips/N1/2027-01-15',
    now: '2027-01-15T23:59:58Z',
  });
  await app.advanceTime(2000);
  expect(
    screen.getByText('Starts Fri 15 Jan, 23:30 · Running'),
  ).toBeOnTheScreen();
});

test("opens a stop's details from its sheet", async () => {
  const app = await openService();
  await app.press(getStopRow('B'));
  await app.press(getButton('Stop details'));
  expect(screen.getByRole('tab', { name: 'Departures' })).toBeOnTheScreen();
});

test('with large text, shows the status badge in the compact summary', async () => {
  await openService({
    phone: { fontScale: 2 },
    switches: { delaySeconds: 300 },
  });
  expect(screen.getByText('Late · 5 min')).toBeOnTheScreen();
});

test('with large text, opens the full summary from the compact one', async () => {
  const app = await openService({ phone: { fontScale: 2 } });
  await app.press(getButton(/^Coach R1, To C/));
  expect(screen.getByRole('summary')).toHaveTextContent(
    /in 30 min · 2 stops to go/,
  );
});

test("shares the destination's expected time and the link", async () => {
  const app = await openService({
    path: `${TRIP_PATH}?toSequence=2`,
    switches: { delaySeconds: 300 },
  });
  await app.press(getButton('Share this trip'));
  expect(app.phone.calls.sharedTexts).toEqual([
    'Coach R1 is due at B at 11:05 London time on Fri 15 Jan, 5 min late (as of 10:30)\nwaypost://trips/T1/2027-01-15',
  ]);
});

test.each(['trips/X/2027-01-15', 'trips/T1/2027-02-30', 'trips/T1/2028-01-15'])(
  'shows "Trip not found" for %s',
  async path => {
    await openService({ path });
    expect(screen.getByText('Trip not found')).toBeOnTheScreen();
  },
);

describe('when the timetable changes under the screen', () => {
  const now = '2027-01-14T08:00:00Z';

  test('shows the new stops', async () => {
    const app = await openService({ now });
    await refreshTimetable(app, [buildTrip({ calls: ['A 10:00', 'X 10:20'] })]);
    expect(getStopRow('X')).toBeOnTheScreen();
  });

  test('closes the sheet of a stop that is gone', async () => {
    const app = await openService({ now });
    await app.press(getStopRow('C'));
    await refreshTimetable(app, [buildTrip({ calls: ['A 10:00', 'B 11:00'] })]);
    expect(screen.queryByText('Stop details')).toBeNull();
  });

  test('shows "Trip not found" for a removed trip', async () => {
    const app = await openService({ now });
    await refreshTimetable(app, [N1]);
    expect(screen.getByText('Trip not found')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  test('mounts about a screenful of 100 stops', async () => {
    await openService({
      trips: [buildHourlyTrip(100)],
      now: '2027-01-14T10:00:00Z',
    });
    expect(countMountedComponents('TimelineStopRow')).toBeLessThan(30);
  });

  test('re-renders no row for a poll that changes no time', async () => {
    const app = await openService({ now: '2027-01-15T10:30:10Z' });
    const rows = trackRenders('TimelineStopRow');
    await app.advanceTime(POLL_MS);
    expect(rows.countRendered()).toBe(0);
  });

  test('re-renders only the row with the countdown when a minute passes', async () => {
    const app = await openService();
    const rows = trackRenders('TimelineStopRow');
    await app.advanceTime(MINUTE_MS, POLL_MS);
    expect(rows.countRendered()).toBe(1);
  });

  test('does not re-render the page while only the age changes', async () => {
    const app = await openService({ now: '2027-01-15T10:30:10Z' });
    const page = trackRenders('ServiceContent');
    await app.advanceTime(10_000);
    expect(page.countRendered()).toBe(0);
  });
});
