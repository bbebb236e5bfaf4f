import type { KeyValueStores } from './keyValueStore';
import {
  readVersionedValue,
  writeVersionedValue,
  type ReadResult,
  type StorageFormat,
} from './versionedValue';

// Replicas are in another instance, so that losing one file loses no user data.

function getReplicaKey(key: string): string {
  return `replica/${key}`;
}

export function readReplica<Value>(
  stores: KeyValueStores,
  key: string,
  format: StorageFormat<Value>,
): ReadResult<Value> {
  return readVersionedValue(stores.cache, getReplicaKey(key), format);
}

export function writeReplica<Value>(
  stores: KeyValueStores,
  key: string,
  format: StorageFormat<Value>,
  value: Value,
): void {
  try {
    writeVersionedValue(stores.cache, getReplicaKey(key), format, value);
  } catch {
    // `value` is already in `stores.userData`, and its next write retries the replica.
  }
}
