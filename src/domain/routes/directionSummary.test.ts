import { buildRouteDirection } from '../../../dev/fixtures/buildRouteDirection';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import { formatDirectionSummary } from './directionSummary';

test.each([
  ['the next start today', '2027-01-15T09:50Z', 'From A · next 10:00'],
  [
    'the day of a later start',
    '2027-01-15T10:02Z',
    'From A · next 10:00 (Tomorrow)',
  ],
  ['that no trip is left', '2027-12-31T11:00Z', 'No more scheduled coaches'],
  [
    'that the timetable has ended',
    '2028-01-01T09:00Z',
    'Timetable out of date',
  ],
])('states %s', (_, now, expectedText) => {
  const { timetable, routeDirection } = buildRouteDirection({ trips: [T1] });

  expect(
    formatDirectionSummary(timetable, routeDirection, Date.parse(now)),
  ).toBe(expectedText);
});
