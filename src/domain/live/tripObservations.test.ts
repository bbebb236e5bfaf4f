import { buildFeed } from '../../../dev/fixtures/buildFeed';
import {
  buildLiveDeparture,
  buildLiveResponse,
  buildPrediction,
  buildTripResponse,
} from '../../../dev/fixtures/buildLiveData';
import { buildVehicle } from '../../../dev/fixtures/buildService';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { N1, T1 } from '../../../dev/fixtures/sampleTrips';
import type { LiveTrip } from './model';
import {
  listDepartureObservations,
  listTripObservations,
} from './tripObservations';

const timetable = buildTimetable(buildFeed({ trips: [T1, N1] }));

function observeTrip(time: string, options: Partial<LiveTrip>) {
  const response = buildTripResponse(time, options);
  return listTripObservations(timetable, response)[0];
}

test("takes a trip's delay at its next stop", () => {
  const expected = [
    buildPrediction('A', '10:01'),
    buildPrediction('B', '11:05'),
    buildPrediction('C', '12:09'),
  ];

  expect(observeTrip('10:30', { expected })?.delayMs).toBe(300_000);
});

test('counts the stops whose expected time has passed', () => {
  const expected = [
    buildPrediction('B', '11:05'),
    buildPrediction('C', '12:05'),
  ];

  expect(observeTrip('11:07', { expected })?.reachedStopCount).toBe(2);
});

test('does not count an unpredicted stop that a late coach cannot have reached', () => {
  const expected = [buildPrediction('C', '12:30')];

  expect(observeTrip('11:10', { expected })?.reachedStopCount).toBe(1);
});

test.each([
  ['a current vehicle short of B', '11:07', 52.08, 1],
  ['a current vehicle at B', '11:07', 52.1, 2],
  ['a stale vehicle short of B', '11:00', 52.08, 2],
])(
  'after the expected time at B, %s (%s, latitude %d) has reached %i stops',
  (_, recordedAt, lat, reachedStopCount) => {
    const observation = observeTrip('11:07', {
      vehicle: buildVehicle(recordedAt, lat),
      expected: [buildPrediction('B', '11:05')],
    });

    expect(observation?.reachedStopCount).toBe(reachedStopCount);
  },
);

test('counts no stop of a trip that has not started', () => {
  const observation = observeTrip('11:07', {
    status: 'scheduled',
    expected: [buildPrediction('B', '11:00')],
  });

  expect(observation?.reachedStopCount).toBe(0);
});

test('counts every stop of a completed trip', () => {
  expect(observeTrip('12:10', { status: 'completed' })?.reachedStopCount).toBe(
    3,
  );
});

test('observes nothing from a 404', () => {
  expect(
    listTripObservations(timetable, buildLiveResponse(null, '10:30')),
  ).toEqual([]);
});

test('assigns a departure after midnight to its service date', () => {
  const scheduled = Date.parse('2027-01-16T00:30Z');
  const departure = buildLiveDeparture({ tripId: 'N1', scheduled });
  const response = buildLiveResponse([departure], '23:00');

  expect(listDepartureObservations(timetable, response, 'B')).toMatchObject([
    { tripInstanceKey: '2027-01-15/N1' },
  ]);
});

test('observes nothing from a departure on a date without the cached trip', () => {
  const scheduled = Date.parse('2027-01-17T00:30Z');
  const departure = buildLiveDeparture({ tripId: 'N1', scheduled });
  const response = buildLiveResponse([departure], '23:00');

  expect(listDepartureObservations(timetable, response, 'B')).toEqual([]);
});
