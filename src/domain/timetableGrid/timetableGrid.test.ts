import fc from 'fast-check';
import type { FeedOptions } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildRouteDirection } from '../../../dev/fixtures/buildRouteDirection';
import { L1, N1, T1 } from '../../../dev/fixtures/sampleTrips';
import { formatDayOffset } from '../days/datedTime';
import { getGridCell, type GridCell } from './gridCell';
import { buildTimetableGrid } from './timetableGrid';

const FRIDAY = '2027-01-15';

function buildGrid(options: FeedOptions, date = FRIDAY) {
  const { timetable, routeDirection } = buildRouteDirection(options);
  return buildTimetableGrid(timetable, routeDirection, date);
}

function formatCell(cell: GridCell | null): string {
  if (!cell) {
    return '–';
  }
  const { clockTime, dayOffset } = cell;
  return dayOffset === 0 ? clockTime : clockTime + formatDayOffset(dayOffset);
}

/** Returns one line per row: the stop id, then each column's cell. */
function formatGrid(options: FeedOptions, date?: string): string[] {
  const grid = buildGrid(options, date);
  return grid.rows.map(row =>
    [
      row.stop.id,
      ...grid.columns.map(column => formatCell(getGridCell(grid, row, column))),
    ].join(' '),
  );
}

test('shows a dash where an express skips a stop', () => {
  const express = buildTrip({ id: 'X1', calls: ['A 09:00', 'C 10:30'] });

  expect(formatGrid({ trips: [T1, express] })).toEqual([
    'A 09:00 10:00',
    'B – 11:00',
    'C 10:30 12:00',
  ]);
});

test('repeats a row when two trips call in conflicting orders', () => {
  const trips = [
    buildTrip({
      id: 'T1',
      calls: ['A 10:00', 'B 10:10', 'C 10:20', 'D 10:30'],
    }),
    buildTrip({
      id: 'T2',
      calls: ['A 11:00', 'C 11:10', 'B 11:20', 'D 11:30'],
    }),
  ];

  expect(formatGrid({ trips })).toEqual([
    'A 10:00 11:00',
    'B 10:10 –',
    'C 10:20 11:10',
    'B – 11:20',
    'D 10:30 11:30',
  ]);
});

test('has two rows for a stop that a loop visits twice', () => {
  expect(formatGrid({ trips: [L1] })).toEqual([
    'A 10:00',
    'B 10:20',
    'C 10:40',
    'B 11:00',
    'D 11:20',
  ]);
});

test('marks the times after midnight with +1', () => {
  expect(formatGrid({ trips: [N1] })).toEqual([
    'A 23:30',
    'B 00:30+1',
    'C 06:00+1',
  ]);
});

test('marks a time that a clock change moves to the day before with −1', () => {
  const trip = buildTrip({ calls: ['A 00:30', 'B 12:10'] });

  expect(formatGrid({ trips: [trip] }, '2027-03-28')).toEqual([
    'A 23:30−1',
    'B 12:10',
  ]);
});

test('has an arrival and a departure row at a stop of 5 minutes', () => {
  const trip = buildTrip({ calls: ['A 10:00', 'B 11:00/11:05', 'C 12:00'] });

  expect(formatGrid({ trips: [trip] })).toEqual([
    'A 10:00',
    'B 11:00',
    'B 11:05',
    'C 12:00',
  ]);
});

test('shows only the departure at a stop of 4 minutes', () => {
  const trip = buildTrip({ calls: ['A 10:00', 'B 11:00/11:04', 'C 12:00'] });

  expect(formatGrid({ trips: [trip] })).toEqual([
    'A 10:00',
    'B 11:04',
    'C 12:00',
  ]);
});

test('ignores the wait before the first stop and after the last', () => {
  const trip = buildTrip({ calls: ['A 09:45/10:00', 'B 11:00/11:15'] });

  expect(formatGrid({ trips: [trip] })).toEqual(['A 10:00', 'B 11:00']);
});

test('orders the columns by their time at the first shared stop', () => {
  const short = buildTrip({ id: 'S1', calls: ['B 10:30', 'C 11:30'] });

  expect(formatGrid({ trips: [T1, short] })).toEqual([
    'A – 10:00',
    'B 10:30 11:00',
    'C 11:30 12:00',
  ]);
});

test.each([
  ['another weekday', { daysOfWeek: [6] }],
  ['a later validity period', { validFrom: '2027-01-16' }],
  ['an earlier validity period', { validTo: '2027-01-14' }],
])('omits a trip with %s', (_, fields) => {
  expect(buildGrid({ trips: [{ ...T1, ...fields }] }).columns).toEqual([]);
});

test('reads each column in the stop order of its trip, for any set of trips', () => {
  const stopIds = ['A', 'B', 'C', 'D', 'E', 'F'];
  const stopOrder = fc.array(fc.constantFrom(...stopIds), {
    minLength: 2,
    maxLength: 9,
  });
  const property = fc.property(
    stopOrder,
    fc.array(stopOrder, { minLength: 1, maxLength: 6 }),
    (publishedOrder, tripOrders) => {
      const callsByTrip = tripOrders.map((order, tripIndex) =>
        order.map((stopId, index) => `${stopId} 1${tripIndex}:0${index}`),
      );
      const grid = buildGrid({
        stops: stopIds.map(id => ({ id })),
        routes: [{ directions: [{ stopIds: publishedOrder }] }],
        trips: callsByTrip.map((calls, index) =>
          buildTrip({ id: `T${index}`, calls }),
        ),
      });

      const callsByColumn = grid.columns.map(column =>
        grid.rows.flatMap(row => {
          const cell = getGridCell(grid, row, column);
          return cell ? `${row.stop.id} ${cell.clockTime}` : [];
        }),
      );
      expect(callsByColumn).toEqual(callsByTrip);
    },
  );

  fc.assert(property, { seed: 20270115, numRuns: 300 });
});
