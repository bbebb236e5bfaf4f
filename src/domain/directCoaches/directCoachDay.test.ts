import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import type { FeedTrip } from '../../../dev/fixtures/feedTypes';
import { L1, N1, T1 } from '../../../dev/fixtures/sampleTrips';
import { NO_LIVE_DEPARTURES } from '../departures/departureCandidates';
import type { LiveDeparture } from '../live/model';
import { getStop } from '../timetable/lookup';
import { getDirectCoachDay } from './directCoachDay';

const AFTERNOON = buildTrip({ id: 'T2', calls: ['A 15:00', 'C 16:30'] });

interface Search {
  trips: FeedTrip[];
  from?: string;
  to?: string;
  date?: string;
  now?: string;
  liveDepartures?: LiveDeparture[];
}

function getDay({
  trips,
  from = 'A',
  to = 'C',
  date = '2027-01-15',
  now = '2027-01-15T09:00Z',
  liveDepartures = [],
}: Search) {
  const timetable = buildTimetable(buildFeed({ trips }));
  const stops = { from: getStop(timetable, from), to: getStop(timetable, to) };
  const instant = Date.parse(now);
  const response = {
    data: liveDepartures,
    observedAt: instant,
    receivedAt: instant,
  };
  return getDirectCoachDay(
    timetable,
    stops,
    date,
    { ...NO_LIVE_DEPARTURES, response },
    instant,
  );
}

function buildLiveDeparture(
  tripId: string,
  scheduled: string,
  fields: Partial<LiveDeparture>,
): LiveDeparture {
  return {
    tripId,
    routeCode: 'R1',
    destination: 'C',
    scheduled: Date.parse(scheduled),
    expected: null,
    isCancelled: false,
    ...fields,
  };
}

test('gives the departure, the arrival, the duration and the stops between', () => {
  expect(getDay({ trips: [T1] }).remaining).toMatchObject([
    {
      departure: { clockTime: '10:00' },
      arrival: { clockTime: '12:00' },
      durationMinutes: 120,
      intermediateStopCount: 1,
    },
  ]);
});

test('runs from the departure time at From to the arrival time at To', () => {
  const trip = buildTrip({
    calls: ['Z 09:00', 'A 09:45/10:00', 'C 11:00/11:15', 'D 12:00'],
  });

  expect(getDay({ trips: [trip] }).remaining[0]?.durationMinutes).toBe(60);
});

test('lists the coaches of all routes in departure order', () => {
  const { remaining } = getDay({
    trips: [AFTERNOON, { ...T1, routeId: 'R2' }],
  });

  expect(remaining.map(({ ride }) => ride.tripId)).toEqual(['T1', 'T2']);
});

test('lists an overnight coach on the date of boarding, with its own service date', () => {
  const { remaining } = getDay({ trips: [N1], from: 'B', date: '2027-01-16' });

  expect(remaining.map(({ ride }) => ride)).toEqual([
    { tripId: 'N1', serviceDate: '2027-01-15', fromSequence: 2, toSequence: 3 },
  ]);
});

test('counts the days to the arrival of a trip of over 48 hours', () => {
  const trip = buildTrip({ daysOfWeek: [5], calls: ['A 20:00', 'C 79:10'] });

  expect(getDay({ trips: [trip] }).remaining[0]?.arrival).toEqual({
    clockTime: '07:10',
    dayOffset: 3,
  });
});

test('boards a loop at its last call at the From stop', () => {
  const { remaining } = getDay({ trips: [L1], from: 'B', to: 'D' });

  expect(remaining.map(({ ride }) => ride.fromSequence)).toEqual([4]);
});

test('leaves a loop at its first call at the To stop', () => {
  const { remaining } = getDay({ trips: [L1], to: 'B' });

  expect(remaining.map(({ ride }) => ride.toSequence)).toEqual([2]);
});

test('marks the last coach of the date', () => {
  const { remaining } = getDay({ trips: [T1, AFTERNOON] });

  expect(remaining.map(({ isLastCoach }) => isLastCoach)).toEqual([
    false,
    true,
  ]);
});

test('marks the previous coach as last when the last one is cancelled', () => {
  const { remaining } = getDay({
    trips: [T1, AFTERNOON],
    liveDepartures: [
      buildLiveDeparture('T2', '2027-01-15T15:00Z', { isCancelled: true }),
    ],
  });

  expect(remaining.map(({ isLastCoach }) => isLastCoach)).toEqual([
    true,
    false,
  ]);
});

test('separates the coaches that have left today', () => {
  expect(
    getDay({ trips: [T1, AFTERNOON], now: '2027-01-15T10:02Z' }),
  ).toMatchObject({
    departed: [{ ride: { tripId: 'T1' } }],
    remaining: [{ ride: { tripId: 'T2' } }],
  });
});

test('keeps a late coach past its scheduled time', () => {
  const expected = Date.parse('2027-01-15T10:20Z');
  const { remaining } = getDay({
    trips: [T1],
    now: '2027-01-15T10:10Z',
    liveDepartures: [
      buildLiveDeparture('T1', '2027-01-15T10:00Z', { expected }),
    ],
  });

  expect(remaining).toMatchObject([{ liveNote: 'Expected to leave 10:20' }]);
});

describe('without a coach to board', () => {
  test('offers the next date on which the passenger can board', () => {
    expect(getDay({ trips: [N1], from: 'B' }).gap).toEqual({
      kind: 'noneOnDate',
      nextDate: '2027-01-16',
    });
  });

  test('offers a date that is months ahead', () => {
    expect(getDay({ trips: [{ ...N1, validFrom: '2027-06-01' }] }).gap).toEqual(
      { kind: 'noneOnDate', nextDate: '2027-06-04' },
    );
  });

  test('offers tomorrow once the last coach has left', () => {
    expect(getDay({ trips: [T1], now: '2027-01-15T10:02Z' }).gap).toEqual({
      kind: 'noMoreToday',
      nextDate: '2027-01-16',
    });
  });

  test('reports stops that no trip joins in this order', () => {
    expect(getDay({ trips: [T1], from: 'C', to: 'A' }).gap).toEqual({
      kind: 'unreachable',
    });
  });

  test('reports a date after the end of all validity periods', () => {
    expect(getDay({ trips: [T1], date: '2028-01-01' }).gap).toEqual({
      kind: 'outOfDate',
    });
  });
});
