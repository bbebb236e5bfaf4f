import { buildFeed } from '../../fixtures/buildFeed';
import { T1 } from '../../fixtures/sampleTrips';
import { checkFeed } from './checkFeed';
import type { ExpectedAnswers } from './expectedAnswers';
import { listSchemaErrors } from './listSchemaErrors';

const feed = buildFeed({ trips: [T1] });
const scheduled = '2027-01-15T10:00:00Z';

const departure = {
  stopId: 'A',
  now: '2027-01-15T09:00:00Z',
  expectedDepartures: [
    { tripId: 'T1', serviceDate: '2027-01-15', sequence: 1, scheduled },
  ],
  expectedNextScheduled: scheduled,
};
const timetable = {
  routeId: 'R1',
  directionId: 0,
  serviceDate: '2027-01-15',
  expectedTripIds: ['T1'],
};
const search = { query: 'b', expectedStopIds: ['B'] };
const nearest = {
  lat: 52,
  lon: -1,
  expectedDistancesMeters: [0, 11_119, 22_239],
};

const answers: ExpectedAnswers = {
  departures: [departure],
  timetables: [timetable],
  searches: [search],
  nearest: [nearest],
};

test('succeeds when every answer matches', () => {
  const { lines, isSuccessful } = checkFeed(feed, answers);

  expect(lines.at(-1)).toBe('4 of 4 match');
  expect(isSuccessful).toBe(true);
});

test.each<[string, Partial<ExpectedAnswers>]>([
  [
    'departure list',
    { departures: [{ ...departure, expectedDepartures: [] }] },
  ],
  [
    'next departure',
    { departures: [{ ...departure, expectedNextScheduled: null }] },
  ],
  ['timetable', { timetables: [{ ...timetable, expectedTripIds: [] }] }],
  ['search', { searches: [{ ...search, expectedStopIds: ['A'] }] }],
  [
    'distance',
    { nearest: [{ ...nearest, expectedDistancesMeters: [2, 11_119, 22_239] }] },
  ],
])('fails for a different %s', (_, changes) => {
  const { lines, isSuccessful } = checkFeed(feed, { ...answers, ...changes });

  expect(lines.at(-1)).toBe('3 of 4 match');
  expect(isSuccessful).toBe(false);
});

test('prints the skipped records', () => {
  const { lines } = checkFeed({ ...feed, trips: [T1, T1] }, null);

  expect(lines).toContain('Trips: 1 loaded, 1 skipped');
});

test('names the field and the value that make a record invalid', () => {
  const trips = [T1, { ...T1, validTo: '31/12/2027' }];

  expect(listSchemaErrors({ ...feed, trips })).toEqual([
    'trips[1]: validTo is invalid: "31/12/2027"',
  ]);
});
