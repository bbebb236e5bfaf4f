import {
  buildLastKnownTrip,
  buildPrediction,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import {
  buildCurrentData,
  buildLastKnownData,
  buildService,
  buildVehicle,
  NO_LIVE_DATA,
} from '../../../dev/fixtures/buildService';
import { L1, T1 } from '../../../dev/fixtures/sampleTrips';
import type { Service } from './service';
import { getTripProgress, type TripLiveData } from './tripProgress';

// The stops are at latitudes 52, 52.1, 52.2 and 52.3.
const service = buildService(T1);
const loop = buildService(L1, { stops: [{ id: 'D', lat: 52.1, lon: -1.5 }] });

function getProgress(
  live: TripLiveData,
  time: string,
  trip: Service = service,
) {
  return getTripProgress(trip, live, parseFridayTime(time));
}

describe('with a vehicle', () => {
  test('places it between B and C on the straight line back south', () => {
    const stops = [
      { id: 'A', lat: 52, lon: -1 },
      { id: 'B', lat: 53, lon: -1 },
      { id: 'C', lat: 52, lon: -0.9 },
    ];
    const vehicle = buildVehicle('11:30', 52.5, -0.95);
    const live = buildCurrentData('11:30', { vehicle });
    const progress = getProgress(live, '11:30', buildService(T1, { stops }));
    expect(progress.position).toBeCloseTo(1.5);
  });

  test('follows its position when the times disagree', () => {
    const live = buildCurrentData('11:30', {
      vehicle: buildVehicle('11:30', 52.05),
    });
    expect(getProgress(live, '11:30').passedStopCount).toBe(1);
  });

  test.each([
    ['10:30', 1.5],
    ['10:50', 2.5],
  ])(
    'at %s chooses pass %d of a road that a loop uses twice',
    (time, position) => {
      const live = buildCurrentData(time, {
        vehicle: buildVehicle(time, 52.15),
      });
      expect(getProgress(live, time, loop).position).toBeCloseTo(position);
    },
  );

  test('chooses between two passes by expected times, not scheduled times', () => {
    const live = buildCurrentData('10:50', {
      vehicle: buildVehicle('10:50', 52.15),
      expected: [buildPrediction('C', '11:00')],
    });
    expect(getProgress(live, '10:50', loop).position).toBeCloseTo(1.5);
  });

  test('does not pass a stop while the vehicle is within 75 m of it', () => {
    const live = buildCurrentData('11:00', {
      vehicle: buildVehicle('11:00', 52.1005),
    });
    expect(getProgress(live, '11:00')).toMatchObject({
      position: 1,
      passedStopCount: 1,
    });
  });

  test('uses expected times when the vehicle is far from the route', () => {
    const live = buildCurrentData('11:30', {
      vehicle: buildVehicle('11:30', 0, 0),
      expected: [buildPrediction('C', '12:00')],
    });
    expect(getProgress(live, '11:30').position).toBe(1.5);
  });

  test.each([
    ['10:35:00', false],
    ['10:35:01', true],
  ])('recorded at 10:30, at %s has isStale %s', (time, isStale) => {
    const live = buildCurrentData('10:30', {
      vehicle: buildVehicle('10:30', 52.05),
    });
    expect(getProgress(live, time).vehicle?.isStale).toBe(isStale);
  });

  test.each(['cancelled', 'completed'] as const)(
    'hides it once the trip is %s',
    status => {
      const vehicle = buildVehicle('11:30', 52.15);
      const live = buildCurrentData('11:30', { status, vehicle });
      expect(getProgress(live, '11:30').vehicle).toBeNull();
    },
  );

  test('passes no stop while the status is scheduled', () => {
    const vehicle = buildVehicle('11:30', 52.15);
    const live = buildCurrentData('11:30', { status: 'scheduled', vehicle });
    expect(getProgress(live, '11:30').passedStopCount).toBe(0);
  });
});

describe('without a vehicle', () => {
  test('follows the expected times', () => {
    const expected = [
      buildPrediction('B', '11:30'),
      buildPrediction('C', '12:30'),
    ];
    const live = buildCurrentData('11:15', { expected });
    expect(getProgress(live, '11:15').position).toBe(0.75);
  });

  test('stays at a stop between its arrival and its departure', () => {
    const trip = buildTrip({ calls: ['A 10:00', 'B 11:00/11:15', 'C 12:00'] });
    const live = buildCurrentData('11:10', {
      expected: [buildPrediction('C', '12:00')],
    });
    expect(getProgress(live, '11:10', buildService(trip)).position).toBe(1);
  });

  test('passes all stops when the status is completed', () => {
    const live = buildCurrentData('11:50', { status: 'completed' });
    expect(getProgress(live, '11:50').passedStopCount).toBe(3);
  });
});

describe('without current live data', () => {
  test('passes no stop', () => {
    expect(getProgress(NO_LIVE_DATA, '11:30').passedStopCount).toBe(0);
  });

  test('drops the expected times of an old response', () => {
    const live = buildCurrentData('10:30', {
      expected: [buildPrediction('B', '11:05')],
    });
    const { stopTimes } = getProgress({ ...live, isCurrent: false }, '10:40');
    expect(stopTimes[1]?.arrival.expected).toBeNull();
  });

  test('estimates the position from the schedule plus the last known delay', () => {
    expect(getProgress(buildLastKnownData(30), '11:00')).toMatchObject({
      estimatedPosition: 0.5,
      isEstimate: true,
    });
  });

  test('never estimates a position before a stop that the coach has reached', () => {
    const lastKnown = buildLastKnownTrip({ reachedStopCount: 2 });
    const progress = getProgress({ ...NO_LIVE_DATA, lastKnown }, '10:50');
    expect(progress.estimatedPosition).toBe(1);
  });

  test('keeps a last known cancellation', () => {
    const lastKnown = buildLastKnownTrip({ isCancelled: true });
    expect(getProgress({ ...NO_LIVE_DATA, lastKnown }, '10:50').status).toBe(
      'cancelled',
    );
  });
});
