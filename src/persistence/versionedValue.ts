import type { KeyValueStore } from './keyValueStore';

export interface StorageFormat<Value> {
  version: number;
  /** Returns `data` as a `Value`, or throws when it has another shape. */
  parse(data: unknown): Value;
}

export type ReadResult<Value> =
  | { status: 'readable'; value: Value }
  | { status: 'missing' | 'corrupt' | 'newerVersion' };

/** Reads a value that `writeVersionedValue` stored as `{ version, data }`. */
export function readVersionedValue<Value>(
  store: KeyValueStore,
  key: string,
  format: StorageFormat<Value>,
): ReadResult<Value> {
  const text = store.getString(key);
  if (text === undefined) {
    return { status: 'missing' };
  }
  try {
    const { version, data } = JSON.parse(text);
    if (version === format.version) {
      return { status: 'readable', value: format.parse(data) };
    }
    return { status: version > format.version ? 'newerVersion' : 'corrupt' };
  } catch {
    return { status: 'corrupt' };
  }
}

export function writeVersionedValue<Value>(
  store: KeyValueStore,
  key: string,
  format: StorageFormat<Value>,
  value: Value,
): void {
  store.set(key, JSON.stringify({ version: format.version, data: value }));
}
