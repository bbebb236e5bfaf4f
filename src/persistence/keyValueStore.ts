/** Synchronous storage without transactions. `set` throws when the write fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Releases the space of removed and overwritten values. */
  trim(): void;
}

/** Separate instances, because corruption can discard a whole instance. */
export interface KeyValueStores {
  /** Favorites and saved trips, which cannot be downloaded again. */
  userData: KeyValueStore;
  /** The converted static feed. */
  timetable: KeyValueStore;
  /** Posts, last known delays and the replicas of `userData`. */
  cache: KeyValueStore;
}
