import { createMemoryStore } from '../../dev/fakes/fakeStorage';
import { openStoredTimetable } from '../../dev/fixtures/buildTimetable';
import { readManifest } from '../../src/persistence/timetable/manifest';
// Phones hold this data. Never regenerate the file; add one for a new format version.
import storedValues from './storedFormats/timetable-v1.json';

const store = createMemoryStore(
  () => {},
  Object.entries(storedValues).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]),
);
const openTimetable = () => openStoredTimetable(store, 'Europe/London');

describe('format version 1', () => {
  test('opens the cache metadata', () => {
    expect(readManifest(store)?.cacheMeta[0]).toEqual({
      key: 'stops',
      fetchedAt: Date.parse('2027-01-15T09:50:00Z'),
      etag: '"s1"',
    });
  });

  test('opens the summary', () => {
    expect(openTimetable()).toMatchObject({
      bounds: { south: 52, west: -1, north: 52.1, east: -1 },
      firstValidDate: '2027-01-01',
      lastValidDate: '2027-12-31',
      maxScheduledMinutes: 1470,
      skippedRecordCount: 0,
    });
  });

  test('opens the stops', () => {
    expect(openTimetable().findStop('A')).toEqual({
      id: 'A',
      code: 'EVR',
      name: 'Évry',
      lat: 52,
      lon: -1,
      bearing: 'N',
      searchKey: 'evry\nevr',
      routeIds: ['R1'],
    });
  });

  test('opens the routes', () => {
    expect(openTimetable().findRoute('R1')).toEqual({
      id: 'R1',
      code: 'R1',
      name: 'Route R1',
      directions: [{ id: 0, label: 'To B' }],
      stopCount: 2,
      daysOfWeek: [1, 2, 3, 4, 5, 6, 7],
    });
  });

  test('opens a trip with its pattern', () => {
    expect(openTimetable().findTrip('N1')).toMatchObject({
      pattern: { directionId: 0, stopIds: ['A', 'B'], sequences: [1, 2] },
      trip: {
        id: 'N1',
        daysOfWeek: [5],
        validFrom: '2027-01-01',
        validTo: '2027-12-31',
        arrivalMinutes: [1395, 1470],
        departureMinutes: [1410, 1470],
      },
    });
  });

  test('opens a trip that has no stored departure times', () => {
    expect(openTimetable().findTrip('T1')?.trip.departureMinutes).toEqual([
      600, 660,
    ]);
  });

  test('opens a shape', () => {
    expect(openTimetable().getShape('R1', 0)).toEqual([
      { lat: 52, lon: -1 },
      { lat: 52.1, lon: -1 },
    ]);
  });
});
