import { useSyncExternalStore } from 'react';
import type { ObservableValue } from '../contexts/platformAdapters';

export function useObservedValue<Value>(source: ObservableValue<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.getValue);
}
