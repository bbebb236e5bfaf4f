import { buildFeed } from '../../../dev/fixtures/buildFeed';
import {
  buildLastKnownTrip,
  buildLiveDeparture,
  buildLiveResponse,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { L1, N1, T1 } from '../../../dev/fixtures/sampleTrips';
import type { LastKnownTrip } from '../live/lastKnown';
import type { LiveDeparture } from '../live/model';
import { getStop } from '../timetable/lookup';
import { getDepartureBoard } from './departureBoard';
import {
  NO_LIVE_DEPARTURES,
  type LiveDepartureState,
} from './departureCandidates';

function getBoard({
  trips = [T1],
  stopId = 'B',
  time = '10:50',
  now = parseFridayTime(time),
  live,
}: {
  trips?: (typeof T1)[];
  stopId?: string;
  time?: string;
  now?: number;
  live?: Partial<LiveDepartureState>;
}) {
  const timetable = buildTimetable(buildFeed({ trips, stops: [{ id: 'X' }] }));
  const stop = getStop(timetable, stopId);
  return getDepartureBoard(
    timetable,
    stop,
    { ...NO_LIVE_DEPARTURES, ...live },
    now,
  );
}

function buildLiveState(time: string, departure: Partial<LiveDeparture>) {
  return { response: buildLiveResponse([buildLiveDeparture(departure)], time) };
}

function buildLastKnownState(trip: Partial<LastKnownTrip>) {
  return { lastKnownTrips: { '2027-01-15/T1': buildLastKnownTrip(trip) } };
}

describe('window', () => {
  test.each([
    ['07:59:59', 0],
    ['08:00:00', 1],
    ['11:00:59', 1],
    ['11:01:01', 0],
  ])('at %s an 11:00 departure has %i rows', (time, rowCount) => {
    expect(getBoard({ time }).upcoming).toHaveLength(rowCount);
  });

  test.each([
    ['14:30:59', 1],
    ['14:31:01', 0],
  ])('at %s a departure expected at 14:30 has %i rows', (time, rowCount) => {
    const live = buildLiveState('14:30', {
      expected: parseFridayTime('14:30'),
    });

    expect(getBoard({ time, live }).upcoming).toHaveLength(rowCount);
  });

  test('opens 3 hours before an early expected time', () => {
    const live = buildLiveState('07:55', {
      expected: parseFridayTime('10:55'),
    });

    expect(getBoard({ time: '07:55', live }).upcoming).toHaveLength(1);
  });

  test("lists a departure after midnight under its trip's service date", () => {
    const now = Date.parse('2027-01-16T00:10Z');

    expect(getBoard({ trips: [N1], now }).upcoming).toMatchObject([
      {
        scheduled: Date.parse('2027-01-16T00:30Z'),
        call: { serviceDate: '2027-01-15', sequence: 2 },
      },
    ]);
  });

  test('counts from noon minus 12 hours on the day of a clock change', () => {
    const trips = [buildTrip({ calls: ['B 12:10', 'C 13:00'] })];

    const board = getBoard({ trips, now: Date.parse('2027-03-28T10:00Z') });

    expect(board.upcoming[0]?.scheduled).toBe(Date.parse('2027-03-28T11:10Z'));
  });

  test("lists no departure at a trip's last stop", () => {
    expect(getBoard({ stopId: 'C', time: '11:30' }).upcoming).toEqual([]);
  });

  test('lists both visits of a loop', () => {
    const board = getBoard({ trips: [L1], time: '10:00' });

    expect(board.upcoming.map(entry => entry.call?.sequence)).toEqual([2, 4]);
  });

  test('sorts by expected time', () => {
    const trips = [T1, buildTrip({ id: 'T2', calls: ['B 11:10', 'C 12:10'] })];
    const live = buildLiveState('10:50', {
      expected: parseFridayTime('11:20'),
    });

    const { upcoming } = getBoard({ trips, live });

    expect(upcoming.map(entry => entry.tripId)).toEqual(['T2', 'T1']);
  });
});

describe('live data', () => {
  test.each([
    ['11:02:00', 'onTime'],
    ['11:02:01', 'late'],
    ['10:59:00', 'onTime'],
    ['10:58:59', 'early'],
    ['23:00:00', 'scheduledOnly'],
  ])('an 11:00 departure expected at %s is %s', (expected, kind) => {
    const live = buildLiveState('10:50', {
      expected: parseFridayTime(expected),
    });

    expect(getBoard({ live }).upcoming[0]?.punctuality.kind).toBe(kind);
  });

  test('ignores a prediction for the day before', () => {
    const expected = Date.parse('2027-01-14T11:00Z');

    const board = getBoard({ live: buildLiveState('10:50', { expected }) });

    expect(board.upcoming[0]?.expected).toBeNull();
  });

  test('reverts to the scheduled time with a note once the response is stale', () => {
    const live = buildLiveState('10:44', {
      expected: parseFridayTime('11:05'),
    });

    expect(getBoard({ live }).upcoming).toMatchObject([
      {
        expected: null,
        lastKnownDelay: {
          delayMs: 300_000,
          observedAt: parseFridayTime('10:44'),
        },
      },
    ]);
  });

  test.each([
    ['11:20:59', 1],
    ['11:21:01', 0],
  ])('at %s a coach last known 20 min late has %i rows', (time, rowCount) => {
    const live = buildLastKnownState({
      delay: { delayMs: 1_200_000, observedAt: parseFridayTime('10:30') },
    });

    expect(getBoard({ time, live }).upcoming).toHaveLength(rowCount);
  });

  test('adds no note for a coach last known to be on time', () => {
    const live = buildLastKnownState({
      delay: { delayMs: 60_000, observedAt: parseFridayTime('10:30') },
    });

    expect(getBoard({ live }).upcoming[0]?.lastKnownDelay).toBeNull();
  });

  test('does not apply a last known delay to a stop that the coach has left', () => {
    const live = buildLastKnownState({
      delay: { delayMs: 7_200_000, observedAt: parseFridayTime('11:30') },
      reachedStopCount: 2,
    });

    expect(getBoard({ stopId: 'A', time: '11:31', live }).upcoming).toEqual([]);
  });

  test('does not relist a coach that left early when the feed drops it', () => {
    const live = buildLastKnownState({
      delay: { delayMs: -300_000, observedAt: parseFridayTime('10:55') },
    });

    expect(getBoard({ time: '10:58', live }).upcoming).toEqual([]);
  });

  test('keeps a coach that was early an hour ago until its scheduled time', () => {
    const live = buildLastKnownState({
      delay: { delayMs: -300_000, observedAt: parseFridayTime('10:00') },
    });

    expect(getBoard({ time: '10:58', live }).upcoming).toHaveLength(1);
  });

  test.each([
    ['10:50', 1],
    ['11:02', 0],
  ])('at %s a cancelled departure has %i rows', (time, rowCount) => {
    const live = buildLiveState(time, {
      isCancelled: true,
      expected: parseFridayTime('11:30'),
    });

    expect(getBoard({ time, live }).upcoming).toHaveLength(rowCount);
  });

  test.each([
    ['10:45', 'scheduledOnly'],
    ['10:50', 'cancelled'],
  ])('a cancellation at %s against a 10:48 response gives %s', (time, kind) => {
    const live = {
      ...buildLiveState('10:48', { isCancelled: false }),
      ...buildLastKnownState({
        isCancelled: true,
        observedAt: parseFridayTime(time),
      }),
    };

    expect(getBoard({ live }).upcoming[0]?.punctuality.kind).toBe(kind);
  });

  test('lists a live departure that the cache lacks', () => {
    const live = buildLiveState('10:50', { tripId: 'T9', destination: 'Oban' });

    expect(getBoard({ live }).upcoming).toMatchObject([
      { tripId: 'T1' },
      { tripId: 'T9', call: null, terminusName: 'Oban' },
    ]);
  });

  test("ignores a live departure at its trip's last stop", () => {
    const live = buildLiveState('11:30', {
      scheduled: parseFridayTime('12:00'),
    });

    expect(getBoard({ stopId: 'C', time: '11:30', live }).upcoming).toEqual([]);
  });
});

describe('empty window', () => {
  test('offers the coach later today', () => {
    expect(getBoard({ stopId: 'A', time: '06:00' }).emptyWindow).toMatchObject({
      kind: 'laterToday',
      entries: [{ scheduled: parseFridayTime('10:00') }],
    });
  });

  test('offers only the first later coach to each destination', () => {
    const trips = [
      T1,
      buildTrip({ id: 'T2', calls: ['B 15:00', 'C 16:00'] }),
      buildTrip({ id: 'T3', calls: ['B 16:00', 'D 17:00'] }),
    ];

    expect(getBoard({ trips, time: '06:00' }).emptyWindow).toMatchObject({
      entries: [{ tripId: 'T1' }, { tripId: 'T3' }],
    });
  });

  test('continues "Later today" past a cancelled coach', () => {
    const trips = [T1, buildTrip({ id: 'T2', calls: ['B 15:00', 'C 16:00'] })];
    const live = buildLastKnownState({ isCancelled: true });

    expect(getBoard({ trips, time: '06:00', live }).emptyWindow).toMatchObject({
      entries: [{ tripId: 'T1' }, { tripId: 'T2' }],
    });
  });

  test("offers tomorrow's coach when none is left today", () => {
    expect(getBoard({ time: '20:00' }).emptyWindow).toMatchObject({
      kind: 'noMoreToday',
      nextDeparture: { relativeDay: 'Tomorrow' },
    });
  });

  test('reports an out-of-date timetable after its last valid date', () => {
    const board = getBoard({ now: Date.parse('2028-01-01T08:00Z') });

    expect(board.emptyWindow).toEqual({ kind: 'outOfDate' });
  });

  test('reports a stop without trips as unserved', () => {
    expect(getBoard({ stopId: 'X' }).emptyWindow).toEqual({ kind: 'unserved' });
  });
});

describe('last coach', () => {
  test.each([
    ['goes to the same destination', ['B 20:00', 'C 21:00'], false],
    ['passes the destination', ['B 20:00', 'C 21:00', 'D 22:00'], false],
    ['goes elsewhere', ['B 20:00', 'D 21:00'], true],
    ['leaves after midnight', ['B 24:30', 'C 25:00'], true],
  ])(
    'when a later coach %s, isLastCoach is set accordingly',
    (_, calls, isLastCoach) => {
      const trips = [T1, buildTrip({ id: 'T2', calls })];

      expect(getBoard({ trips }).upcoming[0]?.isLastCoach).toBe(isLastCoach);
    },
  );

  test('moves to the previous coach when the last one is cancelled', () => {
    const trips = [T1, buildTrip({ id: 'T0', calls: ['B 10:55', 'C 11:55'] })];
    const live = buildLastKnownState({ isCancelled: true });

    const { upcoming } = getBoard({ trips, live });

    expect(upcoming.map(entry => entry.isLastCoach)).toEqual([true, false]);
  });
});

describe('unconfirmed departures', () => {
  test.each([
    ['14:00', 1],
    ['14:01', 0],
  ])('at %s an untracked 11:00 departure has %i rows', (time, rowCount) => {
    expect(getBoard({ time }).unconfirmed).toHaveLength(rowCount);
  });

  test.each([
    ['10:58', 0],
    ['10:30', 1],
  ])('a coach last seen on time at %s has %i rows', (seenAt, rowCount) => {
    const live = buildLastKnownState({
      delay: { delayMs: 0, observedAt: parseFridayTime(seenAt) },
    });

    expect(getBoard({ time: '11:10', live }).unconfirmed).toHaveLength(
      rowCount,
    );
  });

  test('excludes a coach that has reached a later stop', () => {
    const live = buildLastKnownState({ reachedStopCount: 3 });

    expect(getBoard({ time: '12:10', live }).unconfirmed).toEqual([]);
  });

  test('excludes a cancelled coach', () => {
    const live = buildLastKnownState({ isCancelled: true });

    expect(getBoard({ time: '11:10', live }).unconfirmed).toEqual([]);
  });
});
