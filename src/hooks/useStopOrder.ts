import { useLocationContext } from '../contexts/LocationContext';
import { usePersistentValue } from '../contexts/PersistentValuesContext';
import {
  stopOrderDefinition,
  type StopOrder,
} from '../persistence/stopOrderDefinition';
import { useObservedValue } from './useObservedValue';

/** The order of the Stops tab. Selecting Nearest may prompt; restoring it at launch never does. */
export function useStopOrder() {
  const storedOrder = usePersistentValue(stopOrderDefinition);
  const { requestPermission } = useLocationContext();
  const order = useObservedValue(storedOrder);

  function selectOrder(selectedOrder: StopOrder) {
    storedOrder.setValue(selectedOrder);
    if (selectedOrder === 'nearest') {
      requestPermission();
    }
  }

  return { order, selectOrder };
}
