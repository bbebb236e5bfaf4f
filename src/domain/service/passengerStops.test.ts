import { buildService } from '../../../dev/fixtures/buildService';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import {
  assignStopRole,
  findMarkedStops,
  listAvailableRoles,
} from './passengerStops';

const { pattern } = buildService(T1).instance;

test.each([
  [0, ['boarding']],
  [1, ['boarding', 'alighting']],
  [2, ['alighting']],
])('stop index %d of three offers %j', (stopIndex, roles) => {
  expect(listAvailableRoles(pattern, stopIndex)).toEqual(roles);
});

test('keeps the other stop when the two are in order', () => {
  expect(
    assignStopRole({ boarding: 0, alighting: null }, 'alighting', 2),
  ).toEqual({ boarding: 0, alighting: 2 });
});

test('clears the destination when the passenger boards there', () => {
  expect(assignStopRole({ boarding: 0, alighting: 1 }, 'boarding', 1)).toEqual({
    boarding: 1,
    alighting: null,
  });
});

test('resolves sequences to stop indexes', () => {
  expect(findMarkedStops(pattern, 1, 3)).toEqual({ boarding: 0, alighting: 2 });
});

test.each([99, NaN, 3])('ignores fromSequence %d', fromSequence => {
  expect(findMarkedStops(pattern, fromSequence, undefined).boarding).toBeNull();
});
