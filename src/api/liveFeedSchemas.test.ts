import fc from 'fast-check';
import attempt from 'lodash/attempt';
import { FeedError } from '../domain/feed/feedError';
import { createLiveFeedParser } from './liveFeedSchemas';

const { parseLiveTrip, parseDepartures } = createLiveFeedParser('Europe/Paris');
const id = { tripId: '7', serviceDate: '2027-01-15' };
const trip = { ...id, status: 'running', fetchedAt: '2027-01-15T10:30:00Z' };
const departure = { tripId: '7', scheduled: '2027-01-15T11:00:00Z' };

test('accepts a trip without its optional fields', () => {
  expect(parseLiveTrip(trip, id)).toEqual({
    ...trip,
    vehicle: null,
    expected: [],
    fetchedAt: Date.parse('2027-01-15T10:30:00Z'),
  });
});

test('accepts a numeric id', () => {
  expect(parseLiveTrip({ ...trip, tripId: 7 }, id).tripId).toBe('7');
});

test("reads string coordinates, and a timestamp without an offset in the operator's zone", () => {
  const vehicle = { lat: '52.5', lon: '-1', recordedAt: '2027-01-15T11:29:00' };

  expect(parseLiveTrip({ ...trip, vehicle }, id).vehicle).toEqual({
    lat: 52.5,
    lon: -1,
    heading: null,
    recordedAt: Date.parse('2027-01-15T10:29:00Z'),
  });
});

test('drops an invalid vehicle and keeps the trip', () => {
  const vehicle = { lat: 95, lon: 0, recordedAt: trip.fetchedAt };

  expect(parseLiveTrip({ ...trip, vehicle }, id).vehicle).toBeNull();
});

test('skips an invalid prediction', () => {
  const expected = [
    { stopId: 'A', expectedArrival: 'soon' },
    null,
    { stopId: 'B' },
  ];

  expect(parseLiveTrip({ ...trip, expected }, id).expected).toEqual([
    { stopId: 'B', expectedArrival: null, expectedDeparture: null },
  ]);
});

test.each([{ tripId: '8' }, { serviceDate: '2027-01-14' }, { status: 'lost' }])(
  'rejects a trip with %j',
  fields => {
    expect(() => parseLiveTrip({ ...trip, ...fields }, id)).toThrow(FeedError);
  },
);

test('reads a cancellation from the status of a departure', () => {
  const departures = parseDepartures(
    [{ ...departure, status: 'cancelled' }],
    'B',
  );

  expect(departures).toMatchObject([{ isCancelled: true }]);
});

test('skips an invalid departure', () => {
  expect(parseDepartures([{ tripId: '8' }, departure], 'B')).toHaveLength(1);
});

test('rejects a list without a valid departure', () => {
  expect(() => parseDepartures([{ tripId: '8' }], 'B')).toThrow(
    '/stops/B/departures has no valid Departure',
  );
});

test('throws only FeedError for any JSON in any field', () => {
  const fieldName = fc.constantFrom(
    ...['tripId', 'serviceDate', 'status', 'vehicle', 'expected', 'fetchedAt'],
    ...['scheduled', 'routeCode', 'destination'],
  );
  const property = fc.property(fieldName, fc.jsonValue(), (name, json) =>
    [
      () => parseLiveTrip(json, id),
      () => parseLiveTrip({ ...trip, [name]: json }, id),
      () => parseDepartures(json, 'B'),
      () => parseDepartures([{ ...departure, [name]: json }], 'B'),
    ].every(parse => {
      const result = attempt(parse);
      return !(result instanceof Error) || result instanceof FeedError;
    }),
  );

  expect(
    fc.check(property, { seed: 1, numRuns: 500 }).counterexample,
  ).toBeNull();
});

test('drops the seconds of a scheduled time, as the timetable does', () => {
  const scheduled = '2027-01-15T11:00:30Z';

  expect(parseDepartures([{ ...departure, scheduled }], 'B')).toMatchObject([
    { scheduled: Date.parse('2027-01-15T11:00:00Z') },
  ]);
});
