import type {
  KeyValueStore,
  KeyValueStores,
} from '../../src/persistence/keyValueStore';

export interface StorageWrite {
  storeName: keyof KeyValueStores;
  key: string;
  /** Undefined for a removal. */
  value: string | undefined;
}

export interface FakeStorage {
  stores: KeyValueStores;
  /** Every successful `set` and `remove`, in order. */
  writes: StorageWrite[];
  /** Allows `writeCount` more writes; each later `set` throws, as on a full disk. */
  failWritesAfter(writeCount: number): void;
  /** Allows `writeCount` more writes; each later `set` and `remove` throws, as if the process had ended. */
  interruptWritesAfter(writeCount: number): void;
  restoreWrites(): void;
}

/** Calls `beforeWrite` ahead of each change; an error from it cancels the change. */
export function createMemoryStore(
  beforeWrite: (key: string, value: string | undefined) => void,
  initialEntries: Iterable<[string, string]> = [],
): KeyValueStore {
  const values = new Map(initialEntries);
  return {
    getString: key => values.get(key),
    set(key, value) {
      beforeWrite(key, value);
      values.set(key, value);
    },
    remove(key) {
      beforeWrite(key, undefined);
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
    trim() {},
  };
}

export function createFakeStorage(): FakeStorage {
  const writes: StorageWrite[] = [];
  let remainingWriteCount = Infinity;
  let doRemovalsFail = false;

  const createStore = (storeName: keyof KeyValueStores) =>
    createMemoryStore((key, value) => {
      const canFail = value !== undefined || doRemovalsFail;
      if (canFail && remainingWriteCount <= 0) {
        throw new Error(`Injected write failure: ${storeName}, key "${key}"`);
      }
      remainingWriteCount -= 1;
      writes.push({ storeName, key, value });
    });

  return {
    stores: {
      userData: createStore('userData'),
      timetable: createStore('timetable'),
      cache: createStore('cache'),
    },
    writes,
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
      doRemovalsFail = false;
    },
    interruptWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
      doRemovalsFail = true;
    },
    restoreWrites() {
      remainingWriteCount = Infinity;
    },
  };
}
