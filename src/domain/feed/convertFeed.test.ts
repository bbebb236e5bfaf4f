import times from 'lodash/times';
import { buildFeed, type FeedOptions } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { L1, N1, T1 } from '../../../dev/fixtures/sampleTrips';

const convert = (options: FeedOptions) => buildTimetable(buildFeed(options));

describe('stops', () => {
  test('sorts by name regardless of case, accents and code', () => {
    const { stops } = convert({
      stops: [
        { id: '1', name: 'Perth Broxden', code: 'A' },
        { id: '2', name: 'Perth', code: 'Z' },
        { id: '3', name: 'Łódź' },
        { id: '4', name: 'évry' },
      ],
    });

    expect(stops.map(stop => stop.name)).toEqual([
      'évry',
      'Łódź',
      'Perth',
      'Perth Broxden',
    ]);
  });

  test('keeps the order of more stops than one stored page holds', () => {
    const stopIds = times(2001, index => String(10_000 + index));

    const { stops } = convert({ stops: stopIds.map(id => ({ id })) });

    expect(stops.map(stop => stop.id)).toEqual(stopIds);
  });

  test('names a stop without a name by its code, else its id', () => {
    const { stops } = convert({
      stops: [
        { id: 'A', name: ' ', code: 'ABD' },
        { id: 'B', name: '' },
      ],
    });

    expect(stops.map(stop => stop.name)).toEqual(['ABD', 'B']);
  });

  test('replaces each run of white space in a name by one space', () => {
    const { stops } = convert({
      stops: [{ id: 'A', name: 'Perth\u00A0Bus\r\n Station' }],
    });

    expect(stops[0]?.name).toBe('Perth Bus Station');
  });

  test('removes the NUL padding of a name', () => {
    const { stops } = convert({ stops: [{ id: 'A', name: 'Perth\0\0' }] });

    expect(stops[0]?.name).toBe('Perth');
  });

  test('lists a route once at a stop that it visits twice', () => {
    expect(convert({ trips: [L1] }).findStop('B')?.routeIds).toEqual(['R1']);
  });

  test("derives a stop's routes from the trips, not from the direction's stop list", () => {
    const timetable = convert({
      trips: [T1],
      stops: [{ id: 'X' }],
      routes: [{ directions: [{ stopIds: ['A', 'X', 'C'] }] }],
    });

    expect(timetable.findStop('B')?.routeIds).toEqual(['R1']);
    expect(timetable.findStop('X')?.routeIds).toEqual([]);
  });
});

describe('routes', () => {
  test('sorts by code in natural order, then by name', () => {
    const { routes } = convert({
      stops: [{ id: 'A' }],
      routes: [
        { id: 'X2' },
        { id: '10-b', code: '10', name: 'Perth' },
        { id: '10-a', code: '10', name: 'Dundee' },
        { id: '9' },
      ],
    });

    expect(routes.map(route => route.id)).toEqual(['9', '10-a', '10-b', 'X2']);
  });

  test('names a route without a name by its first direction', () => {
    const { routes } = convert({ trips: [T1], routes: [{ name: '' }] });

    expect(routes[0]?.name).toBe('To C');
  });

  test('counts the distinct stops of all patterns', () => {
    expect(convert({ trips: [T1, L1] }).routes[0]?.stopCount).toBe(4);
  });

  test('unites the weekdays of the trips', () => {
    const { routes } = convert({ trips: [N1, { ...T1, daysOfWeek: [7, 1] }] });

    expect(routes[0]?.daysOfWeek).toEqual([1, 5, 7]);
  });

  test('groups the trips that call at the same stops', () => {
    const { patterns } = convert({ trips: [T1, L1, N1] }).getRouteSchedule(
      'R1',
    );

    expect(patterns.map(({ trips }) => trips.map(trip => trip.id))).toEqual([
      ['T1', 'N1'],
      ['L1'],
    ]);
  });

  test('converts times to minutes, past midnight too', () => {
    const trip = buildTrip({ calls: ['A 23:30', 'B 24:30/24:45', 'C 79:10'] });

    expect(convert({ trips: [trip] }).findTrip('T1')?.trip).toMatchObject({
      arrivalMinutes: [1410, 1470, 4750],
      departureMinutes: [1410, 1485, 4750],
    });
  });
});

describe('summary', () => {
  test('excludes stops without trips from the bounds', () => {
    const { bounds } = convert({
      trips: [T1],
      stops: [{ id: 'X', lat: 60 }],
    });

    expect(bounds).toEqual({ south: 52, north: 52.2, west: -1, east: -1 });
  });

  test('excludes a served stop at (0, 0) from the bounds', () => {
    const { bounds } = convert({
      trips: [T1],
      stops: [{ id: 'B', lat: 0, lon: 0 }],
    });

    expect(bounds).toEqual({ south: 52, north: 52.2, west: -1, east: -1 });
  });

  test('spans the validity periods of all trips', () => {
    const trips = [
      { ...T1, validFrom: '2026-12-01', validTo: '2027-01-31' },
      { ...N1, validFrom: '2027-01-01', validTo: '2027-03-31' },
    ];

    expect(convert({ trips })).toMatchObject({
      firstValidDate: '2026-12-01',
      lastValidDate: '2027-03-31',
    });
  });

  test('records the latest scheduled time', () => {
    expect(convert({ trips: [T1, N1] }).maxScheduledMinutes).toBe(1800);
  });
});
