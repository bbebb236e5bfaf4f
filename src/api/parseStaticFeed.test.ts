import { buildFeed } from '../../dev/fixtures/buildFeed';
import {
  buildRoute,
  buildStop,
  buildTrip,
} from '../../dev/fixtures/buildRecords';
import { runTask, serializeFeed } from '../../dev/fixtures/buildTimetable';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { parseStaticFeed } from './parseStaticFeed';

const cleanFeed = buildFeed({ trips: [T1] });
const { stops, routes } = cleanFeed;

const PROTOTYPE_FIELDS = JSON.parse(
  '{"constructor": 1, "toString": 1, "__proto__": 1}',
);

function parseFeed(changes: object = {}, { isReplacement = false } = {}) {
  const bodies = serializeFeed({ ...cleanFeed, ...changes });
  return runTask(parseStaticFeed(bodies, isReplacement));
}

function changeStopTimes(change: (stopTime: object, index: number) => unknown) {
  return { trips: [{ ...T1, stopTimes: T1.stopTimes.map(change) }] };
}

function changeSecondStopTime(changes: object) {
  return changeStopTimes((stopTime, index) =>
    index === 1 ? { ...stopTime, ...changes } : stopTime,
  );
}

describe('tolerated input', () => {
  test.each(
    Object.entries({
      'unknown fields': {
        stops: stops.map(stop => ({ ...stop, zone: 1 })),
        ...changeSecondStopTime({ platform: '4' }),
      },
      'fields named like members of Object.prototype': {
        stops: stops.map(stop => ({ ...stop, ...PROTOTYPE_FIELDS })),
        routes: routes.map(route => ({
          ...route,
          ...PROTOTYPE_FIELDS,
          directions: [{ ...route.directions[0], ...PROTOTYPE_FIELDS }],
        })),
        trips: [{ ...T1, ...PROTOTYPE_FIELDS }],
      },
      'times with seconds': changeSecondStopTime({
        scheduledArrival: '11:00:00',
        scheduledDeparture: '11:00:30',
      }),
      'an absent arrival': changeSecondStopTime({ scheduledArrival: null }),
      'an absent departure': changeSecondStopTime({ scheduledDeparture: '' }),
      'coordinates as strings': {
        stops: stops.map(stop => ({ ...stop, lat: `${stop.lat}`, lon: '-1' })),
      },
      'integers as strings': {
        trips: [{ ...T1, directionId: '0', daysOfWeek: [...'1234567'] }],
      },
      'absent optional fields': {
        stops: stops.map(({ id, name, lat, lon }) => ({ id, name, lat, lon })),
        routes: [
          { ...buildRoute(), directions: [{ id: 0, stopIds: [...'ABC'] }] },
        ],
      },
      'stop times out of order': {
        trips: [{ ...T1, stopTimes: T1.stopTimes.toReversed() }],
      },
    }),
  )('reads %s as clean input', (_, changes) => {
    expect(parseFeed(changes)).toEqual(parseFeed());
  });

  test('reads a byte order mark as clean input', () => {
    const bodies = serializeFeed(cleanFeed);
    const task = parseStaticFeed(
      { ...bodies, stops: `\uFEFF${bodies.stops}` },
      false,
    );

    expect(runTask(task)).toEqual(parseFeed());
  });

  test('reads "9:05" as "09:05"', () => {
    const parseTimes = (time: string) =>
      parseFeed({ trips: [buildTrip({ calls: [`A ${time}`, 'B 10:00'] })] });

    expect(parseTimes('9:05')).toEqual(parseTimes('09:05'));
  });

  test('reads numeric ids as strings', () => {
    const trip = buildTrip({
      id: '7',
      routeId: '8',
      calls: ['1 9:00', '2 9:30'],
    });
    const feed = buildFeed({ trips: [trip] });
    const numericFeed = JSON.parse(
      JSON.stringify(feed).replace(/"(\d)"/g, '$1'),
    );

    expect(parseFeed(numericFeed)).toEqual(parseFeed(feed));
  });
});

describe('skipped records', () => {
  const otherTrip = { ...T1, id: 'T2' };

  test.each<[string, object]>([
    ['a null stop', { stops: [...stops, null] }],
    ['a stop without an id', { stops: [...stops, { lat: 1, lon: 1 }] }],
    [
      'a stop at latitude 91',
      { stops: [...stops, buildStop({ id: 'X', lat: 91 })] },
    ],
    [
      'a duplicate stop',
      { stops: [...stops, buildStop({ id: 'A', name: 'Other' })] },
    ],
    [
      'a duplicate route',
      { routes: [...routes, buildRoute({ name: 'Other' })] },
    ],
    [
      'a route without directions',
      { routes: [...routes, buildRoute({ id: 'R2', directions: [] })] },
    ],
    [
      'a third direction',
      {
        routes: routes.map(route => ({
          ...route,
          directions: [...route.directions, { id: 2 }],
        })),
      },
    ],
    ['a duplicate trip', { trips: [T1, { ...T1, daysOfWeek: [1] }] }],
    ...Object.entries({
      'an unknown route': { routeId: 'R9' },
      'an unknown direction': { directionId: 1 },
      'weekday 0': { daysOfWeek: [0] },
      'a malformed date': { validTo: '31/12/2027' },
      'validTo before validFrom': { validTo: '2026-12-31' },
      'validFrom in the year 9999': {
        validFrom: '9999-12-31',
        validTo: '9999-12-31',
      },
      'one stop time': { stopTimes: T1.stopTimes.slice(0, 1) },
      'decreasing times': buildTrip({
        id: 'T2',
        calls: ['A 11:00', 'B 10:00'],
      }),
      'a departure before its arrival': buildTrip({
        id: 'T2',
        calls: ['A 10:00/09:00', 'B 11:00'],
      }),
    }).map(([fault, changes]): [string, object] => [
      `a trip with ${fault}`,
      { trips: [T1, { ...otherTrip, ...changes }] },
    ]),
  ])('counts %s and loads the rest', (_, changes) => {
    const expected = parseFeed();

    expect(parseFeed(changes)).toEqual({
      ...expected,
      summary: { ...expected.summary, skippedRecordCount: 1 },
    });
  });

  test.each(
    Object.entries({
      'an unknown stop': { stopId: 'X' },
      'a malformed time': { scheduledArrival: '11:75' },
      'a duplicate sequence': { sequence: 1 },
      'no sequence': { sequence: null },
    }),
  )('counts a stop time with %s and keeps its trip', (_, changes) => {
    const feed = parseFeed(changeSecondStopTime(changes));

    expect(feed.routes[0]?.schedule.patterns[0]?.stopIds).toEqual(['A', 'C']);
    expect(feed.summary.skippedRecordCount).toBe(1);
  });

  test("counts an unknown stop in a direction's stop list", () => {
    const directions = [{ stopIds: ['A', 'X', 'C'] }];
    const feed = parseFeed({ routes: [buildRoute({ directions })] });

    expect(feed.routes[0]?.schedule.directions[0]?.stopIds).toEqual(['A', 'C']);
    expect(feed.summary.skippedRecordCount).toBe(1);
  });

  test('counts the invalid points of a shape', () => {
    const shape = [[52, -1], [95, -1], null, [0, 0], ['53', '-1']];
    const feed = parseFeed({
      routes: [{ id: 'R1', directions: [{ id: 0, shape }] }],
    });

    expect(feed.routes[0]?.shapes[0]?.shape).toEqual([52, -1, 53, -1]);
    expect(feed.summary.skippedRecordCount).toBe(3);
  });
});

describe('unusable feed', () => {
  const replacement = { isReplacement: true };

  test('refuses a collection that is not an array', () => {
    expect(() => parseFeed({ routes: { error: 'Maintenance' } })).toThrow(
      '/routes is not a JSON array',
    );
  });

  test.each(['stops', 'routes', 'trips'])(
    'refuses empty %s as a replacement',
    name => {
      expect(() => parseFeed({ [name]: [] }, replacement)).toThrow(
        `${name} has 0 valid records out of 0`,
      );
    },
  );

  test('refuses a mostly invalid replacement', () => {
    expect(() => parseFeed({ trips: [T1, {}, {}] }, replacement)).toThrow(
      'trips has 1 valid records out of 3',
    );
  });

  test('refuses a replacement whose stop times are mostly invalid', () => {
    const trip = { ...T1, stopTimes: [...T1.stopTimes, {}, {}, {}, {}] };

    expect(() => parseFeed({ trips: [trip] }, replacement)).toThrow(
      'stopTimes has 3 valid records out of 7',
    );
  });

  test('accepts a replacement of which half is valid', () => {
    const feed = parseFeed({ trips: [T1, {}] }, replacement);

    expect(feed.summary.skippedRecordCount).toBe(1);
  });

  test('accepts a mostly invalid first timetable', () => {
    expect(parseFeed({ trips: [T1, {}, {}] }).summary.skippedRecordCount).toBe(
      2,
    );
  });

  test('refuses a first timetable whose trips are all invalid', () => {
    expect(() => parseFeed({ trips: [{}] })).toThrow(
      'trips has 0 valid records out of 1',
    );
  });

  test('refuses a first timetable without stops', () => {
    expect(() => parseFeed({ stops: [], routes: [], trips: [] })).toThrow(
      'stops has no valid record',
    );
  });

  test('accepts a trip that ends at 240:00', () => {
    const trips = [buildTrip({ calls: ['A 00:00', 'B 240:00'] })];

    expect(parseFeed({ trips }).summary.maxScheduledMinutes).toBe(14_400);
  });

  test('refuses a trip over 240 hours and names the limit', () => {
    const trips = [buildTrip({ calls: ['A 00:00', 'B 240:01'] })];

    expect(() => parseFeed({ trips })).toThrow(
      'trip "T1" exceeds the limit of 240 hours',
    );
  });
});
