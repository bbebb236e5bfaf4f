import { buildTimetableStop } from '../../../dev/fixtures/buildTimetableStop';
import {
  getPannedCamera,
  getClusterCamera,
  getUserCamera,
} from './networkCamera';
import { listStopMarkers } from './stopMarkers';

const buildStopsAt = (...lats: number[]) =>
  lats.map(lat => buildTimetableStop({ id: `${lat}`, lat }));

describe('getUserCamera', () => {
  test.each([
    ['the third closest stop', [52.01, 52.02, 52.1, 53], 52.12],
    ['at least 400 m', [52], 52.0036],
    ['at most 50 km', [40], 52.4497],
  ])('reaches %s', (_title, lats, expectedNorth) => {
    const camera = getUserCamera(buildStopsAt(...lats), { lat: 52, lon: -1 });

    expect(camera.north).toBeCloseTo(expectedNorth, 4);
  });
});

describe('getClusterCamera', () => {
  test('returns null for stops 44 meters apart', () => {
    expect(getClusterCamera(buildStopsAt(52, 52.0004))).toBeNull();
  });

  test('separates stops 56 meters apart on a narrow phone', () => {
    const stops = buildStopsAt(52, 52.0005);

    expect(listStopMarkers(stops, getClusterCamera(stops)!, 320)).toHaveLength(
      2,
    );
  });
});

test('getPannedCamera centers the target and keeps the width of the viewport', () => {
  const viewport = { south: 52, west: -2, north: 53, east: 0 };

  expect(getPannedCamera(viewport, { lat: 52.25, lon: -0.5 })).toEqual({
    south: 52.24,
    west: -1.5,
    north: 52.26,
    east: 0.5,
  });
});
