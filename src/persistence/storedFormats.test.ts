import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { favoritesDefinition } from './favoritesDefinition';
import { postsDefinition, readPostIdsDefinition } from './newsDefinitions';
import { createPersistentValue } from './persistentValue';

// These texts are what phones hold. Never edit one: add a test for a new version.

function readStoredText(definition, storeName, key, text) {
  const { stores } = createFakeStorage();
  stores[storeName].set(key, text);
  return createPersistentValue(stores, definition).getValue();
}

test('opens favorites of format version 1', () => {
  const text =
    '{"version":1,"data":[{"stopId":"KIN","name":"Kinross","addedAt":1800006600000}]}';
  expect(
    readStoredText(favoritesDefinition, 'userData', 'favorites', text),
  ).toEqual([{ stopId: 'KIN', name: 'Kinross', addedAt: 1800006600000 }]);
});

test('opens a replica of favorites of format version 1', () => {
  const text =
    '{"version":1,"data":[{"stopId":"KIN","name":"Kinross","addedAt":1800006600000}]}';
  expect(
    readStoredText(favoritesDefinition, 'cache', 'replica/favorites', text),
  ).toEqual([{ stopId: 'KIN', name: 'Kinross', addedAt: 1800006600000 }]);
});

test('opens posts of format version 1', () => {
  const text =
    '{"version":1,"data":[{"id":"p1","text":"Closed","createdAt":1800006600000,"url":null}]}';
  expect(readStoredText(postsDefinition, 'cache', 'posts', text)).toEqual([
    { id: 'p1', text: 'Closed', createdAt: 1800006600000, url: null },
  ]);
});

test('opens read post ids of format version 1', () => {
  const text = '{"version":1,"data":["p1"]}';
  expect(
    readStoredText(readPostIdsDefinition, 'cache', 'readPostIds', text),
  ).toEqual(['p1']);
});
