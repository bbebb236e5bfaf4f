import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { getButton } from '../../dev/testing/screenQueries';
import {
  countMountedComponents,
  trackRenders,
} from '../../dev/testing/trackRenders';
import { getItem } from '../../src/domain/getItem';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { renderTimetable, TIMETABLE_PATH } from './renderTimetable';

const EXPRESS = buildTrip({ id: 'X1', calls: ['A 09:00', 'C 10:30'] });

function formatMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

test('acceptance 11: offline, a cached timetable shows its times and a live screen shows the Offline banner', async () => {
  const app = await renderTimetable([T1]);
  await app.updatePhone({ isOnline: false });
  await app.restartApp({ path: TIMETABLE_PATH });
  expect(screen.getByText('11:00')).toBeOnTheScreen();

  await app.press(getButton(/^B, leaves 11:00/));

  expect(screen.getByText('Offline – scheduled times')).toBeOnTheScreen();
});

test('names the stop in the label of each cell', async () => {
  await renderTimetable([T1, EXPRESS]);

  const cells = screen.getAllByRole('button', { name: /^[ABC], / });

  expect(cells.map(cell => cell.props.accessibilityLabel)).toEqual([
    'A, leaves 09:00',
    'B, does not stop',
    'C, arrives 10:30',
    'A, leaves 10:00, next coach',
    'B, leaves 11:00, next coach',
    'C, arrives 12:00, next coach',
  ]);
});

test('opens a column on the selected date', async () => {
  const app = await renderTimetable([T1]);
  await app.press(screen.getByRole('tab', { name: 'Monday 18 January' }));

  await app.press(getButton('B, leaves 11:00'));

  expect(app.server.requests.at(-1)).toMatchObject({
    path: '/trips/T1/live',
    query: { date: '2027-01-18' },
  });
});

test('keeps the date when the direction is swapped', async () => {
  const mondayReturn = buildTrip({
    id: 'T2',
    directionId: 1,
    daysOfWeek: [1],
    calls: ['C 13:00', 'A 15:00'],
  });
  const app = await renderTimetable([T1, mondayReturn]);
  await app.press(screen.getByRole('tab', { name: 'Monday 18 January' }));

  await app.press(screen.getByRole('button', { name: 'Swap direction' }));

  expect(getButton('C, leaves 13:00')).toBeOnTheScreen();
});

test('aligns the cells with a stop name that wraps', async () => {
  const app = await renderTimetable([T1]);
  const stopCells = screen.getAllByTestId('timetable-stop-cell', {
    includeHiddenElements: true,
  });

  await app.perform(() =>
    fireEvent(getItem(stopCells, 1), 'layout', {
      nativeEvent: { layout: { height: 120 } },
    }),
  );

  expect(getButton(/^B, /)).toHaveStyle({ top: 48, height: 120 });
  expect(getButton(/^C, /)).toHaveStyle({ top: 168, height: 48 });
});

test('re-renders no cell while the clock changes no label', async () => {
  const app = await renderTimetable([T1, EXPRESS]);
  const cellRenders = trackRenders('TimeCell');

  await app.advanceTime(MINUTE_MS, MINUTE_MS);

  expect(cellRenders.countRendered()).toBe(0);
});

test('shows "Route not found" when a refresh removes the open route', async () => {
  const app = await renderTimetable([T1]);
  app.server.setFeed(buildFeed({ trips: [{ ...T1, routeId: 'R2' }] }));
  await app.updatePhone({ isForeground: false });
  await app.skipTime(DAY_MS + MINUTE_MS);

  await app.updatePhone({ isForeground: true });

  expect(screen.getByText('Route not found')).toBeOnTheScreen();
});

describe('80 trips with 110 stops', () => {
  const trips = times(80, tripIndex =>
    buildTrip({
      id: `T${tripIndex}`,
      calls: times(
        110,
        stopIndex =>
          `S${stopIndex} ${formatMinutes(tripIndex * 15 + stopIndex)}`,
      ),
    }),
  );

  test('open at the next trip', async () => {
    await renderTimetable(trips);

    expect(
      screen.getByLabelText('S0, leaves 10:00, next coach'),
    ).toBeOnTheScreen();
  });

  test('mount only the cells near the viewport', async () => {
    await renderTimetable(trips);

    expect(countMountedComponents('TimeCell')).toBeLessThan(500);
  });

  test('mount only the stop names near the viewport', async () => {
    await renderTimetable(trips);

    const stopCells = screen.getAllByTestId('timetable-stop-cell', {
      includeHiddenElements: true,
    });

    expect(stopCells.length).toBeLessThan(50);
  });

  test('mount the last row after a scroll to it', async () => {
    const app = await renderTimetable(trips);

    await app.perform(() =>
      fireEvent.scroll(screen.getByTestId('timetable-page'), {
        nativeEvent: { contentOffset: { y: 4800 } },
      }),
    );

    expect(
      screen.getByLabelText('S109, arrives 11:49, next coach'),
    ).toBeOnTheScreen();
  });
});
