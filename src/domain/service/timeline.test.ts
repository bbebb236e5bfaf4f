import {
  buildPrediction,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import {
  buildCurrentData,
  buildService,
  buildVehicle,
  NO_LIVE_DATA,
} from '../../../dev/fixtures/buildService';
import { L1, N1, T1 } from '../../../dev/fixtures/sampleTrips';
import { NO_PASSENGER_STOPS } from './passengerStops';
import type { Service } from './service';
import { findOpeningIndex, listTimelineItems } from './timeline';
import { getTripProgress, type TripLiveData } from './tripProgress';

function listItems(
  service: Service,
  live: TripLiveData,
  stops = NO_PASSENGER_STOPS,
) {
  const now = parseFridayTime('10:35');
  const marks = { stops, isSaved: false, rolesWithReminder: [] };
  return listTimelineItems(
    service,
    getTripProgress(service, live, now),
    marks,
    now,
  );
}

function buildVehicleData(lat: number) {
  return buildCurrentData('10:35', { vehicle: buildVehicle('10:35', lat) });
}

test('puts the vehicle between the last passed stop and the next stop', () => {
  expect(listItems(buildService(T1), buildVehicleData(52.05))).toMatchObject([
    { name: 'A', isPassed: true },
    { spokenLabel: 'Coach is here, between A and B' },
    { name: 'B', isPassed: false, isNext: true },
    { name: 'C', isPassed: false, isNext: false },
  ]);
});

test('puts a vehicle that is at a stop on the row of that stop', () => {
  expect(listItems(buildService(T1), buildVehicleData(52.1))).toMatchObject([
    { vehicle: null },
    { vehicle: { label: 'Coach is here' } },
    { vehicle: null },
  ]);
});

test('speaks a late stop as one phrase', () => {
  const live = buildCurrentData('10:35', {
    vehicle: buildVehicle('10:35', 52.05),
    expected: [buildPrediction('B', '11:05')],
  });
  expect(listItems(buildService(T1), live)[2]).toMatchObject({
    spokenLabel: 'B, scheduled 11:00, expected 11:05, 5 minutes late',
  });
});

describe('a loop with predictions for both visits', () => {
  const expected = [
    buildPrediction('B', '10:20'),
    buildPrediction('B', '11:00'),
  ];
  const live = buildCurrentData('10:35', { status: 'scheduled', expected });
  const items = listItems(buildService(L1), live);

  test('has both visits on time', () => {
    expect([items[1], items[3]]).toMatchObject([
      { spokenLabel: 'B, scheduled 10:20, expected 10:20, on time' },
      { spokenLabel: 'B, scheduled 11:00, expected 11:00, on time' },
    ]);
  });

  test('has five rows with distinct keys', () => {
    expect(new Set(items.map(item => item.key)).size).toBe(5);
  });
});

test.each([
  ['11:00', []],
  ['11:04', ['Leaves 11:04']],
  ['11:05', ['5 min stop · leaves 11:05']],
])(
  'notes a departure at %s after an arrival at 11:00 as %j',
  (departure, notes) => {
    const trip = buildTrip({
      calls: ['A 10:00', `B 11:00/${departure}`, 'C 12:00'],
    });
    expect(listItems(buildService(trip), NO_LIVE_DATA)[1]).toMatchObject({
      notes,
    });
  },
);

test('shows the departure at the first stop', () => {
  const trip = buildTrip({ calls: ['A 09:45/10:00', 'B 11:00'] });
  expect(listItems(buildService(trip), NO_LIVE_DATA)[0]).toMatchObject({
    clockTime: '10:00',
  });
});

test('inserts a date divider at midnight', () => {
  expect(listItems(buildService(N1), NO_LIVE_DATA)).toMatchObject([
    { clockTime: '23:30' },
    { kind: 'date', date: '2027-01-16' },
    { clockTime: '00:30' },
    { clockTime: '06:00' },
  ]);
});

test('opens at the vehicle', () => {
  expect(
    findOpeningIndex(listItems(buildService(T1), buildVehicleData(52.15))),
  ).toBe(2);
});

test("opens at the passenger's stop without a vehicle", () => {
  const stops = { boarding: 3, alighting: 4 };
  expect(
    findOpeningIndex(listItems(buildService(L1), NO_LIVE_DATA, stops)),
  ).toBe(3);
});

test('opens at the estimated stop once that is past the boarding stop', () => {
  const stops = { boarding: 1, alighting: 4 };
  expect(
    findOpeningIndex(listItems(buildService(L1), NO_LIVE_DATA, stops), 3),
  ).toBe(3);
});
