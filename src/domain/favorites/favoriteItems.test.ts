import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import { listFavoriteItems } from './favoriteItems';

const timetable = buildTimetable(
  buildFeed({
    trips: [T1],
    stops: [
      { id: 'A', name: 'Perth', code: 'PRS' },
      { id: 'B', name: 'Perth', code: 'PRT' },
      { id: 'C', name: 'Dundee', code: 'DUN' },
      { id: 'X' },
    ],
  }),
);

function listItems(stopIds: string[]) {
  const favorites = stopIds.map(stopId => ({
    stopId,
    name: timetable.findStop(stopId).name,
    addedAt: 0,
  }));
  return listFavoriteItems(favorites, timetable);
}

test('adds the code only to favorites that share a name', () => {
  expect(listItems(['A', 'B', 'C']).map(item => item.details)).toEqual([
    'PRS',
    'PRT',
    '',
  ]);
});

test('marks a stop without trips as unserved, not as removed', () => {
  expect(listItems(['X'])).toMatchObject([{ status: 'unserved' }]);
});
