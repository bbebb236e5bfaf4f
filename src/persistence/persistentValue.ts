import isEqual from 'lodash/isEqual';
import type { KeyValueStore, KeyValueStores } from './keyValueStore';
import { readReplica, writeReplica } from './userDataReplica';
import {
  readVersionedValue,
  writeVersionedValue,
  type StorageFormat,
} from './versionedValue';

export interface PersistentValueDefinition<Value> extends StorageFormat<Value> {
  storeName: 'userData' | 'cache';
  key: string;
  initialValue: Value;
}

export type WriteResult = 'saved' | 'writeFailed' | 'newerVersion';

/** One stored value, parsed once and observable. All functions work unbound. */
export interface PersistentValue<Value> {
  getValue(): Value;
  /**
   * Writes `value` unless it equals the current one. After a failed write, user
   * data keeps its stored value, and a cache keeps the new value in memory.
   */
  setValue(value: Value): WriteResult;
  subscribe(listener: () => void): () => void;
}

export function createPersistentValue<Value>(
  stores: KeyValueStores,
  definition: PersistentValueDefinition<Value>,
): PersistentValue<Value> {
  const { storeName, key, initialValue } = definition;
  const store = stores[storeName];
  const isUserData = storeName === 'userData';
  const listeners = new Set<() => void>();
  const primary = readVersionedValue(store, key, definition);
  const isLost = primary.status === 'corrupt' || primary.status === 'missing';
  const stored =
    isUserData && isLost ? readReplica(stores, key, definition) : primary;
  let currentValue = stored.status === 'readable' ? stored.value : initialValue;
  let needsBackup = isUserData && primary.status === 'corrupt';

  function writeValue(value: Value): WriteResult {
    if (isUserData && stored.status === 'newerVersion') {
      return 'newerVersion';
    }
    try {
      if (needsBackup) {
        backUpCorruptValue(store, key);
        needsBackup = false;
      }
      writeVersionedValue(store, key, definition, value);
    } catch {
      return 'writeFailed';
    }
    if (isUserData) {
      writeReplica(stores, key, definition, value);
    }
    return 'saved';
  }

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (isEqual(value, currentValue)) {
        return 'saved';
      }
      const result = writeValue(value);
      if (result === 'saved' || !isUserData) {
        currentValue = value;
        listeners.forEach(listener => listener());
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Copies the text at `key` to `<key>.corrupt.<index>`, where no write replaces it. */
function backUpCorruptValue(store: KeyValueStore, key: string): void {
  const prefix = `${key}.corrupt.`;
  const backupCount = store
    .getAllKeys()
    .filter(storedKey => storedKey.startsWith(prefix)).length;
  store.set(`${prefix}${backupCount}`, store.getString(key) ?? '');
}
