import { buildFeed } from '../../../dev/fixtures/buildFeed';
import {
  buildPrediction,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import type { FeedTrip } from '../../../dev/fixtures/feedTypes';
import { L1, T1 } from '../../../dev/fixtures/sampleTrips';
import { formatClockTime } from '../time/formatTime';
import { findTripInstance } from '../timetable/tripInstance';
import { matchPredictions } from './matchPredictions';
import type { StopPrediction } from './model';

const tripWithRestStop = buildTrip({
  calls: ['A 10:00', 'B 11:00/11:15', 'C 12:00'],
});

function matchTrip(trip: FeedTrip, predictions: StopPrediction[]) {
  const timetable = buildTimetable(buildFeed({ trips: [trip] }));
  const id = { tripId: trip.id, serviceDate: '2027-01-15' };
  return matchPredictions(findTripInstance(timetable, id)!, predictions);
}

function formatArrivals(trip: FeedTrip, predictions: StopPrediction[]) {
  return matchTrip(trip, predictions)
    .map(({ arrival }) => (arrival ? formatClockTime(arrival, 'UTC') : '-'))
    .join(' ');
}

test('matches entries for a repeated stop in order', () => {
  const predictions = [
    buildPrediction('B', '10:55'),
    buildPrediction('B', '11:35'),
  ];

  expect(formatArrivals(L1, predictions)).toBe('- 10:55 - 11:35 -');
});

test('matches the nearest scheduled time when the counts differ', () => {
  expect(formatArrivals(L1, [buildPrediction('B', '11:05')])).toBe(
    '- - - 11:05 -',
  );
});

test('ignores a prediction 12 hours from its scheduled time', () => {
  expect(formatArrivals(T1, [buildPrediction('B', '23:00')])).toBe('- - -');
});

test('ignores a prediction for a stop outside the trip', () => {
  expect(formatArrivals(T1, [buildPrediction('X', '11:00')])).toBe('- - -');
});

test('accepts a stop id that names an object property', () => {
  const trip = buildTrip({ calls: ['constructor 10:00', '__proto__ 11:00'] });

  expect(formatArrivals(trip, [buildPrediction('__proto__', '11:05')])).toBe(
    '- 11:05',
  );
});

test('derives a missing arrival from the delay of the departure', () => {
  const prediction = {
    ...buildPrediction('B', '11:20'),
    expectedArrival: null,
  };

  expect(formatArrivals(tripWithRestStop, [prediction])).toBe('- 11:05 -');
});

test('assumes that a late coach shortens its stop when the departure is missing', () => {
  const prediction = {
    ...buildPrediction('B', '11:05'),
    expectedDeparture: null,
  };

  const times = matchTrip(tripWithRestStop, [prediction]);

  expect(times[1]?.departure).toBe(parseFridayTime('11:15'));
});
