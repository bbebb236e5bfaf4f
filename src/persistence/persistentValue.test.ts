import { number } from 'yup';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createPersistentValue } from './persistentValue';

function openValue({ storeName = 'userData', storedText } = {}) {
  const storage = createFakeStorage();
  const store = storage.stores[storeName];
  if (storedText) {
    store.set('count', storedText);
  }
  const value = createPersistentValue(storage.stores, {
    storeName,
    key: 'count',
    version: 1,
    initialValue: 0,
    parse: data => number().required().validateSync(data, { strict: true }),
  });
  return { storage, store, value };
}

test('stores a value with its format version', () => {
  const { store, value } = openValue();
  value.setValue(5);
  expect(store.getString('count')).toBe('{"version":1,"data":5}');
});

test('does not write an unchanged value', () => {
  const { storage, value } = openValue();
  value.setValue(0);
  expect(storage.writes).toEqual([]);
});

test.each(['{"version":1,"da', '{"version":1,"data":"five"}', 'null'])(
  'reads the corrupt text %s as the initial value',
  storedText => {
    expect(openValue({ storedText }).value.getValue()).toBe(0);
  },
);

test('backs up corrupt user data before replacing it', () => {
  const { store, value } = openValue({ storedText: '{"version":1,"da' });
  value.setValue(5);
  expect(store.getString('count.corrupt.0')).toBe('{"version":1,"da');
});

test('refuses to overwrite user data of a newer version', () => {
  const { store, value } = openValue({ storedText: '{"version":2,"data":[]}' });
  expect(value.setValue(5)).toBe('newerVersion');
  expect(store.getString('count')).toBe('{"version":2,"data":[]}');
});

test('keeps the stored user data when a write fails', () => {
  const { storage, value } = openValue({
    storedText: '{"version":1,"data":3}',
  });
  storage.failWritesAfter(0);
  expect(value.setValue(5)).toBe('writeFailed');
  expect(value.getValue()).toBe(3);
});

test('keeps a cached value in memory when its write fails', () => {
  const { storage, value } = openValue({ storeName: 'cache' });
  storage.failWritesAfter(0);
  value.setValue(5);
  expect(value.getValue()).toBe(5);
});
