import { buildFeed, type FeedOptions } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { L1, T1 } from '../../../dev/fixtures/sampleTrips';
import { getStop } from '../timetable/lookup';
import { getReturnStops, listReachableStops } from './reachableStops';

function listReachableIds(options: FeedOptions, fromStopId: string) {
  const timetable = buildTimetable(buildFeed(options));
  return listReachableStops(timetable, getStop(timetable, fromStopId)).map(
    ({ id }) => id,
  );
}

/** Returns the ids of the return stops of a ride from A to C. */
function getReturnIds(options: FeedOptions) {
  const timetable = buildTimetable(buildFeed(options));
  const { from, to } = getReturnStops(timetable, {
    from: getStop(timetable, 'A'),
    to: getStop(timetable, 'C'),
  });
  return [from.id, to.id];
}

test('lists only the stops after the From stop', () => {
  expect(listReachableIds({ trips: [T1] }, 'B')).toEqual(['C']);
});

test('lists nothing from the last stop', () => {
  expect(listReachableIds({ trips: [T1] }, 'C')).toEqual([]);
});

test('omits the From stop when a loop returns to it', () => {
  expect(listReachableIds({ trips: [L1] }, 'B')).toEqual(['C', 'D']);
});

test('omits a stop that only another pattern of the route calls at', () => {
  const branch = buildTrip({ id: 'T2', calls: ['A 13:00', 'D 14:00'] });

  expect(listReachableIds({ trips: [T1, branch] }, 'B')).toEqual(['C']);
});

describe('the return stops', () => {
  const returnTrip = buildTrip({
    id: 'T2',
    directionId: 1,
    calls: ['C2 13:00', 'A 15:00'],
  });

  test('take the stop across the road when the coach back leaves from it', () => {
    const stops = [{ id: 'C2', name: 'C', lat: 52.2003 }];

    expect(getReturnIds({ trips: [T1, returnTrip], stops })).toEqual([
      'C2',
      'A',
    ]);
  });

  test('ignore a distant stop with the same name', () => {
    const stops = [{ id: 'C2', name: 'C', lat: 52.21 }];

    expect(getReturnIds({ trips: [T1, returnTrip], stops })).toEqual([
      'C',
      'A',
    ]);
  });
});
