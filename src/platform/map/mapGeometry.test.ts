import { limitPadding, toBounds, toRegion } from './mapGeometry';

const bounds = { south: 50, west: -4, north: 54, east: 2 };
const region = {
  latitude: 52,
  longitude: -1,
  latitudeDelta: 4,
  longitudeDelta: 6,
};
const size = { width: 400, height: 500 };
const noPadding = { top: 0, right: 0, bottom: 0, left: 0 };

test('converts bounds to a region', () => {
  expect(toRegion(bounds)).toEqual(region);
});

test('converts a region to bounds', () => {
  expect(toBounds(region)).toEqual(bounds);
});

test('keeps west below east across the antimeridian', () => {
  expect(
    toBounds({ ...region, longitude: 179, longitudeDelta: -350 }),
  ).toMatchObject({ west: 174, east: 184 });
});

test('keeps a zero padding', () => {
  expect(limitPadding(noPadding, size)).toEqual(noPadding);
});

test('rounds the padding to whole points', () => {
  expect(limitPadding({ ...noPadding, bottom: 120.6 }, size).bottom).toBe(121);
});

test('scales down a padding that covers the whole map', () => {
  expect(
    limitPadding({ ...noPadding, top: 200, bottom: 600 }, size),
  ).toMatchObject({ top: 100, bottom: 300 });
});
