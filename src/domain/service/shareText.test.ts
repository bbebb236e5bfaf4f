import {
  buildPrediction,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import {
  buildCurrentData,
  buildLastKnownData,
  buildService,
  NO_LIVE_DATA,
} from '../../../dev/fixtures/buildService';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import { NO_PASSENGER_STOPS, type PassengerStops } from './passengerStops';
import { formatShareText } from './shareText';
import { getTripProgress, type TripLiveData } from './tripProgress';

function listShareLines(
  live: TripLiveData,
  stops: Partial<PassengerStops> = {},
  code = '10',
) {
  const service = buildService(T1, { routes: [{ code }] });
  const progress = getTripProgress(service, live, parseFridayTime('10:41'));
  return formatShareText(service, progress, {
    ...NO_PASSENGER_STOPS,
    ...stops,
  }).split('\n');
}

test('states the expected time at the destination, followed by the link', () => {
  const live = buildCurrentData('10:41', {
    expected: [buildPrediction('B', '11:05')],
  });
  expect(listShareLines(live, { alighting: 1 })).toEqual([
    'Coach 10 is due at B at 11:05 London time on Fri 15 Jan, 5 min late (as of 10:41)',
    'waypost://trips/T1/2027-01-15',
  ]);
});

test('states the departure when only the boarding stop is known', () => {
  expect(listShareLines(NO_LIVE_DATA, { boarding: 1 })[0]).toBe(
    'Coach 10 is due to leave B at 11:00 London time on Fri 15 Jan (scheduled time)',
  );
});

test('adds the last known delay to a scheduled time', () => {
  expect(listShareLines(buildLastKnownData(5))[0]).toBe(
    'Coach 10 is due at C at 12:00 London time on Fri 15 Jan (scheduled time). Last known: 5 min late at 10:30',
  );
});

test('adds the current delay when the destination has no prediction', () => {
  const live = buildCurrentData('10:41', {
    expected: [buildPrediction('B', '11:30')],
  });
  expect(listShareLines(live)[0]).toBe(
    'Coach 10 is due at C at 12:00 London time on Fri 15 Jan (scheduled time). It is running 30 min late (as of 10:41)',
  );
});

test('states a cancellation first', () => {
  expect(
    listShareLines(buildCurrentData('10:41', { status: 'cancelled' }))[0],
  ).toBe(
    'Coach 10 is cancelled. It was due at C at 12:00 London time on Fri 15 Jan',
  );
});

test.each([
  ['', /^The coach is due/],
  ['Express Coaches', /^The Express Coaches coach is due/],
])('names the coach of route code "%s"', (code, pattern) => {
  expect(listShareLines(NO_LIVE_DATA, {}, code)[0]).toMatch(pattern);
});
