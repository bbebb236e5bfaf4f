import { useSyncExternalStore } from 'react';
import type { ObservableValue } from '../contexts/platformAdapters';

export function useObservedValue<Value>(source: ObservableValue<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.getValue);
}

/** Re-renders the caller only when the result of `select` changes identity. */
export function useObservedSelector<Value, Result>(
  source: ObservableValue<Value>,
  select: (value: Value) => Result,
): Result {
  return useSyncExternalStore(source.subscribe, () =>
    select(source.getValue()),
  );
}
