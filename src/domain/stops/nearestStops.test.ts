import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { buildTimetableStop } from '../../../dev/fixtures/buildTimetableStop';
import { getDistanceMeters } from '../geo/coordinates';
import { findNearestServedStop, findNearestStops } from './nearestStops';

const ORIGIN = { lat: 52, lon: -1 };

describe('findNearestStops', () => {
  test('orders stops by ascending distance', () => {
    const stops = [
      buildTimetableStop({ id: 'far', lat: 53 }),
      buildTimetableStop({ id: 'near', lat: 51.9 }),
      buildTimetableStop({ id: 'middle', lon: -1.5 }),
    ];

    const ids = findNearestStops(stops, ORIGIN).map(stop => stop.id);

    expect(ids).toEqual(['near', 'middle', 'far']);
  });

  test('keeps the input order of stops at one distance', () => {
    const stops = ['A', 'B', 'C'].map(id => buildTimetableStop({ id }));

    const ids = findNearestStops(stops, ORIGIN, 2).map(stop => stop.id);

    expect(ids).toEqual(['A', 'B']);
  });

  test('returns 50 stops by default', () => {
    const stops = times(51, index => buildTimetableStop({ id: `${index}` }));

    expect(findNearestStops(stops, ORIGIN)).toHaveLength(50);
  });

  test('equals a full sort for any stops and origin', () => {
    const coordinates = fc.record({
      lat: fc.integer({ min: -8000, max: 8000 }).map(value => value / 100),
      lon: fc.integer({ min: -18_000, max: 18_000 }).map(value => value / 100),
    });
    const property = fc.property(
      fc.array(coordinates, { maxLength: 60, size: 'max' }),
      coordinates,
      (points, origin) => {
        const stops = points.map((point, index) =>
          buildTimetableStop({ id: `${index}`, ...point }),
        );
        const sorted = sortBy(stops, stop => getDistanceMeters(origin, stop));

        expect(findNearestStops(stops, origin, 5)).toEqual(sorted.slice(0, 5));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('findNearestServedStop', () => {
  const unservedStop = buildTimetableStop({ id: 'closed', routeIds: [] });

  test('skips stops without trips', () => {
    const servedStop = buildTimetableStop({ id: 'open', lat: 52.01 });

    expect(findNearestServedStop([unservedStop, servedStop], ORIGIN)).toEqual({
      stop: servedStop,
      distanceMeters: expect.closeTo(1112, 0),
    });
  });

  test('returns undefined when no stop has trips', () => {
    expect(findNearestServedStop([unservedStop], ORIGIN)).toBeUndefined();
  });
});
