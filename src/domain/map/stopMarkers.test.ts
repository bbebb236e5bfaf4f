import fc from 'fast-check';
import times from 'lodash/times';
import { buildTimetableStop } from '../../../dev/fixtures/buildTimetableStop';
import type { Stop } from '../timetable/model';
import { listStopMarkers } from './stopMarkers';

const VIEWPORT = { south: 51.5, west: -1.5, north: 52.5, east: -0.5 };
const MAP_WIDTH = 390;

function listGroupIds(stops: Stop[], viewport = VIEWPORT): string[][] {
  return listStopMarkers(stops, viewport, MAP_WIDTH).map(group =>
    group.stops.map(stop => stop.id),
  );
}

test('omits a stop outside the viewport', () => {
  const stops = [
    buildTimetableStop({ id: 'inside' }),
    buildTimetableStop({ id: 'outside', lat: 54 }),
  ];

  expect(listGroupIds(stops)).toEqual([['inside']]);
});

test('gives distant stops a marker each', () => {
  const stops = [
    buildTimetableStop({ id: 'A' }),
    buildTimetableStop({ id: 'B', lat: 52.3 }),
  ];

  expect(listGroupIds(stops)).toEqual([['A'], ['B']]);
});

test('places a cluster at the mean position of its stops', () => {
  const stops = [
    buildTimetableStop({ id: 'A', lat: 52 }),
    buildTimetableStop({ id: 'B', lat: 52.002 }),
  ];

  expect(listStopMarkers(stops, VIEWPORT, MAP_WIDTH)).toEqual([
    { lat: expect.closeTo(52.001, 6), lon: -1, stops },
  ]);
});

test('clusters adjacent stops on both sides of a cell border', () => {
  // The prime meridian is a cell border at every zoom.
  const stops = [
    buildTimetableStop({ id: 'A', lon: -0.001 }),
    buildTimetableStop({ id: 'B', lon: 0.001 }),
  ];

  expect(listGroupIds(stops, { ...VIEWPORT, west: -0.5, east: 0.5 })).toEqual([
    ['A', 'B'],
  ]);
});

test('keeps its clusters after a pan', () => {
  const stops = times(20, index =>
    buildTimetableStop({ id: `${index}`, lon: -1.2 + index * 0.02 }),
  );

  expect(
    listGroupIds(stops, { ...VIEWPORT, west: -1.43, east: -0.43 }),
  ).toEqual(listGroupIds(stops));
});

test.each([
  [179, -179],
  [179, 181],
  [-181, -179],
])(
  'finds stops on both sides of the antimeridian between %d and %d',
  (west, east) => {
    const stops = [
      buildTimetableStop({ id: 'A', lon: 179.5 }),
      buildTimetableStop({ id: 'B', lon: -179.5 }),
    ];

    expect(listGroupIds(stops, { ...VIEWPORT, west, east })).toEqual([
      ['A'],
      ['B'],
    ]);
  },
);

test('covers every visible stop with fewer than 200 markers, at any zoom and map size', () => {
  const stops = times(2500, index =>
    buildTimetableStop({
      id: `${index}`,
      lat: 51 + Math.floor(index / 50) * 0.04,
      lon: -2 + (index % 50) * 0.04,
    }),
  );
  const span = fc.integer({ min: 0, max: 300 }).map(value => value / 100);
  const property = fc.property(
    span,
    span,
    fc.integer({ min: 320, max: 2000 }),
    (latSpan, lonSpan, mapWidth) => {
      const viewport = {
        south: 51,
        west: -2,
        north: 51 + latSpan,
        east: -2 + lonSpan,
      };

      const groups = listStopMarkers(stops, viewport, mapWidth);

      const groupedStops = new Set(groups.flatMap(group => group.stops));
      const missingStops = stops.filter(
        stop =>
          stop.lat <= viewport.north &&
          stop.lon <= viewport.east &&
          !groupedStops.has(stop),
      );
      expect(missingStops).toEqual([]);
      expect(groups.length).toBeLessThan(200);
    },
  );

  fc.assert(property, { seed: 1 });
});
