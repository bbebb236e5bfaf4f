import isEqual from 'lodash/isEqual';
import type { Coordinates } from '../geo/coordinates';
import { createTripPath } from './tripPath';

type Point = [lat: number, lon: number];

const toCoordinates = ([lat, lon]: Point): Coordinates => ({ lat, lon });

/** Returns the path's points to 4 decimals, without consecutive repeats. */
function listPathPoints(stops: Point[], shape: Point[]) {
  const path = createTripPath(
    stops.map(toCoordinates),
    shape.map(toCoordinates),
  );
  return path.line.points
    .map(({ lat, lon }) => [Number(lat.toFixed(4)), Number(lon.toFixed(4))])
    .filter((point, index, points) => !isEqual(point, points[index - 1]));
}

const A: Point = [52, -1];
const B: Point = [52.1, -1];
const C: Point = [52.2, -1];
const CURVE_AB: Point = [52.05, -0.95];
const CURVE_BC: Point = [52.15, -0.95];
const SHAPE = [A, CURVE_AB, B, CURVE_BC, C];

test('joins stops with straight lines without a shape', () => {
  expect(listPathPoints([A, B, C], [])).toEqual([A, B, C]);
});

test('follows the shape between stops', () => {
  expect(listPathPoints([A, C], SHAPE)).toEqual(SHAPE);
});

test('uses only the part of the shape that the trip covers', () => {
  expect(listPathPoints([B, C], SHAPE)).toEqual([B, CURVE_BC, C]);
});

test('uses a straight line to a stop that is off the shape', () => {
  const offShape: Point = [52.1, -1.5];
  expect(listPathPoints([A, B, offShape], SHAPE)).toEqual([
    A,
    CURVE_AB,
    B,
    offShape,
  ]);
});

test('follows the shape to a stop that is 200 m from it', () => {
  expect(listPathPoints([A, [52.1, -1.003]], SHAPE)).toContainEqual(CURVE_AB);
});

test('uses a straight line for a leg that runs against the shape', () => {
  expect(listPathPoints([C, A], SHAPE)).toEqual([C, A]);
});

test('goes once around a circular shape that starts and ends at one stop', () => {
  const westCurve: Point = [52.05, -1.05];
  const circle = [A, CURVE_AB, B, westCurve, A];
  expect(listPathPoints([A, B, A], circle)).toEqual(circle);
});

test('starts at the later pass of a stop when the trip skips the loop', () => {
  const loop = [B, CURVE_AB, A, B, CURVE_BC, C];
  expect(listPathPoints([B, C], loop)).toEqual([B, CURVE_BC, C]);
});
