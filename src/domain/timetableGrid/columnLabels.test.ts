import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildRouteDirection } from '../../../dev/fixtures/buildRouteDirection';
import { getOpeningColumnIndex, listColumnLabels } from './columnLabels';
import { buildTimetableGrid } from './timetableGrid';

function buildGrid(startHours: number[]) {
  const { timetable, routeDirection } = buildRouteDirection({
    trips: startHours.map(hour =>
      buildTrip({ id: `T${hour}`, calls: [`A ${hour}:00`, `B ${hour}:50`] }),
    ),
  });
  return buildTimetableGrid(timetable, routeDirection, '2027-01-15');
}

const grid = buildGrid([10, 11, 12, 13, 14]);

test('labels the first, the running, the next and the last trip', () => {
  expect(listColumnLabels(grid, Date.parse('2027-01-15T11:30Z'))).toEqual([
    'first',
    'running',
    'next',
    null,
    'last',
  ]);
});

test('labels no trip as next on a future date', () => {
  expect(listColumnLabels(grid, Date.parse('2027-01-14T11:30Z'))).toEqual([
    'first',
    null,
    null,
    null,
    'last',
  ]);
});

test('labels the single trip of a date as the only one', () => {
  expect(
    listColumnLabels(buildGrid([10]), Date.parse('2027-01-14T11:30Z')),
  ).toEqual(['only']);
});

test.each([
  ['the next trip', '2027-01-15T11:30:00Z', 2],
  ['a trip that was due 60 seconds ago', '2027-01-15T12:01:00Z', 2],
  ['the following trip after 61 seconds', '2027-01-15T12:01:01Z', 3],
  ['the last trip once all have left today', '2027-01-15T20:00:00Z', 4],
  ['the first trip of a future date', '2027-01-14T11:30:00Z', 0],
])('opens at %s', (_, now, expectedIndex) => {
  expect(getOpeningColumnIndex(grid, Date.parse(now))).toBe(expectedIndex);
});
