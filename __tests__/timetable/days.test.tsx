import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { N1, T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { renderTimetable, TIMETABLE_PATH } from './renderTimetable';

const getSelectedChip = () => screen.getByRole('tab', { selected: true });

test('acceptance 5: Sunday on a route without Sunday trips shows "No services on this day"', async () => {
  const app = await renderTimetable([
    { ...T1, daysOfWeek: [1, 2, 3, 4, 5, 6] },
  ]);

  await app.press(screen.getByRole('tab', { name: 'Sunday 17 January' }));

  expect(screen.getByText('No services on this day')).toBeOnTheScreen();
});

test('preselects today', async () => {
  await renderTimetable([T1]);

  expect(getSelectedChip()).toHaveAccessibleName('Friday 15 January, today');
});

test('names the time zone', async () => {
  await renderTimetable([T1]);

  expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
});

test('selects the next service date from a day without trips', async () => {
  const app = await renderTimetable([N1], '2027-01-17T09:00:00Z');

  await app.press(screen.getByRole('button', { name: 'Show Fri 22 Jan' }));

  expect(getSelectedChip()).toHaveAccessibleName('Friday 22 January');
});

test('steps a week forward to the trips of that week', async () => {
  const app = await renderTimetable([{ ...T1, validFrom: '2027-01-22' }]);

  await app.press(screen.getByRole('button', { name: 'Next week' }));

  expect(
    screen.getByRole('button', { name: 'A, leaves 10:00' }),
  ).toBeOnTheScreen();
});

test('disables the steps beyond the validity period', async () => {
  await renderTimetable([
    { ...T1, validFrom: '2027-01-15', validTo: '2027-01-21' },
  ]);

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('moves to the new day when midnight passes', async () => {
  const app = await renderTimetable([T1], '2027-01-15T23:59:30Z');

  await app.advanceTime(MINUTE_MS, MINUTE_MS);

  expect(getSelectedChip()).toHaveAccessibleName('Saturday 16 January, today');
});

test('shows "Page not found" for a link with a bad date', async () => {
  await renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: `${TIMETABLE_PATH}?date=2027-02-30`,
  });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('recovers from an out-of-date timetable with a refresh', async () => {
  const app = await renderTimetable([{ ...T1, validTo: '2027-01-14' }]);
  app.server.setFeed(buildFeed({ trips: [T1] }));

  await app.press(screen.getByRole('button', { name: 'Refresh timetable' }));

  expect(
    screen.getByRole('button', { name: /^A, leaves 10:00/ }),
  ).toBeOnTheScreen();
});

describe('a trip that starts at 37:15 on the Saturday before a clock change', () => {
  const trip = buildTrip({
    validFrom: '2026-03-28',
    validTo: '2026-03-28',
    calls: ['A 37:15', 'B 39:00'],
  });
  const renderSunday = () =>
    renderApp({
      feed: buildFeed({ timeZone: 'Europe/Paris', trips: [trip] }),
      now: '2026-03-29T08:00:00Z',
      path: TIMETABLE_PATH,
    });

  test('replaces "No services on this day" on Sunday', async () => {
    await renderSunday();

    expect(
      screen.getByText(
        'The 14:15 coach on this day is in Saturday’s timetable',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('No services on this day')).toBeNull();
  });

  test("is one press away in Saturday's timetable", async () => {
    const app = await renderSunday();

    await app.press(screen.getByRole('button', { name: 'Show Sat 28 Mar' }));

    expect(
      screen.getByRole('button', { name: /^A, leaves 14:15 on Sunday/ }),
    ).toBeOnTheScreen();
  });
});
