import fc from 'fast-check';
import {
  insertFavorite,
  moveFavorite,
  removeFavorite,
  updateFavoriteNames,
} from './favorites';

const buildFavorite = stopId => ({ stopId, name: stopId, addedAt: 0 });
const buildFavorites = letters => [...letters].map(buildFavorite);
const joinIds = favorites => favorites.map(({ stopId }) => stopId).join('');

test('does not add a stop twice', () => {
  expect(
    joinIds(insertFavorite(buildFavorites('AB'), buildFavorite('A'))),
  ).toBe('AB');
});

test.each([
  ['A', 2, 'BCA'],
  ['C', 0, 'CAB'],
  ['A', -1, 'ABC'],
  ['C', 3, 'ABC'],
])('moves %s of ABC to index %d, giving %s', (stopId, index, expected) => {
  expect(joinIds(moveFavorite(buildFavorites('ABC'), stopId, index))).toBe(
    expected,
  );
});

test('takes the new name of a renamed stop', () => {
  const findStop = () => ({ name: 'Ayr' });

  expect(updateFavoriteNames(buildFavorites('A'), findStop)).toMatchObject([
    { stopId: 'A', name: 'Ayr' },
  ]);
});

test('holds exactly the added stops, at most 30, under any sequence of operations', () => {
  const operation = fc.record({
    kind: fc.constantFrom('add', 'add', 'add', 'add', 'remove', 'move'),
    stopId: fc.integer({ min: 1, max: 60 }).map(String),
    index: fc.integer({ min: -1, max: 31 }),
  });
  fc.assert(
    fc.property(
      fc.array(operation, { maxLength: 200, size: 'max' }),
      operations => {
        const expectedIds = new Set();
        let favorites = [];
        for (const { kind, stopId, index } of operations) {
          if (kind === 'add') {
            favorites =
              insertFavorite(favorites, buildFavorite(stopId)) ?? favorites;
            if (expectedIds.size < 30) {
              expectedIds.add(stopId);
            }
          } else if (kind === 'remove') {
            favorites = removeFavorite(favorites, stopId);
            expectedIds.delete(stopId);
          } else {
            favorites = moveFavorite(favorites, stopId, index);
          }
        }
        expect(favorites.map(({ stopId }) => stopId).sort()).toEqual(
          [...expectedIds].sort(),
        );
      },
    ),
    { seed: 1 },
  );
});
