import {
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
import { T1 } from '../../../dev/fixtures/sampleTrips';
import { formatSpokenSummary } from './formatSummary';
import { NO_PASSENGER_STOPS, type PassengerStops } from './passengerStops';
import { getTripProgress, type TripLiveData } from './tripProgress';
import { getTripSummary } from './tripSummary';

const service = buildService(T1);

/** At 10:35, halfway from A to B and 5 minutes late. */
const lateData = buildCurrentData('10:35', {
  vehicle: buildVehicle('10:35', 52.05),
  expected: [buildPrediction('B', '11:05'), buildPrediction('C', '12:05')],
});

function getSummary(
  live: TripLiveData,
  time: string,
  stops: Partial<PassengerStops> = {},
  trip = service,
) {
  const now = parseFridayTime(time);
  const progress = getTripProgress(trip, live, now);
  return getTripSummary(
    trip,
    progress,
    { ...NO_PASSENGER_STOPS, ...stops },
    now,
  );
}

describe('a trip that is not saved', () => {
  test('has no update time once it is completed', () => {
    const live = buildCurrentData('12:05', { status: 'completed' });
    expect(getSummary(live, '12:05').updatedAt).toBeNull();
  });

  test.each([
    ['scheduled', 'Scheduled'],
    ['running', 'Scheduled'],
    ['completed', 'Completed'],
  ] as const)('with an old status %s, reads "%s"', (status, word) => {
    const live = { ...buildCurrentData('09:50', { status }), isCurrent: false };
    expect(getSummary(live, '12:30').startText).toBe(`Starts 10:00 · ${word}`);
  });

  test('keeps an old "Running" until the trip is due to end', () => {
    const live = { ...lateData, isCurrent: false };
    expect(getSummary(live, '11:30').startText).toBe('Starts 10:00 · Running');
  });

  test('counts down to the next stop', () => {
    expect(getSummary(lateData, '10:35')).toMatchObject({
      startText: 'Starts 10:00 · Running',
      badge: { kind: 'late', minutes: 5 },
      targetLabel: 'Next stop',
      targetName: 'B',
      clockTime: '11:05',
      progressPercent: 25,
      countdown: 'in 30 min · 2 stops to go',
    });
  });

  test('counts down to the first departure before the start', () => {
    expect(getSummary(NO_LIVE_DATA, '09:50')).toMatchObject({
      targetLabel: 'Leaves from',
      countdown: 'in 10 min',
    });
  });

  test('reverts to the scheduled time of the last stop, with the delay as a note', () => {
    expect(getSummary(buildLastKnownData(5), '10:40')).toMatchObject({
      badge: { kind: 'scheduledOnly' },
      targetLabel: 'Last stop',
      clockTime: '12:00',
      countdown: null,
      note: 'Last known: 5 min late at 10:30',
    });
  });

  test('counts down to the departure while the coach is at a stop', () => {
    const trip = buildService(
      buildTrip({ calls: ['A 10:00', 'B 11:00/11:15', 'C 12:00'] }),
    );
    const live = buildCurrentData('11:05', {
      vehicle: buildVehicle('11:05', 52.1),
    });
    expect(getSummary(live, '11:05', {}, trip)).toMatchObject({
      targetLabel: 'Now at',
      countdown: 'leaves in 10 min · 1 stop to go',
    });
  });

  test('states its length when nothing is known of its progress', () => {
    expect(getSummary(NO_LIVE_DATA, '10:40').note).toBe('3 stops · 2 h');
  });

  test('has arrived once it is completed', () => {
    const live = buildCurrentData('12:10', { status: 'completed' });
    expect(getSummary(live, '12:10')).toMatchObject({
      countdown: 'Arrived',
      progressPercent: 100,
    });
  });

  test('is spoken as one phrase', () => {
    expect(formatSpokenSummary(getSummary(lateData, '10:35'))).toBe(
      'Coach R1, To C, Starts 10:00, Running, Next stop B, 11:05, 5 minutes late, in 30 min, 2 stops to go',
    );
  });
});

describe('a trip with a marked stop', () => {
  function getMarkedSummary(
    live: TripLiveData,
    time: string,
    stops: Partial<PassengerStops>,
  ) {
    const now = parseFridayTime(time);
    const progress = getTripProgress(service, live, now);
    return getTripSummary(service, progress, NO_PASSENGER_STOPS, now, {
      ...NO_PASSENGER_STOPS,
      ...stops,
    });
  }

  test('counts down to the marked arrival', () => {
    expect(getMarkedSummary(lateData, '10:35', { alighting: 2 })).toMatchObject(
      {
        targetLabel: 'Arrives at',
        targetName: 'C',
        clockTime: '12:05',
        countdown: 'in 1 h 30 min · 2 stops to go',
      },
    );
  });

  test('counts down to the marked departure', () => {
    expect(getMarkedSummary(lateData, '10:35', { boarding: 1 })).toMatchObject({
      targetLabel: 'Leaves from',
      targetName: 'B',
      countdown: 'in 30 min · 1 stop away',
    });
  });

  test('follows the coach once it has left the marked stop', () => {
    expect(
      getMarkedSummary(lateData, '10:35', { boarding: 0 }).targetLabel,
    ).toBe('Next stop');
  });

  test.each([
    ['10:50', 'in 10 min'],
    ['11:10', null],
  ])(
    'without current data, at %s has the scheduled time and the countdown %s',
    (time, countdown) => {
      expect(
        getMarkedSummary(buildLastKnownData(20), time, { boarding: 1 }),
      ).toMatchObject({
        clockTime: '11:00',
        countdown,
        note: 'Last known: 20 min late at 10:30',
      });
    },
  );
});

describe('a saved trip', () => {
  test('counts down to the boarding stop until the coach has left it', () => {
    expect(
      getSummary(lateData, '10:35', { boarding: 1, alighting: 2 }),
    ).toMatchObject({
      targetLabel: 'You board at',
      countdown: 'in 30 min · 1 stop away',
    });
  });

  test('counts down to the destination after the boarding stop', () => {
    expect(
      getSummary(lateData, '10:35', { boarding: 0, alighting: 2 }),
    ).toMatchObject({
      targetLabel: 'Your stop',
      clockTime: '12:05',
      countdown: 'in 1 h 30 min · 2 stops to go',
    });
  });

  test('advances by the last known delay, labelled as an estimate', () => {
    expect(
      getSummary(buildLastKnownData(5), '11:35', { alighting: 2 }),
    ).toMatchObject({
      badge: { kind: 'estimate' },
      clockTime: '12:05',
      progressPercent: 75,
      countdown: 'in 30 min · 1 stop to go',
    });
  });

  test('labels the schedule alone as an estimate', () => {
    expect(getSummary(NO_LIVE_DATA, '11:35', { alighting: 2 }).note).toBe(
      'Estimate from the timetable',
    );
  });

  test('does not claim an arrival that only the estimate supports', () => {
    expect(getSummary(NO_LIVE_DATA, '12:10', { alighting: 2 }).countdown).toBe(
      'Should have arrived',
    );
  });

  test('has no countdown once it is cancelled', () => {
    const live = buildCurrentData('10:35', { status: 'cancelled' });
    expect(getSummary(live, '10:35', { alighting: 2 })).toMatchObject({
      badge: { kind: 'cancelled' },
      countdown: null,
    });
  });

  test('names the weekday of an arrival more than 48 hours after the start', () => {
    const trip = buildService(buildTrip({ calls: ['A 10:00', 'B 79:10'] }));
    expect(
      getSummary(NO_LIVE_DATA, '10:30', { alighting: 1 }, trip),
    ).toMatchObject({
      clockTime: '07:10',
      relativeDay: 'Monday',
      countdown: 'in 2 days · 1 stop to go',
    });
  });
});
