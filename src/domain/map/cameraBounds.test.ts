import { getCameraBounds } from './cameraBounds';

test('adds a margin of 12% on each side', () => {
  const points = [
    { lat: 50, lon: 0 },
    { lat: 51, lon: 2 },
  ];

  expect(getCameraBounds(points)).toEqual({
    south: 49.88,
    west: -0.24,
    north: 51.12,
    east: 2.24,
  });
});

test('extends 250 meters around a single point', () => {
  const { north } = getCameraBounds([{ lat: 52, lon: -1 }]);

  expect(north).toBeCloseTo(52.00225, 5);
});

test('rejects an empty list', () => {
  expect(() => getCameraBounds([])).toThrow('points must not be empty');
});
