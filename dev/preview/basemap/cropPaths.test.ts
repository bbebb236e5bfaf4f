import type { BasemapPoint } from './basemapTypes';
import { addPathBounds, cropPaths } from './cropPaths';

const AREA = { south: 0, west: 0, north: 10, east: 10 };

const cropLine = (points: BasemapPoint[]) =>
  cropPaths(addPathBounds([points]), AREA, 0.1);

test('drops a path outside the area', () => {
  expect(
    cropLine([
      [20, 1],
      [21, 2],
    ]),
  ).toEqual([]);
});

test('keeps a segment that crosses the area', () => {
  expect(
    cropLine([
      [5, -5],
      [5, 15],
    ]),
  ).toEqual([
    [
      [5, -5],
      [5, 15],
    ],
  ]);
});

test('drops the inner points of a run beyond one edge', () => {
  expect(
    cropLine([
      [5, 5],
      [5, 11],
      [6, 12],
      [7, 13],
    ]),
  ).toEqual([
    [
      [5, 5],
      [5, 11],
      [7, 13],
    ],
  ]);
});
