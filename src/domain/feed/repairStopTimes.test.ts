import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { T1 } from '../../../dev/fixtures/sampleTrips';

function convertTrip(trip, stops = []) {
  const timetable = buildTimetable(buildFeed({ trips: [trip], stops }));
  const { pattern, trip: converted } = timetable.findTrip(trip.id);
  return { ...converted, stopIds: pattern.stopIds };
}

function removeTimes(trip, stopIds, absentValue = null) {
  const times = {
    scheduledArrival: absentValue,
    scheduledDeparture: absentValue,
  };
  const stopTimes = trip.stopTimes.map(stopTime =>
    stopIds.includes(stopTime.stopId) ? { ...stopTime, ...times } : stopTime,
  );
  return { ...trip, stopTimes };
}

describe('times that wrap at midnight', () => {
  test('continue past 24:00', () => {
    const trip = buildTrip({ calls: ['A 23:30', 'B 00:30', 'C 06:00'] });

    expect(convertTrip(trip).arrivalMinutes).toEqual([1410, 1470, 1800]);
  });

  test('continue during a stop', () => {
    const trip = buildTrip({ calls: ['A 23:00', 'B 23:55/00:05', 'C 01:00'] });

    expect(convertTrip(trip).departureMinutes).toEqual([1380, 1445, 1500]);
  });

  test('continue past a second midnight', () => {
    const trip = buildTrip({
      calls: ['A 22:00', 'B 06:00', 'C 15:00', 'D 01:00'],
    });

    expect(convertTrip(trip).arrivalMinutes).toEqual([1320, 1800, 2340, 2940]);
  });
});

describe('a stop time without times', () => {
  test.each([null, ''])('is interpolated when they are %j', absentValue => {
    const trip = removeTimes(T1, ['B'], absentValue);

    expect(convertTrip(trip, [{ id: 'B', lat: 52.101 }])).toMatchObject({
      arrivalMinutes: [600, 660, 720],
      departureMinutes: [600, 660, 720],
    });
  });

  test('is interpolated by distance and rounded down', () => {
    const trip = buildTrip({
      calls: ['A 10:00', 'B 0:00', 'C 0:00', 'D 11:40'],
    });
    const stops = [
      { id: 'B', lat: 52.019 },
      { id: 'C', lat: 52.909 },
      { id: 'D', lat: 53 },
    ];

    expect(
      convertTrip(removeTimes(trip, ['B', 'C']), stops).arrivalMinutes,
    ).toEqual([600, 601, 690, 700]);
  });

  test('takes the previous departure when all stops share one position', () => {
    const stops = [...'ABC'].map(id => ({ id, lat: 52 }));

    expect(convertTrip(removeTimes(T1, ['B']), stops).arrivalMinutes).toEqual([
      600, 600, 720,
    ]);
  });

  test.each([
    ['first', 'A', ['B', 'C']],
    ['last', 'C', ['A', 'B']],
  ])('is skipped at the %s stop', (_, stopId, expectedStopIds) => {
    expect(convertTrip(removeTimes(T1, [stopId])).stopIds).toEqual(
      expectedStopIds,
    );
  });
});
