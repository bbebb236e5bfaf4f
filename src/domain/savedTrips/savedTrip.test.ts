import times from 'lodash/times';
import {
  buildLastKnownTrip,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildSavedTrip } from '../../../dev/fixtures/buildService';
import { N1, T1 } from '../../../dev/fixtures/sampleTrips';
import { removeExpiredTrips, upsertSavedTrip } from './savedTrip';

const trip = buildSavedTrip(T1, { alighting: 1 });
const fiveTrips = times(5, index => ({ ...trip, tripId: `T${index + 1}` }));

test('refuses a sixth trip', () => {
  expect(upsertSavedTrip(fiveTrips, { ...trip, tripId: 'T6' })).toBeNull();
});

test('replaces a saved trip at the limit', () => {
  expect(upsertSavedTrip(fiveTrips, { ...trip, routeCode: 'X' })).toHaveLength(
    5,
  );
});

test('orders trips by their departure', () => {
  const trips = upsertSavedTrip([buildSavedTrip(N1, { boarding: 0 })], trip);
  expect(trips?.map(({ tripId }) => tripId)).toEqual(['T1', 'N1']);
});

test.each([
  ['14:00:00', 1],
  ['14:00:01', 0],
])('with an arrival at 11:00, at %s keeps %d trips', (time, tripCount) => {
  expect(removeExpiredTrips([trip], {}, parseFridayTime(time))).toHaveLength(
    tripCount,
  );
});

test('keeps a late trip until 3 hours after its late arrival', () => {
  const delay = { delayMs: 3_600_000, observedAt: 0 };
  const lastKnownTrips = { '2027-01-15/T1': buildLastKnownTrip({ delay }) };
  expect(
    removeExpiredTrips([trip], lastKnownTrips, parseFridayTime('14:59')),
  ).toHaveLength(1);
});

test('keeps a trip that ran early until 3 hours after its scheduled arrival', () => {
  const delay = { delayMs: -600_000, observedAt: parseFridayTime('10:30') };
  const lastKnownTrips = { '2027-01-15/T1': buildLastKnownTrip({ delay }) };
  expect(
    removeExpiredTrips([trip], lastKnownTrips, parseFridayTime('14:00')),
  ).toHaveLength(1);
});
