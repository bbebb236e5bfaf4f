import times from 'lodash/times';
import { buildFeed } from '../../../dev/fixtures/buildFeed';
import {
  buildLastKnownTrip,
  buildPrediction,
  buildTripResponse,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import type { LastKnownTrip } from '../live/lastKnown';
import { getStop } from '../timetable/lookup';
import { getArrivalBoard, selectTrackedArrivals } from './arrivalBoard';
import type { LiveArrivalState } from './arrivalCandidates';

function getBoard(
  time: string,
  live: Partial<LiveArrivalState> = {},
  stopId = 'C',
) {
  const timetable = buildTimetable(buildFeed({ trips: [T1] }));
  return getArrivalBoard(
    timetable,
    getStop(timetable, stopId),
    { responses: [], isOnline: true, lastKnownTrips: {}, ...live },
    parseFridayTime(time),
  );
}

function buildLiveState(time: string, expectedArrival: string) {
  const expected = [buildPrediction('C', expectedArrival)];
  return { responses: [buildTripResponse(time, { expected })] };
}

function buildLastKnownState(trip: Partial<LastKnownTrip>) {
  return { lastKnownTrips: { '2027-01-15/T1': buildLastKnownTrip(trip) } };
}

test('lists an arrival at the terminus with its origin', () => {
  expect(getBoard('11:30').upcoming).toMatchObject([
    { terminusName: 'A', scheduled: parseFridayTime('12:00') },
  ]);
});

test("lists no arrival at a trip's first stop", () => {
  expect(getBoard('09:30', {}, 'A').upcoming).toEqual([]);
});

test('lists a late coach after its scheduled time', () => {
  expect(
    getBoard('12:30', buildLiveState('12:30', '12:45')).upcoming,
  ).toMatchObject([{ punctuality: { kind: 'late', minutes: 45 } }]);
});

test.each([
  ['15:00', 1],
  ['15:01', 0],
])(
  'at %s an untracked 12:00 arrival has %i unconfirmed rows',
  (time, count) => {
    expect(getBoard(time).unconfirmed).toHaveLength(count);
  },
);

test('keeps a coach past its expected time until the next response', () => {
  const { upcoming } = getBoard(
    '12:06:20',
    buildLiveState('12:05:55', '12:05'),
  );

  expect(upcoming).toHaveLength(1);
});

test('lists a coach as unconfirmed when a response has a prediction 60 s in the past', () => {
  const { unconfirmed } = getBoard('12:06', buildLiveState('12:06', '12:05'));

  expect(unconfirmed).toMatchObject([{ expected: null }]);
});

test('removes a coach that is known to have arrived', () => {
  const live = buildLastKnownState({ reachedStopCount: 3 });

  expect(getBoard('12:30', live).unconfirmed).toEqual([]);
});

test('keeps a cancelled coach after its scheduled time', () => {
  const live = buildLastKnownState({ isCancelled: true });

  expect(getBoard('12:30', live).unconfirmed).toMatchObject([
    { punctuality: { kind: 'cancelled' } },
  ]);
});

test('offers the next arrival when the window is empty', () => {
  expect(getBoard('20:00').nextArrival?.relativeDay).toBe('Tomorrow');
});

test('skips a cancelled trip as the next arrival', () => {
  const live = buildLastKnownState({ isCancelled: true });

  expect(getBoard('06:00', live).nextArrival?.relativeDay).toBe('Tomorrow');
});

test('tracks only the 12 trips nearest to now', () => {
  const trips = times(20, index =>
    buildTrip({
      id: `${10 + index}`,
      calls: ['A 10:00', `C 12:${10 + index}`],
    }),
  );
  const timetable = buildTimetable(buildFeed({ trips }));
  const stop = getStop(timetable, 'C');

  const ids = selectTrackedArrivals(
    timetable,
    stop,
    {},
    parseFridayTime('12:20:30'),
  );

  expect(ids.map(id => id.tripId).join(' ')).toBe(
    '15 16 17 18 19 20 21 22 23 24 25 26',
  );
});
