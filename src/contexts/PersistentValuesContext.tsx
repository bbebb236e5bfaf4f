import memoize from 'lodash/memoize';
import { createContext, useState, type PropsWithChildren } from 'react';
import type { KeyValueStores } from '../persistence/keyValueStore';
import {
  createPersistentValue,
  type PersistentValue,
  type PersistentValueDefinition,
} from '../persistence/persistentValue';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { useRequiredContext } from './useRequiredContext';

type OpenValue = <Value>(
  definition: PersistentValueDefinition<Value>,
) => PersistentValue<Value>;

const PersistentValuesContext = createContext<OpenValue | null>(null);

function createValueOpener(stores: KeyValueStores): OpenValue {
  const openValue: OpenValue = definition =>
    createPersistentValue(stores, definition);
  return memoize(openValue);
}

export function PersistentValuesProvider({ children }: PropsWithChildren) {
  const { stores } = usePlatformAdapters();
  const [openValue] = useState(() => createValueOpener(stores));
  return (
    <PersistentValuesContext value={openValue}>
      {children}
    </PersistentValuesContext>
  );
}

/** Returns the app's one instance for `definition`, without subscribing to it. */
export function usePersistentValue<Value>(
  definition: PersistentValueDefinition<Value>,
): PersistentValue<Value> {
  const openValue = useRequiredContext(
    PersistentValuesContext,
    'PersistentValuesProvider',
  );
  return openValue(definition);
}
