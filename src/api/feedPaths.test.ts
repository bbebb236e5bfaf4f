import { feedPaths } from './feedPaths';

test('encodes the trip id in the live trip path', () => {
  expect(
    feedPaths.liveTrip({ tripId: '[A]:1#2/3', serviceDate: '2027-01-15' }),
  ).toBe('/trips/%5BA%5D%3A1%232%2F3/live?date=2027-01-15');
});

test('encodes the stop id in the departures path', () => {
  expect(feedPaths.departures('prg:aro?1')).toBe(
    '/stops/prg%3Aaro%3F1/departures',
  );
});
