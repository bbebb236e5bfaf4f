import { getBounds, getDistanceMeters } from './coordinates';

test('measures one degree of latitude with a radius of 6,371 km', () => {
  expect(
    getDistanceMeters({ lat: 52, lon: -1 }, { lat: 53, lon: -1 }),
  ).toBeCloseTo(111_194.9, 1);
});

test('measures one degree of longitude at 60° north as about half of that', () => {
  expect(
    getDistanceMeters({ lat: 60, lon: 0 }, { lat: 60, lon: 1 }),
  ).toBeCloseTo(55_596.9, 1);
});

test('finds the bounds of several points', () => {
  expect(
    getBounds([
      { lat: 52, lon: 3 },
      { lat: 55, lon: -1 },
    ]),
  ).toEqual({ south: 52, west: -1, north: 55, east: 3 });
});
