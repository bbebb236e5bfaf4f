import { applyPosition, type UserLocation } from './userLocation';

const coordinates = { lat: 52, lon: -1 };
const found: UserLocation = {
  status: 'found',
  coordinates,
  isApproximate: false,
};

test.each([
  [500, false],
  [501, true],
])(
  'an accuracy of %d meters gives isApproximate %s',
  (accuracyMeters, isApproximate) => {
    expect(applyPosition(found, coordinates, accuracyMeters)).toMatchObject({
      isApproximate,
    });
  },
);

test('keeps the previous object after a movement of 11 meters', () => {
  expect(applyPosition(found, { lat: 52.0001, lon: -1 }, 10)).toBe(found);
});

test('takes the new position after a movement of 22 meters', () => {
  expect(applyPosition(found, { lat: 52.0002, lon: -1 }, 10)).toMatchObject({
    coordinates: { lat: 52.0002 },
  });
});
