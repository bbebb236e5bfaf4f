import * as database from 'idb-keyval';
import type { KeyValueStore } from '../../../src/persistence/keyValueStore';
import { createMemoryStore } from '../../fakes/fakeStorage';
import type { PreviewSettings } from '../previewSettings';

const CACHE_ID_KEY = 'cacheId';

/**
 * User data is small and goes to localStorage, which is synchronous. A large
 * timetable exceeds that quota, so cached feed data goes to IndexedDB.
 */
export async function openBrowserStores({
  userDataId,
  cacheId,
}: PreviewSettings) {
  if ((await database.get(CACHE_ID_KEY)) !== cacheId) {
    await database.clear();
    await database.set(CACHE_ID_KEY, cacheId);
  }
  const databaseEntries = await database.entries<string, string>();
  const writeToDatabase = (key: string, value: string | undefined) =>
    value === undefined ? database.del(key) : database.set(key, value);

  return {
    stores: {
      userData: openPrefixedStore(
        `${userDataId}|`,
        Object.entries(localStorage),
        writeToLocalStorage,
      ),
      timetable: openPrefixedStore(
        'timetable|',
        databaseEntries,
        writeToDatabase,
      ),
      cache: openPrefixedStore('cache|', databaseEntries, writeToDatabase),
    },
    // IndexedDB runs a read after all earlier writes.
    flushStores: () => database.get(CACHE_ID_KEY),
  };
}

function writeToLocalStorage(key: string, value: string | undefined) {
  if (value === undefined) {
    localStorage.removeItem(key);
  } else {
    localStorage.setItem(key, value);
  }
}

function openPrefixedStore(
  prefix: string,
  entries: [string, string][],
  writeEntry: (key: string, value: string | undefined) => void,
): KeyValueStore {
  return createMemoryStore(
    (key, value) => writeEntry(prefix + key, value),
    entries
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value]),
  );
}
