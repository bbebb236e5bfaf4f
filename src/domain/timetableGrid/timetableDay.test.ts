import type { FeedOptions } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildRouteDirection } from '../../../dev/fixtures/buildRouteDirection';
import { N1, T1 } from '../../../dev/fixtures/sampleTrips';
import { getTimetableDay } from './timetableDay';

const AFTER_MIDNIGHT = buildTrip({
  id: 'M1',
  daysOfWeek: [5],
  calls: ['A 24:15', 'B 25:00'],
});

function getDay(options: FeedOptions, date: string) {
  const { timetable, routeDirection } = buildRouteDirection(options);
  return getTimetableDay(timetable, routeDirection, date);
}

test('offers the next service date on a date without trips', () => {
  expect(getDay({ trips: [N1] }, '2027-01-17')).toMatchObject({
    kind: 'noServices',
    nextDate: '2027-01-22',
  });
});

test('offers the date on which a trip after 24:00 leaves', () => {
  expect(getDay({ trips: [AFTER_MIDNIGHT] }, '2027-01-17')).toMatchObject({
    kind: 'noServices',
    nextDate: '2027-01-23',
  });
});

test('offers the date of a trip whose service date has passed', () => {
  const trip = buildTrip({ daysOfWeek: [5], calls: ['A 49:00', 'B 50:00'] });

  expect(getDay({ trips: [trip] }, '2027-01-16')).toMatchObject({
    kind: 'noServices',
    nextDate: '2027-01-17',
  });
});

test('offers the service date of a trip that a clock change moves to the selected date', () => {
  const trip = buildTrip({ daysOfWeek: [7], calls: ['A 00:30', 'B 05:00'] });

  expect(getDay({ trips: [trip] }, '2027-03-27')).toMatchObject({
    kind: 'noServices',
    nextDate: '2027-03-28',
  });
});

test('offers a date for a trip that is valid from the year 1 to 9999', () => {
  const trips = [{ ...N1, validFrom: '0001-01-01', validTo: '9999-12-31' }];

  expect(getDay({ trips }, '2027-01-17').nextDate).toBe('2027-01-22');
});

test('offers no date after the last trip of the route', () => {
  const trips = [
    { ...N1, validTo: '2027-01-21' },
    { ...T1, routeId: 'R2' },
  ];

  expect(getDay({ trips }, '2027-01-17')).toMatchObject({
    kind: 'noServices',
    nextDate: null,
  });
});

test('is out of date after the end of all validity periods', () => {
  expect(getDay({ trips: [T1] }, '2028-01-01').kind).toBe('outOfDate');
});

test('points to a trip at 37:15 of the service date before a clock change', () => {
  const trip = buildTrip({
    validFrom: '2026-03-28',
    validTo: '2026-03-28',
    calls: ['A 37:15', 'B 39:00'],
  });

  expect(
    getDay({ timeZone: 'Europe/Paris', trips: [trip] }, '2026-03-29'),
  ).toEqual({
    kind: 'earlierServicesOnly',
    earlierServices: [
      {
        serviceDate: '2026-03-28',
        startTimes: [Date.parse('2026-03-29T14:15+02:00')],
      },
    ],
  });
});

test('points to an earlier service date beside a grid', () => {
  expect(getDay({ trips: [T1, AFTER_MIDNIGHT] }, '2027-01-16')).toMatchObject({
    kind: 'grid',
    earlierServices: [{ serviceDate: '2027-01-15' }],
  });
});

test('does not point to a trip that started on the day before', () => {
  expect(getDay({ trips: [N1] }, '2027-01-16').earlierServices).toEqual([]);
});
