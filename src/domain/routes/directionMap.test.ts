import type { FeedOptions } from '../../../dev/fixtures/buildFeed';
import { buildRouteDirection } from '../../../dev/fixtures/buildRouteDirection';
import { L1, T1 } from '../../../dev/fixtures/sampleTrips';
import { getDirectionMap } from './directionMap';
import { listDirectionStops } from './directionStops';

function buildMap(options: FeedOptions) {
  const { timetable, routeDirection } = buildRouteDirection(options);
  const stops = listDirectionStops(timetable, routeDirection);
  return getDirectionMap(timetable, routeDirection, stops);
}

test('has one pin for a stop that a loop visits twice', () => {
  expect(buildMap({ trips: [L1] }).pins.map(({ stop }) => stop.id)).toEqual([
    'A',
    'B',
    'C',
    'D',
  ]);
});

test('joins the stops with straight lines when the shape is empty', () => {
  expect(buildMap({ trips: [T1] }).line.map(({ lat }) => lat)).toEqual([
    52, 52.1, 52.2,
  ]);
});

test('draws the published shape', () => {
  const shape: [number, number][] = [
    [52, -1],
    [52.1, -1.5],
    [52.2, -1],
  ];
  const { line } = buildMap({
    trips: [T1],
    routes: [{ directions: [{ shape }] }],
  });

  expect(line.map(({ lon }) => lon)).toEqual([-1, -1.5, -1]);
});
