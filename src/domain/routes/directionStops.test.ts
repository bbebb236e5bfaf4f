import { buildRouteDirection } from '../../../dev/fixtures/buildRouteDirection';
import type { FeedOptions } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { L1, T1 } from '../../../dev/fixtures/sampleTrips';
import { countDistinctStops, listDirectionStops } from './directionStops';

const EXPRESS = buildTrip({ id: 'X1', calls: ['A 09:00', 'C 10:30'] });

function listStops(options: FeedOptions) {
  const { timetable, routeDirection } = buildRouteDirection(options);
  return listDirectionStops(timetable, routeDirection);
}

function listStopIds(options: FeedOptions): string[] {
  return listStops(options).map(({ stop }) => stop.id);
}

function publishStopIds(stopIds: string[]): FeedOptions['routes'] {
  return [{ directions: [{ stopIds }] }];
}

test('marks a stop that an express skips as served by some trips', () => {
  const stops = listStops({ trips: [T1, EXPRESS] });

  expect(stops.map(({ servedBy }) => servedBy)).toEqual([
    'allTrips',
    'someTrips',
    'allTrips',
  ]);
});

test('inserts a stop that a trip calls at outside the published stopIds', () => {
  expect(
    listStopIds({ trips: [T1], routes: publishStopIds(['A', 'C']) }),
  ).toEqual(['A', 'B', 'C']);
});

test('follows the trips when none follows the published order', () => {
  expect(
    listStopIds({ trips: [T1], routes: publishStopIds(['B', 'A', 'C']) }),
  ).toEqual(['A', 'B', 'C']);
});

test('keeps a published stop that no trip calls at', () => {
  const stops = listStops({
    trips: [EXPRESS],
    stops: [{ id: 'B' }],
    routes: publishStopIds(['A', 'B', 'C']),
  });

  expect(stops[1]).toMatchObject({ stop: { id: 'B' }, servedBy: 'noTrips' });
});

test('omits the stops of the opposite direction', () => {
  const opposite = buildTrip({
    id: 'O1',
    directionId: 1,
    calls: ['C 13:00', 'D 14:00'],
  });

  expect(listStopIds({ trips: [T1, opposite] })).toEqual(['A', 'B', 'C']);
});

test('gives each visit of a loop its own key', () => {
  const keys = listStops({ trips: [L1] }).map(({ key }) => key);

  expect(new Set(keys).size).toBe(5);
});

test('counts a stop that a loop visits twice once', () => {
  expect(countDistinctStops(listStops({ trips: [L1] }))).toBe(4);
});

test('aligns a short trip with the nearer visit of a repeated stop', () => {
  const short = buildTrip({ id: 'S1', calls: ['B 12:00', 'D 12:20'] });
  const stops = listStops({ trips: [L1, short] });

  expect(stops.map(stop => stop.stopIndexByPattern.size)).toEqual([
    1, 1, 1, 2, 2,
  ]);
});
