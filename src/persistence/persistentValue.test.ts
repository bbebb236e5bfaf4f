import { number } from 'yup';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createPersistentValue } from './persistentValue';

function openValue({
  storage = createFakeStorage(),
  storeName = 'userData',
  storedText,
} = {}) {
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

describe('the replica of user data', () => {
  function storeValue(count) {
    const { storage, value } = openValue();
    value.setValue(count);
    return storage;
  }

  test('replaces a corrupt value', () => {
    const storage = storeValue(5);
    const { value } = openValue({ storage, storedText: '{"version":1,"da' });
    expect(value.getValue()).toBe(5);
  });

  test('replaces a missing value', () => {
    const storage = storeValue(5);
    storage.stores.userData.remove('count');
    expect(openValue({ storage }).value.getValue()).toBe(5);
  });

  test('is ignored while the value is readable', () => {
    const storage = storeValue(5);
    const { value } = openValue({
      storage,
      storedText: '{"version":1,"data":7}',
    });
    expect(value.getValue()).toBe(7);
  });

  test('does not replace a value of a newer version', () => {
    const storage = storeValue(5);
    const { value } = openValue({ storage, storedText: '{"version":2}' });
    expect(value.setValue(7)).toBe('newerVersion');
  });

  test('is not overwritten when it is the only copy of a newer version', () => {
    const storage = createFakeStorage();
    storage.stores.cache.set('replica/count', '{"version":2}');
    openValue({ storage }).value.setValue(7);
    expect(storage.stores.cache.getString('replica/count')).toBe(
      '{"version":2}',
    );
  });

  test('does not fail a save when its own write fails', () => {
    const { storage, value } = openValue();
    storage.failWritesAfter(1);
    expect(value.setValue(5)).toBe('saved');
  });
});
